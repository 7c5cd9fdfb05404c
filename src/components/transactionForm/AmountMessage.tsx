import {View} from 'react-native';
import {radii} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {useAnnouncement} from '../feedback/useAnnouncement';

interface AmountMessageProps {
  error: string | undefined;
  hint: string | undefined;
}

export function AmountMessage({error, hint}: AmountMessageProps) {
  const styles = useStyles();
  const {tones} = useAppTheme();
  useAnnouncement(error ?? hint);
  if (error === undefined) {
    return hint === undefined ? null : (
      <AppText variant="label" color="onHeader" isCentered>
        {hint}
      </AppText>
    );
  }
  return (
    <View style={styles.message}>
      <Icon
        name="alert-circle-outline"
        color={tones.danger.foreground}
        size={16}
      />
      <AppText variant="label" role="alert" style={styles.text}>
        {error}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  message: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: tones.danger.background,
  },
  text: {flexShrink: 1, color: tones.danger.foreground},
}));
