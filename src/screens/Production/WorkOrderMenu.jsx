import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QrSheet } from '../../components/scan/QrSheet';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { useAccess } from '../../hooks/useAccess';
import { useWorkOrderAction } from '../../hooks/useProduction';
import { computeRemaining } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';
import { isWorkOrderOpen } from './presentation';

export function WorkOrderMenu({ workOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canApprove } = useAccess();
  const [openSheet, setOpenSheet] = useState(null);
  const onClose = () => setOpenSheet(null);
  const canChange = canApprove && isWorkOrderOpen(workOrder.status);
  const actions = [
    {
      label: t('common.qrCode'),
      icon: QrCodeIcon,
      onPress: () => setOpenSheet('qr'),
    },
    canChange && {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('WorkOrderForm', { id: workOrder.id }),
    },
    canChange && {
      label: t('common.closeShort'),
      description: t('production.workOrder.closeHint'),
      icon: Flag,
      onPress: () => setOpenSheet('close'),
    },
    canChange &&
      !workOrder.hasApprovedEntries && {
        label: t('common.cancel'),
        icon: Ban,
        isDestructive: true,
        onPress: () => setOpenSheet('cancel'),
      },
  ];
  return (
    <>
      <HeaderMenu actions={actions} />
      {openSheet === 'qr' && (
        <QrSheet
          title={workOrder.no}
          subtitle={workOrder.product.name}
          value={workOrder.qrValue}
          onClose={onClose}
        />
      )}
      {openSheet === 'close' && (
        <CloseSheet workOrder={workOrder} onClose={onClose} />
      )}
      {openSheet === 'cancel' && (
        <CancelSheet workOrder={workOrder} onClose={onClose} />
      )}
    </>
  );
}

function CloseSheet({ workOrder, onClose }) {
  const { t } = useTranslation();
  const save = useWorkOrderAction(workOrder.id, 'close', {
    onSuccess: onClose,
  });
  const { qty, producedQty, product } = workOrder;
  return (
    <ReasonSheet
      title={t('production.workOrder.closeTitle')}
      message={t('production.workOrder.closeMessage')}
      effects={[
        {
          label: t('production.figures.produced'),
          value: formatQuantity(producedQty, product.unit),
        },
        {
          label: t('production.figures.remaining'),
          value: formatQuantity(
            computeRemaining(qty, producedQty),
            product.unit,
          ),
          color: 'warning',
        },
      ]}
      confirmLabel={t('common.closeShort')}
      save={save}
      onClose={onClose}
    />
  );
}

function CancelSheet({ workOrder, onClose }) {
  const { t } = useTranslation();
  const save = useWorkOrderAction(workOrder.id, 'cancel', {
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('production.workOrder.cancelTitle')}
      message={t('production.workOrder.cancelMessage')}
      confirmLabel={t('common.cancel')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}
