import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { MachineField } from '../../components/pickers/MachineField';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { useAssignShift, useRemoveShift } from '../../hooks/usePersonnel';
import { colors, sizes } from '../../theme';
import { joinParts } from '../../utils/format';
import { formatTimeRange } from '../../utils/shifts';
import { hideToast } from '../../utils/toast';
import { ShiftBadge } from './ShiftBadge';
import { formatTemplateTimes } from './shiftTemplates';
import { formatWeekday } from './weeks';

/** One person's day: removes their shifts, and adds one with a tap. */
export function DaySheet({ person, date, templates, onClose }) {
  const shifts = person.assignments.filter(shift => shift.date === date);
  const addableTemplates = templates.filter(
    ({ id, active }) =>
      active && !shifts.some(shift => shift.templateId === id),
  );
  return (
    <Sheet title={formatWeekday(date)} onClose={onClose}>
      <AppText color="textSecondary">
        {joinParts(person.name, person.role)}
      </AppText>
      {shifts.length > 0 && (
        <AssignedShifts shifts={shifts} templates={templates} />
      )}
      {person.active && addableTemplates.length > 0 && (
        <ShiftChoices
          values={{ personId: person.id, date }}
          choices={addableTemplates}
          templates={templates}
          onAssigned={onClose}
        />
      )}
    </Sheet>
  );
}

function AssignedShifts({ shifts, templates }) {
  const { t } = useTranslation();
  const remove = useRemoveShift();
  return (
    <Section title={t('personnel.plan.assignedShifts')}>
      <RowGroup>
        {shifts.map(shift => (
          <ListRow
            key={shift.id}
            title={shift.template.name}
            subtitle={joinParts(formatTimeRange(shift), shift.machine?.code)}
            leading={
              <ShiftBadge template={shift.template} templates={templates} />
            }
            trailing={
              <IconButton
                icon={Trash2}
                color="danger"
                label={t('common.removeLine', { name: shift.template.name })}
                disabled={remove.isPending}
                onPress={() => remove.submit(shift.id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ShiftChoices({ values, choices, templates, onAssigned }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { machine: null } });
  const assign = useAssignShift({
    onSuccess: onAssigned,
    // The sheet shows an overlap itself, where the toast would cover the choices.
    onError: error => error.code === 'shift_overlap' && hideToast(),
  });

  function assignTemplate(template) {
    const machineId = form.getValues('machine')?.id;
    assign.submit({ ...values, templateId: template.id, machineId });
  }

  return (
    <Section title={t('personnel.plan.addShift')}>
      <Column>
        {assign.error?.code === 'shift_overlap' && (
          <Notice tone="danger" title={t('errors.shift_overlap')} />
        )}
        <MachineField control={form.control} />
        <RowGroup>
          {choices.map(template => (
            <ListRow
              key={template.id}
              title={template.name}
              subtitle={formatTemplateTimes(template)}
              leading={<ShiftBadge template={template} templates={templates} />}
              trailing={<Plus size={sizes.icon} color={colors.info} />}
              disabled={assign.isPending}
              onPress={() => assignTemplate(template)}
            />
          ))}
        </RowGroup>
      </Column>
    </Section>
  );
}
