import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatDate, formatShortWeekday, toApiDate } from '../../utils/dates';
import { toBig } from '../../utils/decimals';

// The first period whose maxDayCount covers the range keeps the chart under about 37 bars.
const PERIODS = [
  {
    name: 'day',
    maxDayCount: 7,
    formatLabel: formatShortWeekday,
    getKey: date => date,
  },
  {
    name: 'day',
    maxDayCount: 31,
    formatLabel: date => formatDate(date, 'dd.MM'),
    getKey: date => date,
  },
  {
    name: 'week',
    maxDayCount: 120,
    formatLabel: date => formatDate(date, 'dd.MM'),
    getKey: date => toApiDate(startOfISOWeek(parseISO(date))),
  },
  {
    name: 'month',
    maxDayCount: 366,
    formatLabel: date => formatDate(date, 'MMM'),
    getKey: date => date.slice(0, 7),
  },
  {
    name: 'month',
    maxDayCount: Infinity,
    formatLabel: date => formatDate(date, 'MMM yy'),
    getKey: date => date.slice(0, 7),
  },
];

/**
 * Sums measure of a report's day groups into bars of a day, week or month.
 * Returns { period, buckets }, each bucket being { label, value }.
 */
export function buildChartBuckets(range, days, measure) {
  const dates = eachDayOfInterval({
    start: parseISO(range.from),
    end: parseISO(range.to),
  }).map(toApiDate);
  const period = PERIODS.find(({ maxDayCount }) => dates.length <= maxDayCount);
  const valuesByDate = new Map(days.map(day => [day.key, day[measure]]));

  const buckets = new Map();
  for (const date of dates) {
    const key = period.getKey(date);
    const bucket = buckets.get(key) ?? {
      label: period.formatLabel(date),
      value: toBig(0),
    };
    buckets.set(key, {
      ...bucket,
      value: bucket.value.plus(toBig(valuesByDate.get(date))),
    });
  }
  return { period: period.name, buckets: [...buckets.values()] };
}
