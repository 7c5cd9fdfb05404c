import {useTranslation} from 'react-i18next';
import type {ExportProgress} from '../../hooks/exports/useExport';
import {useFormatters} from '../../i18n/formatters';
import {FileProgress} from '../feedback/FileProgress';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Omits the bar if `totalBytes` is null, as it is for a streamed file. */
export function ExportProgressBar({receivedBytes, totalBytes}: ExportProgress) {
  const {t} = useTranslation();
  const {locale} = useFormatters();

  function formatSize(bytes: number) {
    return bytes < MEGABYTE
      ? t('exporting.kilobytes', {value: Math.ceil(bytes / KILOBYTE)})
      : t('exporting.megabytes', {
          value: (bytes / MEGABYTE).toLocaleString(locale, {
            maximumFractionDigits: 1,
          }),
        });
  }

  const hasStarted = receivedBytes > 0;
  const label = hasStarted
    ? t('exporting.downloading')
    : t('exporting.preparing');
  const size = formatSize(receivedBytes);
  const sizeText = totalBytes
    ? t('exporting.sizeOfTotal', {size, total: formatSize(totalBytes)})
    : size;
  return (
    <FileProgress
      label={label}
      valueText={hasStarted ? sizeText : undefined}
      ratio={totalBytes === null ? null : receivedBytes / totalBytes}
    />
  );
}
