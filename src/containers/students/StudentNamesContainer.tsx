import type {ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {StudentNamesContext} from '../../components/students/studentNames';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectStudentNames} from '../../store/students/studentSelectors';

export function StudentNamesContainer({children}: {children: ReactNode}) {
  // A changed balance must not re-render every transaction row.
  const names = useAppSelector(selectStudentNames, shallowEqual);
  return <StudentNamesContext value={names}>{children}</StudentNamesContext>;
}
