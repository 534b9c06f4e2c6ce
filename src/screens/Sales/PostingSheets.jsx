import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { useShareFile } from '../../hooks/useShareFile';
import { joinParts } from '../../utils/format';
import { buildReceiptEffects } from './receiptEffects';

export function PostingSheet({ warehouseName, ...props }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('sales.postTitle')}
      message={t('sales.postMessage', { warehouseName })}
      confirmLabel={t('sales.post')}
      {...props}
    />
  );
}

/** The outcome of a posted or reversing receipt. */
export function ReceiptResultSheet({ receipt, onClose }) {
  const { t } = useTranslation();
  const { shareDownload, isPending } = useShareFile();
  return (
    <ResultSheet
      icon={ReceiptText}
      title={t(receipt.reversesId ? 'sales.reversalPosted' : 'sales.posted')}
      subtitle={joinParts(receipt.no, receipt.warehouseName)}
      effects={buildReceiptEffects(receipt)}
      extraButton={
        <Button
          fill
          variant="secondary"
          icon={Printer}
          label={t('common.print')}
          isLoading={isPending}
          onPress={() =>
            shareDownload(`/documents/sales-receipts/${receipt.id}`)
          }
        />
      }
      onClose={onClose}
    />
  );
}
