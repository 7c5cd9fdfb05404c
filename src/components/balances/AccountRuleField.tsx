import {useTranslation} from 'react-i18next';
import {listOpenSchoolAccounts} from '../../domain/balances/accountViews';
import type {AccountRule} from '../../domain/balances/setup';
import type {MoneyAccount, PaymentMethodKind} from '../../types/api.generated';
import type {IconName} from '../common/Icon';
import {OptionField} from './pickerFields';

const KIND_ICONS: Record<PaymentMethodKind, IconName> = {
  cash: 'cash',
  account: 'bank-outline',
  personal: 'wallet-outline',
};

interface AccountRuleFieldProps {
  label: string;
  hint?: string;
  accounts: MoneyAccount[];
  value: AccountRule;
  onChange: (rule: AccountRule) => void;
}

function getRuleKey(rule: AccountRule): string {
  return `${rule.kind}/${rule.money_account_id ?? ''}`;
}

/** Chooses a payment method's kind and account in one step. */
export function AccountRuleField({
  accounts,
  value,
  onChange,
  ...fieldProps
}: AccountRuleFieldProps) {
  const {t} = useTranslation();
  const rules: AccountRule[] = [
    ...(['account', 'cash'] as const).flatMap(kind =>
      listOpenSchoolAccounts(accounts).map(({id}) => ({
        kind,
        money_account_id: id,
      })),
    ),
    {kind: 'personal', money_account_id: null},
  ];
  const options = rules.map(rule => {
    const account = accounts.find(({id}) => id === rule.money_account_id)?.name;
    return {
      value: getRuleKey(rule),
      icon: KIND_ICONS[rule.kind],
      title: t(`accountRules.${rule.kind}`, {account}),
      subtitle: t(`accountRules.${rule.kind}Hint`, {account}),
    };
  });
  return (
    <OptionField
      {...fieldProps}
      options={options}
      value={getRuleKey(value)}
      onChange={key =>
        onChange(rules.find(rule => getRuleKey(rule) === key) ?? value)
      }
    />
  );
}
