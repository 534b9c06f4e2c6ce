import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenScanned } from '../../hooks/useOpenScanned';
import { IconButton } from '../IconButton';
import { ScannerOverlay } from './ScannerOverlay';

/**
 * Scans one code and calls onScan({ refType, refId, product }); without onScan
 * it opens the record. refTypes and validateScan are as in Scanner.
 */
export function ScanButton({ refTypes, validateScan, onScan, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ScanLine}
        label={t('scan.title')}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen && (
        <SingleScan
          refTypes={refTypes}
          selectHandlers={onScan && { validateScan, onScan }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function SingleScan({ refTypes, selectHandlers, onClose }) {
  const openHandlers = useOpenScanned();
  const { validateScan, onScan } = selectHandlers ?? openHandlers;
  return (
    <ScannerOverlay
      refTypes={refTypes}
      isLookup={Boolean(selectHandlers)}
      validateScan={validateScan}
      onScan={result => {
        onClose();
        onScan(result);
      }}
      onClose={onClose}
    />
  );
}
