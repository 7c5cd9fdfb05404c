import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MissingReceipts} from '../../domain/exports/missingReceipts';
import type {ApiFailure} from '../../domain/failure';
import type {ExportProgress} from '../../hooks/exports/useExport';
import type {ExportFormat} from '../../types/api.generated';
import {Button} from '../common/Button';
import {BottomSheet} from '../sheets/BottomSheet';
import {FailureNotice, Notice} from '../feedback/Notice';
import {ExportProgressBar} from './ExportProgressBar';
import {ExportScope, type ExportScopeProps} from './ExportScope';
import {FormatOptions} from './FormatOptions';
import {MissingReceiptsNotice} from './MissingReceiptsNotice';

interface ExportSheetProps extends ExportScopeProps {
  format: ExportFormat;
  rangeFields: ReactNode;
  isOnline: boolean;
  /** Null while no export is running. */
  progress: ExportProgress | null;
  failure: ApiFailure | null;
  /** Null unless a finished export omitted receipts. */
  missingReceipts: MissingReceipts | null;
  onChangeFormat: (format: ExportFormat) => void;
  onStart: () => void;
  onCancel: () => void;
  onDismiss: () => void;
}

export function ExportSheet({
  format,
  rangeFields,
  isOnline,
  progress,
  failure,
  missingReceipts,
  onChangeFormat,
  onStart,
  onCancel,
  onDismiss,
  ...scopeProps
}: ExportSheetProps) {
  const {t} = useTranslation();
  const resultFooter = missingReceipts && (
    <>
      <MissingReceiptsNotice {...missingReceipts} />
      <Button label={t('common.done')} onPress={onDismiss} />
    </>
  );
  const footer = progress ? (
    <>
      <ExportProgressBar {...progress} />
      <Button
        label={t('exporting.cancel')}
        variant="outlined"
        onPress={onCancel}
      />
    </>
  ) : (
    <>
      {isOnline ? (
        <FailureNotice failure={failure} />
      ) : (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          title={t('common.needsConnection')}
          detail={t('exporting.offline')}
        />
      )}
      <Button
        label={t('exporting.start')}
        icon="export-variant"
        isDisabled={!isOnline}
        onPress={onStart}
      />
    </>
  );
  const hasStarted = progress !== null || missingReceipts !== null;
  return (
    <BottomSheet
      title={t('exporting.title')}
      footer={resultFooter ?? footer}
      onDismiss={onDismiss}>
      <ExportScope {...scopeProps} />
      <View
        aria-hidden={hasStarted}
        aria-disabled={hasStarted}
        style={[styles.options, hasStarted && styles.disabledOptions]}>
        {rangeFields}
        <FormatOptions selectedFormat={format} onSelect={onChangeFormat} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: 8},
  disabledOptions: {opacity: 0.45, pointerEvents: 'none'},
});
