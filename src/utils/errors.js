import { t } from 'i18next';
import { formatQuantity } from './format';

/** Returns the Turkish text of an error code or a field's error code. */
export function translateErrorCode(code, details = {}) {
  return t([`errors.${code}`, 'errors.unknown'], { replace: details });
}

/** Returns { title, description } in Turkish for a failed request. */
export function describeError(error) {
  const title = translateErrorCode(error.code, error.details);
  const shortfalls = error.details?.shortfalls?.map(describeShortfall);
  return { title, description: shortfalls?.join('\n') };
}

function describeShortfall(shortfall) {
  return t('common.shortfall', {
    product: shortfall.productName,
    warehouse: shortfall.warehouseName,
    required: formatQuantity(shortfall.requiredQty, shortfall.unit),
    available: formatQuantity(shortfall.availableQty, shortfall.unit),
  });
}
