import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PricedLineFields } from '../../components/forms/PricedLineFields';
import { useLastPrice } from '../../hooks/usePurchasing';
import { toBig } from '../../utils/decimals';
import { formatMoney, formatQuantity } from '../../utils/format';

/** The quantity and price of the form line at path. A new line starts at the last price. */
export function PurchaseLineFields({ form, path, line }) {
  const { t } = useTranslation();
  const { control } = form;
  const { unit } = line.product;
  const account = useWatch({ control, name: 'account' });
  const query = useLastPrice(
    { productId: line.product.id, accountId: account?.id },
    { enabled: !line.id },
  );
  const lastPrice = line.id ? null : query.data?.unitPrice;
  const hasReceipts = toBig(line.receivedQty).gt(0);

  useEffect(() => {
    const name = `${path}.unitPrice`;
    if (lastPrice && !query.isFetching && form.getValues(name) === null) {
      form.setValue(name, lastPrice, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [form, path, lastPrice, query.isFetching]);

  return (
    <PricedLineFields
      control={control}
      path={path}
      unit={unit}
      isPriceLocked={hasReceipts}
      validateQty={qty =>
        toBig(qty).gte(toBig(line.receivedQty)) ||
        t('errors.below_delivered_qty')
      }
    >
      {hasReceipts && (
        <AppText variant="caption">
          {t('purchasing.receivedQty', {
            qty: formatQuantity(line.receivedQty, unit),
          })}
        </AppText>
      )}
      {Boolean(lastPrice) && (
        <AppText variant="caption" align="right">
          {t('purchasing.lastPrice', { price: formatMoney(lastPrice) })}
        </AppText>
      )}
    </PricedLineFields>
  );
}
