import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {UploadProgress} from '../../store/imports/importFiles';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {RatioBar} from '../common/RatioBar';
import {BottomSheet} from '../sheets/BottomSheet';

interface UploadSheetProps extends UploadProgress {
  onCancel: () => void;
}

export function UploadSheet({fileName, sentRatio, onCancel}: UploadSheetProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const percentage = Math.floor(sentRatio * 100);
  const isSending = sentRatio < 1;
  const label = isSending ? t('imports.uploading') : t('imports.reading');
  return (
    <BottomSheet
      title={fileName}
      footer={
        <Button
          label={t('common.cancel')}
          variant="outlined"
          onPress={onCancel}
        />
      }
      onDismiss={onCancel}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.progress}>
        <View style={styles.status}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <AppText variant="control" style={styles.label}>
            {label}
          </AppText>
          {isSending && (
            <AppText variant="caption" color="onSurfaceVariant" isTabular>
              {t('imports.percentage', {percentage})}
            </AppText>
          )}
        </View>
        <RatioBar
          ratio={sentRatio}
          color={colors.primary}
          trackColor={colors.outline}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 12, paddingVertical: 8},
  status: {flexDirection: 'row', alignItems: 'center', gap: 10},
  label: {flex: 1},
});
