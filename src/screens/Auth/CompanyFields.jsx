import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { MemberNameField } from './MemberNameField';

export function useCompanyForm(memberName = '') {
  const { t } = useTranslation();
  const warehouseName = t('auth.defaultWarehouseName');
  return useForm({ defaultValues: { memberName, name: '', warehouseName } });
}

/** The fields of a new company; form comes from useCompanyForm. */
export function CompanyFields({ form, onSubmit }) {
  const { t } = useTranslation();
  const fieldProps = {
    control: form.control,
    isRequired: true,
    autoCapitalize: 'words',
  };
  return (
    <>
      <MemberNameField
        control={form.control}
        name="memberName"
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
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
