import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {
  findUnknownAffix,
  formatAmountInput,
  isPartialAmount,
  listAmountAffixes,
  parseAmount,
  TRANSACTION_AMOUNT_RANGE,
} from '../../domain/amountText';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';

/** Exceeds the longest pasted amount with its currency and direction marks. */
const MAX_TEXT_LENGTH = 40;
const EXAMPLE_AMOUNT_MINOR = 4550;

/** Returns the props, prefix and messages of an amount input of any size that holds `text`. */
export function useAmountInput(
  text: string,
  currencyUnit: CurrencyUnit,
  range = TRANSACTION_AMOUNT_RANGE,
) {
  const {t} = useTranslation();
  const {formatMoney, getAmountFormat, getCurrencySymbol} = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const {currency} = currencyUnit;
  const format = getAmountFormat(currencyUnit);
  const amount = parseAmount(text, format, range);

  function getErrorMessage(): string | undefined {
    if (
      amount.isValid ||
      amount.error === 'empty' ||
      (isFocused && isPartialAmount(text, format, range))
    ) {
      return undefined;
    }
    if (amount.error === 'too_small' && range.minimumMinor === 1) {
      return t('amountInput.errors.not_positive');
    }
    return t(`amountInput.errors.${amount.error}`, {
      context: format.exponent === 0 ? 'integer' : undefined,
      currency,
      symbol: findUnknownAffix(text, format),
      example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, format),
      minimum: formatMoney(range.minimumMinor, currencyUnit),
      maximum: formatMoney(range.maximumMinor, currencyUnit),
    });
  }

  return {
    /** The currency symbol, or an empty string if `text` has its own. */
    prefix:
      listAmountAffixes(text).length > 0 ? '' : getCurrencySymbol(currency),
    error: getErrorMessage(),
    hint:
      amount.isValid && amount.isGroupingInferred
        ? t('amountInput.readAs', {
            amount: formatMoney(amount.amountMinor, currencyUnit),
          })
        : undefined,
    inputProps: {
      value: text,
      placeholder: formatAmountInput(0, format),
      inputMode: format.exponent === 0 ? 'numeric' : 'decimal',
      maxLength: MAX_TEXT_LENGTH,
      autoComplete: 'off',
      autoCorrect: false,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    } satisfies TextInputProps,
  };
}
