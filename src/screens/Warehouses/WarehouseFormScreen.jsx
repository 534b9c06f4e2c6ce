import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/forms/FormContent';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { useSaveWarehouse } from '../../hooks/useWarehouses';

export function WarehouseFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const warehouse = route.params?.warehouse;
  const form = useForm({
    defaultValues: {
      name: warehouse?.name ?? '',
      active: warehouse?.active ?? true,
    },
  });
  const save = useSaveWarehouse(warehouse?.id, {
    form,
    isPartial: Boolean(warehouse),
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <Screen title={t(warehouse ? 'warehouses.edit' : 'warehouses.create')}>
      <FormContent form={form} save={save}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('warehouses.name')}
            isRequired
            autoCapitalize="words"
          />
          {warehouse && (
            <SwitchField
              control={form.control}
              name="active"
              label={t('common.active')}
              hint={t('warehouses.activeHint')}
            />
          )}
        </Card>
      </FormContent>
    </Screen>
  );
}
