import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/forms/FormContent';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useSavePerson } from '../../hooks/usePersonnel';

export function PersonFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, name = '', role, active = true } = route.params?.person ?? {};
  const form = useForm({ defaultValues: { name, role: role ?? '', active } });
  const save = useSavePerson(id, {
    form,
    isPartial: Boolean(id),
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Screen title={t(id ? 'personnel.person.edit' : 'personnel.person.create')}>
      <FormContent form={form} save={save}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('personnel.person.name')}
            isRequired
            autoCapitalize="words"
          />
          <TextField
            control={form.control}
            name="role"
            label={t('personnel.person.role')}
            placeholder={t('personnel.person.rolePlaceholder')}
          />
          {Boolean(id) && (
            <SwitchField
              control={form.control}
              name="active"
              label={t('common.active')}
              hint={t('personnel.person.activeHint')}
            />
          )}
        </Card>
        {!id && <Notice title={t('personnel.person.createHint')} />}
      </FormContent>
    </Screen>
  );
}
