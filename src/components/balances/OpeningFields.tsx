import type {ComponentType} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  BALANCE_RANGE,
  isSchoolAccount,
  type AccountView,
  type Balances,
} from '../../domain/balances/accountViews';
import {
  getFirstOpenDate,
  type SetupFormValues,
} from '../../domain/balances/setup';
import {useToday} from '../../i18n/useToday';
import type {DatePickerProps} from '../../platform/views';
import {Footnote} from '../common/Footnote';
import {Notice} from '../feedback/Notice';
import {FormAmountInput} from '../forms/FormAmountInput';
import {Section} from '../layout/Section';
import {BoundedDateField} from './pickerFields';

/** The width, at font scale 1, below which two amount fields stack. */
const MIN_FIELD_WIDTH = 160;

export function OpeningLockedNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="lock-outline"
      title={t('balancesSetup.lockedTitle')}
      detail={t('balancesSetup.lockedDetail')}
    />
  );
}

interface OpeningFieldsProps {
  control: Control<SetupFormValues>;
  balances: Balances;
  DatePicker: ComponentType<DatePickerProps>;
}

export function OpeningFields({
  control,
  balances: {accounts, settings},
  DatePicker,
}: OpeningFieldsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {fontScale} = useWindowDimensions();
  const {value: startDate, onChange} = useController({
    control,
    name: 'startDate',
  }).field;
  const listedAccounts = accounts.filter(
    account => account.active || account.opening_minor !== 0,
  );

  function renderInputs(sectionAccounts: AccountView[]) {
    return (
      <View style={styles.grid}>
        {sectionAccounts.map(({id, name}) => (
          <View
            key={id}
            style={[styles.cell, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>
            <FormAmountInput
              control={control}
              name={`openingTexts.${id}`}
              label={name}
              requiredMessage={t('moneyAccounts.amountRequired')}
              isOptional={({openingTexts}) => !openingTexts[id]?.trim()}
              currencyUnit={settings}
              range={BALANCE_RANGE}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <BoundedDateField
        label={t('balancesSetup.startDate')}
        hint={t('balancesSetup.startDateHint')}
        value={startDate}
        minimumDate={getFirstOpenDate(settings)}
        maximumDate={today}
        DatePicker={DatePicker}
        onChange={onChange}
      />
      <Section title={t('balancesSetup.accounts')}>
        {renderInputs(listedAccounts.filter(isSchoolAccount))}
      </Section>
      <Section title={t('balancesSetup.people')}>
        {renderInputs(
          listedAccounts.filter(account => !isSchoolAccount(account)),
        )}
        <Footnote text={t('balancesSetup.peopleHint')} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  cell: {flexGrow: 1, flexShrink: 1},
});
