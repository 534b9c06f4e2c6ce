import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormContent } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { MAX_CODE_LENGTH } from '../../config/limits';
import {
  useAccount,
  useSaveAccount,
  useTaxNoCheck,
} from '../../hooks/useAccounts';
import { listKindOptions } from './accountKinds';

const TAX_NO_CHECK_DELAY_MS = 800;

export function AccountFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'accounts.edit' : 'accounts.create')}>
      <WithEditedRecord id={id} useRecord={useAccount}>
        {account => <AccountForm account={account} />}
      </WithEditedRecord>
    </Screen>
  );
}

function AccountForm({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const form = useForm({
    defaultValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? 'customer',
      phone: account?.phone ?? '',
      taxNo: account?.taxNo ?? '',
    },
  });
  const save = useSaveAccount(account?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: ({ id }) =>
      account
        ? navigation.goBack()
        : navigation.replace('AccountDetail', { id }),
  });
  const { control } = form;
  return (
    <FormContent form={form} save={save}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('pickers.accountName')}
          isRequired
          autoCapitalize="words"
        />
        <ChoiceField
          control={control}
          name="kind"
          label={t('accounts.kind')}
          hint={t('accounts.kindHint')}
          options={listKindOptions()}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="phone"
          label={t('accounts.phone')}
          maxLength={MAX_CODE_LENGTH}
          inputMode="tel"
        />
        <TextField
          control={control}
          name="taxNo"
          label={t('accounts.taxNo')}
          maxLength={MAX_CODE_LENGTH}
          inputMode="numeric"
        />
        <TaxNoWarning control={control} />
      </Card>
    </FormContent>
  );
}

function TaxNoWarning({ control }) {
  const { t } = useTranslation();
  const typedTaxNo = useWatch({ control, name: 'taxNo' }).trim();
  const [taxNo] = useDebounce(typedTaxNo, TAX_NO_CHECK_DELAY_MS);
  const check = useTaxNoCheck(taxNo).data;
  return check?.isValid === false && taxNo === typedTaxNo ? (
    <Notice
      tone="warning"
      title={t('accounts.taxNoWarning')}
      description={t('accounts.taxNoWarningHint')}
    />
  ) : null;
}
