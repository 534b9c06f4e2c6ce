import PackageCheck from 'lucide-react-native/icons/package-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '../../hooks/useShareFile';
import { joinParts } from '../../utils/format';
import { Button } from '../Button';
import { ResultSheet } from '../sheets/ResultSheet';
import { listCreditEffects, listStockEffects } from './deliveryEffects';

/** The result of the last delivery of order. Goods that arrived can be labelled from it. */
export function DeliveryResultSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { shareDownload, isPending } = useShareFile();
  const delivery = order.deliveries[order.deliveries.length - 1];
  const isInbound = delivery.parentType !== 'sub_out';
  const productIds = new Set(delivery.lines.map(line => line.productId));
  return (
    <ResultSheet
      icon={isInbound ? PackageCheck : Truck}
      title={t(`deliveries.posted.${delivery.parentType}`)}
      subtitle={joinParts(delivery.no, delivery.warehouseName)}
      effects={[
        ...listStockEffects(delivery, delivery.lines),
        ...listCreditEffects(order.accountName, delivery.amount),
      ]}
      extraButton={
        isInbound && (
          <Button
            variant="secondary"
            icon={QrCode}
            label={t('common.printLabel')}
            isLoading={isPending}
            onPress={() =>
              shareDownload('/documents/product-labels', {
                productId: [...productIds],
              })
            }
          />
        )
      }
      onClose={onClose}
    />
  );
}
