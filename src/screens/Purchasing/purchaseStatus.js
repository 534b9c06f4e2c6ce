import { t } from 'i18next';

export const PENDING_STATUSES = ['open', 'partial'];

const STATUS_TONES = {
  open: 'info',
  partial: 'warning',
  received: 'success',
  cancelled: 'neutral',
};

/** Returns the { label, tone } of a StatusChip. */
export function getPurchaseStatus({ status }) {
  return {
    label: t(`purchasing.statuses.${status}`),
    tone: STATUS_TONES[status],
  };
}

export function isPurchasePending({ status }) {
  return PENDING_STATUSES.includes(status);
}
