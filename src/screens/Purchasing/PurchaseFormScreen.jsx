import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SupplyOrderTermsFields } from '../../components/deliveries/SupplyOrderTermsFields';
import { FormContent } from '../../components/forms/FormContent';
import { FormTotals } from '../../components/forms/PricedLineFields';
import { ProductLines } from '../../components/forms/ProductLines';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Notice } from '../../components/Notice';
import { AccountField } from '../../components/pickers/AccountField';
import {
  getDefaultWarehouseId,
  WarehouseField,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { useAccess } from '../../hooks/useAccess';
import { usePurchase, useSavePurchase } from '../../hooks/usePurchasing';
import { buildOrderDefaults, includeWarehouse } from '../../utils/deliveries';
import { PurchaseLineFields } from './PurchaseLineFields';

/** Edits the purchase of params.id, or creates one, starting from params.suggestion if given. */
export function PurchaseFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'purchasing.edit' : 'purchasing.create')}>
      <WithWarehouses>
        {warehouses => (
          <WithEditedRecord id={id} useRecord={usePurchase}>
            {order => (
              <PurchaseForm
                order={order}
                suggestion={route.params?.suggestion}
                warehouses={
                  order
                    ? includeWarehouse(
                        warehouses,
                        order.warehouseId,
                        order.warehouseName,
                      )
                    : warehouses
                }
              />
            )}
          </WithEditedRecord>
        )}
      </WithWarehouses>
    </Screen>
  );
}

function PurchaseForm({ order, suggestion, warehouses }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useAccess();
  const source = order ?? suggestion;
  const form = useForm({
    defaultValues: {
      ...buildOrderDefaults(source, company),
      warehouseId: getDefaultWarehouseId(warehouses, source?.warehouseId),
      lines: source?.lines ?? [],
    },
  });
  const { control } = form;
  const save = useSavePurchase(order?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: ({ id }) =>
      order
        ? navigation.goBack()
        : navigation.replace('PurchaseDetail', { id }),
  });
  const deliveredLineIds = (order?.deliveries ?? []).flatMap(delivery =>
    delivery.lines.map(line => line.lineId),
  );
  const hasDeliveries = deliveredLineIds.length > 0;
  return (
    <FormContent form={form} save={save}>
      {hasDeliveries && <Notice title={t('purchasing.lockedHint')} />}
      <Card>
        <AccountField
          control={control}
          kind="supplier"
          disabled={hasDeliveries}
        />
        <WarehouseField
          control={control}
          label={t('purchasing.warehouse')}
          warehouses={warehouses}
          disabled={hasDeliveries}
        />
      </Card>
      <ProductLines
        control={control}
        createLine={product => ({ product, qty: null, unitPrice: null })}
        canRemove={line => !deliveredLineIds.includes(line.id)}
        renderFields={(path, line) => (
          <PurchaseLineFields form={form} path={path} line={line} />
        )}
      />
      <SupplyOrderTermsFields
        control={control}
        isVatLocked={
          order?.status === 'partial' || order?.status === 'received'
        }
      >
        <FormTotals control={control} />
      </SupplyOrderTermsFields>
    </FormContent>
  );
}
