import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { DecimalField } from '../../components/forms/DecimalField';
import { FormContent } from '../../components/forms/FormContent';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { MachineField } from '../../components/pickers/MachineField';
import { Screen } from '../../components/Screen';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import {
  useMaintenanceRecord,
  useSavePlannedMaintenance,
} from '../../hooks/useMaintenance';
import { getToday } from '../../utils/dates';

const MAX_REPEAT_DAYS = 3650;

/** Edits the planned maintenance of params.id, or plans one, for params.machine if given. */
export function MaintenanceFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'machines.planned.edit' : 'machines.planned.create')}>
      <WithEditedRecord id={id} useRecord={useMaintenanceRecord}>
        {record => (
          <MaintenanceForm record={record} machine={route.params?.machine} />
        )}
      </WithEditedRecord>
    </Screen>
  );
}

function MaintenanceForm({ record, machine = record?.machine ?? null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
    <FormContent form={form} save={save}>
      <Card>
        <MachineField control={control} isRequired disabled={Boolean(record)} />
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
  );
}
