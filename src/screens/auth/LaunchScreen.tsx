import {View} from 'react-native';
import {Logo} from '../../components/common/Logo';
import {createThemedStyles} from '../../styles/theme';

/** Matches the native launch screen while the stored session is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
