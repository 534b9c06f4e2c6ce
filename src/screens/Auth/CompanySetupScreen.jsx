import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { signOut, useCreateCompany } from '../../hooks/useSession';
import { AuthLayout } from './AuthLayout';

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      memberName: '',
      name: '',
      warehouseName: t('auth.defaultWarehouseName'),
    },
  });
  const save = useCreateCompany({ form });
  const fieldProps = {
    control: form.control,
    isRequired: true,
    autoCapitalize: 'words',
  };
  return (
    <AuthLayout
      isCompact
      title={t('auth.setupTitle')}
      hint={t('auth.setupHint')}
    >
      <TextField
        {...fieldProps}
        name="memberName"
        label={t('auth.memberName')}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <TextField
        {...fieldProps}
        name="name"
        label={t('auth.companyName')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('warehouseName')}
      />
      <TextField
        {...fieldProps}
        name="warehouseName"
        label={t('auth.warehouseName')}
        onSubmitEditing={save.submit}
      />
      <Button
        label={t('auth.createCompany')}
        isLoading={save.isPending}
        onPress={save.submit}
      />
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
