import type {ReactNode} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccountRuleField} from '../../components/balances/AccountRuleField';
import {Introduction} from '../../components/common/Introduction';
import {FormTextField} from '../../components/forms/FormTextField';
import {getPaymentMethodIcon} from '../../components/transactions/paymentMethodIcon';
import {
  getRequiredTextRules,
  getSubmitKeyProps,
} from '../../components/forms/fieldProps';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {
  getAccountRule,
  getDefaultRule,
  type AccountRule,
} from '../../domain/balances/setup';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import type {MoneyAccount, PaymentMethod} from '../../types/api.generated';

export interface PaymentMethodFormValues {
  name: string;
  rule: AccountRule;
}

interface PaymentMethodFormScreenProps extends FormRouteProps<PaymentMethodFormValues> {
  /** Undefined for a new payment method. */
  paymentMethod: PaymentMethod | undefined;
  /** Undefined unless Balances is set up. */
  accounts: MoneyAccount[] | undefined;
  archiveRow: ReactNode;
}

export function PaymentMethodFormScreen({
  paymentMethod,
  accounts,
  archiveRow,
  ...formProps
}: PaymentMethodFormScreenProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      name: paymentMethod?.name ?? '',
      rule: paymentMethod
        ? getAccountRule(paymentMethod)
        : getDefaultRule(accounts ?? []),
    },
  });
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={
        paymentMethod
          ? t('paymentMethods.editTitle')
          : t('paymentMethods.newTitle')
      }
      submitLabel={t('common.save')}
      fieldsByFailureCode={{name_taken: 'name'}}>
      <Introduction
        icon={getPaymentMethodIcon(paymentMethod?.name ?? '')}
        title={paymentMethod?.name ?? t('paymentMethods.heading')}
        message={t('paymentMethods.message')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('paymentMethods.name')}
        placeholder={t('paymentMethods.namePlaceholder')}
        hint={paymentMethod && t('paymentMethods.renameHint')}
        rules={getRequiredTextRules(
          t('paymentMethods.nameRequired'),
          MAX_TEXT_LENGTHS.paymentMethodName,
        )}
        {...getSubmitKeyProps(form, formProps.onSubmit)}
      />
      {accounts && (
        <Controller
          control={form.control}
          name="rule"
          render={({field: {value, onChange}}) => (
            <AccountRuleField
              label={t('accountRules.label')}
              hint={paymentMethod && t('accountRules.laterEntriesHint')}
              accounts={accounts}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {archiveRow}
    </GuardedFormScreen>
  );
}
