import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {TouchGuard} from '../common/TouchGuard';
import {StatusBarStyle} from './StatusBarStyle';

interface ScreenProps {
  children: ReactNode;
  statusBarColor?:
    'header' | 'viewerBackground' | 'background' | 'primarySurface';
}

/** The root of every screen. It fills the status bar's area, so content never scrolls under it. */
export function Screen({children, statusBarColor = 'header'}: ScreenProps) {
  const styles = useStyles();
  const {colors, dark} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isStatusBarDark =
    dark ||
    statusBarColor === 'header' ||
    statusBarColor === 'viewerBackground';
  return (
    <TouchGuard style={styles.screen}>
      <StatusBarStyle content={isStatusBarDark ? 'light' : 'dark'} />
      <View
        style={{height: insets.top, backgroundColor: colors[statusBarColor]}}
      />
      {children}
    </TouchGuard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
