import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddDeliveryPhotos } from '../../hooks/useDeliveries';
import { MAX_PHOTO_COUNT } from '../../utils/photos';
import { PhotoField } from '../photos/PhotoField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function DeliveryPhotosSheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { photoKeys: [] } });
  const save = useAddDeliveryPhotos(delivery.id, {
    form,
    successMessage: t('deliveries.photosAdded'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('common.addPhotos')}
      message={delivery.no}
      confirmLabel={t('common.save')}
      save={save}
      onConfirm={() =>
        form.getValues('photoKeys').length > 0 ? save.submit() : onClose()
      }
      onClose={onClose}
    >
      <PhotoField
        control={form.control}
        name="photoKeys"
        maxCount={MAX_PHOTO_COUNT - delivery.photoKeys.length}
      />
    </ConfirmSheet>
  );
}
