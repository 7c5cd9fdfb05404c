import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {radii, sizes} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useTouchGuard} from './TouchGuard';

const VARIANT_COLORS = {
  filled: {fill: 'filledButton', border: 'filledButton', text: 'onFill'},
  tonal: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    text: 'onPrimaryContainer',
  },
  outlined: {fill: 'surface', border: 'outline', text: 'onSurface'},
  warning: {fill: 'warningFill', border: 'warningFill', text: 'onFill'},
  danger: {fill: 'dangerFill', border: 'dangerFill', text: 'onFill'},
  dangerOutlined: {fill: 'surface', border: 'outline', text: 'error'},
  header: {fill: 'headerCard', border: 'headerCardOutline', text: 'onHeader'},
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isSmall,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useAppTheme();
  const {fill, border, text} = VARIANT_COLORS[variant];
  const isGuarded = useTouchGuard(accessibilityLabel);
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading || isGuarded}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        isSmall && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isLoading && (
        <Icon name={icon} color={colors[text]} size={isSmall ? 18 : 20} />
      )}
      <AppText
        variant={isSmall ? 'control' : 'section'}
        color={text}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  small: {minHeight: sizes.touchTarget, paddingHorizontal: 12, gap: 4},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
