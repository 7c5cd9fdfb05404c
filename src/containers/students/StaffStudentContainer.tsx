import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryPlaceholder} from '../../components/feedback/QueryPlaceholder';
import {PagingFooter} from '../../components/layout/PagingFooter';
import {Section} from '../../components/layout/Section';
import {EmptyCard} from '../../components/students/EmptyCard';
import {EnrollmentSection} from '../../components/students/EnrollmentSection';
import {useOfflineMatches} from '../../hooks/transactionList/useOfflineMatches';
import {useTransactionList} from '../../hooks/transactionList/useTransactionList';
import {
  StudentScreen,
  type CommonStudentScreenProps,
} from '../../screens/students/StudentScreen';
import {StudentTransactionsContainer} from './StudentTransactionsContainer';

export function StaffStudentContainer({
  onRefresh,
  ...screenProps
}: CommonStudentScreenProps) {
  const {t} = useTranslation();
  const {id, enrollments} = screenProps.student;
  const filters = useMemo(() => ({student: id}), [id]);
  const query = useTransactionList(filters);
  const transactions = useOfflineMatches(filters, query) ?? query.data;
  return (
    <StudentScreen
      {...screenProps}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}>
      <EnrollmentSection enrollments={enrollments} />
      <Section title={t('student.ownEntries')}>
        {transactions ? (
          <StudentTransactionsContainer transactions={transactions} />
        ) : (
          <QueryPlaceholder
            query={query}
            offlineMessage={t('paging.offline')}
            skeletonRowCount={3}
          />
        )}
        {query.data?.length === 0 && (
          <EmptyCard text={t('student.noOwnEntries')} />
        )}
        {transactions && !query.data && (
          <EmptyCard text={t('paging.offline')} />
        )}
        {query.hasNextPage && <PagingFooter query={query} />}
      </Section>
    </StudentScreen>
  );
}
