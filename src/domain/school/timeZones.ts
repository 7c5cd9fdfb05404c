import {rawTimeZones} from '@vvo/tzdb';

interface TimeZone {
  name: string;
  /** The aliases of `name`, and the zones of its country that have the same rules. */
  group: readonly string[];
  countryName?: string;
  alternativeName: string;
  mainCities: readonly string[];
}

const TIME_ZONES: TimeZone[] = [
  ...rawTimeZones,
  {
    name: 'UTC',
    group: ['Etc/UTC', 'Etc/GMT', 'GMT'],
    alternativeName: 'Coordinated Universal Time',
    mainCities: [],
  },
];

export const TIME_ZONE_NAMES = TIME_ZONES.map(({name}) => name);

export function findTimeZone(name: string): TimeZone | undefined {
  return (
    TIME_ZONES.find(timeZone => timeZone.name === name) ??
    TIME_ZONES.find(({group}) => group.includes(name))
  );
}

/** Resolves an alias such as `Asia/Calcutta`. An unknown `name` is returned unchanged. */
export function resolveTimeZoneAlias(name: string): string {
  return findTimeZone(name)?.name ?? name;
}
