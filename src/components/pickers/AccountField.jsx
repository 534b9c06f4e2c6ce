import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccountLookup, useCreateAccount } from '../../hooks/useLookups';
import { PickerField } from '../forms/PickerField';
import { TextField } from '../forms/TextField';
import { OptionRow } from '../OptionRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { SearchSheet } from './SearchSheet';

/** A required form field that holds an account. Accounts of kind are listed first. */
export function AccountField({ kind, ...props }) {
  const { t } = useTranslation();
  return (
    <PickerField
      name="account"
      label={t(`accountKinds.${kind}`)}
      icon={Building}
      isRequired
      renderPicker={picker => <AccountPicker kind={kind} {...picker} />}
      {...props}
    />
  );
}

function AccountPicker({ kind, title, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const [newName, setNewName] = useState(null);

  if (newName !== null) {
    return (
      <NewAccountSheet
        name={newName}
        kind={kind}
        onCreate={onSelect}
        onClose={() => setNewName(null)}
      />
    );
  }
  return (
    <SearchSheet
      title={title}
      placeholder={t('pickers.accountName')}
      useLookup={useAccountLookup}
      params={{ kind }}
      emptyState={{
        icon: Building,
        title: t('pickers.noAccounts'),
        hint: t('pickers.noAccountsHint'),
      }}
      createAction={{
        label: t(`pickers.newAccount.${kind}`),
        onPress: setNewName,
      }}
      onClose={onClose}
      renderItem={account => (
        <OptionRow
          isSelected={account.id === value?.id}
          title={account.name}
          subtitle={t(`accountKinds.${account.kind}`)}
          onPress={() => onSelect(account)}
        />
      )}
    />
  );
}

function NewAccountSheet({ name, kind, onCreate, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name, kind } });
  const save = useCreateAccount({ form, onSuccess: onCreate });
  return (
    <ConfirmSheet
      title={t(`pickers.newAccount.${kind}`)}
      confirmLabel={t('common.save')}
      save={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('pickers.accountName')}
        isRequired
        autoCapitalize="words"
      />
    </ConfirmSheet>
  );
}
