import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';

export function MemberNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="name"
      label={t('auth.memberName')}
      isRequired
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}
