import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { countDaysUntil, formatDate } from '../../utils/dates';
import { computeVat, toBig } from '../../utils/decimals';
import { formatMoney, joinParts } from '../../utils/format';
import { Panel } from '../Card';
import { DetailRow } from '../DetailRow';
import { DocumentTotals } from '../DocumentTotals';
import { Column } from '../Layout';

/** The account, dates and note of a purchase or subcontract; children are further rows. */
export function SupplyOrderDetails({
  order,
  accountKind,
  isPending,
  children,
}) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const overdueDays =
    isPending && order.dueDate ? -countDaysUntil(order.dueDate) : 0;
  return (
    <Column gap="sm">
      <DetailRow
        label={t(`accountKinds.${accountKind}`)}
        value={order.accountName}
        onPress={getOpenHandler('account', order.accountId)}
      />
      {children}
      {Boolean(order.dueDate) && (
        <DetailRow
          label={t('common.dueDate')}
          value={joinParts(
            formatDate(order.dueDate),
            overdueDays > 0 && t('dates.overdue', { days: overdueDays }),
          )}
          color={overdueDays > 0 ? 'danger' : 'text'}
        />
      )}
      {Boolean(order.note) && (
        <DetailRow label={t('common.note')} value={order.note} />
      )}
    </Column>
  );
}

export function SupplyOrderTotalsPanel({ order }) {
  const { total, vatRate, postedAmount } = order;
  return (
    <Panel>
      <SupplyOrderTotals
        total={total}
        vatRate={vatRate}
        postedAmount={postedAmount}
      />
    </Panel>
  );
}

/** total is without VAT; postedAmount, if given, is what the deliveries have credited. */
export function SupplyOrderTotals({ total, vatRate, postedAmount }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <DocumentTotals
        total={total}
        vatRate={vatRate}
        vatAmount={computeVat(total, vatRate)}
      />
      {toBig(postedAmount).gt(0) && (
        <DetailRow
          label={t('deliveries.postedAmount')}
          value={formatMoney(postedAmount)}
          color="success"
        />
      )}
    </Column>
  );
}
