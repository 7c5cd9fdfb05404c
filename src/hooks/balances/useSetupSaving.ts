import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Balances} from '../../domain/balances/accountViews';
import {
  getAccountRule,
  parseBalanceText,
  type SetupFormValues,
} from '../../domain/balances/setup';
import {useFormatters} from '../../i18n/formatters';
import {useUpdateMoneyAccountMutation} from '../../store/balances/balancesApi';
import {
  useCreatePaymentMethodMutation,
  useUpdatePaymentMethodMutation,
  useUpdateSettingsMutation,
} from '../../store/school/schoolApi';
import {createRecordEdit} from '../useRecordEdit';

function createEdits({accounts, paymentMethods, settings}: Balances) {
  return {
    accounts: accounts.map(({id, opening_minor}) => ({
      id,
      edit: createRecordEdit({opening_minor}),
    })),
    methods: paymentMethods.map(method => ({
      id: method.id,
      edit: createRecordEdit(getAccountRule(method)),
    })),
    settings: createRecordEdit({
      balances_start_date: settings.balances_start_date ?? undefined,
    }),
  };
}

function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

/**
 * Saves each changed record of `balances`, which are those that the form opened with. The start date
 * comes last because it turns Balances on. Saving again after a failure resumes safely.
 */
export function useSetupSaving(balances: Balances) {
  const {t} = useTranslation();
  const format = useFormatters().getAmountFormat(balances.settings);
  const [edits] = useState(() => createEdits(balances));
  const [updateAccount] = useUpdateMoneyAccountMutation();
  const [updateMethod] = useUpdatePaymentMethodMutation();
  const [createMethod] = useCreatePaymentMethodMutation();
  const [updateSettings] = useUpdateSettingsMutation();

  return async function saveSetup(
    values: SetupFormValues,
    submissionId: string,
  ) {
    const {currency} = balances.settings;
    for (const {id, edit} of edits.accounts) {
      await edit.saveChanges(
        {
          opening_minor: parseBalanceText(
            values.openingTexts[id] ?? '',
            format,
          ),
        },
        async changes =>
          hasChanges(changes) &&
          updateAccount({
            id,
            ...changes,
            expected_currency: currency,
            submissionId,
          }).unwrap(),
      );
    }
    for (const {id, edit} of edits.methods) {
      await edit.saveChanges(
        values.rules[id] ?? edit.initialValues,
        async changes =>
          hasChanges(changes) &&
          updateMethod({id, ...changes, submissionId}).unwrap(),
      );
    }
    if (values.addsOwnMoney) {
      await createMethod({
        name: t('balancesSetup.ownMoney'),
        kind: 'personal',
        submissionId,
      }).unwrap();
    }
    await edits.settings.saveChanges(
      {balances_start_date: values.startDate},
      changes => updateSettings({...changes, submissionId}).unwrap(),
    );
  };
}
