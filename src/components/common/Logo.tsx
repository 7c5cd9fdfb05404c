import Svg, {Ellipse, G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../styles/theme';

export function Logo({size = 64}: {size?: number}) {
  const {colors} = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={colors.filledButton} />
      <G stroke={colors.onFill} strokeWidth={3} strokeLinecap="round">
        <Path d="M13 20h38M13 31h38" opacity={0.38} />
        <Path d="M16 44h30M37.6 42V13" />
      </G>
      <Ellipse
        cx={31}
        cy={44}
        rx={8.4}
        ry={6.2}
        fill={colors.onFill}
        transform="rotate(-22 31 44)"
      />
    </Svg>
  );
}
