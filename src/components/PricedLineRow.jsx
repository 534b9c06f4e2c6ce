import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { formatMoney, formatQuantity } from '../utils/format';

/** A line of an order, a purchase or a receipt, which opens its product. */
export function PricedLineRow({ line, ...props }) {
  const getOpenHandler = useOpenRecord();
  const { product, qty, unitPrice, amount } = line;
  return (
    <ListRow
      title={product.name}
      subtitle={`${formatQuantity(qty, product.unit)} × ${formatMoney(unitPrice)}`}
      trailing={<AppText variant="title">{formatMoney(amount)}</AppText>}
      onPress={getOpenHandler('product', product.id)}
      {...props}
    />
  );
}
