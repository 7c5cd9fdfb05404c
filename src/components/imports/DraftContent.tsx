import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {ScrollContent} from '../layout/ScrollContent';

interface DraftContentProps {
  isSubmitting: boolean;
  header?: ReactNode;
  children: ReactNode;
}

/** Takes no touches during a request, whose response can change every choice. It still scrolls. */
export function DraftContent({
  isSubmitting,
  header,
  children,
}: DraftContentProps) {
  return (
    <ScrollContent header={header}>
      <View
        aria-busy={isSubmitting}
        style={[styles.content, isSubmitting && styles.blocked]}>
        {children}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.formGap},
  blocked: {pointerEvents: 'none'},
});
