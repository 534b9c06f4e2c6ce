import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useShiftPlan, useShiftTemplates } from '../../hooks/usePersonnel';
import { ClearWeekSheet } from './ClearWeekSheet';
import { CopyWeekSheet } from './CopyWeekSheet';
import { DaySheet } from './DaySheet';
import { useNoPersonsState } from './PersonList';
import { PLAN_GUTTER, PlanRow } from './PlanRow';
import { ShiftTemplateList } from './ShiftTemplateList';
import { WeekHeader } from './WeekHeader';

/** The weekly grid; until a template exists, the templates' empty state. */
export function WeeklyPlan({ weekStart, onWeekChange }) {
  const templateQuery = useShiftTemplates();
  const planQuery = useShiftPlan(weekStart);
  return (
    <QueryContent query={templateQuery}>
      {templates =>
        templates.length === 0 ? (
          <ShiftTemplateList />
        ) : (
          <PlanGrid
            query={planQuery}
            templates={templates}
            weekStart={weekStart}
            onWeekChange={onWeekChange}
          />
        )
      }
    </QueryContent>
  );
}

function PlanGrid({ query, templates, weekStart, onWeekChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptyState = useNoPersonsState();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  // Read from the query, so that an open sheet shows the person's latest shifts.
  const person = query.data?.find(row => row.id === sheet?.personId);

  function openAssignForm(personIds = []) {
    navigation.navigate('ShiftAssign', { weekStart, personIds });
  }

  return (
    <>
      <PagedList
        query={query}
        filters={
          <WeekHeader
            weekStart={weekStart}
            templates={templates}
            onWeekChange={onWeekChange}
          />
        }
        emptyState={emptyState}
        gutter={PLAN_GUTTER}
        renderItem={row => (
          <PlanRow
            person={row}
            weekStart={weekStart}
            templates={templates}
            onPersonPress={() => setSheet({ name: 'person', personId: row.id })}
            onDatePress={date =>
              setSheet({ name: 'day', personId: row.id, date })
            }
          />
        )}
      />
      <Footer>
        <Button
          fill
          variant="secondary"
          label={t('personnel.copy.action')}
          onPress={() => setSheet({ name: 'copy' })}
        />
        <Button
          fill
          label={t('personnel.assign.title')}
          onPress={() => openAssignForm()}
        />
      </Footer>
      {sheet?.name === 'copy' && (
        <CopyWeekSheet
          weekStart={weekStart}
          hasShifts={query.data?.some(row => row.minuteCount > 0)}
          onWeekChange={onWeekChange}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'day' && person && (
        <DaySheet
          person={person}
          date={sheet.date}
          templates={templates}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'clear' && person && (
        <ClearWeekSheet
          weekStart={weekStart}
          person={person}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'person' && person && (
        <MenuSheet
          title={person.name}
          onClose={closeSheet}
          actions={[
            person.active && {
              label: t('personnel.assign.title'),
              icon: CalendarPlus,
              onPress: () => openAssignForm([person.id]),
            },
            {
              label: t('personnel.person.edit'),
              icon: Pencil,
              onPress: () => navigation.navigate('PersonForm', { person }),
            },
            person.minuteCount > 0 && {
              label: t('personnel.clear.title'),
              icon: Eraser,
              isDestructive: true,
              onPress: () => setSheet({ name: 'clear', personId: person.id }),
            },
          ]}
        />
      )}
    </>
  );
}
