import { t } from 'i18next';
import { computeRatio, toBig } from '../../utils/decimals';
import { formatNumber, formatQuantity, joinParts } from '../../utils/format';

export const OPEN_WORK_ORDER_STATUSES = ['planned', 'in_progress'];

const WORK_ORDER_TONES = {
  planned: 'neutral',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};
const CARD_TONES = {
  waiting: 'neutral',
  active: 'success',
  done: 'success',
  ended: 'neutral',
};
const ENTRY_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  reversed: 'neutral',
};

export function isWorkOrderOpen(status) {
  return OPEN_WORK_ORDER_STATUSES.includes(status);
}

export function getWorkOrderStatus({ status }) {
  return {
    label: t(`production.workOrderStatuses.${status}`),
    tone: WORK_ORDER_TONES[status],
  };
}

export function hasReachedTarget(card) {
  return toBig(card.goodQty).gte(card.targetQty);
}

/** A card that ended with its work order, short of its target, is not shown as completed. */
export function getCardStatus(card) {
  const status =
    card.status === 'done' && !hasReachedTarget(card) ? 'ended' : card.status;
  return {
    label: t(`production.cardStatuses.${status}`),
    tone: CARD_TONES[status],
  };
}

export function getEntryStatus({ status }) {
  return {
    label: t(`production.entryStatuses.${status}`),
    tone: ENTRY_TONES[status],
  };
}

/** Returns ProgressBar's props. */
export function getProgress({ goodQty, pendingQty, targetQty }) {
  const ratio = computeRatio(goodQty, targetQty);
  return {
    ratio,
    pendingRatio: computeRatio(pendingQty, targetQty),
    color: ratio >= 1 ? 'success' : 'info',
  };
}

/** Returns a work order's quantities under the names that a card uses. */
export function getOutputTotals({ producedQty, pendingQty, qty }) {
  return { goodQty: producedQty, pendingQty, targetQty: qty };
}

/** Returns DocumentCard's progress: "84 / 200 adet · 24 onayda" and its bar. */
export function describeProgress(totals, unit) {
  const label = joinParts(
    `${formatNumber(totals.goodQty)} / ${formatQuantity(totals.targetQty, unit)}`,
    describeAmount('pending', totals.pendingQty),
  );
  return { label, ...getProgress(totals) };
}

/** "2 fire", or null for zero. */
export function describeAmount(kind, qty, unit) {
  const text = unit ? formatQuantity(qty, unit) : formatNumber(qty);
  return toBig(qty).gt(0)
    ? t(`production.amounts.${kind}`, { qty: text })
    : null;
}

/** "24 adet sağlam · 1 adet fire" */
export function describeEntryAmounts({ goodQty, scrapQty, product }) {
  return joinParts(
    describeAmount('good', goodQty, product.unit),
    describeAmount('scrap', scrapQty, product.unit),
  );
}

/** Returns a FigureStrip figure, coloured unless it is zero. */
export function buildFigure(kind, qty, color) {
  return {
    label: t(`production.figures.${kind}`),
    value: formatNumber(qty),
    color: toBig(qty).gt(0) ? color : undefined,
  };
}
