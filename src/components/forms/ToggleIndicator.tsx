import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {radii} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

const THUMB_TRAVEL = 20;

/** The visual part of a switch. The enclosing row is the control and has `role="switch"`. */
export function ToggleIndicator({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})},
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  activeTrack: {backgroundColor: colors.filledButton},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
