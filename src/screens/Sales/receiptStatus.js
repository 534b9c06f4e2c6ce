import { t } from 'i18next';

const STATUS_TONES = {
  draft: 'info',
  posted: 'success',
  partially_reversed: 'warning',
  reversed: 'neutral',
  reversal: 'danger',
};

/** Returns the props of the receipt's StatusChip. */
export function getReceiptStatus({ status }) {
  return { label: t(`sales.statuses.${status}`), tone: STATUS_TONES[status] };
}
