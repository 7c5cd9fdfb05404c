import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBalanceTexts} from '../../components/balances/balanceTexts';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {
  isSchoolAccount,
  type AccountView,
  type Balances,
} from '../../domain/balances/accountViews';
import {useOfflineQuery} from '../../hooks/useOfflineQuery';
import type {AppNavigation} from '../../navigation/routes';
import {BalancesScreen} from '../../screens/balances/BalancesScreen';
import {BalancesLoader} from './BalancesLoader';
import {SettleUpContainer} from './SettleUpContainer';
import {MoveMoneyContainer} from './transferSheets';

type Sheet =
  {name: 'menu' | 'people' | 'move'} | {name: 'settle'; account: AccountView};

export function BalancesContainer() {
  return (
    <BalancesLoader needsSetup>
      {balances => <LoadedBalances balances={balances} />}
    </BalancesLoader>
  );
}

function LoadedBalances({balances}: {balances: Balances}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const query = useOfflineQuery('moneyAccounts');
  const {describeHeldAmount} = useBalanceTexts(balances.settings);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const dismissSheet = () => setSheet(null);
  const openAccount = (accountId: string) =>
    navigation.navigate('MoneyAccount', {accountId});
  const userAccounts = balances.accounts.filter(
    account => !isSchoolAccount(account),
  );

  return (
    <>
      <BalancesScreen
        balances={balances}
        query={query}
        onAddAccount={() => navigation.navigate('MoneyAccountForm', {})}
        onOpenAccount={openAccount}
        onSettle={account => setSheet({name: 'settle', account})}
        onMoveMoney={() => setSheet({name: 'move'})}
        onOpenMenu={() => setSheet({name: 'menu'})}
        onBack={() => navigation.goBack()}
      />
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={t('balances.moreActions')}
          items={[
            {
              icon: 'account-multiple-outline',
              title: t('balances.people'),
              subtitle: t('balances.peopleHint'),
              onPress: () => setSheet({name: 'people'}),
            },
            {
              icon: 'flag-outline',
              title: t('balancesSetup.editTitle'),
              subtitle: t('balancesSetup.editHint'),
              onPress: () => navigation.navigate('BalancesSetup'),
            },
          ]}
          onDismiss={dismissSheet}
        />
      )}
      {sheet?.name === 'people' && (
        <MenuSheet
          title={t('balances.people')}
          items={userAccounts.map(account => ({
            icon: account.active ? 'account-outline' : 'account-off-outline',
            title: account.name,
            subtitle: describeHeldAmount(account.displayedMinor),
            onPress: () => openAccount(account.id),
          }))}
          onDismiss={dismissSheet}
        />
      )}
      {sheet?.name === 'move' && (
        <MoveMoneyContainer balances={balances} onDismiss={dismissSheet} />
      )}
      {sheet?.name === 'settle' && (
        <SettleUpContainer
          account={sheet.account}
          balances={balances}
          onDismiss={dismissSheet}
        />
      )}
    </>
  );
}
