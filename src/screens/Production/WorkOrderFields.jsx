import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { PickerField } from '../../components/forms/PickerField';
import { Notice } from '../../components/Notice';
import { WarehouseField } from '../../components/pickers/WarehouseField';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { MAX_INTEGER_DIGITS, QUANTITY_PLACES } from '../../config/limits';
import {
  useAvailability,
  useLinkableLines,
  useWorkOrders,
} from '../../hooks/useProduction';
import { formatDate } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';
import { Materials } from './Materials';

const AVAILABILITY_DELAY_MS = 300;

/** The two warehouses. Until one is chosen, they follow the product's previous work order. */
export function WarehouseFields({ form, warehouses, product, isLocked }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const previous = useWorkOrders(
    { productId: product?.id, limit: 1 },
    { enabled: Boolean(product), placeholderData: undefined },
  ).data?.[0];

  useEffect(() => {
    const isActive = id => warehouses.some(warehouse => warehouse.id === id);
    const ids = [previous?.warehouseId, previous?.outputWarehouseId];
    if (!getValues('warehouseId') && ids.every(isActive)) {
      setValue('warehouseId', ids[0]);
      setValue('outputWarehouseId', ids[1] === ids[0] ? null : ids[1]);
    }
  }, [previous, warehouses, getValues, setValue]);

  const fieldProps = { control, warehouses, disabled: isLocked };
  return (
    <>
      <WarehouseField
        {...fieldProps}
        label={t('production.workOrder.warehouse')}
        hint={isLocked && t('production.workOrder.warehouseLocked')}
      />
      {warehouses.length > 1 && (
        <WarehouseField
          {...fieldProps}
          name="outputWarehouseId"
          label={t('production.workOrder.outputWarehouse')}
          placeholder={t('production.workOrder.sameWarehouse')}
          isRequired={false}
        />
      )}
    </>
  );
}

/** Links the work order to a pending order line of product; hidden when there is none. */
export function OrderLineField({ form, product, linkedOrderNo }) {
  const { t } = useTranslation();
  const lines = useLinkableLines(product.id).data ?? [];
  const findLine = id => lines.find(line => line.id === id);
  if (lines.length === 0 && !linkedOrderNo) {
    return null;
  }

  function prefillFromLine(id) {
    const line = findLine(id);
    if (line && !form.getValues('qty') && line.uncoveredQty !== '0') {
      form.setValue('qty', line.uncoveredQty);
    }
  }

  const options = lines.map(line => ({
    value: line.id,
    label: line.orderNo,
    description: t('production.workOrder.orderLine', {
      date: formatDate(line.dueDate),
      qty: formatQuantity(line.uncoveredQty, product.unit),
    }),
  }));
  return (
    <PickerField
      control={form.control}
      name="orderLineId"
      label={t('production.workOrder.order')}
      icon={ClipboardList}
      placeholder={t('production.workOrder.noOrder')}
      getText={id => findLine(id)?.orderNo ?? linkedOrderNo}
      renderPicker={picker => <OptionSheet options={options} {...picker} />}
      onChange={prefillFromLine}
    />
  );
}

/** The recipe's components against the stock of the chosen warehouse. */
export function RecipeAvailability({ control, product, warehouseId }) {
  const { t } = useTranslation();
  const typedQty = toBig(useWatch({ control, name: 'qty' }));
  const isValidQty = typedQty.gt(0) && typedQty.lt(10 ** MAX_INTEGER_DIGITS);
  const [qty] = useDebounce(
    isValidQty ? typedQty.round(QUANTITY_PLACES).toFixed() : '0',
    AVAILABILITY_DELAY_MS,
  );
  const query = useAvailability({ productId: product.id, warehouseId, qty });
  if (query.error) {
    return (
      <Notice
        tone="warning"
        title={t('production.materials.loadFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return query.data ? (
    <Materials availability={query.data} unit={product.unit} />
  ) : null;
}
