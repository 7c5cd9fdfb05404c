import {getInitials, getTintIndex} from '../../domain/users/users';
import {useAppTheme} from '../../styles/theme';
import {AppText} from './AppText';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';
import {Circle} from './IconCircle';

interface InitialsAvatarProps {
  name: string;
  size?: number;
  variant?: 'tinted' | 'muted' | 'header';
}

/** Decorative: the name is always shown as text beside it. */
export function InitialsAvatar({
  name,
  size = LIST_ROW_ICON_SIZE,
  variant = 'tinted',
}: InitialsAvatarProps) {
  const {avatarTints, colors, tones} = useAppTheme();
  const {background, foreground} = {
    tinted: avatarTints[getTintIndex(name, avatarTints.length)] ?? tones.info,
    muted: tones.neutral,
    header: {background: colors.onHeader, foreground: colors.onHeaderSelection},
  }[variant];

  return (
    <Circle aria-hidden color={background} size={size}>
      <AppText
        variant="section"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: Math.round(size * 0.35),
          lineHeight: Math.round(size * 0.5),
        }}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
