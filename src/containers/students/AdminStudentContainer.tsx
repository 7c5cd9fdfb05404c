import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {Section} from '../../components/layout/Section';
import {EnrollmentSection} from '../../components/students/EnrollmentSection';
import {StatementList} from '../../components/students/StatementList';
import {isAllocatedTo} from '../../domain/students/studentRecords';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useQueryState} from '../../hooks/useQueryState';
import type {AppNavigation} from '../../navigation/routes';
import {
  StudentScreen,
  type CommonStudentScreenProps,
} from '../../screens/students/StudentScreen';
import {useGetStatementQuery} from '../../store/students/studentsApi';
import {selectUnsentViews} from '../../store/transactions/transactionSelectors';
import type {Enrollment, StatementLine} from '../../types/api.generated';
import {EnrollmentMenuContainer} from './EnrollmentMenuContainer';
import {StudentMenuContainer} from './StudentMenuContainer';
import {StudentTransactionsContainer} from './StudentTransactionsContainer';

export function AdminStudentContainer({
  onRefresh,
  ...screenProps
}: CommonStudentScreenProps) {
  const {student, currencyUnit} = screenProps;
  const studentId = student.id;
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const openTransaction = useOpenTransaction();
  const rowContext = useRowContext();
  const result = useGetStatementQuery(studentId);
  const query = useQueryState(result, result.currentData);
  const unsentViews = useAppSelector(selectUnsentViews).filter(view =>
    isAllocatedTo(view, studentId),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openEnrollment, setOpenEnrollment] = useState<Enrollment | null>(null);

  function openLine({
    record_id: id,
    client_id,
    date,
    amount_minor,
    description,
  }: StatementLine) {
    if (client_id === null) {
      navigation.navigate('AdjustmentForm', {
        studentId,
        adjustment: {
          id,
          values: {date, amount_minor, reason: description ?? ''},
        },
      });
    } else {
      openTransaction({id, client_id});
    }
  }

  return (
    <StudentScreen
      {...screenProps}
      onOpenMenu={() => setIsMenuOpen(true)}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}>
      <EnrollmentSection
        enrollments={student.enrollments}
        endedEnrollments={query.data?.ended_enrollments}
        onAdd={() => navigation.navigate('EnrollmentForm', {studentId})}
        onOpen={setOpenEnrollment}
      />
      {unsentViews.length > 0 && (
        <Section title={t('student.unsentEntries')}>
          <StudentTransactionsContainer transactions={unsentViews} />
        </Section>
      )}
      <Section
        title={t('statement.title')}
        link={{
          label: t('adjustments.title'),
          onPress: () => navigation.navigate('AdjustmentForm', {studentId}),
        }}>
        {query.data ? (
          <StatementList
            statement={query.data}
            rowContext={rowContext}
            onOpenLine={openLine}
          />
        ) : (
          <QueryPlaceholder
            query={query}
            offlineMessage={t('statement.offline')}
            skeletonRowCount={4}
          />
        )}
      </Section>
      <StudentMenuContainer
        student={student}
        currencyUnit={currencyUnit}
        isOpen={isMenuOpen}
        onDismiss={() => setIsMenuOpen(false)}
      />
      <EnrollmentMenuContainer
        student={student}
        enrollment={openEnrollment}
        onDismiss={() => setOpenEnrollment(null)}
      />
    </StudentScreen>
  );
}
