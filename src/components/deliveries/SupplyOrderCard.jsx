import { useOpenRecord } from '../../hooks/useOpenRecord';
import { toBusinessDate } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';
import { DocumentCard } from '../DocumentCard';

/** A purchase or subcontract in a list: what is due while isOpen, and then what was credited. */
export function SupplyOrderCard({ order, refType, isOpen, ...cardProps }) {
  const getOpenHandler = useOpenRecord();
  const hasDueDate = isOpen && Boolean(order.dueDate);
  const amount = isOpen ? order.totalWithVat : order.postedAmount;
  return (
    <DocumentCard
      title={order.accountName}
      subtitle={order.no}
      date={hasDueDate ? order.dueDate : toBusinessDate(order.createdAt)}
      isDueDate={hasDueDate}
      amountText={toBig(amount).gt(0) && formatMoney(amount)}
      onPress={getOpenHandler(refType, order.id)}
      {...cardProps}
    />
  );
}
