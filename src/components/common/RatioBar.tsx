import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii} from '../../styles/metrics';

interface RatioBarProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color: string;
  trackColor: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the figure that it illustrates is always shown as text. */
export function RatioBar({ratio, color, trackColor, style}: RatioBarProps) {
  const percentage = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      aria-hidden
      style={[styles.bar, {backgroundColor: trackColor}, style]}>
      <View
        style={[styles.bar, {width: `${percentage}%`, backgroundColor: color}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radii.pill},
});
