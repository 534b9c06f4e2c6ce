import { t } from 'i18next';
import { formatTimestamp } from '../../utils/dates';
import { getDeliveryKind } from '../../utils/deliveries';
import { joinParts } from '../../utils/format';

/** Returns the delivery's photos for a PhotoGallery. */
export function listDeliveryPhotos(delivery) {
  const kind = t(`deliveries.kinds.${getDeliveryKind(delivery)}`);
  const caption = joinParts(
    kind,
    delivery.no,
    formatTimestamp(delivery.createdAt),
  );
  return delivery.photoKeys.map(key => ({ key, caption }));
}
