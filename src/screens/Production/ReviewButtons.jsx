import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useIsBlocked } from './StockEffects';

export function ReviewButtons({ entry, isApproving, onApprove, onReject }) {
  const { t } = useTranslation();
  const isBlocked = useIsBlocked(entry.nextEffects);
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('production.approvals.reject')}
        disabled={isApproving}
        onPress={onReject}
      />
      <Button
        fill
        icon={Check}
        label={t('production.approvals.approve')}
        isLoading={isApproving}
        disabled={isBlocked}
        onPress={onApprove}
      />
    </>
  );
}
