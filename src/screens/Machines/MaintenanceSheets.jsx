import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ReasonSheet } from '../../components/sheets/ReasonSheet';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import {
  useAddMaintenancePhotos,
  useMaintenanceAction,
} from '../../hooks/useMaintenance';
import { addDaysToDate, formatDate, getToday } from '../../utils/dates';
import { MAX_PHOTO_COUNT } from '../../utils/photos';

export function ResolveSheet({ record, onClose }) {
  const { t } = useTranslation();
  const { id, kind, repeatDays } = record;
  const form = useForm({ defaultValues: { resolution: '' } });
  const save = useMaintenanceAction(id, 'resolve', {
    form,
    successMessage: t(`machines.${kind}.resolved`),
    onSuccess: onClose,
  });
  const effects = repeatDays
    ? [
        {
          label: t('machines.planned.nextDueDate'),
          value: formatDate(addDaysToDate(getToday(), repeatDays)),
        },
      ]
    : [];
  return (
    <ConfirmSheet
      title={t(`machines.${kind}.resolveTitle`)}
      message={t(`machines.${kind}.resolveMessage`)}
      effects={effects}
      confirmLabel={t(`machines.${kind}.resolveConfirm`)}
      save={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="resolution"
        label={t('machines.records.resolution')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmSheet>
  );
}

export function CancelSheet({ record, onClose }) {
  const { t } = useTranslation();
  const save = useMaintenanceAction(record.id, 'cancel', {
    successMessage: t('machines.planned.cancelled'),
    onSuccess: onClose,
  });
  return (
    <ReasonSheet
      title={t('machines.planned.cancel')}
      message={t('machines.planned.cancelMessage')}
      confirmLabel={t('common.cancel')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}

export function AddPhotosSheet({ record, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { photos: [] } });
  const save = useAddMaintenancePhotos(record.id, { form, onSuccess: onClose });
  return (
    <ConfirmSheet
      title={t('common.addPhotos')}
      confirmLabel={t('common.save')}
      save={save}
      onClose={onClose}
    >
      <PhotoField
        control={form.control}
        name="photos"
        maxCount={MAX_PHOTO_COUNT - record.photoKeys.length}
      />
    </ConfirmSheet>
  );
}
