import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/feedback/toast';
import type {Balances} from '../../domain/balances/accountViews';
import {formatOpeningText, parseBalanceText} from '../../domain/balances/setup';
import {useFormRoute} from '../../hooks/settings/useFormRoute';
import {useRecordEdit} from '../../hooks/useRecordEdit';
import {useFormatters} from '../../i18n/formatters';
import type {AppRouteProps} from '../../navigation/routes';
import {
  MoneyAccountFormScreen,
  type AccountFormValues,
} from '../../screens/balances/MoneyAccountFormScreen';
import {
  useCreateMoneyAccountMutation,
  useUpdateMoneyAccountMutation,
} from '../../store/balances/balancesApi';
import {BalancesLoader} from './BalancesLoader';

export function MoneyAccountFormContainer({
  route,
}: AppRouteProps<'MoneyAccountForm'>) {
  return (
    <BalancesLoader>
      {balances => <LoadedAccountForm balances={balances} {...route.params} />}
    </BalancesLoader>
  );
}

function LoadedAccountForm({
  balances,
  accountId,
}: {
  balances: Balances;
  accountId?: string;
}) {
  const {t} = useTranslation();
  // A live update must not change the currency of an open form.
  const [settings] = useState(balances.settings);
  const format = useFormatters().getAmountFormat(settings);
  const account = balances.accounts.find(({id}) => id === accountId);
  const [createAccount] = useCreateMoneyAccountMutation();
  const [updateAccount] = useUpdateMoneyAccountMutation();
  const {initialValues, saveChanges} = useRecordEdit({
    name: account?.name ?? '',
    opening_minor: account?.opening_minor ?? 0,
  });

  const {formProps} = useFormRoute<AccountFormValues>(
    async ({name, openingText}, submissionId) => {
      const values = {
        name,
        opening_minor: parseBalanceText(openingText, format),
      };
      const precondition = {expected_currency: settings.currency};
      if (accountId) {
        await saveChanges(values, changes =>
          updateAccount({
            id: accountId,
            ...changes,
            ...precondition,
            submissionId,
          }).unwrap(),
        );
      } else {
        await createAccount({
          ...values,
          ...precondition,
          client_id: submissionId,
        }).unwrap();
      }
      showSuccessToast(t('moneyAccounts.saved'));
    },
  );

  return (
    <MoneyAccountFormScreen
      {...formProps}
      isNew={accountId === undefined}
      defaultValues={{
        name: initialValues.name,
        openingText: formatOpeningText(initialValues.opening_minor, format),
      }}
      settings={settings}
    />
  );
}
