import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useClearWeek } from '../../hooks/usePersonnel';
import { formatWeek } from './weeks';

/** Removes a week's shifts: those of person, or everyone's. */
export function ClearWeekSheet({ weekStart, person, onClose }) {
  const { t } = useTranslation();
  const save = useClearWeek(
    { weekStart, personId: person?.id },
    { successMessage: t('personnel.clear.done'), onSuccess: onClose },
  );
  return (
    <ConfirmSheet
      title={t('personnel.clear.title')}
      message={t(
        person ? 'personnel.clear.person' : 'personnel.clear.everyone',
        {
          name: person?.name,
          week: formatWeek(weekStart),
        },
      )}
      confirmLabel={t('common.clear')}
      isDestructive
      save={save}
      onClose={onClose}
    />
  );
}
