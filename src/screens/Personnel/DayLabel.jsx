import { AppText } from '../../components/AppText';
import { formatDate } from '../../utils/dates';

/** The weekday over the day of the month. */
export function DayLabel({ date, color }) {
  return (
    <>
      <AppText variant="caption" color={color} align="center" numberOfLines={1}>
        {formatDate(date, 'EEE')}
      </AppText>
      <AppText variant="title" color={color} align="center">
        {formatDate(date, 'd')}
      </AppText>
    </>
  );
}
