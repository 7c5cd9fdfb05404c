import {useMemo} from 'react';
import type {Roster} from '../../domain/students/studentView';
import {selectStudentViews} from '../../store/students/studentSelectors';
import {useAppSelector} from '../useAppStore';
import {useOfflineQuery} from '../useOfflineQuery';
import type {QueryState} from '../useQueryState';

export function useRoster(): QueryState<Roster> {
  const studentsQuery = useOfflineQuery('students');
  const settingsQuery = useOfflineQuery('settings');
  const students = useAppSelector(selectStudentViews);
  const settings = settingsQuery.data;
  const data = useMemo(
    () => students && settings && {students, settings},
    [students, settings],
  );
  return {...(settings ? studentsQuery : settingsQuery), data};
}
