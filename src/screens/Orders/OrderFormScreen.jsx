import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { FormContent } from '../../components/forms/FormContent';
import {
  FormTotals,
  PricedLineFields,
} from '../../components/forms/PricedLineFields';
import { ProductLines } from '../../components/forms/ProductLines';
import { TextField } from '../../components/forms/TextField';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { AccountField } from '../../components/pickers/AccountField';
import { Screen } from '../../components/Screen';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useOrder, useSaveOrder } from '../../hooks/useOrders';
import { addDaysToDate, getToday } from '../../utils/dates';
import { toBig } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';
import { createSalesLine, getAccount } from '../Sales/formValues';

const DEFAULT_LEAD_TIME_DAYS = 7;

export function OrderFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  if (id) {
    return <OrderEditor id={id} onSaved={() => navigation.goBack()} />;
  }
  return (
    <Screen title={t('orders.create')}>
      <OrderForm
        onSaved={order => navigation.replace('OrderDetail', { id: order.id })}
      />
    </Screen>
  );
}

function OrderEditor({ id, onSaved }) {
  const { t } = useTranslation();
  const query = useOrder(id);
  return (
    <Screen title={t('orders.edit')} subtitle={query.data?.no}>
      <FreshQueryContent query={query}>
        {order => <OrderForm order={order} onSaved={onSaved} />}
      </FreshQueryContent>
    </Screen>
  );
}

function OrderForm({ order, onSaved }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      account: order ? getAccount(order) : null,
      dueDate:
        order?.dueDate ?? addDaysToDate(getToday(), DEFAULT_LEAD_TIME_DAYS),
      note: order?.note ?? '',
      lines: order?.lines ?? [],
    },
  });
  const { control } = form;
  const save = useSaveOrder(order?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: onSaved,
  });
  return (
    <FormContent form={form} save={save}>
      <Card>
        <AccountField
          control={control}
          kind="customer"
          disabled={order?.status === 'partially_shipped'}
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('common.dueDate')}
          isRequired
        />
      </Card>
      <ProductLines
        control={control}
        createLine={createSalesLine}
        canRemove={line => !order?.lineIdsInUse?.includes(line.id)}
        renderFields={(path, line) => (
          <OrderLineFields control={control} path={path} line={line} />
        )}
      />
      <Card>
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        <FormTotals control={control} />
      </Card>
    </FormContent>
  );
}

function OrderLineFields({ control, path, line }) {
  const { t } = useTranslation();
  const { unit } = line.product;
  const shippedQty = toBig(line.shippedQty);
  return (
    <PricedLineFields
      control={control}
      path={path}
      unit={unit}
      validateQty={qty => shippedQty.lte(qty) || t('errors.below_shipped_qty')}
    >
      {shippedQty.gt(0) && (
        <AppText variant="caption">
          {t('orders.shippedHint', { qty: formatQuantity(shippedQty, unit) })}
        </AppText>
      )}
    </PricedLineFields>
  );
}
