import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addDaysToDate,
  formatDate,
  getToday,
  toApiDate,
} from '../../utils/dates';

const WEEK_DAY_COUNT = 7;

export function getWeekStart(date = getToday()) {
  return toApiDate(startOfISOWeek(parseISO(date)));
}

export function addWeeks(weekStart, weekCount) {
  return addDaysToDate(weekStart, weekCount * WEEK_DAY_COUNT);
}

export function listWeekDates(weekStart) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) =>
    addDaysToDate(weekStart, index),
  );
}

/** 11 – 17 Ocak 2027, or across two months 28 Ara – 3 Oca 2027 */
export function formatWeek(weekStart) {
  const weekEnd = addDaysToDate(weekStart, WEEK_DAY_COUNT - 1);
  return formatDate(weekStart, 'MM') === formatDate(weekEnd, 'MM')
    ? `${formatDate(weekStart, 'd')} – ${formatDate(weekEnd, 'd MMMM yyyy')}`
    : `${formatDate(weekStart, 'd MMM')} – ${formatDate(weekEnd, 'd MMM yyyy')}`;
}

/** 11 Ocak Pazartesi */
export function formatWeekday(date) {
  return formatDate(date, 'd MMMM EEEE');
}
