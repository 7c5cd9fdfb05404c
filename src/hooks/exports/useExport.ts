import {useCallback, useEffect, useRef, useState} from 'react';
import type {TransactionFilters} from '../../domain/transactionList/transactionFilters';
import {useFormatters} from '../../i18n/formatters';
import type {ExportFormat} from '../../types/api.generated';
import {exportTransactions} from '../../store/exports/exportTransactions';
import {useAppDispatch} from '../useAppStore';

export interface ExportProgress {
  receivedBytes: number;
  totalBytes: number | null;
}

/** `progress` is null while no export is running. Unmounting cancels the download. */
export function useExport() {
  const dispatch = useAppDispatch();
  const {decimalSeparator} = useFormatters();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelExport = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelExport, [cancelExport]);

  async function startExport(
    format: ExportFormat,
    filters: TransactionFilters,
    fileBaseName: string,
  ) {
    cancelExport();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress({receivedBytes: 0, totalBytes: null});
    try {
      return await dispatch(
        exportTransactions({
          format,
          // A spreadsheet program in such a locale opens a comma-separated file as one column.
          csvDialect: decimalSeparator === ',' ? 'semicolon' : 'comma',
          filters,
          fileBaseName,
          signal: controller.signal,
          onProgress: (receivedBytes, totalBytes) =>
            setProgress({receivedBytes, totalBytes}),
        }),
      );
    } finally {
      if (controllerRef.current === controller) {
        setProgress(null);
      }
    }
  }

  return {exportTransactions: startExport, cancelExport, progress};
}
