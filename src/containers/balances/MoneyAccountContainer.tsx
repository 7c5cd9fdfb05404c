import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RestoreButton} from '../../components/school/RestoreButton';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import type {AccountView, Balances} from '../../domain/balances/accountViews';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useAccountLines} from '../../hooks/balances/useAccountLines';
import {useOpenTransaction} from '../../hooks/transactions/useOpenTransaction';
import {useRowContext} from '../../hooks/transactions/useRowContext';
import type {AppRouteProps} from '../../navigation/routes';
import {
  MoneyAccountScreen,
  type AccountAction,
} from '../../screens/balances/MoneyAccountScreen';
import {useUpdateMoneyAccountMutation} from '../../store/balances/balancesApi';
import type {
  AccountLine,
  BalanceCheck,
  Transfer,
} from '../../types/api.generated';
import {ConfirmRequestSheet} from '../settings/ConfirmRequestSheet';
import {BalancesLoader} from './BalancesLoader';
import {CheckBalanceContainer, CheckResultContainer} from './checkSheets';
import {SettleUpContainer} from './SettleUpContainer';
import {MoveMoneyContainer, TransferContainer} from './transferSheets';

type RouteProps = AppRouteProps<'MoneyAccount'>;

type Sheet =
  | {name: AccountAction | 'archive'}
  | {name: 'transfer'; transfer: Transfer}
  | {name: 'check_result'; check: BalanceCheck};

export function MoneyAccountContainer(routeProps: RouteProps) {
  const {accountId} = routeProps.route.params;
  return (
    <BalancesLoader needsSetup>
      {balances => {
        const account = balances.accounts.find(({id}) => id === accountId);
        return (
          account && (
            <LoadedAccount
              {...routeProps}
              account={account}
              balances={balances}
            />
          )
        );
      }}
    </BalancesLoader>
  );
}

function LoadedAccount({
  account,
  balances,
  navigation,
  route,
}: RouteProps & {account: AccountView; balances: Balances}) {
  const {id, name} = account;
  const {t} = useTranslation();
  const user = useCurrentUser();
  const query = useAccountLines(id);
  const rowContext = useRowContext();
  const openTransaction = useOpenTransaction();
  const [updateAccount] = useUpdateMoneyAccountMutation();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const onDismiss = () => setSheet(null);
  const openCheck = (check: BalanceCheck) =>
    setSheet({name: 'check_result', check});

  function openLine({transaction, transfer, check}: AccountLine) {
    if (transaction) {
      openTransaction(transaction);
    } else if (transfer) {
      setSheet({name: 'transfer', transfer});
    } else if (check) {
      openCheck(check);
    }
  }

  function renderSheet(openSheet: Sheet) {
    switch (openSheet.name) {
      case 'menu':
        return (
          <MenuSheet
            title={t('balances.moreActions')}
            items={[
              {
                icon: 'pencil-outline',
                title: t('moneyAccounts.editTitle'),
                onPress: () =>
                  navigation.navigate('MoneyAccountForm', {accountId: id}),
              },
              {
                icon: 'archive-outline',
                title: t('moneyAccounts.archive'),
                onPress: () => setSheet({name: 'archive'}),
              },
            ]}
            onDismiss={onDismiss}
          />
        );
      case 'archive':
        return (
          <ConfirmRequestSheet
            icon="archive-outline"
            title={t('archive.title', {name})}
            message={t('moneyAccounts.archiveMessage')}
            confirmLabel={t('archive.confirm')}
            sendRequest={submissionId =>
              updateAccount({id, archived: true, submissionId}).unwrap()
            }
            successMessage={t('archive.archived', {name})}
            onDismiss={onDismiss}
          />
        );
      case 'move':
        return (
          <MoveMoneyContainer
            balances={balances}
            sourceId={id}
            onDismiss={onDismiss}
          />
        );
      case 'settle':
        return (
          <SettleUpContainer
            account={account}
            balances={balances}
            onDismiss={onDismiss}
          />
        );
      case 'transfer':
        return (
          <TransferContainer
            transfer={openSheet.transfer}
            balances={balances}
            onDismiss={onDismiss}
          />
        );
      case 'check':
        return (
          <CheckBalanceContainer
            account={account}
            initialDate={route.params.checkDate}
            onChecked={openCheck}
            onDismiss={onDismiss}
          />
        );
      case 'check_result':
        return (
          <CheckResultContainer
            account={account}
            check={openSheet.check}
            balances={balances}
            onDismiss={onDismiss}
          />
        );
    }
  }

  return (
    <>
      <MoneyAccountScreen
        account={account}
        isOwn={account.user_id === user.id}
        query={query}
        rowContext={rowContext}
        restoreButton={
          <RestoreButton
            name={name}
            onRestore={() => updateAccount({id, archived: false}).unwrap()}
          />
        }
        onOpenLine={openLine}
        onAction={action => setSheet({name: action})}
        onBack={() => navigation.goBack()}
      />
      {sheet && renderSheet(sheet)}
    </>
  );
}
