import {useTranslation} from 'react-i18next';
import type {CurrencyUnit} from '../../domain/money';
import {useFormatters} from '../../i18n/formatters';

/** Formats the amounts of one currency. */
export function useBalanceTexts(currencyUnit: CurrencyUnit) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const formatAmount = (amountMinor: number) =>
    formatMoney(amountMinor, currencyUnit);
  const formatMagnitude = (amountMinor: number) =>
    formatAmount(Math.abs(amountMinor));

  function formatChange(amountMinor: number): string {
    return (amountMinor > 0 ? '+' : '') + formatAmount(amountMinor);
  }

  function describeHeldAmount(heldMinor: number): string {
    if (heldMinor === 0) {
      return t('balances.settled');
    }
    return t(heldMinor > 0 ? 'balances.holds' : 'balances.isOwed', {
      amount: formatMagnitude(heldMinor),
    });
  }

  function describeDifference(differenceMinor: number): string {
    if (differenceMinor === 0) {
      return t('balanceChecks.matched');
    }
    return t(
      differenceMinor > 0 ? 'balanceChecks.over' : 'balanceChecks.short',
      {amount: formatMagnitude(differenceMinor)},
    );
  }

  return {
    formatAmount,
    formatMagnitude,
    formatChange,
    describeHeldAmount,
    describeDifference,
  };
}
