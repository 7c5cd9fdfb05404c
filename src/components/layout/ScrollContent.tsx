import type {ReactNode, Ref} from 'react';
import {View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {PullToRefresh} from '../feedback/PullToRefresh';
import {FieldScrollView} from './FieldScrollView';

const OVERSCROLL_HEIGHT = 1000;
/** `stickyHeader` follows the overscroll view and `header`. */
const STICKY_HEADER_INDEX = 2;

interface ScrollContentProps {
  children: ReactNode;
  /** A full-width indigo header that scrolls above the padded content. */
  header?: ReactNode;
  /** Follows `header`, and stays at the top once that has scrolled out of view. */
  stickyHeader?: ReactNode;
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** A screen's padded, scrolling body. Its controls respond to the first tap while the keyboard is open. */
export function ScrollContent({
  children,
  header,
  stickyHeader,
  gap = spacing.formGap,
  onRefresh,
  ref,
}: ScrollContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FieldScrollView
      ref={ref}
      contentContainerStyle={styles.container}
      stickyHeaderIndices={stickyHeader ? [STICKY_HEADER_INDEX] : undefined}
      refreshControl={
        onRefresh && (
          <PullToRefresh onRefresh={onRefresh} isOnHeader={Boolean(header)} />
        )
      }>
      {header && <View style={styles.overscroll} />}
      {header}
      {stickyHeader}
      <View
        style={[
          styles.content,
          {gap, paddingBottom: insets.bottom + spacing.screen},
        ]}>
        {children}
      </View>
    </FieldScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flexGrow: 1},
  // Fills the gap above `header` while the content bounces on iOS.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  content: {flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: 16},
}));
