import {useNavigation} from '@react-navigation/native';
import {
  OwnCashTile,
  SchoolMoneyTile,
} from '../../components/balances/balanceTiles';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useActiveBalances} from '../../hooks/balances/useBalances';
import type {AppNavigation} from '../../navigation/routes';

export function BalancesTileContainer() {
  const navigation = useNavigation<AppNavigation>();
  const user = useCurrentUser();
  const balances = useActiveBalances();
  if (balances && user.role === 'admin') {
    return (
      <SchoolMoneyTile
        balances={balances}
        onPress={() => navigation.navigate('Balances')}
      />
    );
  }
  const account = balances?.accounts.find(({user_id}) => user_id === user.id);
  return (
    account && (
      <OwnCashTile
        account={account}
        onPress={() =>
          navigation.navigate('MoneyAccount', {accountId: account.id})
        }
      />
    )
  );
}
