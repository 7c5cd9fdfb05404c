import {StyleSheet, View} from 'react-native';
import type {ColorPair} from '../../styles/colors';
import {radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  /** One of the theme's `tints` or `tones`. Defaults to indigo. */
  tint?: ColorPair;
  size?: number;
}

export function IconCircle({icon, tint, size = 40}: IconCircleProps) {
  const {tints} = useAppTheme();
  const {background, foreground} = tint ?? tints.indigo;
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: background},
      ]}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
