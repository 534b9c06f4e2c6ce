import { computeRatio } from '../../utils/decimals';
import { formatNumber, formatQuantity } from '../../utils/format';

/** Returns an operation card's label ("148 / 200 adet") and ProgressBar props. */
export function describeCardProgress({
  goodQty,
  pendingQty,
  targetQty,
  product,
}) {
  return {
    label: `${formatNumber(goodQty)} / ${formatQuantity(targetQty, product.unit)}`,
    ratio: computeRatio(goodQty, targetQty),
    pendingRatio: computeRatio(pendingQty, targetQty),
    color: 'success',
  };
}
