import { t } from 'i18next';
import { formatQuantity, joinParts } from '../../utils/format';

/** Summarises a document: its only product with the quantity, or its first and a count. */
export function describeLines([{ product, qty }, ...otherLines]) {
  return joinParts(
    product.name,
    otherLines.length > 0
      ? t('sales.moreLines', { lineCount: otherLines.length })
      : formatQuantity(qty, product.unit),
  );
}
