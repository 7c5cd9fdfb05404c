import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {TouchableCard} from '../common/Card';
import {Icon, type IconName} from '../common/Icon';

/** A longer figure does not fit in half of the row. */
const MAX_HALF_WIDTH_FIGURE_LENGTH = 11;

/** Lays tiles out side by side. Without a tile, it takes no space. */
export function DashboardTileRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

interface DashboardTileProps {
  icon: IconName;
  title: string;
  figure: string;
  caption?: string;
  onPress: () => void;
}

export function DashboardTile({
  icon,
  title,
  figure,
  caption,
  onPress,
}: DashboardTileProps) {
  const {colors} = useAppTheme();
  const isFullWidth =
    useIsCompactLayout() || figure.length > MAX_HALF_WIDTH_FIGURE_LENGTH;
  return (
    <TouchableCard
      aria-label={[title, figure, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidth]}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={colors.primary} size={18} />
        <AppText variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color={colors.onSurfaceVariant} size={18} />
      </View>
      <AppText variant="heading">{figure}</AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.cardGap,
    // Cancels the parent's gap, which each tile's own margin restores.
    marginBottom: -spacing.formGap,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: 12,
    marginBottom: spacing.formGap,
  },
  fullWidth: {flexBasis: '100%'},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
    marginEnd: -4,
  },
  title: {flex: 1},
});
