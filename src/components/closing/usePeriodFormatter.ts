import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';

/** Returns a function that names the dates `from` through `to`. A null `from` is unbounded. */
export function usePeriodFormatter() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return function formatPeriod(from: string | null, to: string): string {
    const formattedEnd = formatDate(to, 'dayMonthYear');
    if (from === null) {
      return t('closing.periodUpTo', {to: formattedEnd});
    }
    if (from === to) {
      return formattedEnd;
    }
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    return t('closing.period', {
      from: formatDate(from, isSameYear ? 'dayMonth' : 'dayMonthYear'),
      to: formattedEnd,
    });
  };
}
