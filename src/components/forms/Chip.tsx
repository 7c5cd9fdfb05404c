import type {ReactNode} from 'react';
import {
  Pressable,
  ScrollView,
  View,
  type AccessibilityProps,
} from 'react-native';
import {sizes, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';

interface ChipProps extends AccessibilityProps {
  label: string;
  isSelected?: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** A 36 pt high button inside a full-size touch target. */
export function Chip({
  label,
  isSelected,
  leadingIcon,
  trailingIcon,
  onPress,
  ...accessibilityProps
}: ChipProps) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}
      {...accessibilityProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leadingIcon && (
          <Icon name={leadingIcon} color={colors[color]} size={16} />
        )}
        <AppText
          variant="control"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} color={colors[color]} size={16} />
        )}
      </View>
    </Pressable>
  );
}

/** One option of a `ChipRow` that has `role="radiogroup"`. */
export function RadioChip(
  props: Pick<ChipProps, 'label' | 'isSelected' | 'onPress'>,
) {
  return (
    <Chip
      {...props}
      role="radio"
      aria-checked={props.isSelected}
      leadingIcon={props.isSelected ? 'check' : undefined}
    />
  );
}

interface ChipRowProps extends AccessibilityProps {
  children: ReactNode;
}

/** Scrolls chips horizontally to the screen's edges, from inside padded content. */
export function ChipRow({children, ...accessibilityProps}: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...accessibilityProps}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pressed: {opacity: 0.6},
  chip: {
    minHeight: 36,
    // The narrowest screen's content width, so that a long name leaves the icon visible.
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen},
  rowContent: {gap: 8, paddingHorizontal: spacing.screen},
}));
