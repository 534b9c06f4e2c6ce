import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { validateForm } from '../../utils/forms';
import { TextField } from '../forms/TextField';
import { ConfirmSheet } from './ConfirmSheet';

/** A ConfirmSheet that requires a reason, and calls save.submit({ reason }). */
export function ReasonSheet({ save, children, ...props }) {
  const form = useForm({ defaultValues: { reason: '' } });
  return (
    <ConfirmSheet
      save={save}
      onConfirm={() => validateForm(form, save.submit)}
      {...props}
    >
      {children}
      <ReasonField control={form.control} />
    </ConfirmSheet>
  );
}

export function ReasonField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('common.reason')}
      isRequired
      multiline
      maxLength={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
