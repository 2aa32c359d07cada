/** Returns `timeZone`, or UTC when the runtime does not know it. */
export function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date (YYYY-MM-DD) on which `instant` falls in `timeZone`. */
export function getCalendarDate(instant: string, timeZone: string): string {
  // The Swedish date format is ISO 8601.
  const dateFormat = formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(new Date(instant));
}
