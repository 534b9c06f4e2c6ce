import { t } from 'i18next';
import { buildStockEffect } from '../../components/EffectList';
import { toBig } from '../../utils/decimals';
import { joinParts } from '../../utils/format';

// An imported opening stock can have thousands of lines.
const MAX_LISTED_LINE_COUNT = 50;

/** Returns the EffectList rows of a stock document, or of a form in the same shape. */
export function listDocumentEffects({ warehouseName, toWarehouseName, lines }) {
  const effects = lines
    .slice(0, MAX_LISTED_LINE_COUNT)
    .flatMap(({ product, qty }) => {
      const buildEffect = (name, signedQty) =>
        buildStockEffect(
          joinParts(product.name, name),
          signedQty,
          product.unit,
        );
      return toWarehouseName
        ? [
            buildEffect(warehouseName, toBig(qty).neg()),
            buildEffect(toWarehouseName, qty),
          ]
        : [buildEffect(warehouseName, qty)];
    });
  const lineCount = lines.length - MAX_LISTED_LINE_COUNT;
  return lineCount > 0
    ? [...effects, { label: t('stock.moreLines', { lineCount }) }]
    : effects;
}

export function listReversalEffects(document) {
  const lines = document.lines.map(line => ({
    ...line,
    qty: toBig(line.qty).neg(),
  }));
  return listDocumentEffects({ ...document, lines });
}
