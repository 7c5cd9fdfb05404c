import {useMemo, type ReactNode} from 'react';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {createFormatters, FormattersContext} from '../../i18n/formatters';

export function FormattersContainer({children}: {children: ReactNode}) {
  const {locale} = usePlatform().device;
  const today = useAppSelector(state => state.today);
  const fiscalYearStartMonth = useAppSelector(
    state => state.offlineCache.settings?.fiscal_year_start_month,
  );
  const formatters = useMemo(
    () => createFormatters(locale, today, fiscalYearStartMonth),
    [locale, today, fiscalYearStartMonth],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
