import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../styles/colors';
import {radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from './AppText';

export function Badge({label, tone}: {label: string; tone: Tone}) {
  const {background, foreground} = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      <AppText variant="badge" style={{color: foreground}}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 8, paddingVertical: 2, borderRadius: radii.pill},
});
