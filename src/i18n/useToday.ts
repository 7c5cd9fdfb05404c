import {useFormatters} from './formatters';

/** Returns the school's current date, and re-renders the caller at the school's midnight. */
export function useToday(): string {
  return useFormatters().today;
}
