import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/forms/EmailField';
import { useRequestCode } from '../../hooks/useSession';
import { AuthLayout } from './AuthLayout';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  const request = useRequestCode({
    form,
    onSuccess: () =>
      navigation.navigate('CodeEntry', {
        email: form.getValues('email').trim(),
      }),
  });
  return (
    <AuthLayout title={t('auth.signInTitle')} hint={t('auth.signInHint')}>
      <EmailField
        control={form.control}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={request.submit}
      />
      <Button
        label={t('auth.sendCode')}
        isLoading={request.isPending}
        onPress={request.submit}
      />
    </AuthLayout>
  );
}
