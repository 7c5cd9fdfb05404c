import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {UnsubmittedPaymentSheetProps} from '../../components/students/UnsubmittedPaymentSheet';
import type {CurrencyUnit} from '../../domain/money';
import {createShare} from '../../domain/students/fees';
import type {StudentView} from '../../domain/students/studentView';
import {
  findUnsubmittedPayment,
  type UnsubmittedPaymentView,
} from '../../domain/students/unsubmittedPayment';
import {createSingleShareFields} from '../../domain/transactionForm/shares';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';
import {selectUnsentViews} from '../../store/transactions/transactionSelectors';
import {useOpenTransaction} from '../transactions/useOpenTransaction';
import {useAppSelector} from '../useAppStore';
import {useOfflineQuery} from '../useOfflineQuery';

/** Opens a form for a student's fee. The caller renders a sheet while `sheetProps` is set. */
export function useCollection(currencyUnit: CurrencyUnit) {
  const navigation = useNavigation<AppNavigation>();
  const openTransaction = useOpenTransaction();
  const {getAmountFormat, today} = useFormatters();
  const unsentViews = useAppSelector(selectUnsentViews);
  const categoryId = useOfflineQuery('categories').data?.find(
    category => category.is_student_fee && !category.archived,
  )?.id;
  const [offer, setOffer] = useState<{
    student: StudentView;
    payment: UnsubmittedPaymentView;
  } | null>(null);

  const openForm = useCallback(
    (student: StudentView) =>
      navigation.navigate('TransactionForm', {
        kind: 'new',
        prefilledFields: {
          type: 'income',
          categoryId: categoryId ?? null,
          ...createSingleShareFields(
            createShare(student, currencyUnit.currency, today),
            currencyUnit.currency,
            getAmountFormat(currencyUnit),
          ),
        },
      }),
    [navigation, categoryId, currencyUnit, today, getAmountFormat],
  );

  const collectFee = useCallback(
    (student: StudentView) => {
      const payment = findUnsubmittedPayment(student, unsentViews);
      if (payment) {
        setOffer({student, payment});
      } else {
        openForm(student);
      }
    },
    [unsentViews, openForm],
  );

  const sheetProps: UnsubmittedPaymentSheetProps | null = offer && {
    studentName: offer.student.name,
    payment: offer.payment,
    currencyUnit,
    onOpen: () => {
      setOffer(null);
      openTransaction(offer.payment);
    },
    onStartNew: () => {
      setOffer(null);
      openForm(offer.student);
    },
    onDismiss: () => setOffer(null),
  };
  return {collectFee, sheetProps};
}
