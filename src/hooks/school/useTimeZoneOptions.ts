import {toTimeZoneOption} from '../../domain/school/pickerOptions';
import {TIME_ZONE_NAMES} from '../../domain/school/timeZones';
import {useFormatters} from '../../i18n/formatters';
import {useListTimeZoneOffsetsQuery} from '../../store/school/timeZonesApi';
import {useQueryState} from '../useQueryState';

const CLOCK_REFRESH_INTERVAL_MS = 30_000;

/** Returns the time zones that the server accepts, without aliases, each with its current time. */
export function useTimeZoneOptions() {
  const {formatTimeAtOffset} = useFormatters();
  const result = useListTimeZoneOffsetsQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: CLOCK_REFRESH_INTERVAL_MS,
  });
  const {data: offsets, fulfilledTimeStamp: responseTime = 0} = result;
  const options =
    offsets &&
    Object.entries(offsets)
      .filter(([name]) => TIME_ZONE_NAMES.includes(name))
      .map(([name, offsetSeconds]) => ({
        ...toTimeZoneOption(name),
        detail: formatTimeAtOffset(responseTime, offsetSeconds),
      }));
  return useQueryState(result, options);
}
