import type {UtcOffsetSchedule} from '../../../src/types/api.generated';
import {getTime} from '../clock';
import {defineUserRoute, type UserContext} from '../route';

/** Returns the current offset only, where the Rust server also lists its changes. */
function getUtcOffset({state}: UserContext): UtcOffsetSchedule {
  const now = new Date(getTime(state));
  // The `sv` locale writes YYYY-MM-DD hh:mm:ss.
  const getLocalTime = (timeZone: string) =>
    Date.parse(`${now.toLocaleString('sv', {timeZone})}Z`);
  const offsetMs = getLocalTime(state.settings.time_zone) - getLocalTime('UTC');
  return {offset_seconds: offsetMs / 1000, changes: []};
}

export const timeZoneRoutes = [
  defineUserRoute('GET /settings/utc-offset', getUtcOffset),
];
