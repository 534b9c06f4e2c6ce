import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { DecimalField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { MachineField } from '../../components/pickers/MachineField';
import { Screen } from '../../components/Screen';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useSavePlannedMaintenance } from '../../hooks/useMaintenance';
import { getToday } from '../../utils/dates';

const MAX_REPEAT_DAYS = 3650;

/** Plans maintenance, for route.params.machine if given, or edits route.params.record. */
export function MaintenanceFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { record, machine = record?.machine ?? null } = route.params ?? {};
  const form = useForm({
    defaultValues: {
      machine,
      description: record?.description ?? '',
      dueDate: record?.dueDate ?? getToday(),
      repeatDays: record?.repeatDays?.toString() ?? null,
    },
  });
  const { control } = form;
  const save = useSavePlannedMaintenance(record?.id, {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });

  function validateRepeatDays(value) {
    const days = Number(value);
    return (
      (Number.isInteger(days) && days <= MAX_REPEAT_DAYS) ||
      t('machines.planned.repeatInvalid', { maxDays: MAX_REPEAT_DAYS })
    );
  }

  return (
    <Screen
      title={t(record ? 'machines.planned.edit' : 'machines.planned.create')}
      subtitle={record?.no}
    >
      <FormContent form={form} save={save}>
        <Card>
          <MachineField
            control={control}
            isRequired
            disabled={Boolean(record)}
          />
          <TextField
            control={control}
            name="description"
            label={t('machines.planned.description')}
            isRequired
            multiline
            maxLength={MAX_NOTE_LENGTH}
          />
          <DateField
            control={control}
            name="dueDate"
            label={t('machines.records.dueDate')}
            isRequired
          />
          <DecimalField
            control={control}
            name="repeatDays"
            label={t('machines.planned.repeatDays')}
            hint={t('machines.planned.repeatHint')}
            suffix={t('machines.planned.repeatUnit')}
            validate={validateRepeatDays}
          />
        </Card>
      </FormContent>
    </Screen>
  );
}
