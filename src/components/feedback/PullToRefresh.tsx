import {useState} from 'react';
import {
  Platform,
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';
import {useAppTheme} from '../../styles/theme';

interface PullToRefreshProps extends Pick<
  RefreshControlProps,
  'children' | 'style'
> {
  onRefresh: () => Promise<unknown>;
  /** Whether the spinner appears over an indigo header that scrolls with the list. */
  isOnHeader?: boolean;
}

/**
 * A list's `refreshControl`, which spins for a pull but not for a background
 * refetch. Android's ScrollView injects `children` and `style`.
 */
export function PullToRefresh({
  onRefresh,
  isOnHeader,
  children,
  style,
}: PullToRefreshProps) {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      style={Platform.OS === 'ios' ? styles.aboveHeader : style}>
      {children}
    </RefreshControl>
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where `ScrollContent`'s overscroll fill would hide it.
  aboveHeader: {zIndex: 1},
});
