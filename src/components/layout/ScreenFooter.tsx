import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {FixedBarTextScale} from '../common/FixedBarTextScale';
import {TouchGuard} from '../common/TouchGuard';
import {useToastClearance} from '../feedback/useToastClearance';

const VERTICAL_PADDING = 12;

/** Holds a screen's main actions below its scrolling content, above the keyboard. */
export function ScreenFooter({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance(useIsFocused());
  return (
    <TouchGuard
      onLayout={handleLayout}
      style={[
        styles.footer,
        {paddingBottom: insets.bottom + VERTICAL_PADDING},
      ]}>
      <FixedBarTextScale>{children}</FixedBarTextScale>
    </TouchGuard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  footer: {
    gap: 8,
    paddingHorizontal: spacing.screen,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
