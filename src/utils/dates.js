import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

// A date is "yyyy-MM-dd" and a timestamp is ISO 8601, as in the API. Both are
// shown in Europe/Istanbul, which is UTC+3 all year, whatever the phone's zone.
const ISTANBUL_OFFSET_MS = 3 * 60 * 60 * 1000;

function toIstanbulText(timestamp) {
  const time = new Date(timestamp).getTime() + ISTANBUL_OFFSET_MS;
  return new Date(time).toISOString();
}

export function toBusinessDate(timestamp) {
  return toIstanbulText(timestamp).slice(0, 10);
}

export function getToday() {
  return toBusinessDate(Date.now());
}

/** Converts a local Date, such as a picker's or date-fns's, to an API date. */
export function toApiDate(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

export function addDaysToDate(date, dayCount) {
  return toApiDate(addDays(parseISO(date), dayCount));
}

/** Returns the days from today to date; negative for a past date. */
export function countDaysUntil(date) {
  return differenceInCalendarDays(parseISO(date), parseISO(getToday()));
}

/** 10.01.2027, or the date-fns pattern in Turkish. */
export function formatDate(date, pattern = 'dd.MM.yyyy') {
  return format(parseISO(date), pattern, { locale: tr });
}

/** Pzt. date-fns abbreviates Saturday as "Cts", while Turkish calendars write "Cmt". */
export function formatShortWeekday(date) {
  return t('dates.weekdays', { returnObjects: true })[parseISO(date).getDay()];
}

/** 09:12 */
export function formatTime(timestamp) {
  return toIstanbulText(timestamp).slice(11, 16);
}

/** Bugün, Dün or 08.01.2027 */
export function formatDay(date) {
  const names = { 0: t('dates.today'), [-1]: t('dates.yesterday') };
  return names[countDaysUntil(date)] ?? formatDate(date);
}

/** Bugün 09:12 or 08.01.2027 09:12 */
export function formatTimestamp(timestamp) {
  return `${formatDay(toBusinessDate(timestamp))} ${formatTime(timestamp)}`;
}

/** 12 dk, 1 sa 20 dk or 3 gün 4 sa */
export function formatDuration(minuteCount) {
  const days = Math.floor(minuteCount / (24 * 60));
  const hours = Math.floor(minuteCount / 60) % 24;
  const minutes = Math.floor(minuteCount % 60);
  const parts = [
    days > 0 && t('dates.days', { days }),
    hours > 0 && t('dates.hours', { hours }),
    days === 0 && minutes > 0 && t('dates.minutes', { minutes }),
  ];
  return parts.filter(Boolean).join(' ') || t('dates.minutes', { minutes: 0 });
}

/** Az önce, 12 dk önce or 3 gün 4 sa önce */
export function formatAge(timestamp) {
  const minuteCount = differenceInMinutes(Date.now(), new Date(timestamp));
  return minuteCount < 1
    ? t('dates.justNow')
    : t('dates.ago', { duration: formatDuration(minuteCount) });
}
