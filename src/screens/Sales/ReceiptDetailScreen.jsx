import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Divider, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { CardHeader } from '../../components/DocumentCard';
import { DocumentTotals } from '../../components/DocumentTotals';
import { Notice } from '../../components/Notice';
import { PricedLineRow } from '../../components/PricedLineRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { ShareFileButton } from '../../components/ShareFileButton';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useReceipt } from '../../hooks/useSales';
import { formatTimestamp } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { DeleteDraftButton, ReceiptFooter } from './ReceiptActions';
import { ReceiptRows } from './ReceiptRows';
import { getReceiptStatus } from './receiptStatus';

export function ReceiptDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useReceipt(route.params.id);
  return (
    <Screen
      title={query.data?.no ?? t('sales.title')}
      subtitle={query.data?.accountName}
      actions={query.data && <HeaderAction receipt={query.data} />}
    >
      <QueryContent query={query}>
        {receipt => (
          <>
            <ScrollContent isRefreshable>
              {!receipt.posted && <Notice title={t('sales.draftNotice')} />}
              <ReceiptSummary receipt={receipt} />
              <ReceiptLines lines={receipt.lines} />
              <Card>
                <DocumentTotals
                  total={receipt.total}
                  vatRate={receipt.vatRate}
                  vatAmount={receipt.vatAmount}
                />
              </Card>
              {receipt.reversals.length > 0 && (
                <Section title={t('sales.tabs.reversal')}>
                  <ReceiptRows receipts={receipt.reversals} />
                </Section>
              )}
            </ScrollContent>
            <ReceiptFooter receipt={receipt} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function HeaderAction({ receipt }) {
  const { t } = useTranslation();
  return receipt.posted ? (
    <ShareFileButton
      icon={Printer}
      label={t('sales.printReceipt')}
      path={`/documents/sales-receipts/${receipt.id}`}
    />
  ) : (
    <DeleteDraftButton id={receipt.id} />
  );
}

function ReceiptSummary({ receipt }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <Card>
      <CardHeader
        title={t('sales.title')}
        subtitle={joinParts(
          formatTimestamp(receipt.issuedAt),
          receipt.userName,
        )}
        status={getReceiptStatus(receipt)}
      />
      <Divider />
      <DetailRow
        label={t('accountKinds.customer')}
        value={receipt.accountName}
        onPress={getOpenHandler('account', receipt.accountId)}
      />
      <DetailRow label={t('pickers.warehouse')} value={receipt.warehouseName} />
      {Boolean(receipt.orderId) && (
        <DetailRow
          label={t('orders.title')}
          value={receipt.orderNo}
          onPress={getOpenHandler('order', receipt.orderId)}
        />
      )}
      {Boolean(receipt.reversesId) && (
        <>
          <DetailRow label={t('common.reason')} value={receipt.reason} />
          <DetailRow
            label={t('sales.original')}
            value={receipt.reversesNo}
            onPress={getOpenHandler('sales_receipt', receipt.reversesId)}
          />
        </>
      )}
    </Card>
  );
}

function ReceiptLines({ lines }) {
  const { t } = useTranslation();
  return (
    <Section title={t('common.lines')}>
      <RowGroup>
        {lines.map(line => (
          <PricedLineRow key={line.id} line={line}>
            {toBig(line.reversedQty).gt(0) && (
              <AppText variant="label" color="warning">
                {t('sales.reversedQty', {
                  qty: formatQuantity(line.reversedQty, line.product.unit),
                })}
              </AppText>
            )}
          </PricedLineRow>
        ))}
      </RowGroup>
    </Section>
  );
}
