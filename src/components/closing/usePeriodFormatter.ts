import {useTranslation} from 'react-i18next';
import {formatDateRange} from '../../i18n/formatDateRange';
import {useFormatters} from '../../i18n/formatters';

/** Returns a function that formats the range `from` through `to`. A null `from` is unbounded. */
export function usePeriodFormatter() {
  const {t} = useTranslation();
  const formatters = useFormatters();
  return (from: string | null, to: string) =>
    from === null
      ? t('closing.periodUpTo', {to: formatters.formatDate(to, 'dayMonthYear')})
      : formatDateRange({from, to}, formatters);
}
