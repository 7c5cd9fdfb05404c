import type {ReactNode} from 'react';
import {View} from 'react-native';
import {sizes, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The indigo header of a tab. */
export function TabHeader({title, subtitle, action, children}: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText
            variant="title"
            color="onHeader"
            role="heading"
            maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="onHeaderMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    gap: 12,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: 18,
    backgroundColor: colors.header,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  titles: {flex: 1},
}));
