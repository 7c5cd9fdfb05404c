import type {ComponentType} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccountRuleField} from '../../components/balances/AccountRuleField';
import {
  OpeningFields,
  OpeningLockedNotice,
} from '../../components/balances/OpeningFields';
import {Footnote} from '../../components/common/Footnote';
import {Introduction} from '../../components/common/Introduction';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {SwitchCard} from '../../components/forms/SwitchCard';
import {Section} from '../../components/layout/Section';
import type {Balances} from '../../domain/balances/accountViews';
import {
  canAddOwnMoney,
  formatOpeningText,
  getAccountRule,
  isOpeningLocked,
  type SetupFormValues,
} from '../../domain/balances/setup';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import type {MoneyAccount} from '../../types/api.generated';

interface BalancesSetupScreenProps extends FormRouteProps<SetupFormValues> {
  /** The records that the form opened with. */
  balances: Balances;
  /** Also has the accounts that were added since, for the payment methods to use. */
  currentAccounts: MoneyAccount[];
  DatePicker: ComponentType<DatePickerProps>;
  onAddAccount: () => void;
}

export function BalancesSetupScreen({
  balances,
  currentAccounts,
  DatePicker,
  onAddAccount,
  ...formProps
}: BalancesSetupScreenProps) {
  const {t} = useTranslation();
  const {getAmountFormat, today} = useFormatters();
  const {accounts, settings, paymentMethods} = balances;
  const format = getAmountFormat(settings);
  const isFirstSetup = settings.balances_start_date === null;
  // The first set-up also assigns the existing transactions of an archived method.
  const listedMethods = paymentMethods.filter(
    ({archived}) => isFirstSetup || !archived,
  );
  const offersOwnMoney = canAddOwnMoney(
    paymentMethods,
    t('balancesSetup.ownMoney'),
  );
  const form = useForm<SetupFormValues>({
    defaultValues: {
      startDate: settings.balances_start_date ?? today,
      openingTexts: Object.fromEntries(
        accounts.map(account => [
          account.id,
          formatOpeningText(account.opening_minor, format),
        ]),
      ),
      rules: Object.fromEntries(
        paymentMethods.map(method => [method.id, getAccountRule(method)]),
      ),
      addsOwnMoney: isFirstSetup && offersOwnMoney,
    },
  });
  const {control} = form;

  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t(
        isFirstSetup ? 'balancesSetup.title' : 'balancesSetup.editTitle',
      )}
      submitLabel={t(isFirstSetup ? 'balancesSetup.submit' : 'common.save')}>
      {isFirstSetup && (
        <Introduction
          icon="bank-outline"
          title={t('balancesSetup.heading')}
          message={t('balancesSetup.message')}
        />
      )}
      {isOpeningLocked(settings) ? (
        <OpeningLockedNotice />
      ) : (
        <OpeningFields
          control={control}
          balances={balances}
          DatePicker={DatePicker}
        />
      )}
      <Section
        title={t('balancesSetup.methods')}
        link={{label: t('moneyAccounts.newTitle'), onPress: onAddAccount}}>
        {listedMethods.map(({id, name, archived}) => (
          <Controller
            key={id}
            control={control}
            name={`rules.${id}`}
            render={({field: {value, onChange}}) => (
              <AccountRuleField
                label={
                  archived ? t('balancesSetup.archivedMethod', {name}) : name
                }
                accounts={currentAccounts}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
        <Footnote
          text={t(
            isFirstSetup
              ? 'balancesSetup.methodsHint'
              : 'accountRules.laterEntriesHint',
          )}
        />
      </Section>
      {offersOwnMoney && (
        <Controller
          control={control}
          name="addsOwnMoney"
          render={({field: {value, onChange}}) => (
            <SwitchCard
              title={t('balancesSetup.addOwnMoney')}
              subtitle={t('balancesSetup.addOwnMoneyHint')}
              isOn={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </GuardedFormScreen>
  );
}
