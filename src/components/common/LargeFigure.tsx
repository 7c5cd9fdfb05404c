import {useWindowDimensions} from 'react-native';
import {textVariants} from '../../styles/typography';
import {AppText} from './AppText';

/** Inter Light's widest digit, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.62;
/** The screen's and the header card's padding, on both sides. */
const HORIZONTAL_INSET = 76;

type FigureVariant = 'display' | 'hero';

/** Returns the font size, at most the variant's, at which `text` fits on one line of a header. */
export function useFittedFontSize(
  text: string,
  variant: FigureVariant,
): number {
  const {width, fontScale} = useWindowDimensions();
  const fittedSize =
    (width - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH_EM * fontScale);
  return Math.min(textVariants[variant].fontSize, Math.floor(fittedSize));
}

interface LargeFigureProps {
  text: string;
  variant: FigureVariant;
  isCentered?: boolean;
}

/** A header's main amount. It shrinks rather than wrap or truncate. */
export function LargeFigure({text, variant, isCentered}: LargeFigureProps) {
  const fontSize = useFittedFontSize(text, variant);
  return (
    <AppText
      variant={variant}
      color="onHeader"
      isCentered={isCentered}
      style={{fontSize, lineHeight: Math.round(fontSize * 1.2)}}>
      {text}
    </AppText>
  );
}
