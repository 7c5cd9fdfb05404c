import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {radii, sizes} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

/** The translucent card on an indigo header. */
export function HeaderCard({style, ...viewProps}: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface HeaderLinkProps {
  children: ReactNode;
  onPress: () => void;
  style?: ViewProps['style'];
}

/** A translucent row on an indigo header that opens another screen. */
export function HeaderLink({children, onPress, style}: HeaderLinkProps) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <Touchable onPress={onPress} style={[styles.card, styles.link, style]}>
      <View style={styles.linkContent}>{children}</View>
      <Icon name="chevron-right" color={colors.onHeader} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 16,
    borderRadius: radii.headerCard,
    borderWidth: 1,
    borderColor: colors.headerCardOutline,
    backgroundColor: colors.headerCard,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 11,
    borderRadius: radii.card,
  },
  linkContent: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
}));
