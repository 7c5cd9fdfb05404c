import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuSheet, type MenuItem} from '../../components/sheets/MenuSheet';
import {UnsubmittedPaymentSheet} from '../../components/students/UnsubmittedPaymentSheet';
import {listFeeGroups} from '../../domain/students/fees';
import type {StudentView} from '../../domain/students/studentView';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useCollection} from '../../hooks/students/useCollection';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useSubmission} from '../../hooks/useSubmission';
import {useToday} from '../../i18n/useToday';
import {StudentsScreen} from '../../screens/students/StudentsScreen';
import {exportStudents} from '../../store/students/exportStudents';
import type {RosterRouteProps} from './RosterLoader';

export function StudentsContainer({
  navigation,
  roster,
  refetchRoster,
}: RosterRouteProps<'Students'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {role} = useCurrentUser();
  const today = useToday();
  const {collectFee, sheetProps} = useCollection(roster.settings);
  const exportSubmission = useSubmission();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openStudent = useCallback(
    ({id}: StudentView) => navigation.navigate('Student', {studentId: id}),
    [navigation],
  );

  function listMenuItems(): MenuItem[] {
    const groups = listFeeGroups(roster.students, today);
    const items: (MenuItem | false)[] = [
      groups.length > 0 && {
        icon: 'trending-up',
        title: t('feeChange.title'),
        subtitle: t('feeChange.menuHint'),
        onPress: () => navigation.navigate('FeeChange', {groups}),
      },
      {
        icon: 'beach',
        title: t('feeFreeMonths.title'),
        subtitle: t('feeFreeMonths.menuHint'),
        onPress: () => navigation.navigate('FeeFreeMonths'),
      },
      roster.students.length > 0 && {
        icon: 'tray-arrow-up',
        title: t('students.export'),
        subtitle: t('students.exportHint'),
        onPress: () =>
          exportSubmission.submitRequest(() => dispatch(exportStudents())),
      },
    ];
    return items.filter(item => item !== false);
  }

  return (
    <>
      <StudentsScreen
        roster={roster}
        role={role}
        isExporting={exportSubmission.isSubmitting}
        exportFailure={exportSubmission.failure}
        onOpen={openStudent}
        onCollect={collectFee}
        onAdd={() => navigation.navigate('NewStudent')}
        onOpenMenu={() => setIsMenuOpen(true)}
        onRefresh={refetchRoster}
        onBack={() => navigation.goBack()}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('students.moreActions')}
          items={listMenuItems()}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
      {sheetProps && <UnsubmittedPaymentSheet {...sheetProps} />}
    </>
  );
}
