import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {Card} from '../common/Card';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the `SkeletonBlock`s inside it and announces that content is loading. */
export function Skeleton({children, style}: SkeletonProps) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[pulseStyle, style]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  isOnHeader?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 6,
  isOnHeader,
}: SkeletonBlockProps) {
  const {colors} = useAppTheme();
  const backgroundColor = isOnHeader
    ? colors.headerCardOutline
    : colors.outline;
  return (
    <View style={{width, height, borderRadius: radius, backgroundColor}} />
  );
}

export function ListSkeleton({rowCount = 5}: {rowCount?: number}) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '75%' : '55%'} />
            <SkeletonBlock width="40%" height={10} />
          </View>
          <SkeletonBlock width={56} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.cardGap},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  lines: {flex: 1, gap: 10},
});
