import { formatTime } from './dates';

/** 08:00 – 16:00, from the times that the assignment stores. */
export function formatTimeRange({ startsAt, endsAt }) {
  return `${formatTime(startsAt)} – ${formatTime(endsAt)}`;
}
