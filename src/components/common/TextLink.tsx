import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {useTouchGuard} from './TouchGuard';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({label, onPress, isMuted, style}: TextLinkProps) {
  const isGuarded = useTouchGuard(label);
  return (
    <Touchable
      onPress={onPress}
      disabled={isGuarded}
      style={[styles.link, style]}>
      <AppText
        variant={isMuted ? 'caption' : 'control'}
        color={isMuted ? 'onSurfaceVariant' : 'primary'}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    // The touch target extends past the text, which stays aligned with its neighbours.
    paddingHorizontal: 8,
    marginHorizontal: -8,
    borderRadius: radii.card,
  },
});
