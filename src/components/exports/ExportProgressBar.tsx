import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {ExportProgress} from '../../hooks/exports/useExport';
import {useFormatters} from '../../i18n/formatters';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {RatioBar} from '../common/RatioBar';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Omits the bar if `totalBytes` is null, as it is for a streamed file. */
export function ExportProgressBar({receivedBytes, totalBytes}: ExportProgress) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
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
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={sizeText}
      style={styles.progress}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText variant="control" style={styles.label}>
          {label}
        </AppText>
        {hasStarted && (
          <AppText variant="caption" color="onSurfaceVariant" isTabular>
            {sizeText}
          </AppText>
        )}
      </View>
      {totalBytes !== null && (
        <RatioBar
          ratio={receivedBytes / totalBytes}
          color={colors.primary}
          trackColor={colors.outline}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 10, paddingVertical: 4},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10},
  label: {flexGrow: 1},
});
