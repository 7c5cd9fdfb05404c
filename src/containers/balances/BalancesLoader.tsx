import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {QueryScreen} from '../../components/feedback/QueryScreen';
import type {Balances} from '../../domain/balances/accountViews';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {useBalances} from '../../hooks/balances/useBalances';
import type {AppNavigation} from '../../navigation/routes';

interface BalancesLoaderProps {
  /** Shows an invitation to set Balances up, instead of `children`, until that is done. */
  needsSetup?: boolean;
  children: (balances: Balances) => ReactNode;
}

export function BalancesLoader({
  needsSetup = false,
  children,
}: BalancesLoaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useBalances();
  if (
    query.data &&
    (!needsSetup || query.data.settings.balances_start_date !== null)
  ) {
    return children(query.data);
  }
  const setupAction = {
    label: t('balancesSetup.title'),
    onPress: () => navigation.navigate('BalancesSetup'),
  };
  return (
    <QueryScreen
      title={t('balances.title')}
      query={query}
      offlineMessage={t('balances.offline')}
      onBack={() => navigation.goBack()}>
      {() => (
        <EmptyState
          icon="bank-outline"
          title={t('balancesSetup.heading')}
          message={t(
            isAdmin ? 'balancesSetup.message' : 'balancesSetup.staffMessage',
          )}
          action={isAdmin ? setupAction : undefined}
        />
      )}
    </QueryScreen>
  );
}
