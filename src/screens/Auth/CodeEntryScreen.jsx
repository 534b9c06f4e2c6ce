import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/Layout';
import { useRequestCode, useVerifyCode } from '../../hooks/useSession';
import { fonts } from '../../theme';
import { AuthLayout } from './AuthLayout';

function isCompleteCode(text) {
  return /^\d{6}$/.test(text.replace(/\s/g, ''));
}

export function CodeEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useForm({ defaultValues: { email, code: '' } });
  const verification = useVerifyCode({ form });
  const resend = useRequestCode({
    successMessage: t('auth.codeResent'),
    onSuccess: () => form.resetField('code'),
  });

  const code = useWatch({ control: form.control, name: 'code' });
  const submitCode = useEffectEvent(() => verification.submit());
  useEffect(() => {
    if (isCompleteCode(code)) {
      submitCode();
    }
  }, [code]);

  return (
    <AuthLayout
      isCompact
      title={t('auth.codeTitle')}
      hint={t('auth.codeHint', { email })}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeLifetime')}
        isRequired
        validate={text => isCompleteCode(text) || t('auth.codeFormat')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={verification.isPending}
        onPress={verification.submit}
      />
      <Row wrap style={styles.links}>
        <Button
          variant="text"
          label={t('auth.changeEmail')}
          onPress={navigation.goBack}
        />
        <Button
          variant="text"
          label={t('auth.resendCode')}
          isLoading={resend.isPending}
          onPress={() => resend.submit({ email })}
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    letterSpacing: 12,
    textAlign: 'center',
  },
  links: { justifyContent: 'space-between' },
});
