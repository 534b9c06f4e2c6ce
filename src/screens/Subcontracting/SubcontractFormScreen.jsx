import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SupplyOrderTotals } from '../../components/deliveries/SupplyOrderDetails';
import { SupplyOrderTermsFields } from '../../components/deliveries/SupplyOrderTermsFields';
import { DecimalField, MoneyField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Notice } from '../../components/Notice';
import { AccountField } from '../../components/pickers/AccountField';
import { ProductField } from '../../components/pickers/ProductPicker';
import {
  getDefaultWarehouseId,
  WarehouseField,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccess } from '../../hooks/useAccess';
import {
  useSaveSubcontract,
  useSubcontract,
} from '../../hooks/useSubcontracting';
import { computeTotal, toBig } from '../../utils/decimals';
import { buildOrderDefaults, includeWarehouse } from '../../utils/deliveries';
import { useSubcontractPrefill } from './useSubcontractPrefill';

/** Edits the subcontract of params.id, or creates one, starting from params.suggestion if given. */
export function SubcontractFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'subcontracting.edit' : 'subcontracting.create')}>
      <WithWarehouses>
        {warehouses => (
          <WithEditedRecord id={id} useRecord={useSubcontract}>
            {order => (
              <SubcontractForm
                order={order}
                suggestion={route.params?.suggestion}
                warehouses={warehouses}
              />
            )}
          </WithEditedRecord>
        )}
      </WithWarehouses>
    </Screen>
  );
}

function SubcontractForm({ order, suggestion, warehouses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useAccess();
  const source = order ?? suggestion;
  const getWarehouseId = name =>
    order?.[name] ?? getDefaultWarehouseId(warehouses, suggestion?.[name]);
  const form = useForm({
    defaultValues: {
      ...buildOrderDefaults(source, company),
      sentProduct: source?.sentProduct ?? null,
      sentQty: source?.sentQty ?? null,
      warehouseId: getWarehouseId('warehouseId'),
      returnProduct: source?.returnProduct ?? null,
      expectedQty: source?.expectedQty ?? null,
      returnWarehouseId: getWarehouseId('returnWarehouseId'),
      unitFee: source?.unitFee ?? null,
    },
  });
  const { control } = form;
  const { sentProduct, returnProduct, expectedQty, unitFee, vatRate } =
    useWatch({
      control,
    });
  const save = useSaveSubcontract(order?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: ({ id }) =>
      order
        ? navigation.goBack()
        : navigation.replace('SubcontractDetail', { id }),
  });
  useSubcontractPrefill(form, { warehouses, isEnabled: !source });
  const hasDeliveries = order?.deliveries.length > 0;
  const hasReturns = toBig(order?.returnedQty).gt(0);

  return (
    <FormContent form={form} save={save}>
      {hasDeliveries && <Notice title={t('subcontracting.lockedHint')} />}
      <Card>
        <AccountField
          control={control}
          kind="subcontractor"
          disabled={hasDeliveries}
        />
      </Card>
      <Section title={t('subcontracting.outbound')}>
        <Card>
          <ProductField
            control={control}
            name="sentProduct"
            label={t('subcontracting.sentProduct')}
            isRequired
            disabled={hasDeliveries}
          />
          <DecimalField
            control={control}
            name="sentQty"
            label={t('subcontracting.sentQty')}
            unit={sentProduct?.unit}
            isRequired
            readOnly={order?.isSent}
          />
          <WarehouseField
            control={control}
            label={t('subcontracting.warehouse')}
            warehouses={includeWarehouse(
              warehouses,
              order?.warehouseId,
              order?.warehouseName,
            )}
            disabled={hasDeliveries}
          />
        </Card>
      </Section>
      <Section title={t('subcontracting.inbound')}>
        <Card>
          <ProductField
            control={control}
            name="returnProduct"
            label={t('subcontracting.returnProduct')}
            isRequired
            disabled={hasDeliveries}
          />
          <DecimalField
            control={control}
            name="expectedQty"
            label={t('subcontracting.expectedQty')}
            unit={returnProduct?.unit}
            isRequired
          />
          <WarehouseField
            control={control}
            name="returnWarehouseId"
            label={t('subcontracting.returnWarehouse')}
            warehouses={includeWarehouse(
              warehouses,
              order?.returnWarehouseId,
              order?.returnWarehouseName,
            )}
            disabled={hasDeliveries}
          />
          <MoneyField
            control={control}
            name="unitFee"
            label={t('subcontracting.unitFee')}
            hint={t('subcontracting.unitFeeHint')}
            allowZero
            readOnly={hasReturns}
          />
        </Card>
      </Section>
      <SupplyOrderTermsFields control={control} isVatLocked={hasReturns}>
        <SupplyOrderTotals
          total={computeTotal([{ qty: expectedQty, unitPrice: unitFee }])}
          vatRate={vatRate}
        />
      </SupplyOrderTermsFields>
    </FormContent>
  );
}
