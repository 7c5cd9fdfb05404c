import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuSheet, type MenuItem} from '../../components/sheets/MenuSheet';
import {formatEnrollmentTitle} from '../../components/students/studentTexts';
import {listFeeGroups} from '../../domain/students/fees';
import {useToday} from '../../i18n/useToday';
import type {AppNavigation} from '../../navigation/routes';
import {useDeleteEnrollmentMutation} from '../../store/students/studentsApi';
import type {Enrollment, Student} from '../../types/api.generated';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

interface EnrollmentMenuContainerProps {
  student: Student;
  /** Null while the menu is closed. */
  enrollment: Enrollment | null;
  onDismiss: () => void;
}

export function EnrollmentMenuContainer({
  student,
  enrollment: openEnrollment,
  onDismiss,
}: EnrollmentMenuContainerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const [deleteEnrollment] = useDeleteEnrollmentMutation();
  const [enrollmentToRemove, setEnrollmentToRemove] =
    useState<Enrollment | null>(null);

  function listItems(enrollment: Enrollment): MenuItem[] {
    const groups = listFeeGroups(
      [{...student, enrollments: [enrollment]}],
      today,
    );
    const items: (MenuItem | false)[] = [
      groups.length > 0 && {
        icon: 'trending-up',
        title: t('feeChange.action'),
        subtitle: t('feeChange.actionHint'),
        onPress: () =>
          navigation.navigate('FeeChange', {
            groups,
            enrollmentId: enrollment.id,
            studentName: student.name,
          }),
      },
      {
        icon: 'pencil-outline',
        title: t('enrollments.edit'),
        subtitle: t('enrollments.editHint'),
        onPress: () =>
          navigation.navigate('EnrollmentForm', {
            studentId: student.id,
            enrollment,
          }),
      },
      {
        icon: 'trash-can-outline',
        title: t('enrollments.remove'),
        subtitle: t('enrollments.removeHint'),
        isDestructive: true,
        onPress: () => setEnrollmentToRemove(enrollment),
      },
    ];
    return items.filter(item => item !== false);
  }

  return (
    <>
      {openEnrollment && (
        <MenuSheet
          title={formatEnrollmentTitle(openEnrollment)}
          items={listItems(openEnrollment)}
          onDismiss={onDismiss}
        />
      )}
      {enrollmentToRemove && (
        <ConfirmRequestSheet
          icon="trash-can-outline"
          isDestructive
          title={t('enrollments.removeTitle', {
            title: formatEnrollmentTitle(enrollmentToRemove),
          })}
          message={t('enrollments.removeMessage')}
          confirmLabel={t('enrollments.remove')}
          successMessage={t('enrollments.removed')}
          sendRequest={() =>
            deleteEnrollment({
              id: student.id,
              enrollment_id: enrollmentToRemove.id,
            }).unwrap()
          }
          onDismiss={() => setEnrollmentToRemove(null)}
        />
      )}
    </>
  );
}
