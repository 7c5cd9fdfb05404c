import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';

/** A bordered container for the summary in a confirmation sheet. */
export function SheetSummary({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
