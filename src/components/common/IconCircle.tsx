import {StyleSheet, View, type ViewProps} from 'react-native';
import type {ColorPair} from '../../styles/colors';
import {radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {Icon, type IconName} from './Icon';

interface CircleProps extends Omit<ViewProps, 'style'> {
  color: string;
  size: number;
}

export function Circle({color, size, ...viewProps}: CircleProps) {
  const style = {width: size, height: size, backgroundColor: color};
  return <View style={[styles.circle, style]} {...viewProps} />;
}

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
    <Circle color={background} size={size}>
      <Icon name={icon} color={foreground} size={Math.round(size * 0.52)} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
