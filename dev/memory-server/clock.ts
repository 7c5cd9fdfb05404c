import type {ServerState} from './state';

export function getTime(state: ServerState): number {
  return Date.now() + state.clockOffsetMs;
}

export function getTimestamp(state: ServerState): string {
  return new Date(getTime(state)).toISOString();
}

// Constructing a formatter costs more than the rest of a request.
const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The date in the school's time zone. The `en-CA` locale writes YYYY-MM-DD. */
export function getToday(state: ServerState): string {
  const timeZone = state.settings.time_zone;
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-CA', {timeZone});
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(getTime(state));
}
