import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SettleUpSheet} from '../../components/balances/SettleUpSheet';
import {showSuccessToast} from '../../components/feedback/toast';
import type {AccountView, Balances} from '../../domain/balances/accountViews';
import {
  buildSettlementTransfer,
  type SettlementInput,
} from '../../domain/balances/settlement';
import {useSheetSubmission} from '../../hooks/balances/useSheetSubmission';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import {useQueryState} from '../../hooks/useQueryState';
import {useFormatters} from '../../i18n/formatters';
import type {AppNavigation} from '../../navigation/routes';
import {
  useCreateTransferMutation,
  useGetSettlementQuery,
} from '../../store/balances/balancesApi';

interface SettleUpContainerProps {
  account: AccountView;
  balances: Balances;
  onDismiss: () => void;
}

export function SettleUpContainer({
  account,
  balances,
  onDismiss,
}: SettleUpContainerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const isFocused = useIsFocused();
  const {formatMoney, today} = useFormatters();
  const {categoriesById} = useRowContext();
  const openTransaction = useOpenTransaction();
  const result = useGetSettlementQuery(account.id);
  const query = useQueryState(result, result.data);
  const [createTransfer] = useCreateTransferMutation();

  const submission = useSheetSubmission<SettlementInput>(
    async (input, clientId) => {
      const transfer = await createTransfer({
        ...buildSettlementTransfer(input),
        client_id: clientId,
        date: today,
      }).unwrap();
      const direction =
        transfer.from_account_id === account.id ? 'handOver' : 'payBack';
      showSuccessToast(
        t(`settleUp.${direction}.saved`, {
          name: account.name,
          amount: formatMoney(transfer.amount_minor, transfer),
        }),
      );
      onDismiss();
    },
  );

  function openPendingTransactions() {
    onDismiss();
    navigation.popTo('Tabs', {
      screen: 'Transactions',
      params: {
        filters: {status: 'pending', created_by: account.user_id ?? undefined},
      },
    });
  }

  return (
    <SettleUpSheet
      {...submission}
      listedAccount={account}
      accounts={balances.accounts}
      query={query}
      categoriesById={categoriesById}
      isHidden={!isFocused}
      onOpenTransaction={openTransaction}
      onOpenPending={openPendingTransactions}
      onDismiss={onDismiss}
    />
  );
}
