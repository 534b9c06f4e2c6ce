import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { joinParts } from '../../utils/format';
import { EmptyState } from '../EmptyState';

/** Replaces a delivery form whose order, of refType, cannot take the delivery. */
export function SupplyOrderUnavailable({ refType, order, title, statusLabel }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  return (
    <EmptyState
      icon={PackageCheck}
      title={title}
      hint={joinParts(order.no, statusLabel)}
      action={{
        label: t('deliveries.openOrder'),
        onPress: getOpenHandler(refType, order.id),
      }}
    />
  );
}
