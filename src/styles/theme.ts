import {StyleSheet} from 'react-native';
import {configureFonts, useTheme} from 'react-native-paper';
import {
  darkAvatarTints,
  darkColors,
  darkTints,
  darkTones,
  lightAvatarTints,
  lightColors,
  lightTints,
  lightTones,
} from './colors';
import {fontFamilies, textVariants} from './typography';

const fonts = {
  ...configureFonts({config: {fontFamily: fontFamilies.regular}}),
  ...textVariants,
};

// Paper's base themes are not imported, because that would bundle all of its components.
export const lightTheme = {
  dark: false,
  fonts,
  colors: {
    ...lightColors,
    outlineVariant: lightColors.outline,
  },
  tones: lightTones,
  tints: lightTints,
  avatarTints: lightAvatarTints,
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  dark: true,
  fonts,
  colors: {
    ...darkColors,
    outlineVariant: darkColors.outline,
  },
  tones: darkTones,
  tints: darkTints,
  avatarTints: darkAvatarTints,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: AppTheme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
