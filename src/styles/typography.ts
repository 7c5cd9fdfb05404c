import type {TextStyle} from 'react-native';

/** One family per weight: Android ignores `fontWeight` for asset fonts. */
export const fontFamilies = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

const {light, regular, medium, semiBold} = fontFamilies;

export const textVariants = {
  hero: {fontFamily: light, fontSize: 46, lineHeight: 56, letterSpacing: -1},
  display: {
    fontFamily: light,
    fontSize: 38,
    lineHeight: 46,
    letterSpacing: -0.8,
  },
  brand: {
    fontFamily: semiBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: regular,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: semiBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  figure: {
    fontFamily: regular,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  section: {fontFamily: semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: medium, fontSize: 15, lineHeight: 21},
  control: {fontFamily: medium, fontSize: 14, lineHeight: 20},
  label: {fontFamily: medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: medium, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: regular,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: {fontFamily: medium, fontSize: 11, lineHeight: 14},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
