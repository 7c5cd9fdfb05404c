import {t} from 'i18next';
import type {CurrencyUnit} from '../../domain/money';
import {importQuestions} from '../../i18n/en/imports';
import type {Formatters} from '../../i18n/formatters';
import {hasKey} from '../../i18n/hasKey';
import type {ImportQuestion, QuestionOption} from '../../types/api.generated';

export function describeQuestion(
  question: ImportQuestion,
  {locale}: Formatters,
): {title: string; hint?: string} {
  const text = question.example?.text;
  const example = question.example
    ? t('importFile.rowText', {number: question.example.row_number, text})
    : undefined;
  const field = question.field && t(`importFields.${question.field}`);
  const count = question.row_count ?? 0;
  switch (question.code) {
    case 'missing_column':
      return {
        title: t('importQuestions.missingColumn', {field}),
        hint:
          question.field === 'amount'
            ? t('importQuestions.missingAmountHint')
            : undefined,
      };
    case 'too_many_names':
      return {
        title: t('importQuestions.tooManyNames', {field}),
        hint: t('importQuestions.tooManyNamesHint'),
      };
    case 'date_order':
      return {title: t('importQuestions.dateOrder', {text})};
    case 'missing_dates':
      return {
        title: t('importQuestions.missingDates', {count, locale}),
        hint: example,
      };
    case 'decimal_separator':
      return {title: t('importQuestions.decimalSeparator', {text})};
    case 'direction':
      return {title: t('importQuestions.direction'), hint: example};
    case 'direction_code':
      return {
        title: question.direction_code
          ? t('importQuestions.directionCode', {code: question.direction_code})
          : t('importQuestions.emptyDirectionCode'),
        hint: example,
      };
    case 'negative_expenses':
      return {title: t('importQuestions.negativeExpenses'), hint: example};
    case 'similar_entries':
      return {
        title: t('importQuestions.similarEntries', {count, locale}),
        hint: t('importQuestions.similarEntriesHint', {example}),
      };
    case 'default_payment_method_id':
      return {
        title: t('importQuestions.paymentMethod', {count}),
        hint: t('importQuestions.paymentMethodHint', {count, locale}),
      };
    case 'name_only_rows':
      return {
        title: t('importQuestions.nameOnlyRows'),
        hint: t('importQuestions.nameOnlyRowsHint', {count, locale, example}),
      };
    case 'negative_balances':
      return {title: t('importQuestions.negativeBalances'), hint: example};
    case 'repeated_names':
      return {
        title: t('importQuestions.repeatedNames'),
        hint: t('importQuestions.repeatedNamesHint', {example}),
      };
    case 'fee_start':
      return {
        title: t('importQuestions.feeStart'),
        hint: t('importQuestions.feeStartHint'),
      };
  }
}

/** Returns the question's example as the option reads it, or else the option's name. */
export function describeOption(
  {value, date, amount_minor: amountMinor}: QuestionOption,
  currencyUnit: CurrencyUnit,
  {formatDate, formatMoney}: Formatters,
): {title: string; subtitle?: string} {
  const name = hasKey(importQuestions.options, value)
    ? t(`importQuestions.options.${value}`)
    : value;
  if (date !== null) {
    return {title: formatDate(date, 'dayMonthYear'), subtitle: name};
  }
  if (amountMinor !== null) {
    return {title: formatMoney(amountMinor, currencyUnit), subtitle: name};
  }
  return {title: name};
}
