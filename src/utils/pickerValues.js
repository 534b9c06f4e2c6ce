import { formatTime, getToday } from './dates';

/** Returns where a picker starts: at value, or else at the current date or time. */
export function getInitialPickerValue(mode, value) {
  return value || (mode === 'date' ? getToday() : formatTime(Date.now()));
}
