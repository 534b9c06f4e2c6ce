import { t } from 'i18next';
import { computeRatio } from '../../utils/decimals';

const STATUS_TONES = {
  open: 'info',
  in_production: 'info',
  partially_shipped: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

/** Returns the props of the order's StatusChip. */
export function getOrderStatus({ status }) {
  return { label: t(`orders.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** Returns the shipped share of a line, and as pendingRatio what is produced but not shipped. */
export function computeLineProgress({ qty, shippedQty, producedQty }) {
  const ratio = computeRatio(shippedQty, qty);
  const producedRatio = Math.min(computeRatio(producedQty, qty), 1);
  return { ratio, pendingRatio: Math.max(producedRatio - ratio, 0) };
}
