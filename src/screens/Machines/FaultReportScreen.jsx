import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/forms/FormContent';
import { SuggestionChips } from '../../components/forms/SuggestionChips';
import { TextField } from '../../components/forms/TextField';
import { Notice } from '../../components/Notice';
import { PhotoField } from '../../components/photos/PhotoField';
import { MachineField } from '../../components/pickers/MachineField';
import { Screen } from '../../components/Screen';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { MAX_NOTE_LENGTH } from '../../config/limits';
import { useReportFault } from '../../hooks/useMaintenance';
import { joinParts } from '../../utils/format';

export function FaultReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      machine: route.params?.machine ?? null,
      description: '',
      photos: [],
    },
  });
  const { control } = form;
  const save = useReportFault({ form });
  const fault = save.result;
  return (
    <Screen title={t('machines.fault.create')}>
      <FormContent
        form={form}
        save={save}
        submitLabel={t('machines.fault.submit')}
      >
        <Card>
          <MachineField control={control} isRequired />
          <TextField
            control={control}
            name="description"
            label={t('machines.fault.description')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
          />
          <SuggestionChips
            form={form}
            name="description"
            suggestions={t('machines.fault.suggestions', {
              returnObjects: true,
            })}
          />
          <PhotoField control={control} name="photos" />
        </Card>
        <Notice title={t('machines.fault.effect')} />
      </FormContent>
      {fault && (
        <ResultSheet
          title={t('machines.fault.reported')}
          subtitle={fault.no}
          effects={[
            {
              label: joinParts(fault.machine.code, fault.machine.name),
              value: t('machines.statuses.fault'),
              color: 'danger',
            },
          ]}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
