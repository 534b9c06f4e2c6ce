import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EffectList } from '../../components/EffectList';
import { StepperField } from '../../components/forms/StepperField';
import { Column } from '../../components/Layout';
import { getSignedQty, useStockItems } from '../../hooks/useStock';
import { toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { getWarehouseQty } from '../../utils/stock';
import { listDocumentEffects } from './documentEffects';

/** A line's quantity, with the balance in the form's warehouse before and after it. */
export function LineQuantityField({ control, path, product }) {
  const { t } = useTranslation();
  const [warehouseId, qty, direction] = useWatch({
    control,
    name: ['warehouseId', `${path}.qty`, `${path}.direction`],
  });
  const item = useStockItems({ productId: product.id }).data?.[0];
  return (
    <Column gap="xs">
      <StepperField
        control={control}
        name={`${path}.qty`}
        label={t('stock.qty', { unit: t(`units.${product.unit}`) })}
        accessibilityLabel={t('stock.qtyOf', { name: product.name })}
        isRequired
      />
      {Boolean(item && warehouseId) && (
        <Availability
          qty={getWarehouseQty(item, warehouseId)}
          change={direction ? getSignedQty({ qty, direction }) : '0'}
          unit={product.unit}
        />
      )}
    </Column>
  );
}

function Availability({ qty, change, unit }) {
  const { t } = useTranslation();
  const nextQty = toBig(qty).plus(change);
  const isShort = nextQty.lt(0) && toBig(change).lt(0);
  return (
    <AppText variant="caption" color={isShort ? 'danger' : 'textSecondary'}>
      {joinParts(
        t('stock.available', { qty: formatQuantity(qty, unit) }),
        !nextQty.eq(qty) &&
          t('stock.qtyAfter', { qty: formatQuantity(nextQty, unit) }),
      )}
    </AppText>
  );
}

/** What the form would post, once its warehouses and a quantity are entered. */
export function FormEffects({ control, warehouses }) {
  const { t } = useTranslation();
  const { warehouseId, toWarehouseId, lines } = useWatch({ control });
  const getName = id => warehouses.find(warehouse => warehouse.id === id)?.name;
  const isTransfer = toWarehouseId !== undefined;
  const effects = listDocumentEffects({
    warehouseName: getName(warehouseId),
    toWarehouseName: getName(toWarehouseId),
    lines: lines
      .filter(line => line.direction && toBig(line.qty).gt(0))
      .map(line => ({
        ...line,
        qty: isTransfer ? line.qty : getSignedQty(line),
      })),
  });
  const hasWarehouses = Boolean(warehouseId && (toWarehouseId || !isTransfer));
  return hasWarehouses && effects.length > 0 ? (
    <EffectList title={t('stock.effect')} effects={effects} />
  ) : null;
}
