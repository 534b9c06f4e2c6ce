import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/forms/FormContent';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import {
  getDefaultWarehouseId,
  WithWarehouses,
} from '../../components/pickers/WarehouseField';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useAccess } from '../../hooks/useAccess';
import { useOrder } from '../../hooks/useOrders';
import { useCreateReceipt, useReceipts } from '../../hooks/useSales';
import { joinParts } from '../../utils/format';
import { validateForm } from '../../utils/forms';
import { createShipmentLines, getAccount } from './formValues';
import { PostingSheet, ReceiptResultSheet } from './PostingSheets';
import { buildFormEffects } from './receiptEffects';
import { ReceiptFields } from './ReceiptFields';

export function NewReceiptScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sales.create')}>
      <NewReceiptContent />
    </Screen>
  );
}

/** A new receipt with an order's remaining quantities and prices. */
export function ShipmentScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      title={t('orders.ship')}
      subtitle={joinParts(query.data?.no, query.data?.accountName)}
    >
      <FreshQueryContent query={query}>
        {order => <NewReceiptContent order={order} />}
      </FreshQueryContent>
    </Screen>
  );
}

/** Loads the warehouses, and preselects the one that the latest receipt shipped from. */
function NewReceiptContent({ order }) {
  const latestReceiptQuery = useReceipts({ limit: 1 });
  return (
    <WithWarehouses>
      {warehouses => (
        <QueryContent query={latestReceiptQuery}>
          {([latestReceipt]) => (
            <NewReceiptForm
              order={order}
              warehouses={warehouses}
              defaultWarehouseId={getDefaultWarehouseId(
                warehouses,
                latestReceipt?.warehouseId,
              )}
            />
          )}
        </QueryContent>
      )}
    </WithWarehouses>
  );
}

function NewReceiptForm({ order, warehouses, defaultWarehouseId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useAccess();
  const [valuesToPost, setValuesToPost] = useState(null);
  const form = useForm({
    defaultValues: {
      account: order ? getAccount(order) : null,
      warehouseId: defaultWarehouseId,
      vatRate: company.defaultVatRate,
      lines: order ? createShipmentLines(order) : [],
      postNow: false,
    },
  });
  // One save serves both buttons, so that they share an idempotency key.
  const save = useCreateReceipt({
    form,
    onSuccess: receipt =>
      !receipt.posted &&
      navigation.replace('SalesReceiptDetail', { id: receipt.id }),
    onError: error => error.details?.fields && setValuesToPost(null),
  });

  function submitReceipt(postNow) {
    form.setValue('postNow', postNow);
    save.submit();
  }

  return (
    <>
      <FormContent
        form={form}
        save={save}
        submitLabel={t('sales.post')}
        onSubmit={() => validateForm(form, setValuesToPost)}
        extraButton={
          <Button
            fill
            variant="secondary"
            label={t('sales.saveDraft')}
            disabled={save.isPending}
            onPress={() => submitReceipt(false)}
          />
        }
      >
        <ReceiptFields
          control={form.control}
          warehouses={warehouses}
          isShipment={Boolean(order)}
        />
      </FormContent>
      {valuesToPost && !save.result && (
        <PostingSheet
          warehouseName={
            warehouses.find(({ id }) => id === valuesToPost.warehouseId)?.name
          }
          effects={buildFormEffects(valuesToPost)}
          save={save}
          onConfirm={() => submitReceipt(true)}
          onClose={() => {
            setValuesToPost(null);
            save.reset();
          }}
        />
      )}
      {save.result?.posted && (
        <ReceiptResultSheet receipt={save.result} onClose={navigation.goBack} />
      )}
    </>
  );
}
