import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {TextLink} from '../common/TextLink';

interface SectionProps {
  title: string;
  /** A total beside the title. */
  value?: string;
  link?: {label: string; onPress: () => void};
  children: ReactNode;
}

export function Section({title, value, link, children}: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {value !== undefined && (
          <AppText variant="control" color="onSurfaceVariant" isTabular>
            {value}
          </AppText>
        )}
        {link && <TextLink {...link} style={styles.link} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.cardGap, paddingTop: 4},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 16},
  title: {flex: 1},
  link: {marginVertical: -11},
});
