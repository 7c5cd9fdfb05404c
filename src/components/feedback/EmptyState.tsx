import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {spacing} from '../../styles/metrics';
import {useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon, type IconName} from '../common/Icon';

const ILLUSTRATION_SIZE = {width: 200, height: 88};
/** The five lines of a musical staff, interrupted around the circle. */
const STAFF_PATH =
  'M0 15h57m86 0h57M0 29.5h50m100 0h50M0 44h48m104 0h48M0 58.5h50m100 0h50M0 73h57m86 0h57';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void; isLoading?: boolean};
}

export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  const {colors} = useAppTheme();
  return (
    <View style={styles.state}>
      <View style={styles.illustration} aria-hidden>
        <Svg {...ILLUSTRATION_SIZE}>
          <Path d={STAFF_PATH} stroke={colors.staffLine} strokeWidth={1.5} />
          <Circle cx={100} cy={44} r={44} fill={colors.primaryContainer} />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} color={colors.primary} size={40} />
        </View>
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button variant="outlined" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.screen,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
  },
  icon: {position: 'absolute'},
  message: {maxWidth: 290},
  action: {minWidth: 160, marginTop: 14},
});
