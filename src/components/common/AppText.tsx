import {useContext, type ReactNode} from 'react';
import {StyleSheet, type TextProps} from 'react-native';
import {customText} from 'react-native-paper';
import type {ColorName} from '../../styles/colors';
import {useAppTheme} from '../../styles/theme';
import type {TextVariant} from '../../styles/typography';
import {MaxFontScaleContext} from './FixedBarTextScale';

const PaperText = customText<TextVariant>();

export interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that amounts align in a list. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useAppTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {color: colors[color]},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
