import {View} from 'react-native';
import {createThemedStyles} from '../../styles/theme';

const OVERSCROLL_HEIGHT = 1000;

/** Fills the gap that iOS opens above a scrolling header when the content bounces. */
export function HeaderOverscroll() {
  const styles = useStyles();
  return <View style={styles.fill} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
}));
