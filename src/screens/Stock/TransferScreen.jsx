import Warehouse from 'lucide-react-native/icons/warehouse';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormContent } from '../../components/forms/FormContent';
import { ProductLines } from '../../components/forms/ProductLines';
import { ShortfallNotice } from '../../components/Notice';
import {
  getDefaultWarehouseId,
  WarehouseField,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { useCreateAction } from '../../hooks/useCreateAction';
import { usePostTransfer } from '../../hooks/useStock';
import { DocumentResultSheet } from './DocumentResultSheet';
import { FormEffects, LineQuantityField } from './StockFormParts';

/** Route params: product, the first line; balances, its stock by warehouse. */
export function TransferScreen({ route }) {
  const { t } = useTranslation();
  const { product, balances = [] } = route.params ?? {};
  return (
    <Screen title={t('stock.documentTypes.transfer')}>
      <WithWarehouses>
        {destinations => {
          const sources = listSources(destinations, balances);
          return sources.length > 1 ? (
            <TransferForm
              sources={sources}
              destinations={destinations}
              sourceId={balances.length === 1 ? balances[0].warehouseId : null}
              product={product}
            />
          ) : (
            <OneWarehouseState />
          );
        }}
      </WithWarehouses>
    </Screen>
  );
}

/** Stock can also leave an inactive warehouse, to which an open document delivered it. */
function listSources(activeWarehouses, balances) {
  const inactiveWarehouses = balances
    .filter(row => !activeWarehouses.some(({ id }) => id === row.warehouseId))
    .map(row => ({ id: row.warehouseId, name: row.warehouseName }));
  return [...activeWarehouses, ...inactiveWarehouses];
}

function createLine(product) {
  return { product, direction: 'out', qty: null };
}

function TransferForm({ sources, destinations, sourceId, product }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      warehouseId: sourceId,
      toWarehouseId: getDefaultWarehouseId(
        destinations.filter(({ id }) => id !== sourceId),
      ),
      lines: product ? [createLine(product)] : [],
    },
  });
  const { control } = form;
  const save = usePostTransfer({ form });
  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t('stock.transfer.submit')}
    >
      <Card>
        <WarehouseField
          control={control}
          warehouses={sources}
          label={t('stock.transfer.source')}
        />
        <WarehouseField
          control={control}
          name="toWarehouseId"
          warehouses={destinations}
          label={t('stock.transfer.destination')}
          validate={(id, values) =>
            id !== values.warehouseId || t('errors.same_warehouse')
          }
        />
      </Card>
      <ProductLines
        control={control}
        createLine={createLine}
        renderFields={(path, line) => (
          <LineQuantityField
            control={control}
            path={path}
            product={line.product}
          />
        )}
      />
      <FormEffects control={control} warehouses={sources} />
      <ShortfallNotice error={save.error} />
      {save.result && <DocumentResultSheet document={save.result} />}
    </FormContent>
  );
}

function OneWarehouseState() {
  const { t } = useTranslation();
  const action = useCreateAction({
    module: 'warehouses',
    route: 'WarehouseForm',
    label: t('warehouses.create'),
  });
  return (
    <EmptyState
      icon={Warehouse}
      title={t('stock.transfer.oneWarehouseTitle')}
      hint={t('stock.transfer.oneWarehouseHint')}
      action={action}
    />
  );
}
