import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {RatioBar} from '../common/RatioBar';

interface FileProgressProps {
  label: string;
  /** The transferred size or percentage. */
  valueText: string | undefined;
  /** From 0 to 1. Null omits the bar. */
  ratio: number | null;
}

export function FileProgress({label, valueText, ratio}: FileProgressProps) {
  const {colors} = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      style={styles.progress}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText variant="control" style={styles.label}>
          {label}
        </AppText>
        {valueText !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" isTabular>
            {valueText}
          </AppText>
        )}
      </View>
      {ratio !== null && (
        <RatioBar
          ratio={ratio}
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
