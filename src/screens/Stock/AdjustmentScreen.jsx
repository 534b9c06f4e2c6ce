import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { MoneyField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { ProductLines } from '../../components/forms/ProductLines';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { ShortfallNotice } from '../../components/Notice';
import {
  getDefaultWarehouseId,
  WarehouseField,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { Screen } from '../../components/Screen';
import { ReasonField } from '../../components/sheets/ReasonSheet';
import { useAccess } from '../../hooks/useAccess';
import { usePostAdjustment } from '../../hooks/useStock';
import { DocumentResultSheet } from './DocumentResultSheet';
import { FormEffects, LineQuantityField } from './StockFormParts';

const DIRECTIONS = ['in', 'out'];
const COMMON_REASONS = ['opening', 'damage', 'loss', 'usage'];

/** Route params: product, the first line; balances, its stock by warehouse. */
export function AdjustmentScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('stock.documentTypes.adjust')}>
      <WithWarehouses>
        {warehouses => (
          <AdjustmentForm warehouses={warehouses} {...route.params} />
        )}
      </WithWarehouses>
    </Screen>
  );
}

/** The first line has no default direction, so that a loss is never posted as a gain. */
function createLine(product, direction = null) {
  return { product, direction, qty: null, unitCost: null };
}

function AdjustmentForm({ warehouses, product, balances = [] }) {
  const { t } = useTranslation();
  const stockedWarehouses = warehouses.filter(({ id }) =>
    balances.some(row => row.warehouseId === id),
  );
  const form = useForm({
    defaultValues: {
      warehouseId:
        getDefaultWarehouseId(stockedWarehouses) ??
        getDefaultWarehouseId(warehouses),
      reason: '',
      lines: product ? [createLine(product)] : [],
    },
  });
  const { control } = form;
  const save = usePostAdjustment({ form });
  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t('stock.adjustment.submit')}
    >
      <Card>
        <WarehouseField control={control} warehouses={warehouses} />
        <ReasonField control={control} multiline={false} />
        <SuggestionChips
          form={form}
          name="reason"
          suggestions={COMMON_REASONS.map(key =>
            t(`stock.adjustment.reasons.${key}`),
          )}
        />
      </Card>
      <ProductLines
        control={control}
        createLine={selection =>
          createLine(selection, form.getValues('lines').at(-1)?.direction)
        }
        renderFields={(path, line) => (
          <LineFields control={control} path={path} product={line.product} />
        )}
      />
      <FormEffects control={control} warehouses={warehouses} />
      <ShortfallNotice error={save.error} />
      {save.result && <DocumentResultSheet document={save.result} />}
    </FormContent>
  );
}

function LineFields({ control, path, product }) {
  const { t } = useTranslation();
  const { hasModule } = useAccess();
  const direction = useWatch({ control, name: `${path}.direction` });
  return (
    <>
      <ChoiceField
        control={control}
        name={`${path}.direction`}
        label={t('stock.adjustment.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`stock.adjustment.${value}`),
        }))}
      />
      <LineQuantityField control={control} path={path} product={product} />
      {direction === 'in' && hasModule('reports') && (
        <MoneyField
          control={control}
          name={`${path}.unitCost`}
          label={t('stock.adjustment.unitCost')}
          hint={t('stock.adjustment.unitCostHint')}
          allowZero
        />
      )}
    </>
  );
}
