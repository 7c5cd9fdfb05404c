import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  CheckBalanceSheet,
  type CheckInput,
} from '../../components/balances/CheckBalanceSheet';
import {
  CheckResultSheet,
  type DifferenceInput,
} from '../../components/balances/CheckResultSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import type {AccountView, Balances} from '../../domain/balances/accountViews';
import {useSheetSubmission} from '../../hooks/balances/useSheetSubmission';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {usePlatform} from '../../hooks/usePlatform';
import {useQueryState} from '../../hooks/useQueryState';
import {
  useCreateBalanceCheckMutation,
  useGetBalanceCheckQuery,
  useRecordDifferenceMutation,
} from '../../store/balances/balancesApi';
import type {BalanceCheck} from '../../types/api.generated';

interface CheckBalanceContainerProps {
  account: AccountView;
  initialDate: string | undefined;
  onChecked: (check: BalanceCheck) => void;
  onDismiss: () => void;
}

export function CheckBalanceContainer({
  onChecked,
  ...sheetProps
}: CheckBalanceContainerProps) {
  const {DatePicker} = usePlatform();
  const [createCheck] = useCreateBalanceCheckMutation();
  const submission = useSheetSubmission<CheckInput>((input, clientId) =>
    createCheck({
      ...input,
      accountId: sheetProps.account.id,
      client_id: clientId,
    })
      .unwrap()
      .then(onChecked),
  );
  return (
    <CheckBalanceSheet
      {...sheetProps}
      {...submission}
      DatePicker={DatePicker}
    />
  );
}

interface CheckResultContainerProps {
  account: AccountView;
  check: BalanceCheck;
  balances: Balances;
  onDismiss: () => void;
}

export function CheckResultContainer({
  balances,
  ...sheetProps
}: CheckResultContainerProps) {
  const {account, check, onDismiss} = sheetProps;
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {categoriesById} = useRowContext();
  const openTransaction = useOpenTransaction();
  const result = useGetBalanceCheckQuery(check.id);
  const query = useQueryState(result, result.data);
  const [recordDifference] = useRecordDifferenceMutation();

  const submission = useSheetSubmission<DifferenceInput>(
    async (input, clientId) => {
      const methods = balances.paymentMethods.filter(({archived}) => !archived);
      const method =
        methods.find(({money_account_id}) => money_account_id === account.id) ??
        methods[0];
      await recordDifference({
        ...input,
        checkId: check.id,
        client_id: clientId,
        payment_method_id: method?.id ?? '',
        description: t('balanceChecks.description', {name: account.name}),
      }).unwrap();
      showSuccessToast(t('balanceChecks.recordedTitle'));
      onDismiss();
    },
  );

  return (
    isFocused && (
      <CheckResultSheet
        {...sheetProps}
        {...submission}
        query={query}
        closedThroughDate={balances.settings.closed_through_date}
        categoriesById={categoriesById}
        onOpenTransaction={openTransaction}
      />
    )
  );
}
