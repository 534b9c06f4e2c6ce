import { t } from 'i18next';

export const PENDING_STATUSES = ['sent', 'partial_return'];

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'info',
  partial_return: 'warning',
  closed: 'success',
};

/** Returns the { label, tone } of a StatusChip. A draft that was closed reads as cancelled. */
export function getSubcontractStatus({ status, isSent }) {
  return status === 'closed' && !isSent
    ? { label: t('subcontracting.statuses.cancelled'), tone: 'neutral' }
    : {
        label: t(`subcontracting.statuses.${status}`),
        tone: STATUS_TONES[status],
      };
}

export function isAtSubcontractor({ status }) {
  return PENDING_STATUSES.includes(status);
}
