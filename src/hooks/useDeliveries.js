import { useState } from 'react';
import { addDeliveryPhotos, reverseDelivery } from '../api/deliveries';
import { getPhotoKeys } from '../utils/photos';
import { useSave } from './useSave';

export function useReverseDelivery(id, options) {
  return useSave((values, config) => {
    const lines = values.lines.map(line => ({ ...line, qty: line.qty ?? '0' }));
    return reverseDelivery(id, { ...values, lines }, config);
  }, options);
}

export function useAddDeliveryPhotos(id, options) {
  return useSave(
    ({ photoKeys }, config) =>
      addDeliveryPhotos(id, { photoKeys: getPhotoKeys(photoKeys) }, config),
    options,
  );
}

/**
 * Returns order, or the order as it was at submission while save is pending, done
 * or unconfirmed. After a timeout the live order may already include the posting,
 * and the form would then refuse its own retry.
 */
export function useOrderBeforePosting(order, save) {
  const [snapshot, setSnapshot] = useState(order);
  const isSubmitted = save.isPending || save.result || save.error?.isRetryable;
  if (!isSubmitted && snapshot !== order) {
    setSnapshot(order);
  }
  return isSubmitted ? snapshot : order;
}
