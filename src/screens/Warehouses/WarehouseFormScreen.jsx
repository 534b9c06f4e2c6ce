import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/forms/FormContent';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Screen } from '../../components/Screen';
import { useSaveWarehouse, useWarehouse } from '../../hooks/useWarehouses';

export function WarehouseFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'warehouses.edit' : 'warehouses.create')}>
      <WithEditedRecord id={id} useRecord={useWarehouse}>
        {warehouse => <WarehouseForm warehouse={warehouse} />}
      </WithEditedRecord>
    </Screen>
  );
}

function WarehouseForm({ warehouse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
            lockReason={warehouse.hasStock && t('errors.warehouse_not_empty')}
          />
        )}
      </Card>
    </FormContent>
  );
}
