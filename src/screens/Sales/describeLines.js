import { t } from 'i18next';
import { formatQuantity, joinParts } from '../../utils/format';

/** Summarises a document: its only product with the quantity, or its first and a count. */
export function describeLines({ firstLine: { product, qty }, lineCount }) {
  return joinParts(
    product.name,
    lineCount > 1
      ? t('sales.moreLines', { lineCount: lineCount - 1 })
      : formatQuantity(qty, product.unit),
  );
}
