import { toTurkishUpperCase } from '../../utils/format';

const DAY_MINUTE_COUNT = 24 * 60;

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function countTemplateMinutes({ start, end }) {
  const difference = toMinuteOfDay(end) - toMinuteOfDay(start);
  return (difference + DAY_MINUTE_COUNT) % DAY_MINUTE_COUNT;
}

export function isOvernight({ start, end }) {
  return end < start && end !== '00:00';
}

/** 08:00 – 16:00 */
export function formatTemplateTimes({ start, end }) {
  return `${start} – ${end}`;
}

/** Sabah 08–16, Akşam 16–24 or Gündüz 08:30–18 */
export function formatTemplateLabel({ name, start, end }) {
  const times = [start, end === '00:00' ? '24:00' : end];
  return `${name} ${times.map(time => time.replace(':00', '')).join('–')}`;
}

/** Returns the theme's tone for the time of day at which the shift starts. */
export function getTemplateTone({ start }) {
  if (start >= '05:00' && start < '12:00') {
    return 'warning';
  }
  return start >= '12:00' && start < '20:00' ? 'info' : 'neutral';
}

function getInitial(name) {
  return toTurkishUpperCase([...name][0]);
}

/**
 * Returns a name's initial. If another template shares it, adds the last word's
 * initial or else the second letter: V1 and V2, or Gü and Ge.
 */
export function abbreviateTemplate({ id, name }, templates) {
  const initial = getInitial(name);
  const isShared = templates.some(
    other => other.id !== id && getInitial(other.name) === initial,
  );
  if (!isShared) {
    return initial;
  }
  const words = name.split(/\s+/);
  const suffix =
    words.length > 1 ? getInitial(words[words.length - 1]) : [...name][1];
  return initial + (suffix ?? '');
}
