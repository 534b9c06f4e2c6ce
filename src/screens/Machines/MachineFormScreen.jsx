import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormContent } from '../../components/forms/FormContent';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { WithEditedRecord } from '../../components/forms/WithEditedRecord';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { MAX_CODE_LENGTH, MAX_NOTE_LENGTH } from '../../config/limits';
import {
  useMachine,
  useMachineLocations,
  useSaveMachine,
} from '../../hooks/useMachines';

export function MachineFormScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'machines.edit' : 'machines.create')}>
      <WithEditedRecord id={id} useRecord={useMachine}>
        {machine => <MachineForm machine={machine} />}
      </WithEditedRecord>
    </Screen>
  );
}

function MachineForm({ machine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Only a card makes a machine run, so the control shows running as idle.
  const initialStatus = machine?.downtimeRecords.length
    ? machine.status
    : 'idle';
  const form = useForm({
    defaultValues: {
      code: machine?.code ?? '',
      name: machine?.name ?? '',
      model: machine?.model ?? '',
      location: machine?.location ?? '',
      active: machine?.active ?? true,
      status: initialStatus,
      statusNote: '',
    },
  });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  const isBusy = status !== 'idle' || machine?.activeCards.length > 0;
  const locations = useMachineLocations().data?.locations ?? [];
  const save = useSaveMachine(machine, initialStatus, {
    form,
    successMessage: t('common.saved'),
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormContent form={form} save={save}>
      <Card>
        <TextField
          control={control}
          name="code"
          label={t('machines.form.code')}
          isRequired
          maxLength={MAX_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="name"
          label={t('machines.form.name')}
          isRequired
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="model"
          label={t('machines.form.model')}
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="location"
          label={t('machines.form.location')}
          hint={t('machines.form.locationHint')}
        />
        <SuggestionChips form={form} name="location" suggestions={locations} />
      </Card>
      <Card>
        <StatusControl
          control={control}
          initialStatus={initialStatus}
          records={machine?.downtimeRecords ?? []}
        />
        {machine && (
          <SwitchField
            control={control}
            name="active"
            label={t('common.active')}
            hint={t('machines.form.activeHint')}
            lockReason={isBusy && t('errors.machine_not_idle')}
          />
        )}
      </Card>
    </FormContent>
  );
}

function StatusControl({ control, initialStatus, records }) {
  const { t } = useTranslation();
  const [status, isActive] = useWatch({ control, name: ['status', 'active'] });
  const isChanged = status !== initialStatus;
  return (
    <>
      <ChoiceField
        control={control}
        name="status"
        label={t('machines.form.status')}
        hint={!isChanged && t('machines.form.statusHint')}
        options={[
          { value: 'idle', label: t('machines.form.inService') },
          {
            value: 'maintenance',
            label: t('machines.statuses.maintenance'),
            disabled: !isActive,
          },
          {
            value: 'fault',
            label: t('machines.statuses.fault'),
            disabled: !isActive,
          },
        ]}
      />
      {isChanged && (
        <>
          <Notice
            tone="warning"
            title={listStatusEffects(status, records)
              .map(effect => t(`machines.form.${effect}`))
              .join(' ')}
          />
          <TextField
            control={control}
            name="statusNote"
            label={t('machines.form.statusNote')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
          />
        </>
      )}
    </>
  );
}

/** Returns what saving status does to the machine's downtime records. */
function listStatusEffects(status, records) {
  const hasKind = kind => records.some(record => record.kind === kind);
  return [
    status === 'fault' && 'opensFault',
    status !== 'fault' && hasKind('fault') && 'resolvesFaults',
    status === 'maintenance' && !hasKind('planned') && 'opensMaintenance',
    status === 'idle' && hasKind('planned') && 'resolvesMaintenance',
  ].filter(Boolean);
}
