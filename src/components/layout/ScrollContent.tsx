import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../styles/metrics';
import {PullToRefresh} from '../feedback/PullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  /** Full-width content that scrolls above the padded content. */
  header?: ReactNode;
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** A screen's padded, scrolling body. Its controls respond to the first tap while the keyboard is open. */
export function ScrollContent({
  children,
  header,
  gap = spacing.formGap,
  onRefresh,
  ref,
}: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      refreshControl={
        onRefresh && (
          <PullToRefresh onRefresh={onRefresh} isOnHeader={Boolean(header)} />
        )
      }>
      {header}
      <View
        style={[
          styles.content,
          {gap, paddingBottom: insets.bottom + spacing.screen},
        ]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: 16},
});
