import { t } from 'i18next';
import { buildStockEffect } from '../../components/EffectList';
import { computeTotal, computeVat, toBig } from '../../utils/decimals';
import { formatMoney } from '../../utils/format';

/** Returns what a receipt does to stock and account; a reversal's figures are negative. */
export function buildReceiptEffects({ lines, accountName, grandTotal }) {
  return [
    ...lines.map(({ product, qty }) =>
      buildStockEffect(product.name, toBig(qty).neg(), product.unit),
    ),
    {
      label: t('sales.accountDebit', { name: accountName }),
      value: formatMoney(grandTotal, { signed: true }),
    },
  ];
}

/** Returns the effects of posting the receipt form's values. */
export function buildFormEffects({ account, lines, vatRate }) {
  return buildReceiptEffects({
    lines,
    accountName: account.name,
    grandTotal: computeGrandTotal(lines, vatRate),
  });
}

/**
 * Returns the effects of reversing qty of each of the receipt's lines. The amount is
 * the change of the receipt's rounded net amount, as on the server.
 */
export function buildReversalEffects({ accountName, vatRate }, lines) {
  const linesBefore = lines.map(line => ({ ...line, qty: line.reversibleQty }));
  const linesAfter = lines.map(line => ({
    ...line,
    qty: toBig(line.reversibleQty).minus(toBig(line.qty)),
  }));
  return buildReceiptEffects({
    lines: lines
      .filter(line => toBig(line.qty).gt(0))
      .map(line => ({ ...line, qty: toBig(line.qty).neg() })),
    accountName,
    grandTotal: computeGrandTotal(linesAfter, vatRate).minus(
      computeGrandTotal(linesBefore, vatRate),
    ),
  });
}

function computeGrandTotal(lines, vatRate) {
  const total = computeTotal(lines);
  return total.plus(computeVat(total, vatRate));
}
