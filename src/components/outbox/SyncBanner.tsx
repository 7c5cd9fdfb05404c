import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {useAnnouncement} from '../feedback/useAnnouncement';

interface SyncBannerProps {
  isOnline: boolean;
  unsentCount: number;
  isSyncing: boolean;
  onTryNow: () => void;
}

/** The banner above every screen while the device is offline or the outbox is retrying. */
export function SyncBanner({
  isOnline,
  unsentCount,
  isSyncing,
  onTryNow,
}: SyncBannerProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const message = t(isOnline ? 'sync.retrying' : 'sync.offline', {
    count: unsentCount,
  });
  useAnnouncement(message);

  return (
    <View style={[styles.banner, {paddingTop: insets.top}]}>
      <Icon
        name={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        color={colors.onHeader}
        size={18}
      />
      <AppText
        variant="label"
        color="onHeader"
        role="status"
        maxFontSizeMultiplier={1.4}
        style={styles.message}>
        {message}
      </AppText>
      <Touchable
        aria-label={t('sync.tryNow')}
        disabled={isSyncing}
        onPress={onTryNow}
        style={styles.action}>
        {isSyncing ? (
          <ActivityIndicator color={colors.onHeader} aria-hidden />
        ) : (
          <AppText
            variant="label"
            color="onHeader"
            maxFontSizeMultiplier={1.4}
            style={styles.actionLabel}>
            {t('sync.tryNow')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: spacing.screen,
    backgroundColor: colors.banner,
  },
  message: {flex: 1, paddingVertical: 4},
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: 4,
    paddingEnd: spacing.screen,
  },
  actionLabel: {textDecorationLine: 'underline'},
}));
