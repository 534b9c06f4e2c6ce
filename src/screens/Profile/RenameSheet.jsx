import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useRenameMember } from '../../hooks/useSession';
import { MemberNameField } from '../Auth/MemberNameField';

export function RenameSheet({ name, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name } });
  const save = useRenameMember({
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('profile.editName')}
      confirmLabel={t('common.save')}
      save={save}
      onClose={onClose}
    >
      <MemberNameField control={form.control} onSubmitEditing={save.submit} />
    </ConfirmSheet>
  );
}
