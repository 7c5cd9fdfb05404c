import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import type {ColorPair} from '../../styles/colors';

interface IntroductionProps {
  icon: IconName;
  tint?: ColorPair;
  title: string;
  message: string;
}

/** The centred icon, title and explanation at the top of a short form or a confirmation. */
export function Introduction({icon, tint, title, message}: IntroductionProps) {
  return (
    <View style={styles.introduction}>
      <IconCircle icon={icon} size={64} tint={tint} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {alignItems: 'center', gap: 6, paddingVertical: 8},
  title: {marginTop: 8},
});
