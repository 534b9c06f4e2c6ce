import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { addDaysToDate, formatDate, getToday, toApiDate } from './dates';

function getMonthsAgo(monthCount) {
  return subMonths(startOfMonth(parseISO(getToday())), monthCount);
}

const RANGE_BUILDERS = {
  lastSevenDays: today => ({ from: addDaysToDate(today, -6), to: today }),
  thisMonth: today => ({ from: toApiDate(getMonthsAgo(0)), to: today }),
  lastMonth: () => ({
    from: toApiDate(getMonthsAgo(1)),
    to: toApiDate(endOfMonth(getMonthsAgo(1))),
  }),
  lastThreeMonths: today => ({ from: toApiDate(getMonthsAgo(2)), to: today }),
  thisYear: today => ({ from: `${today.slice(0, 4)}-01-01`, to: today }),
};

export const DATE_RANGE_PRESETS = Object.keys(RANGE_BUILDERS);

/** Returns the { from, to } of a name in DATE_RANGE_PRESETS. */
export function getPresetRange(preset) {
  return RANGE_BUILDERS[preset](getToday());
}

/** 04.01 – 10.01.2027, with both years when they differ; 10.01.2027 for one day. */
export function formatDateRange({ from, to }) {
  if (from === to) {
    return formatDate(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'dd.MM' : undefined)} – ${formatDate(to)}`;
}
