import { AppText } from '../../components/AppText';
import { formatDate, formatShortWeekday } from '../../utils/dates';

/** The weekday over the day of the month. */
export function DayLabel({ date, color }) {
  return (
    <>
      <AppText variant="caption" color={color} align="center" numberOfLines={1}>
        {formatShortWeekday(date)}
      </AppText>
      <AppText variant="title" color={color} align="center">
        {formatDate(date, 'd')}
      </AppText>
    </>
  );
}
