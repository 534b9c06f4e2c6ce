import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VatRateField } from '../../components/forms/DecimalField';
import {
  FormTotals,
  PricedLineFields,
} from '../../components/forms/PricedLineFields';
import { ProductLines } from '../../components/forms/ProductLines';
import { AccountField } from '../../components/pickers/AccountField';
import { WarehouseField } from '../../components/pickers/WarehouseField';
import { useSellableStock } from '../../hooks/useSales';
import { toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { createSalesLine } from './formValues';

/** The fields of a receipt. One that ships an order keeps the order's customer and products. */
export function ReceiptFields({ control, warehouses, isShipment }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        {!isShipment && <AccountField control={control} kind="customer" />}
        <WarehouseField
          control={control}
          warehouses={warehouses}
          label={t('sales.warehouse')}
        />
      </Card>
      <ProductLines
        control={control}
        canAdd={!isShipment}
        createLine={createSalesLine}
        renderFields={(path, line) => (
          <ReceiptLineFields control={control} path={path} line={line} />
        )}
      />
      <Card>
        <VatRateField control={control} />
        <FormTotals control={control} />
      </Card>
    </>
  );
}

function ReceiptLineFields({ control, path, line }) {
  const { t } = useTranslation();
  const { product, remainingQty } = line;
  const [warehouseId, typedQty] = useWatch({
    control,
    name: ['warehouseId', `${path}.qty`],
  });
  const stockQty = useSellableStock(product.id, warehouseId).data?.qty;
  const isShort = Boolean(stockQty) && toBig(typedQty).gt(stockQty);
  const hint = joinParts(
    remainingQty &&
      t('common.remainingQty', {
        qty: formatQuantity(remainingQty, product.unit),
      }),
    stockQty &&
      t(isShort ? 'sales.stockShort' : 'sales.stock', {
        qty: formatQuantity(stockQty, product.unit),
      }),
  );

  function validateQty(qty) {
    return (
      !remainingQty ||
      toBig(qty).lte(remainingQty) ||
      t('errors.exceeds_ordered_qty')
    );
  }

  return (
    <PricedLineFields
      control={control}
      path={path}
      unit={product.unit}
      validateQty={validateQty}
    >
      {Boolean(hint) && (
        <AppText
          variant="caption"
          color={isShort ? 'warning' : 'textSecondary'}
        >
          {hint}
        </AppText>
      )}
    </PricedLineFields>
  );
}
