import type {SchoolCalendar} from '../domain/periods';
import {useFormatters} from './formatters';

export function useSchoolCalendar(): SchoolCalendar {
  return useFormatters();
}
