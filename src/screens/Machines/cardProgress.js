import { t } from 'i18next';
import { computeRatio, toBig } from '../../utils/decimals';
import { formatNumber, formatQuantity, joinParts } from '../../utils/format';

/** Returns an operation card's label ("148 / 200 adet · 24 onayda") and ProgressBar props. */
export function describeCardProgress({
  goodQty,
  pendingQty,
  targetQty,
  product,
}) {
  return {
    label: joinParts(
      `${formatNumber(goodQty)} / ${formatQuantity(targetQty, product.unit)}`,
      toBig(pendingQty).gt(0) &&
        t('machines.twin.pending', { qty: formatNumber(pendingQty) }),
    ),
    ratio: computeRatio(goodQty, targetQty),
    pendingRatio: computeRatio(pendingQty, targetQty),
    color: 'success',
  };
}
