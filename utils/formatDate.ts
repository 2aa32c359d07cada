// Metro does not tree-shake, so each date-fns function is imported from its own module.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** A calendar date (YYYY-MM-DD), an ISO 8601 instant, epoch milliseconds or a Date. */
type DateInput = string | number | Date;

// parseISO reads a calendar date as local midnight, so it displays the same in every time zone.
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** The local calendar date in the API's form: "2027-01-08". */
export function formatCalendarDate(input: DateInput): string {
  return format(parseDate(input), 'yyyy-MM-dd');
}

/** "8 Jan 2027" */
export function formatDate(input: DateInput): string {
  return format(parseDate(input), 'd MMM yyyy');
}

/** "8 Jan", with the year when it is not the current one. */
export function formatShortDate(input: DateInput): string {
  const date = parseDate(input);
  return isThisYear(date) ? format(date, 'd MMM') : formatDate(date);
}

/** "1 Nov 2026 – 28 Feb 2027" */
export function formatDateRange(start: DateInput, end: DateInput): string {
  return `${formatDate(start)} – ${formatDate(end)}`;
}

/** "16:40" */
export function formatTime(input: DateInput): string {
  return format(parseDate(input), 'HH:mm');
}

/** "Today", "Yesterday", "2 Jan" */
export function formatDay(input: DateInput): string {
  const date = parseDate(input);
  if (isToday(date)) return 'Today';
  return isYesterday(date) ? 'Yesterday' : formatShortDate(date);
}

/** "Today, 10:12", "2 Jan, 16:40" */
export function formatDateTime(input: DateInput): string {
  return `${formatDay(input)}, ${formatTime(input)}`;
}

/** "just now", "5 min ago", "2 h ago", "3 days ago" */
export function formatRelativeTime(input: DateInput): string {
  const elapsedMinutes = differenceInMinutes(Date.now(), parseDate(input));
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < MINUTES_PER_HOUR) return `${elapsedMinutes} min ago`;
  if (elapsedMinutes < MINUTES_PER_DAY) return `${Math.floor(elapsedMinutes / MINUTES_PER_HOUR)} h ago`;
  const elapsedDays = Math.floor(elapsedMinutes / MINUTES_PER_DAY);
  return elapsedDays === 1 ? '1 day ago' : `${elapsedDays} days ago`;
}
