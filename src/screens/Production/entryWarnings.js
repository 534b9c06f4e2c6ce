import { t } from 'i18next';
import { computeRemaining, sumDecimals, toBig } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';

// Pending entries count, or an operator would be invited to report the same units again.
function sumReported(card) {
  return sumDecimals([card.goodQty, card.pendingQty]);
}

export function computeUnreportedQty(card) {
  return computeRemaining(card.targetQty, sumReported(card));
}

/** Returns the warnings for an entry of goodQty on card. None of them blocks it. */
export function listEntryWarnings(card, goodQty) {
  if (toBig(goodQty).lte(0)) {
    return [];
  }
  const { previousCard, product } = card;
  const total = sumReported(card).plus(goodQty);
  const warnings = [];
  if (total.gt(card.targetQty)) {
    const qty = formatQuantity(total.minus(card.targetQty), product.unit);
    warnings.push(t('production.entry.overTarget', { qty }));
  }
  if (previousCard && total.gt(sumReported(previousCard))) {
    const qty = formatQuantity(sumReported(previousCard), product.unit);
    warnings.push(
      t('production.entry.overPrevious', { name: previousCard.name, qty }),
    );
  }
  return warnings;
}
