import CopyCheck from 'lucide-react-native/icons/copy-check';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ResultSheet } from '../../components/sheets/ResultSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useCopyWeek } from '../../hooks/usePersonnel';
import { ConflictList } from './ConflictList';
import { addWeeks, formatWeek } from './weeks';

const DIRECTIONS = ['toNext', 'fromPrevious'];

/** Copies the shown week to the next one, or by default fills it if it is empty. */
export function CopyWeekSheet({ weekStart, hasShifts, onWeekChange, onClose }) {
  const { t } = useTranslation();
  const { control } = useForm({
    defaultValues: { direction: hasShifts ? 'toNext' : 'fromPrevious' },
  });
  const direction = useWatch({ control, name: 'direction' });
  const fromWeekStart =
    direction === 'toNext' ? weekStart : addWeeks(weekStart, -1);
  const toWeekStart = addWeeks(fromWeekStart, 1);
  const save = useCopyWeek();

  function showTargetWeek() {
    onClose();
    onWeekChange(toWeekStart);
  }

  if (save.result) {
    return (
      <CopyResult
        {...save.result}
        weekStart={toWeekStart}
        onClose={showTargetWeek}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t('personnel.copy.title')}
      message={t('personnel.copy.message')}
      effects={[
        { label: t('personnel.copy.source'), value: formatWeek(fromWeekStart) },
        { label: t('personnel.copy.target'), value: formatWeek(toWeekStart) },
      ]}
      confirmLabel={t('personnel.copy.action')}
      save={save}
      onConfirm={() => save.submit({ fromWeekStart, toWeekStart })}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="direction"
        disabled={save.isPending}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`personnel.copy.${value}`),
        }))}
      />
    </ConfirmSheet>
  );
}

function CopyResult({ createdIds, conflicts, weekStart, onClose }) {
  const { t } = useTranslation();
  const skipped = conflicts.length > 0 && (
    <Section
      title={t('personnel.copy.skipped', { shiftCount: conflicts.length })}
    >
      <ConflictList conflicts={conflicts} />
    </Section>
  );
  return createdIds.length > 0 ? (
    <ResultSheet
      icon={CopyCheck}
      title={t('personnel.copy.done', { shiftCount: createdIds.length })}
      subtitle={formatWeek(weekStart)}
      onClose={onClose}
    >
      {skipped}
    </ResultSheet>
  ) : (
    <Sheet title={t('personnel.copy.nothingCopied')} onClose={onClose}>
      {skipped || (
        <AppText color="textSecondary">
          {t('personnel.copy.emptySource')}
        </AppText>
      )}
    </Sheet>
  );
}
