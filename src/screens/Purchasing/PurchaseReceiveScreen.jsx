import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeliveryAttachmentFields } from '../../components/deliveries/DeliveryAttachmentFields';
import { listCreditEffects } from '../../components/deliveries/deliveryEffects';
import { DeliveryResultSheet } from '../../components/deliveries/DeliveryResultSheet';
import { SupplyOrderUnavailable } from '../../components/deliveries/SupplyOrderUnavailable';
import { buildStockEffect, EffectList } from '../../components/EffectList';
import { FormContent } from '../../components/forms/FormContent';
import { FreshQueryContent } from '../../components/FreshQueryContent';
import { HeaderButton } from '../../components/IconButton';
import { ScanButton } from '../../components/scan/ScanButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOrderBeforePosting } from '../../hooks/useDeliveries';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePurchase, useReceivePurchase } from '../../hooks/usePurchasing';
import { toBig } from '../../utils/decimals';
import {
  computeCredit,
  hasEnteredQty,
  NO_ATTACHMENTS,
} from '../../utils/deliveries';
import { joinParts } from '../../utils/format';
import { showErrorToast } from '../../utils/toast';
import { getPurchaseStatus, isPurchasePending } from './purchaseStatus';
import { ReceiptLine } from './ReceiptLine';

/** With the isFull param, every line starts at its remaining quantity. */
export function PurchaseReceiveScreen({ route }) {
  const { t } = useTranslation();
  const { id, isFull } = route.params;
  const query = usePurchase(id);
  const order = query.data;
  const getOpenHandler = useOpenRecord();
  // A new object for each scan, so that scanning the same product again focuses it again.
  const [scan, setScan] = useState(null);

  function findPendingLine(productId) {
    return order.lines.find(
      line => line.productId === productId && toBig(line.remainingQty).gt(0),
    );
  }

  return (
    <Screen
      title={t('purchasing.receipt')}
      subtitle={order && joinParts(order.no, order.accountName)}
      actions={
        order &&
        isPurchasePending(order) && (
          <>
            <HeaderButton
              icon={FileText}
              label={t('deliveries.openOrder')}
              onPress={getOpenHandler('purchase', id)}
            />
            <ScanButton
              color="onBrand"
              refTypes={['product']}
              validateScan={({ refId }) =>
                findPendingLine(refId) ? undefined : t('purchasing.notOnOrder')
              }
              onScan={({ refId }) =>
                setScan({ lineId: findPendingLine(refId).id })
              }
            />
          </>
        )
      }
    >
      <FreshQueryContent query={query}>
        {() => (
          <ReceiptForm
            key={order.lines.map(line => line.id).join()}
            order={order}
            isFull={isFull}
            scan={scan}
          />
        )}
      </FreshQueryContent>
    </Screen>
  );
}

function ReceiptForm({ order: liveOrder, isFull, scan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: {
      ...NO_ATTACHMENTS,
      lines: liveOrder.lines.map(line => ({
        lineId: line.id,
        qty: isFull ? line.remainingQty : null,
        raise: null,
      })),
    },
  });
  const save = useReceivePurchase(liveOrder.id, { form });
  const order = useOrderBeforePosting(liveOrder, save);

  function fillRemainingQtys() {
    order.lines.forEach((line, index) =>
      form.setValue(`lines.${index}.qty`, line.remainingQty, {
        shouldDirty: true,
      }),
    );
    form.clearErrors('lines');
  }

  function submitReceipt() {
    if (hasEnteredQty(form.getValues('lines'))) {
      save.submit();
    } else {
      showErrorToast({ title: t('errors.no_delivered_qty') });
    }
  }

  if (!isPurchasePending(order)) {
    return (
      <SupplyOrderUnavailable
        refType="purchase"
        order={order}
        title={t('deliveries.nothingToReceive')}
        statusLabel={getPurchaseStatus(order).label}
      />
    );
  }
  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t('deliveries.receive')}
      onSubmit={submitReceipt}
      summary={<ReceiptEffect control={form.control} order={order} />}
    >
      <Section
        title={t('deliveries.inboundWarehouse', { name: order.warehouseName })}
        action={{
          label: t('deliveries.takeRemaining'),
          onPress: fillRemainingQtys,
        }}
      >
        {order.lines.map((line, index) => (
          <ReceiptLine
            key={line.id}
            form={form}
            path={`lines.${index}`}
            line={line}
            scan={scan?.lineId === line.id ? scan : null}
          />
        ))}
      </Section>
      <DeliveryAttachmentFields control={form.control} />
      {save.result && (
        <DeliveryResultSheet order={save.result} onClose={navigation.goBack} />
      )}
    </FormContent>
  );
}

function ReceiptEffect({ control, order }) {
  const { t } = useTranslation();
  const lines = useWatch({ control, name: 'lines' });
  const entries = order.lines
    .map(({ product }, index) => ({ product, qty: toBig(lines[index].qty) }))
    .filter(({ qty }) => qty.gt(0));
  if (entries.length === 0) {
    return null;
  }
  const label = t('deliveries.stockIn');
  const stockEffect =
    entries.length === 1
      ? buildStockEffect(label, entries[0].qty, entries[0].product.unit)
      : {
          label,
          value: t('common.lineCount', { lineCount: entries.length }),
          color: 'success',
        };
  return (
    <EffectList
      effects={[
        stockEffect,
        ...listCreditEffects(
          t('accountKinds.supplier'),
          computeCredit(order, lines),
        ),
      ]}
    />
  );
}
