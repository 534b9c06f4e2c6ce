import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { DeliveryAttachmentFields } from '../../components/deliveries/DeliveryAttachmentFields';
import { DeliveryResultSheet } from '../../components/deliveries/DeliveryResultSheet';
import { SupplyOrderUnavailable } from '../../components/deliveries/SupplyOrderUnavailable';
import { buildStockEffect, EffectList } from '../../components/EffectList';
import { FormContent } from '../../components/forms/FormContent';
import { ListRow } from '../../components/ListRow';
import { ShortfallNotice } from '../../components/Notice';
import { QuantityText } from '../../components/QuantityText';
import { Section } from '../../components/Section';
import { useOrderBeforePosting } from '../../hooks/useDeliveries';
import { useSendSubcontract } from '../../hooks/useSubcontracting';
import { toBig } from '../../utils/decimals';
import { NO_ATTACHMENTS } from '../../utils/deliveries';
import { SubcontractDeliveryFrame } from './SubcontractDeliveryFrame';
import { getSubcontractStatus } from './subcontractStatus';

export function SubcontractSendScreen({ route }) {
  const { t } = useTranslation();
  return (
    <SubcontractDeliveryFrame
      id={route.params.id}
      title={t('subcontracting.send')}
    >
      {order => <SendForm order={order} />}
    </SubcontractDeliveryFrame>
  );
}

function SendForm({ order: liveOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: NO_ATTACHMENTS });
  const save = useSendSubcontract(liveOrder.id, { form });
  const order = useOrderBeforePosting(liveOrder, save);
  const { sentProduct, sentQty } = order;

  if (order.status !== 'draft') {
    return (
      <SupplyOrderUnavailable
        refType="subcontract"
        order={order}
        title={t('subcontracting.nothingToSend')}
        statusLabel={getSubcontractStatus(order).label}
      />
    );
  }
  const effects = [
    buildStockEffect(
      t('deliveries.stockOut'),
      toBig(sentQty).neg(),
      sentProduct.unit,
    ),
    buildStockEffect(
      t('subcontracting.figures.atSubcontractor'),
      sentQty,
      sentProduct.unit,
    ),
  ];
  return (
    <FormContent
      form={form}
      save={save}
      submitLabel={t('subcontracting.confirmSend')}
      summary={<EffectList effects={effects} />}
    >
      <Section
        title={t('deliveries.outboundWarehouse', { name: order.warehouseName })}
      >
        <RowGroup>
          <ListRow
            title={sentProduct.name}
            subtitle={sentProduct.code}
            trailing={<QuantityText qty={sentQty} unit={sentProduct.unit} />}
          />
        </RowGroup>
      </Section>
      <ShortfallNotice error={save.error} />
      <DeliveryAttachmentFields control={form.control} />
      {save.result && (
        <DeliveryResultSheet order={save.result} onClose={navigation.goBack} />
      )}
    </FormContent>
  );
}
