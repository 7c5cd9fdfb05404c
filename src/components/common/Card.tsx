import {
  View,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {shadows} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface TouchableCardProps extends TouchableProps {
  style?: StyleProp<ViewStyle>;
}

export function TouchableCard({style, ...touchableProps}: TouchableCardProps) {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
