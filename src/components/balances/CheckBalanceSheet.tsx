import {useState, type ComponentType} from 'react';
import {useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BALANCE_RANGE,
  type AccountView,
} from '../../domain/balances/accountViews';
import {parseBalanceText} from '../../domain/balances/setup';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import type {CreateBalanceCheckRequest} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {FormAmountInput} from '../forms/FormAmountInput';
import {FormSheet, type SheetSubmissionProps} from '../sheets/FormSheet';
import {BoundedDateField} from './pickerFields';

export type CheckInput = Omit<CreateBalanceCheckRequest, 'client_id'>;

interface CheckBalanceSheetProps extends SheetSubmissionProps<CheckInput> {
  account: AccountView;
  /** Today by default. */
  initialDate: string | undefined;
  DatePicker: ComponentType<DatePickerProps>;
  onDismiss: () => void;
}

export function CheckBalanceSheet({
  account,
  initialDate,
  DatePicker,
  onSubmit,
  ...sheetProps
}: CheckBalanceSheetProps) {
  const {t} = useTranslation();
  const {getAmountFormat, today} = useFormatters();
  const [currencyUnit] = useState(account);
  const [date, setDate] = useState(initialDate ?? today);
  const {control, handleSubmit} = useForm({defaultValues: {amountText: ''}});
  const {isDirty} = useFormState({control});
  const submitForm = handleSubmit(({amountText}) =>
    onSubmit({
      date,
      actual_minor: parseBalanceText(amountText, getAmountFormat(currencyUnit)),
      expected_currency: currencyUnit.currency,
    }),
  );
  return (
    <FormSheet
      {...sheetProps}
      title={t('balanceChecks.title')}
      action={{
        label: t('balanceChecks.submit'),
        onPress: () => void submitForm(),
      }}
      hasUnsavedInput={isDirty}>
      <AppText color="onSurfaceVariant">
        {t('balanceChecks.explanation', {name: account.name})}
      </AppText>
      <FormAmountInput
        control={control}
        name="amountText"
        label={t(`balanceChecks.amount.${account.medium}`)}
        requiredMessage={t('moneyAccounts.amountRequired')}
        currencyUnit={currencyUnit}
        range={BALANCE_RANGE}
      />
      <BoundedDateField
        label={t('balanceChecks.date')}
        value={date}
        minimumDate={account.opening_date ?? today}
        maximumDate={today}
        DatePicker={DatePicker}
        onChange={setDate}
      />
    </FormSheet>
  );
}
