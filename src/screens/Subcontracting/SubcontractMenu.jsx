import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildStockEffect } from '../../components/EffectList';
import { DecimalField } from '../../components/forms/DecimalField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { ReasonField, ReasonSheet } from '../../components/sheets/ReasonSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { useOrderBeforePosting } from '../../hooks/useDeliveries';
import {
  useCloseSubcontract,
  useReopenSubcontract,
} from '../../hooks/useSubcontracting';
import { computeRemaining, toBig } from '../../utils/decimals';
import { formatQuantity, joinParts } from '../../utils/format';
import { isAtSubcontractor } from './subcontractStatus';

export function SubcontractMenu({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const reopen = useReopenSubcontract(order.id, {
    successMessage: t('deliveries.reopened'),
  });
  const canReopen =
    Boolean(order.closeReason) && toBig(order.unprocessedQty).eq(0);
  const actions = [
    !order.closeReason && {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('SubcontractForm', { id: order.id }),
    },
    isAtSubcontractor(order) && {
      label: t('common.closeShort'),
      description: t('subcontracting.closeDescription'),
      icon: CheckCheck,
      onPress: () => setOpenSheet('close'),
    },
    order.status === 'draft' && {
      label: t('common.cancel'),
      icon: Ban,
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
    canReopen && {
      label: t('common.reopen'),
      icon: RotateCcw,
      onPress: reopen.submit,
    },
  ];
  return (
    <>
      <HeaderMenu actions={actions} />
      {openSheet === 'close' && (
        <CloseSheet order={order} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelSheet order={order} onClose={closeSheet} />
      )}
    </>
  );
}

function CancelSheet({ order, onClose }) {
  const { t } = useTranslation();
  const save = useCloseSubcontract(order.id, {
    successMessage: t('subcontracting.cancelled'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('subcontracting.cancelTitle')}
      message={t('deliveries.cancelHint')}
      confirmLabel={t('common.cancel')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

function CloseSheet({ order: liveOrder, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { unprocessedQty: null, reason: '' } });
  const unprocessedQty = useWatch({
    control: form.control,
    name: 'unprocessedQty',
  });
  const save = useCloseSubcontract(liveOrder.id, { form });
  const order = useOrderBeforePosting(liveOrder, save);
  const { sentProduct, atSubcontractorQty } = order;

  function listEffects(returnedQty, lossQty) {
    const loss = {
      label: t('subcontracting.figures.loss'),
      value: formatQuantity(lossQty, sentProduct.unit),
      color: toBig(lossQty).gt(0) ? 'danger' : 'text',
    };
    const label = joinParts(sentProduct.name, order.warehouseName);
    return toBig(returnedQty).gt(0)
      ? [buildStockEffect(label, returnedQty, sentProduct.unit), loss]
      : [loss];
  }

  if (save.result) {
    return (
      <ResultSheet
        title={t('subcontracting.closed')}
        subtitle={joinParts(order.no, order.accountName)}
        effects={listEffects(save.result.unprocessedQty, save.result.lossQty)}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('common.closeShort')}
      message={t('subcontracting.closeHint', {
        qty: formatQuantity(atSubcontractorQty, sentProduct.unit),
      })}
      effects={listEffects(
        unprocessedQty,
        computeRemaining(atSubcontractorQty, unprocessedQty),
      )}
      confirmLabel={t('common.closeShort')}
      save={save}
      onClose={onClose}
    >
      <DecimalField
        control={form.control}
        name="unprocessedQty"
        label={t('subcontracting.unprocessedQty')}
        unit={sentProduct.unit}
        allowZero
        validate={qty =>
          toBig(qty).lte(atSubcontractorQty) ||
          t('errors.exceeds_at_subcontractor_qty')
        }
      />
      <ReasonField control={form.control} />
    </ConfirmSheet>
  );
}
