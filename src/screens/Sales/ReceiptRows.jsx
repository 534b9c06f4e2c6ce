import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatTimestamp } from '../../utils/dates';
import { formatMoney } from '../../utils/format';
import { describeLines } from './describeLines';
import { getReceiptStatus } from './receiptStatus';

/** The receipts that belong to an order or to another receipt. */
export function ReceiptRows({ receipts }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <RowGroup>
      {receipts.map(receipt => (
        <ListRow
          key={receipt.id}
          title={receipt.no ?? t('sales.draft')}
          subtitle={formatTimestamp(receipt.issuedAt)}
          trailing={<StatusChip {...getReceiptStatus(receipt)} />}
          onPress={getOpenHandler('sales_receipt', receipt.id)}
        >
          <Row>
            <Column fill>
              <AppText variant="caption">{describeLines(receipt)}</AppText>
            </Column>
            <AppText variant="title">{formatMoney(receipt.grandTotal)}</AppText>
          </Row>
        </ListRow>
      ))}
    </RowGroup>
  );
}
