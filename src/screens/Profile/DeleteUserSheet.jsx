import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/forms/SwitchField';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useDeleteUser } from '../../hooks/useSession';

export function DeleteUserSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { isConfirmed: false } });
  const deletion = useDeleteUser();

  function deleteIfConfirmed() {
    form.clearErrors();
    if (form.getValues('isConfirmed')) {
      deletion.submit();
    } else {
      form.setError('isConfirmed', {
        message: t('profile.deleteConfirmationRequired'),
      });
    }
  }

  return (
    <ConfirmSheet
      title={t('profile.delete')}
      message={t('profile.deleteMessage')}
      confirmLabel={t('profile.delete')}
      isDestructive
      save={deletion}
      onConfirm={deleteIfConfirmed}
      onClose={onClose}
    >
      <Notice
        tone="danger"
        title={t('profile.deleteWarning')}
        description={t('profile.deleteWarningHint')}
      />
      <SwitchField
        control={form.control}
        name="isConfirmed"
        label={t('profile.deleteConfirmation')}
      />
    </ConfirmSheet>
  );
}
