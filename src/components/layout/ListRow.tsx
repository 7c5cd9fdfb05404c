import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Touchable} from '../common/Touchable';

export const LIST_ROW_ICON_SIZE = 36;

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  icon?: IconName;
  /** An element to render instead of `icon`. */
  leading?: ReactNode;
  /** Short secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const {colors, tones} = useAppTheme();
  const content = (
    <>
      {leading}
      {icon && (
        <IconCircle
          icon={icon}
          size={LIST_ROW_ICON_SIZE}
          tint={isDestructive ? tones.danger : undefined}
        />
      )}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          numberOfLines={numberOfLines}
          color={isDestructive ? 'error' : 'onSurface'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            numberOfLines={numberOfLines}
            color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
        {value !== undefined && (
          <AppText color="onSurfaceVariant" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
        {trailing === undefined && onPress && (
          <Icon name="chevron-right" color={colors.onSurfaceVariant} />
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  trailing: {
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  value: {flexShrink: 1, textAlign: 'right'},
});
