import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { QuantityText } from '../../../components/QuantityText';
import { StatusChip } from '../../../components/StatusChip';
import { formatNumber, formatQuantity, joinParts } from '../../../utils/format';
import { computeDifference } from '../../../utils/stock';

export function CountLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { product, basedOnQty, countedQty } = line;
  return (
    <ListRow
      title={product.name}
      subtitle={joinParts(
        t('stock.count.recordedQty', {
          qty:
            countedQty === null
              ? formatQuantity(basedOnQty, product.unit)
              : formatNumber(basedOnQty),
        }),
        countedQty !== null &&
          t('stock.count.countedQtyOf', {
            qty: formatQuantity(countedQty, product.unit),
          }),
      )}
      trailing={<CountOutcome line={line} />}
      onPress={onPress}
    />
  );
}

function CountOutcome({ line }) {
  const { t } = useTranslation();
  if (line.countedQty === null) {
    return <StatusChip label={t('stock.count.recount')} tone="warning" />;
  }
  const difference = computeDifference(line);
  return difference.eq(0) ? (
    <StatusChip label={t('stock.count.noDifference')} tone="success" />
  ) : (
    <QuantityText
      qty={difference}
      unit={line.product.unit}
      signed
      color={difference.gt(0) ? 'success' : 'danger'}
    />
  );
}
