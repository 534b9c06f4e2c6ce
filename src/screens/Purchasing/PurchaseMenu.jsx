import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EffectList } from '../../components/EffectList';
import { QrSheet } from '../../components/scan/QrSheet';
import { HeaderMenu } from '../../components/sheets/MenuSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import {
  useCancelPurchase,
  useClosePurchase,
  useReopenPurchase,
} from '../../hooks/usePurchasing';
import { toBig } from '../../utils/decimals';
import { formatQuantity } from '../../utils/format';

export function PurchaseMenu({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const reopen = useReopenPurchase(order.id, {
    successMessage: t('deliveries.reopened'),
  });
  const actions = [
    !order.closeReason && {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('PurchaseForm', { id: order.id }),
    },
    {
      label: t('common.qrCode'),
      icon: QrCode,
      onPress: () => setOpenSheet('qr'),
    },
    order.status === 'partial' && {
      label: t('purchasing.closeRemainder'),
      icon: CheckCheck,
      onPress: () => setOpenSheet('close'),
    },
    order.status === 'open' && {
      label: t('common.cancel'),
      icon: Ban,
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
    order.closeReason && {
      label: t('common.reopen'),
      icon: RotateCcw,
      onPress: reopen.submit,
    },
  ];
  return (
    <>
      <HeaderMenu actions={actions} />
      {openSheet === 'qr' && (
        <QrSheet
          title={order.no}
          subtitle={order.accountName}
          value={order.qrValue}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'close' && (
        <CloseSheet order={order} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelSheet order={order} onClose={closeSheet} />
      )}
    </>
  );
}

function CloseSheet({ order, onClose }) {
  const { t } = useTranslation();
  const save = useClosePurchase(order.id, {
    successMessage: t('purchasing.closedShort'),
    onSuccess: onClose,
  });
  const pendingLines = order.lines.filter(line =>
    toBig(line.remainingQty).gt(0),
  );
  return (
    <ReasonSheet
      title={t('purchasing.closeRemainder')}
      message={t('purchasing.closeHint')}
      confirmLabel={t('purchasing.closeRemainder')}
      save={save}
      onClose={onClose}
    >
      <EffectList
        effects={pendingLines.map(({ product, remainingQty }) => ({
          label: product.name,
          value: formatQuantity(remainingQty, product.unit),
        }))}
      />
    </ReasonSheet>
  );
}

function CancelSheet({ order, onClose }) {
  const { t } = useTranslation();
  const save = useCancelPurchase(order.id, {
    successMessage: t('purchasing.cancelled'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('purchasing.cancelTitle')}
      message={t('deliveries.cancelHint')}
      confirmLabel={t('common.cancel')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}
