import { t } from 'i18next';

/** Returns the scan props that select a product, under the rules of its ProductPicker. */
export function buildProductScanProps(params, onSelect, validateProduct) {
  return {
    refTypes: ['product'],
    onScan: ({ product }) => onSelect(product),
    validateScan({ product }) {
      if (!product.active && params?.active !== false) {
        return t('errors.product_inactive');
      }
      return params?.type && !params.type.includes(product.type)
        ? t('scan.wrongProductType', {
            type: t(`productTypes.${product.type}`),
          })
        : validateProduct?.(product);
    },
  };
}

/** Returns { refType, refId } of one of the app's QR values, or null for any other text. */
export function parseQrValue(value) {
  const match = /^tezgah:([a-z_]+):([0-9a-f-]{36})$/.exec(value);
  return match && { refType: match[1], refId: match[2] };
}
