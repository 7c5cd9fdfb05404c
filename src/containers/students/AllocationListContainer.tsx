import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {InitialsAvatar} from '../../components/common/InitialsAvatar';
import {ListGroup} from '../../components/layout/ListGroup';
import {ListRow} from '../../components/layout/ListRow';
import {
  describeStudent,
  joinDetails,
} from '../../components/students/studentTexts';
import type {TransactionValues} from '../../domain/transactions/transactionValues';
import {useRoster} from '../../hooks/students/useRoster';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';
import type {Allocation} from '../../types/api.generated';

/** Lists a transaction's students with their shares. */
export function AllocationListContainer({
  transaction,
}: {
  transaction: TransactionValues;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {formatMoney} = useFormatters();
  const students = useRoster().data?.students;

  function renderAllocation({
    student_id: studentId,
    amount_minor: amountMinor,
    discount_minor: discountMinor,
  }: Allocation) {
    const student = students?.find(({id}) => id === studentId);
    const name = student?.name ?? t('shares.unknownStudent');
    const subtitle = joinDetails([
      student && describeStudent(student, {showsTeacher: false}),
      discountMinor !== undefined &&
        t('shares.discounted', {
          amount: formatMoney(discountMinor, transaction),
        }),
    ]);
    return (
      <ListRow
        key={studentId}
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={subtitle || undefined}
        value={formatMoney(amountMinor, transaction)}
        onPress={student && (() => navigation.navigate('Student', {studentId}))}
      />
    );
  }

  return (
    transaction.allocations.length > 0 && (
      <ListGroup>{transaction.allocations.map(renderAllocation)}</ListGroup>
    )
  );
}
