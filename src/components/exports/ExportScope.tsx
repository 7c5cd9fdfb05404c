import {useTranslation} from 'react-i18next';
import {
  normalizeFilters,
  type TransactionFilters,
} from '../../domain/transactionList/transactionFilters';
import {useFormatters} from '../../i18n/formatters';
import type {Role} from '../../types/api.generated';
import {Notice} from '../feedback/Notice';
import {describeFilters} from '../transactionList/describeFilters';
import type {FilterOptions} from '../transactionList/filterOptions';

export interface ExportScopeProps {
  filters: TransactionFilters;
  filterOptions: FilterOptions;
  viewerRole: Role;
  unsentCount: number;
}

/** Summarises the filters that the export applies. */
export function ExportScope({
  filters,
  filterOptions,
  viewerRole,
  unsentCount,
}: ExportScopeProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  // Without a `status`, the server exports approved transactions.
  const {status = 'approved', q, ...otherFilters} = normalizeFilters(filters);
  const conditions = [
    !otherFilters.from && !otherFilters.to && t('exporting.allDates'),
    ...describeFilters(otherFilters, filterOptions, formatters).map(
      filter => filter.valueLabel,
    ),
    q && t('exporting.matching', {query: q}),
  ];
  return (
    <>
      <Notice
        tone="info"
        icon="filter-check-outline"
        title={t(`exporting.scopes.${viewerRole}`, {
          status: t(`statuses.${status}`),
        })}
        detail={conditions.filter(Boolean).join(' · ')}
      />
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-sync-outline"
          title={t('exporting.unsent', {count: unsentCount})}
          detail={t('exporting.unsentDetail')}
        />
      )}
    </>
  );
}
