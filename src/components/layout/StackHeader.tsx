import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sizes, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {FixedBarTextScale} from '../common/FixedBarTextScale';
import {IconButton} from '../common/IconButton';

interface StackHeaderProps {
  title: string;
  onBack: () => void;
  /** Shows a close icon instead of the back arrow. */
  isModal?: boolean;
  /** An `IconButton` at the end of the bar. */
  action?: ReactNode;
  color?: 'header' | 'viewerBackground';
}

/** The fixed indigo bar of a pushed screen. */
export function StackHeader({
  title,
  onBack,
  isModal,
  action,
  color = 'header',
}: StackHeaderProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.bar, {backgroundColor: colors[color]}]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        color="onHeader"
        onPress={onBack}
      />
      <FixedBarTextScale>
        <AppText
          variant="section"
          color="onHeader"
          role="heading"
          isCentered
          style={styles.title}>
          {title}
        </AppText>
      </FixedBarTextScale>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** Extends a `StackHeader`'s background into the scrolling content. */
export function StackHeaderExtension({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={styles.extension}>{children}</View>;
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  title: {flex: 1},
  action: {minWidth: sizes.touchTarget},
  extension: {
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingBottom: 18,
    backgroundColor: colors.header,
  },
}));
