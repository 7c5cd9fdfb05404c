import {useMemo, type ReactNode} from 'react';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePlatform} from '../../hooks/usePlatform';
import {createFormatters, FormattersContext} from '../../i18n/formatters';

export function FormattersContainer({children}: {children: ReactNode}) {
  const {locale} = usePlatform().device;
  const today = useAppSelector(state => state.today);
  const formatters = useMemo(
    () => createFormatters(locale, today),
    [locale, today],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
