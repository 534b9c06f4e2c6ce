import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CardHeader } from '../../../components/DocumentCard';
import { Column, Row } from '../../../components/Layout';
import { ProductPicker } from '../../../components/pickers/ProductPicker';
import { ScannerOverlay } from '../../../components/scan/ScannerOverlay';
import { CountEntry } from './CountEntry';
import { CountLineRow } from './CountLineRow';

/** Counts products one after another while the camera stays open. */
export function CountScanner({ draft, saveDraft, onClose }) {
  const { t } = useTranslation();
  const [product, setProduct] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const [lastLine] = draft.lines;

  // A label that comes into view must not replace the quantity being typed.
  function validateScan(result) {
    return product && product.id !== result.refId
      ? t('stock.count.entryOpen', { name: result.product.name })
      : undefined;
  }

  function selectProduct({ id, code, name, unit }) {
    setIsPicking(false);
    setProduct({ id, code, name, unit });
  }

  return (
    <>
      <ScannerOverlay
        refTypes={['product']}
        isContinuous
        validateScan={validateScan}
        onScan={result => selectProduct(result.product)}
        onClose={onClose}
      >
        {product ? (
          <CountEntry
            product={product}
            draft={draft}
            saveDraft={saveDraft}
            onClose={() => setProduct(null)}
          />
        ) : (
          <Column>
            <CardHeader
              title={t('stock.count.scanHint')}
              subtitle={t('stock.count.lineCount', {
                lineCount: draft.lines.length,
              })}
            />
            {lastLine && (
              <RowGroup>
                <CountLineRow
                  line={lastLine}
                  onPress={() => selectProduct(lastLine.product)}
                />
              </RowGroup>
            )}
            <Row>
              <Button
                fill
                variant="secondary"
                icon={Search}
                label={t('stock.count.search')}
                onPress={() => setIsPicking(true)}
              />
              <Button fill label={t('common.done')} onPress={onClose} />
            </Row>
          </Column>
        )}
      </ScannerOverlay>
      {isPicking && (
        <ProductPicker
          onSelect={selectProduct}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
