import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { DecimalField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { MachineField } from '../../components/pickers/MachineField';
import { ProductField } from '../../components/pickers/ProductPicker';
import {
  getDefaultWarehouseId,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useSaveWorkOrder, useWorkOrder } from '../../hooks/useProduction';
import {
  OrderLineField,
  RecipeAvailability,
  WarehouseFields,
} from './WorkOrderFields';

const PRODUCT_PARAMS = { type: ['finished', 'semi'] };

/** Edits the work order of params.id, or opens one from the optional product, qty and orderLineId. */
export function WorkOrderFormScreen({ route }) {
  const { t } = useTranslation();
  const { id, ...initialValues } = route.params ?? {};
  return (
    <Screen
      title={t(
        id ? 'production.workOrder.edit' : 'production.workOrder.create',
      )}
    >
      <WithWarehouses>
        {warehouses => (
          <WithEditedRecord id={id} useRecord={useWorkOrder}>
            {workOrder => (
              <WorkOrderForm
                workOrder={workOrder}
                initialValues={initialValues}
                warehouses={warehouses}
              />
            )}
          </WithEditedRecord>
        )}
      </WithWarehouses>
    </Screen>
  );
}

function buildDefaultValues(source, warehouses) {
  const hasOwnOutput = source.outputWarehouseId !== source.warehouseId;
  return {
    product: source.product ?? null,
    qty: source.qty ?? null,
    warehouseId: source.warehouseId ?? getDefaultWarehouseId(warehouses),
    outputWarehouseId: hasOwnOutput ? source.outputWarehouseId : null,
    machine: source.machine ?? null,
    orderLineId: source.orderLineId ?? null,
    dueDate: source.dueDate ?? null,
    note: source.note ?? '',
  };
}

function WorkOrderForm({ workOrder, initialValues, warehouses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: buildDefaultValues(workOrder ?? initialValues, warehouses),
  });
  const { control } = form;
  const [product, warehouseId] = useWatch({
    control,
    name: ['product', 'warehouseId'],
  });
  const save = useSaveWorkOrder(workOrder?.id, {
    form,
    successMessage: t(
      workOrder ? 'common.saved' : 'production.workOrder.opened',
    ),
    onSuccess: ({ id }) =>
      workOrder
        ? navigation.goBack()
        : navigation.replace('WorkOrderDetail', { id }),
  });
  // An existing work order keeps its copy of the recipe, which its detail screen shows.
  const usesCurrentRecipe = product && product.id !== workOrder?.productId;

  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t(workOrder ? 'common.save' : 'production.workOrder.open')}
    >
      <Card>
        <ProductField
          control={control}
          name="product"
          label={t('production.workOrder.product')}
          params={PRODUCT_PARAMS}
          isRequired
          disabled={workOrder?.hasEntries}
          hint={
            workOrder?.hasEntries && t('production.workOrder.productLocked')
          }
          onChange={({ id }) =>
            id !== product?.id && form.setValue('orderLineId', null)
          }
        />
        <DecimalField
          control={control}
          name="qty"
          label={t('production.workOrder.qty')}
          unit={product?.unit}
          isRequired
        />
        <WarehouseFields
          form={form}
          warehouses={warehouses}
          product={product}
          isLocked={workOrder?.hasPostings}
        />
      </Card>
      {usesCurrentRecipe && Boolean(warehouseId) && (
        <RecipeAvailability
          key={product.id}
          control={control}
          product={product}
          warehouseId={warehouseId}
        />
      )}
      <Card>
        {product && (
          <OrderLineField
            form={form}
            product={product}
            linkedOrderNo={workOrder?.orderNo}
          />
        )}
        <MachineField
          control={control}
          hint={t('production.workOrder.machineHint')}
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('common.dueDate')}
        />
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </Card>
    </FormContent>
  );
}
