import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {useIsCompactLayout} from '../../styles/useIsCompactLayout';
import {AppText} from '../common/AppText';
import {Touchable} from '../common/Touchable';
import {ROW_TEXT_OFFSET} from '../layout/ListGroup';

/** The text width, at font scale 1, below which the figures wrap to the next line. */
const MIN_TEXT_WIDTH = 110;

export function useRowTextOffset(): number {
  return useIsCompactLayout() ? spacing.cardPadding : ROW_TEXT_OFFSET;
}

interface BalanceRowProps {
  /** Omitted in the compact layout. */
  avatar: ReactNode;
  title: string;
  /** Text, which may contain nested text and icons. */
  subtitle: ReactNode;
  figures?: ReactNode;
  testID?: string;
  onPress?: () => void;
}

/** Unlike `ListRow`, it moves a long amount to its own line instead of breaking it. */
export function BalanceRow({
  avatar,
  title,
  subtitle,
  figures,
  testID,
  onPress,
}: BalanceRowProps) {
  const isCompact = useIsCompactLayout();
  const {fontScale} = useWindowDimensions();
  const content = (
    <>
      {!isCompact && avatar}
      <View style={styles.columns}>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        {figures && <View style={styles.figures}>{figures}</View>}
      </View>
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  figures: {alignItems: 'flex-end'},
});
