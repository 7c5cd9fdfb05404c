import {useState, type ComponentType} from 'react';
import {Controller, useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  findDefaultAccount,
  isInUse,
  isSchoolAccount,
  TRANSFER_RANGE,
  type Balances,
} from '../../domain/balances/accountViews';
import {getFirstOpenDate, parseBalanceText} from '../../domain/balances/setup';
import {getLatestTransactionDate} from '../../domain/dates';
import {useFormatters} from '../../i18n/formatters';
import type {DatePickerProps} from '../../platform/views';
import type {CreateTransferRequest} from '../../types/api.generated';
import {AppText} from '../common/AppText';
import {FormAmountInput} from '../forms/FormAmountInput';
import {FormTextField} from '../forms/FormTextField';
import {ButtonRow} from '../layout/ButtonRow';
import {AccountAvatar} from './accountRows';
import {useBalanceTexts} from './balanceTexts';
import {FormSheet, type SheetSubmissionProps} from '../sheets/FormSheet';
import {BoundedDateField, OptionField} from './pickerFields';

const MAX_NOTE_LENGTH = 500;

export type TransferInput = Omit<CreateTransferRequest, 'client_id'>;

interface MoveMoneySheetProps extends SheetSubmissionProps<TransferInput> {
  balances: Balances;
  /** By default, the money moves from the cash box to the bank. */
  sourceId?: string;
  DatePicker: ComponentType<DatePickerProps>;
  onDismiss: () => void;
}

export function MoveMoneySheet({
  balances: {accounts, settings},
  sourceId = findDefaultAccount(accounts, 'cash')?.id ?? '',
  DatePicker,
  onSubmit,
  ...sheetProps
}: MoveMoneySheetProps) {
  const {t} = useTranslation();
  const {getAmountFormat, today} = useFormatters();
  const [currencyUnit] = useState(settings);
  const {formatAmount, describeHeldAmount} = useBalanceTexts(settings);
  const otherAccounts = accounts.filter(({id}) => id !== sourceId);
  const {control, handleSubmit} = useForm({
    defaultValues: {
      from: sourceId,
      to: findDefaultAccount(otherAccounts, 'bank')?.id ?? sourceId,
      amountText: '',
      date: today,
      note: '',
    },
  });
  const {dirtyFields} = useFormState({control});
  const options = accounts
    .filter(account => isInUse(account) && !account.archived)
    .map(account => ({
      value: account.id,
      title: account.name,
      subtitle: (isSchoolAccount(account) ? formatAmount : describeHeldAmount)(
        account.displayedMinor,
      ),
      leading: <AccountAvatar account={account} />,
    }));
  const submitForm = handleSubmit(({from, to, amountText, date, note}) =>
    onSubmit({
      from_account_id: from,
      to_account_id: to,
      amount_minor: parseBalanceText(amountText, getAmountFormat(currencyUnit)),
      date,
      note,
      expected_currency: currencyUnit.currency,
    }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t('transfers.title')}
      action={{label: t('transfers.submit'), onPress: () => void submitForm()}}
      hasUnsavedInput={
        dirtyFields.amountText === true || dirtyFields.note === true
      }>
      <AppText color="onSurfaceVariant">{t('transfers.explanation')}</AppText>
      <ButtonRow>
        {(['from', 'to'] as const).map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={
              name === 'to'
                ? {
                    validate: (to, {from}) =>
                      to !== from || t('transfers.sameAccount'),
                  }
                : {deps: 'to'}
            }
            render={({field: {value, onChange}, fieldState}) => (
              <OptionField
                label={t(`transfers.${name}`)}
                hint={options.find(option => option.value === value)?.subtitle}
                error={fieldState.error?.message}
                options={options}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </ButtonRow>
      <FormAmountInput
        control={control}
        name="amountText"
        label={t('transfers.amount')}
        requiredMessage={t('moneyAccounts.amountRequired')}
        currencyUnit={currencyUnit}
        range={TRANSFER_RANGE}
      />
      <Controller
        control={control}
        name="date"
        render={({field: {value, onChange}}) => (
          <BoundedDateField
            label={t('transfers.date')}
            value={value}
            minimumDate={getFirstOpenDate(
              settings,
              settings.balances_start_date ?? today,
            )}
            maximumDate={getLatestTransactionDate(today)}
            DatePicker={DatePicker}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('transfers.noteLabel')}
        maxLength={MAX_NOTE_LENGTH}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
