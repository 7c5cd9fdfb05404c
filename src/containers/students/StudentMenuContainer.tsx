import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuSheet, type MenuItem} from '../../components/sheets/MenuSheet';
import type {CurrencyUnit} from '../../domain/money';
import {
  getCreditMinor,
  type StudentView,
} from '../../domain/students/studentView';
import {createSingleShareFields} from '../../domain/transactionForm/shares';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';
import {useUpdateStudentMutation} from '../../store/students/studentsApi';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';

const ARCHIVE_ICONS = {
  archive: 'archive-outline',
  restore: 'archive-arrow-up-outline',
} as const;

interface StudentMenuContainerProps {
  student: StudentView;
  currencyUnit: CurrencyUnit;
  isOpen: boolean;
  onDismiss: () => void;
}

/** Stays mounted while closed, because its confirmation outlives the menu. */
export function StudentMenuContainer({
  student,
  currencyUnit,
  isOpen,
  onDismiss,
}: StudentMenuContainerProps) {
  const {id, name, note} = student;
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {getAmountFormat} = useFormatters();
  const [updateStudent] = useUpdateStudentMutation();
  const [actionToConfirm, setActionToConfirm] = useState<
    keyof typeof ARCHIVE_ICONS | null
  >(null);
  const archiveAction = student.archived ? 'restore' : 'archive';

  function openRefundForm() {
    const share = {
      studentId: id,
      suggestedMinor: getCreditMinor(student),
      amountText: null,
    };
    navigation.navigate('TransactionForm', {
      kind: 'new',
      prefilledFields: {
        type: 'expense',
        description: t('student.refundDescription', {name}),
        ...createSingleShareFields(
          share,
          currencyUnit.currency,
          getAmountFormat(currencyUnit),
        ),
      },
    });
  }

  const items: MenuItem[] = [
    {
      icon: 'pencil-outline',
      title: t('student.edit'),
      onPress: () => navigation.navigate('EditStudent', {id, name, note}),
    },
    {
      icon: 'tag-outline',
      title: t('adjustments.title'),
      onPress: () => navigation.navigate('AdjustmentForm', {studentId: id}),
    },
    {icon: 'cash-refund', title: t('student.refund'), onPress: openRefundForm},
    {
      icon: ARCHIVE_ICONS[archiveAction],
      title: t(`student.${archiveAction}.action`),
      onPress: () => setActionToConfirm(archiveAction),
    },
  ];
  return (
    <>
      {isOpen && <MenuSheet title={name} items={items} onDismiss={onDismiss} />}
      {actionToConfirm && (
        <ConfirmRequestSheet
          icon={ARCHIVE_ICONS[actionToConfirm]}
          title={t(`student.${actionToConfirm}.title`, {name})}
          message={t(`student.${actionToConfirm}.message`)}
          confirmLabel={t(`student.${actionToConfirm}.action`)}
          successMessage={t(`student.${actionToConfirm}.done`, {name})}
          sendRequest={submissionId =>
            updateStudent({
              id,
              archived: actionToConfirm === 'archive',
              submissionId,
            }).unwrap()
          }
          onDismiss={() => setActionToConfirm(null)}
        />
      )}
    </>
  );
}
