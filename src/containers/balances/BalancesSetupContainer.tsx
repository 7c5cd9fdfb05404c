import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {Balances} from '../../domain/balances/accountViews';
import type {SetupFormValues} from '../../domain/balances/setup';
import {useSetupSaving} from '../../hooks/balances/useSetupSaving';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {usePlatform} from '../../hooks/usePlatform';
import type {AppNavigation} from '../../navigation/routes';
import {BalancesSetupScreen} from '../../screens/balances/BalancesSetupScreen';
import {BalancesLoader} from './BalancesLoader';

export function BalancesSetupContainer() {
  return (
    <BalancesLoader>
      {balances => <LoadedSetup balances={balances} />}
    </BalancesLoader>
  );
}

function LoadedSetup({balances}: {balances: Balances}) {
  const {t} = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const {DatePicker} = usePlatform();
  // A live update must not change the fields of an open form.
  const [initialBalances] = useState(balances);
  const saveSetup = useSetupSaving(initialBalances);
  const {formProps} = useFormRoute<SetupFormValues>(
    async (values, submissionId) => {
      await saveSetup(values, submissionId);
      if (initialBalances.settings.balances_start_date === null) {
        showSuccessToast(
          t('balancesSetup.started'),
          t('balancesSetup.startedDetail'),
        );
      } else {
        showSuccessToast(t('balancesSetup.saved'));
      }
    },
  );
  return (
    <BalancesSetupScreen
      {...formProps}
      balances={initialBalances}
      currentAccounts={balances.accounts}
      DatePicker={DatePicker}
      onAddAccount={() => navigation.navigate('MoneyAccountForm', {})}
    />
  );
}
