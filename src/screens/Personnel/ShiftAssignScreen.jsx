import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Footer } from '../../components/Footer';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FieldError } from '../../components/forms/Field';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { MachineField } from '../../components/pickers/MachineField';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import {
  useAssignShifts,
  usePersons,
  useShiftTemplates,
} from '../../hooks/usePersonnel';
import { hideToast, showSuccessToast } from '../../utils/toast';
import { DayPicker } from './DayPicker';
import { OverlapSheet } from './OverlapSheet';
import { useNoPersonsState } from './PersonList';
import { formatTemplateLabel } from './shiftTemplates';
import { useMultiSelection } from './useMultiSelection';
import { formatWeek, listWeekDates } from './weeks';

const WORKDAY_COUNT = 5;

/** Assigns one template to several people on several days of a week. */
export function ShiftAssignScreen({ navigation, route }) {
  const { t } = useTranslation();
  const templateQuery = useShiftTemplates();

  function handleAssigned({ createdIds }) {
    showSuccessToast(
      t('personnel.assign.done', { shiftCount: createdIds.length }),
    );
    navigation.goBack();
  }

  return (
    <Screen
      title={t('personnel.assign.title')}
      subtitle={formatWeek(route.params.weekStart)}
    >
      <QueryContent query={templateQuery}>
        {templates => (
          <AssignForm
            {...route.params}
            templates={templates.filter(template => template.active)}
            onSuccess={handleAssigned}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function AssignForm({ weekStart, personIds, templates, onSuccess }) {
  const { t } = useTranslation();
  const weekDates = listWeekDates(weekStart);
  const form = useForm({
    defaultValues: {
      templateId: templates[0]?.id ?? null,
      dates: weekDates.slice(0, WORKDAY_COUNT),
      machine: null,
      personIds,
    },
  });
  const { control } = form;
  const dates = useMultiSelection({
    control,
    name: 'dates',
    requiredMessage: t('personnel.assign.daysRequired'),
  });
  const persons = useMultiSelection({
    control,
    name: 'personIds',
    requiredMessage: t('personnel.assign.personsRequired'),
  });
  const [conflicts, setConflicts] = useState(null);
  const save = useAssignShifts({
    form,
    // While the overlaps are shown, the only way to submit is to accept them.
    skipConflicts: conflicts !== null,
    onSuccess,
    onError: error => {
      if (error.code === 'shift_overlap') {
        hideToast();
        setConflicts(error.details.conflicts);
      }
    },
  });
  const shiftCount = dates.values.length * persons.values.length;

  return (
    <>
      <PersonChecklist selection={persons}>
        <Card>
          <ChoiceField
            control={control}
            name="templateId"
            label={t('personnel.assign.template')}
            hint={templates.length === 0 && t('personnel.assign.noTemplates')}
            options={templates.map(template => ({
              value: template.id,
              label: formatTemplateLabel(template),
            }))}
          />
          <DayPicker dates={weekDates} selection={dates} />
          <MachineField control={control} />
        </Card>
      </PersonChecklist>
      <Footer>
        <Button
          fill
          label={t(
            shiftCount > 0
              ? 'personnel.assign.submit'
              : 'personnel.assign.title',
            { shiftCount },
          )}
          isLoading={save.isPending}
          onPress={save.submit}
        />
      </Footer>
      <DiscardGuard control={control} isSaving={save.isPending} />
      {conflicts && (
        <OverlapSheet
          conflicts={conflicts}
          shiftCount={shiftCount}
          save={save}
          onClose={() => setConflicts(null)}
        />
      )}
    </>
  );
}

/** The active persons with a checkbox each, under children. */
function PersonChecklist({ selection, children }) {
  const { t } = useTranslation();
  const query = usePersons({ active: true, limit: 200 });
  const emptyState = useNoPersonsState();
  const listedIds = query.data?.map(person => person.id) ?? [];
  const isAllSelected = listedIds.every(selection.isSelected);
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      header={
        <>
          {children}
          <Section
            title={t('personnel.assign.persons')}
            action={{
              label: t(
                isAllSelected
                  ? 'personnel.assign.selectNone'
                  : 'common.selectAll',
              ),
              onPress: () => selection.select(isAllSelected ? [] : listedIds),
            }}
          >
            <FieldError error={selection.error} />
          </Section>
        </>
      }
      renderItem={person => {
        const isSelected = selection.isSelected(person.id);
        return (
          <ListRow
            role="checkbox"
            aria-checked={isSelected}
            title={person.name}
            subtitle={person.role}
            leading={<Checkbox isChecked={isSelected} />}
            onPress={() => selection.toggle(person.id)}
          />
        );
      }}
    />
  );
}
