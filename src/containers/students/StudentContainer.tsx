import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {UnsubmittedPaymentSheet} from '../../components/students/UnsubmittedPaymentSheet';
import {getOwedMinor} from '../../domain/students/studentView';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useCollection} from '../../hooks/students/useCollection';
import {useFormatters} from '../../i18n/formatters';
import {AdminStudentContainer} from './AdminStudentContainer';
import type {RosterRouteProps} from './RosterLoader';
import {ShareTextSheetContainer} from './ShareTextSheetContainer';
import {StaffStudentContainer} from './StaffStudentContainer';

export function StudentContainer({
  navigation,
  route,
  roster: {students, settings},
  refetchRoster,
}: RosterRouteProps<'Student'>) {
  const {t} = useTranslation();
  const {role} = useCurrentUser();
  const {formatMoney} = useFormatters();
  const {collectFee, sheetProps} = useCollection(settings);
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const student = students.find(({id}) => id === route.params.studentId);
  const goBack = () => navigation.goBack();

  if (!student) {
    return (
      <Screen>
        <StackHeader title={t('student.title')} onBack={goBack} />
        <EmptyState
          icon="account-off-outline"
          title={t('student.notFoundTitle')}
          message={t('student.notFoundMessage')}
          action={{label: t('transactionDetail.goBack'), onPress: goBack}}
        />
      </Screen>
    );
  }
  const RoleContainer =
    role === 'admin' ? AdminStudentContainer : StaffStudentContainer;
  return (
    <>
      <RoleContainer
        student={student}
        currencyUnit={settings}
        onCollect={() => collectFee(student)}
        onRemind={() => setIsReminderOpen(true)}
        onRefresh={refetchRoster}
        onBack={goBack}
      />
      {sheetProps && <UnsubmittedPaymentSheet {...sheetProps} />}
      {isReminderOpen && (
        <ShareTextSheetContainer
          title={t('sharedTexts.reminderTitle')}
          text={t('sharedTexts.reminder', {
            school: settings.school_name,
            name: student.name,
            amount: formatMoney(getOwedMinor(student), settings),
          })}
          onDismiss={() => setIsReminderOpen(false)}
        />
      )}
    </>
  );
}
