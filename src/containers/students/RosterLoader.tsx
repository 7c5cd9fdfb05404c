import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {Roster} from '../../domain/students/studentView';
import {useRoster} from '../../hooks/students/useRoster';
import type {AppRouteProps, AppStackParams} from '../../navigation/routes';

export interface RosterProps {
  roster: Roster;
  refetchRoster: () => Promise<void>;
}

export type RosterRouteProps<Name extends keyof AppStackParams> =
  AppRouteProps<Name> & RosterProps;

/** Shows a placeholder screen until the phone has the students and the settings. */
export function RosterLoader({
  children,
}: {
  children: (props: RosterProps) => ReactNode;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useRoster();
  return query.data ? (
    children({roster: query.data, refetchRoster: query.refetch})
  ) : (
    <QueryScreen
      title={t('students.title')}
      query={query}
      offlineMessage={t('students.offline')}
      skeletonRowCount={6}
      onBack={() => navigation.goBack()}
    />
  );
}
