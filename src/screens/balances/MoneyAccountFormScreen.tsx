import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {OpeningLockedNotice} from '../../components/balances/OpeningFields';
import {Introduction} from '../../components/common/Introduction';
import {getRequiredTextRules} from '../../components/forms/fieldProps';
import {FormAmountInput} from '../../components/forms/FormAmountInput';
import {FormTextField} from '../../components/forms/FormTextField';
import {
  GuardedFormScreen,
  type FormRouteProps,
} from '../../components/forms/GuardedFormScreen';
import {BALANCE_RANGE} from '../../domain/balances/accountViews';
import {isOpeningLocked} from '../../domain/balances/setup';
import {MAX_TEXT_LENGTHS} from '../../domain/textLimits';
import {useFormatters} from '../../i18n/formatters';
import type {Settings} from '../../types/api.generated';

export interface AccountFormValues {
  name: string;
  openingText: string;
}

interface MoneyAccountFormScreenProps extends FormRouteProps<AccountFormValues> {
  isNew: boolean;
  defaultValues: AccountFormValues;
  settings: Settings;
}

export function MoneyAccountFormScreen({
  isNew,
  defaultValues,
  settings,
  ...formProps
}: MoneyAccountFormScreenProps) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const form = useForm({defaultValues});
  const startDate = settings.balances_start_date;
  return (
    <GuardedFormScreen
      {...formProps}
      form={form}
      title={t(isNew ? 'moneyAccounts.newTitle' : 'moneyAccounts.editTitle')}
      submitLabel={t('common.save')}
      fieldsByFailureCode={{name_taken: 'name'}}>
      {isNew && (
        <Introduction
          icon="bank-plus"
          title={t('moneyAccounts.heading')}
          message={t('moneyAccounts.message')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('moneyAccounts.name')}
        placeholder={t('moneyAccounts.namePlaceholder')}
        enterKeyHint="done"
        rules={getRequiredTextRules(
          t('moneyAccounts.nameRequired'),
          MAX_TEXT_LENGTHS.moneyAccountName,
        )}
      />
      {isOpeningLocked(settings) ? (
        <OpeningLockedNotice />
      ) : (
        <FormAmountInput
          control={form.control}
          name="openingText"
          label={t('moneyAccounts.opening')}
          hint={
            startDate === null
              ? undefined
              : t('moneyAccounts.openingHint', {
                  date: formatShortDate(startDate),
                })
          }
          requiredMessage={t('moneyAccounts.amountRequired')}
          isOptional={({openingText}) => openingText.trim() === ''}
          currencyUnit={settings}
          range={BALANCE_RANGE}
        />
      )}
    </GuardedFormScreen>
  );
}
