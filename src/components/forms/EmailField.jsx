import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon={Mail}
      isRequired
      maxLength={MAX_EMAIL_LENGTH}
      validate={email => EMAIL_PATTERN.test(email) || t('errors.invalid_email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
