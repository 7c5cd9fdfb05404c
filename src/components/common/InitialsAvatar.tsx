import {StyleSheet, View} from 'react-native';
import {getInitials, getTintIndex} from '../../domain/users/users';
import {radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from './AppText';
import {LIST_ROW_ICON_SIZE} from '../layout/ListRow';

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
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: background},
      ]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
