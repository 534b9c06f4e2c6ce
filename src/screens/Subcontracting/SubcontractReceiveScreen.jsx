import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeliveryAttachmentFields } from '../../components/deliveries/DeliveryAttachmentFields';
import { listCreditEffects } from '../../components/deliveries/deliveryEffects';
import { DeliveryResultSheet } from '../../components/deliveries/DeliveryResultSheet';
import { SupplyOrderUnavailable } from '../../components/deliveries/SupplyOrderUnavailable';
import { CardHeader } from '../../components/DocumentCard';
import { buildStockEffect, EffectList } from '../../components/EffectList';
import { FormContent } from '../../components/forms/FormContent';
import { StepperField } from '../../components/forms/StepperField';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { useOrderBeforePosting } from '../../hooks/useDeliveries';
import { useReceiveSubcontract } from '../../hooks/useSubcontracting';
import { computeRatio, toBig } from '../../utils/decimals';
import { computeCredit, NO_ATTACHMENTS } from '../../utils/deliveries';
import { formatQuantity, joinParts } from '../../utils/format';
import { SubcontractDeliveryFrame } from './SubcontractDeliveryFrame';
import { getSubcontractStatus, isAtSubcontractor } from './subcontractStatus';

export function SubcontractReceiveScreen({ route }) {
  const { t } = useTranslation();
  return (
    <SubcontractDeliveryFrame
      id={route.params.id}
      title={t('subcontracting.receive')}
    >
      {order => <ReturnForm order={order} />}
    </SubcontractDeliveryFrame>
  );
}

function ReturnForm({ order: liveOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { ...NO_ATTACHMENTS, qty: null } });
  const qty = useWatch({ control: form.control, name: 'qty' });
  const save = useReceiveSubcontract(liveOrder.id, { form });
  const order = useOrderBeforePosting(liveOrder, save);

  if (!isAtSubcontractor(order)) {
    return (
      <SupplyOrderUnavailable
        refType="subcontract"
        order={order}
        title={t('deliveries.nothingToReceive')}
        statusLabel={getSubcontractStatus(order).label}
      />
    );
  }
  const effects = [
    buildStockEffect(t('deliveries.stockIn'), qty, order.returnProduct.unit),
    ...listCreditEffects(
      t('accountKinds.subcontractor'),
      computeCredit(order, [{ lineId: order.id, qty }]),
    ),
  ];
  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t('deliveries.receive')}
      summary={toBig(qty).gt(0) && <EffectList effects={effects} />}
    >
      <Section
        title={t('deliveries.inboundWarehouse', {
          name: order.returnWarehouseName,
        })}
        action={{
          label: t('deliveries.takeRemaining'),
          onPress: () =>
            form.setValue('qty', order.remainingQty, {
              shouldDirty: true,
              shouldValidate: true,
            }),
        }}
      >
        <ReturnLine control={form.control} order={order} qty={qty} />
      </Section>
      <DeliveryAttachmentFields control={form.control} />
      {save.result && (
        <DeliveryResultSheet order={save.result} onClose={navigation.goBack} />
      )}
    </FormContent>
  );
}

function ReturnLine({ control, order, qty }) {
  const { t } = useTranslation();
  const { name, unit } = order.returnProduct;
  const excessQty = toBig(qty).minus(order.remainingQty);
  return (
    <Card>
      <CardHeader
        title={name}
        subtitle={joinParts(
          t('subcontracting.expected', {
            qty: formatQuantity(order.expectedQty, unit),
          }),
          t('common.remainingQty', {
            qty: formatQuantity(order.remainingQty, unit),
          }),
        )}
      />
      <ProgressBar
        ratio={computeRatio(order.returnedQty, order.expectedQty)}
        pendingRatio={computeRatio(qty, order.expectedQty)}
        color="success"
      />
      <StepperField
        control={control}
        name="qty"
        label={t('deliveries.arrivedQty', { unit: t(`units.${unit}`) })}
        isRequired
      />
      {excessQty.gt(0) && (
        <Notice
          tone="warning"
          title={t('subcontracting.excess', {
            qty: formatQuantity(excessQty, unit),
          })}
          description={t('subcontracting.excessHint')}
        />
      )}
    </Card>
  );
}
