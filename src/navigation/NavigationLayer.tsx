import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetHost} from '../components/sheets/SheetHost';
import {useAppTheme} from '../styles/theme';

interface NavigationLayerProps {
  children: ReactNode;
  isCovered?: boolean;
}

/** A full-screen navigation tree with its own sheets. */
export function NavigationLayer({
  children,
  isCovered = false,
}: NavigationLayerProps) {
  const {colors, dark} = useAppTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.dangerFill,
      },
    }),
    [colors, dark],
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      collapsable={false}
      aria-hidden={isCovered}>
      <SheetHost>
        <NavigationContainer theme={navigationTheme}>
          {children}
        </NavigationContainer>
      </SheetHost>
    </View>
  );
}
