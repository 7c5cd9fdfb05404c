import {useState} from 'react';
import {ExportSheet} from '../../components/exports/ExportSheet';
import {DateRangeFields} from '../../components/forms/DateRangeFields';
import {getExportBaseName} from '../../domain/exports/exportFileName';
import type {MissingReceipts} from '../../domain/exports/missingReceipts';
import type {DateRange} from '../../domain/periods';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useExport} from '../../hooks/exports/useExport';
import {useSyncStatus} from '../../hooks/outbox/useSyncStatus';
import {useCurrentUser} from '../../hooks/auth/useCurrentUser';
import {usePlatform} from '../../hooks/usePlatform';
import {useSubmission} from '../../hooks/useSubmission';
import {useSchoolCalendar} from '../../i18n/useSchoolCalendar';
import type {ExportFormat} from '../../types/api.generated';
import {useFilterOptions} from '../../hooks/transactionList/useFilterOptions';

interface ExportSheetContainerProps {
  fixedFilters?: TransactionFilters;
  /** Adds date fields to the sheet, starting at this range. */
  initialRange?: DateRange;
  onClose: () => void;
}

export function ExportSheetContainer({
  fixedFilters,
  initialRange,
  onClose,
}: ExportSheetContainerProps) {
  const {DatePicker} = usePlatform();
  const calendar = useSchoolCalendar();
  const {role} = useCurrentUser();
  const {isOnline, unsentCount} = useSyncStatus();
  const filterOptions = useFilterOptions();
  const {exportTransactions, cancelExport, progress} = useExport();
  const {submitRequest, failure} = useSubmission();
  const [format, setFormat] = useState<ExportFormat>('xlsx');
  const [range, setRange] = useState(initialRange);
  const [missingReceipts, setMissingReceipts] =
    useState<MissingReceipts | null>(null);
  const filters = {...fixedFilters, ...range};

  async function shareExport() {
    const baseName = getExportBaseName(filters, role, calendar);
    const result = await exportTransactions(format, filters, baseName);
    if (result === 'cancelled') {
      return;
    }
    if (result.missingReceipts) {
      setMissingReceipts(result.missingReceipts);
    } else {
      onClose();
    }
  }

  return (
    <ExportSheet
      format={format}
      filters={filters}
      filterOptions={filterOptions}
      viewerRole={role}
      unsentCount={unsentCount}
      rangeFields={
        range && (
          <DateRangeFields
            range={range}
            DatePicker={DatePicker}
            onChange={setRange}
          />
        )
      }
      isOnline={isOnline}
      progress={progress}
      failure={failure}
      missingReceipts={missingReceipts}
      onChangeFormat={setFormat}
      onStart={() => submitRequest(shareExport)}
      onCancel={cancelExport}
      onDismiss={onClose}
    />
  );
}
