import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { formatDate } from '../../utils/dates';

/** The weekday over the day of the month. */
export function DayLabel({ date, color }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="caption" color={color} align="center" numberOfLines={1}>
        {
          t('personnel.weekdays', { returnObjects: true })[
            parseISO(date).getDay()
          ]
        }
      </AppText>
      <AppText variant="title" color={color} align="center">
        {formatDate(date, 'd')}
      </AppText>
    </>
  );
}
