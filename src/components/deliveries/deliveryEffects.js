import { t } from 'i18next';
import { toBig } from '../../utils/decimals';
import { toStockQty } from '../../utils/deliveries';
import { formatMoney } from '../../utils/format';
import { buildStockEffect } from '../EffectList';

/** Returns the effect of crediting the signed amount, as a list that is empty for zero. */
export function listCreditEffects(accountName, amount) {
  const label = t('deliveries.credit', { name: accountName });
  return toBig(amount).eq(0) ? [] : [{ label, value: formatMoney(amount) }];
}

/** Returns the stock effects of lines ([{ product, qty }]) of delivery; a negative qty is reversed. */
export function listStockEffects(delivery, lines) {
  return lines
    .filter(({ qty }) => !toBig(qty).eq(0))
    .map(({ product, qty }) =>
      buildStockEffect(product.name, toStockQty(delivery, qty), product.unit),
    );
}
