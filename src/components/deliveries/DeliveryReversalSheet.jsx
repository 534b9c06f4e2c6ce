import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useOrderBeforePosting,
  useReverseDelivery,
} from '../../hooks/useDeliveries';
import { toBig } from '../../utils/decimals';
import {
  computeCredit,
  getDeliveryKind,
  getReversibleQty,
  hasEnteredQty,
} from '../../utils/deliveries';
import { formatQuantity, joinParts } from '../../utils/format';
import { showErrorToast } from '../../utils/toast';
import { StepperField } from '../forms/StepperField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { ReasonField } from '../sheets/ReasonSheet';
import { ResultSheet } from '../sheets/ResultSheet';
import { listCreditEffects, listStockEffects } from './deliveryEffects';

const PRICED_KINDS = ['purchase', 'sub_in'];

/** Reverses all of a delivery, or the quantities that the user lowers it to. */
export function DeliveryReversalSheet({ order: liveOrder, delivery, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      reason: '',
      lines: delivery.lines.map(line => ({
        lineId: line.lineId,
        qty: getReversibleQty(liveOrder, delivery, line),
      })),
    },
  });
  const lines = useWatch({ control: form.control, name: 'lines' });
  const save = useReverseDelivery(delivery.id, { form });
  const order = useOrderBeforePosting(liveOrder, save);

  if (save.result) {
    return (
      <ReversalResult
        order={order}
        delivery={delivery}
        result={save.result}
        onClose={onClose}
      />
    );
  }

  const kind = getDeliveryKind(delivery);
  const changes = delivery.lines.map((line, index) => ({
    ...line,
    qty: toBig(lines[index].qty).neg(),
  }));
  const credit = PRICED_KINDS.includes(kind)
    ? computeCredit(order, changes)
    : 0;
  return (
    <ConfirmSheet
      title={joinParts(t('common.reversal'), delivery.no)}
      message={t(`deliveries.reversalHint.${kind}`)}
      effects={[
        ...listStockEffects(delivery, changes),
        ...listCreditEffects(order.accountName, credit),
      ]}
      confirmLabel={t('deliveries.confirmReversal')}
      isDestructive
      save={save}
      onConfirm={() =>
        hasEnteredQty(lines)
          ? save.submit()
          : showErrorToast({ title: t('errors.no_delivered_qty') })
      }
      onClose={onClose}
    >
      {delivery.lines.map((line, index) => (
        <ReversedQtyField
          key={line.lineId}
          control={form.control}
          name={`lines.${index}.qty`}
          line={line}
          maxQty={getReversibleQty(order, delivery, line)}
        />
      ))}
      <ReasonField control={form.control} />
    </ConfirmSheet>
  );
}

function ReversedQtyField({ line, maxQty, ...props }) {
  const { t } = useTranslation();
  const { name, unit } = line.product;
  return maxQty === '0' ? null : (
    <StepperField
      label={`${name} (${t(`units.${unit}`)})`}
      allowZero
      validate={qty =>
        toBig(qty).lte(maxQty) ||
        t('deliveries.maxQty', { qty: formatQuantity(maxQty, unit) })
      }
      {...props}
    />
  );
}

/** result is delivery after the reversal. */
function ReversalResult({ order, delivery, result, onClose }) {
  const { t } = useTranslation();
  const { amount } = result.reversals[result.reversals.length - 1];
  const changes = delivery.lines.map(({ product, reversedQty }, index) => ({
    product,
    qty: toBig(reversedQty).minus(result.lines[index].reversedQty),
  }));
  return (
    <ResultSheet
      icon={Undo2}
      title={t('common.reversed')}
      subtitle={joinParts(delivery.no, delivery.warehouseName)}
      effects={[
        ...listStockEffects(delivery, changes),
        ...listCreditEffects(order.accountName, toBig(amount).neg()),
      ]}
      onClose={onClose}
    />
  );
}
