import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DashboardTile} from '../../components/dashboard/DashboardTile';
import {summarizeStudents} from '../../domain/students/studentLists';
import {useRoster} from '../../hooks/students/useRoster';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';

/** Renders nothing for a user without students. */
export function FeesTileContainer() {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {formatMoney} = useFormatters();
  const roster = useRoster().data;
  const {owedMinor, owingCount, studentCount} = summarizeStudents(
    roster?.students ?? [],
  );
  if (!roster || studentCount === 0) {
    return null;
  }
  return (
    <DashboardTile
      icon="account-music-outline"
      title={t('students.tileTitle')}
      figure={formatMoney(owedMinor, roster.settings)}
      caption={
        owingCount === 0
          ? t('students.tileAllPaid')
          : t('students.tileCaption', {owingCount, count: studentCount})
      }
      onPress={() => navigation.navigate('Students')}
    />
  );
}
