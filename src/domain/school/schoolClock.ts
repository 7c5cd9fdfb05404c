import {millisecondsInDay} from 'date-fns/constants';
import type {UtcOffsetSchedule} from '../../types/api.generated';

interface SchoolDay {
  today: string;
  /** The time until the next midnight or change of offset, whichever is first. */
  remainingMs: number;
}

/** Returns the school's date at `time`. Without a `schedule`, it is the device's date. */
export function getSchoolDay(
  schedule: UtcOffsetSchedule | undefined,
  time: number,
): SchoolDay {
  const {offset_seconds: initialOffsetSeconds, changes} = schedule ?? {
    offset_seconds: -new Date(time).getTimezoneOffset() * 60,
    changes: [],
  };
  const lastChange = changes.filter(({at}) => Date.parse(at) <= time).pop();
  const nextChange = changes.find(({at}) => Date.parse(at) > time);
  const localTime =
    time + (lastChange?.offset_seconds ?? initialOffsetSeconds) * 1000;
  return {
    today: new Date(localTime).toISOString().slice(0, 10),
    remainingMs: Math.min(
      millisecondsInDay - (localTime % millisecondsInDay),
      nextChange ? Date.parse(nextChange.at) - time : Infinity,
    ),
  };
}
