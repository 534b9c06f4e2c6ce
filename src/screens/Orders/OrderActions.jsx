import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import {
  useCancelOrder,
  useCloseOrder,
  useReopenOrder,
} from '../../hooks/useOrders';
import { toBig } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';

/** The header's edit button and menu, with the sheets that the menu opens. */
export function OrderActions({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const reopen = useReopenOrder(order.id, {
    successMessage: t('orders.reopened'),
  });
  const canCancel =
    order.isPending &&
    order.status !== 'partially_shipped' &&
    !hasOpenWorkOrder(order);

  return (
    <>
      {order.isPending && (
        <HeaderButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('OrderForm', { id: order.id })}
        />
      )}
      <HeaderMenu
        actions={[
          order.isPending && {
            label: t('common.closeShort'),
            description: t('orders.closeHint'),
            icon: CircleCheck,
            onPress: () => setOpenSheet('close'),
          },
          order.isClosedShort && {
            label: t('common.reopen'),
            description: t('orders.reopenHint'),
            icon: RotateCcw,
            onPress: reopen.submit,
          },
          canCancel && {
            label: t('orders.cancel'),
            icon: Ban,
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
          },
        ]}
      />
      {openSheet === 'close' && (
        <CloseSheet order={order} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelSheet order={order} onClose={closeSheet} />
      )}
    </>
  );
}

function hasOpenWorkOrder(order) {
  return order.lines.some(line => toBig(line.plannedQty).gt(line.producedQty));
}

function CloseSheet({ order, onClose }) {
  const { t } = useTranslation();
  const save = useCloseOrder(order.id, {
    successMessage: t('orders.closed'),
    onSuccess: onClose,
  });
  const effects = order.lines
    .filter(line => toBig(line.remainingQty).gt(0))
    .map(({ product, remainingQty }) => ({
      label: product.name,
      value: formatQuantity(remainingQty, product.unit),
    }));
  return (
    <ReasonSheet
      title={t('common.closeShort')}
      message={t('orders.closeMessage')}
      effects={effects}
      confirmLabel={t('common.closeShort')}
      save={save}
      onClose={onClose}
    >
      {hasOpenWorkOrder(order) && (
        <Notice tone="warning" title={t('orders.openWorkOrderWarning')} />
      )}
    </ReasonSheet>
  );
}

function CancelSheet({ order, onClose }) {
  const { t } = useTranslation();
  const save = useCancelOrder(order.id, {
    successMessage: t('orders.cancelled'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('orders.cancel')}
      message={t('orders.cancelMessage')}
      confirmLabel={t('common.cancel')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}
