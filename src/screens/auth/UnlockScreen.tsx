import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BIOMETRY_ICONS} from '../../components/auth/biometryIcons';
import {Logo} from '../../components/common/Logo';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Icon} from '../../components/common/Icon';
import {Touchable} from '../../components/common/Touchable';
import {Screen} from '../../components/layout/Screen';
import type {BiometryType} from '../../platform/credentials';
import {shadows} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {fontFamilies} from '../../styles/typography';

const UNLOCK_BUTTON_SIZE = 120;

interface UnlockScreenProps {
  displayName: string;
  schoolName: string | undefined;
  biometryType: BiometryType;
  onUnlock: () => void;
  onUsePassword: () => void;
}

export function UnlockScreen({
  displayName,
  schoolName,
  biometryType,
  onUnlock,
  onUsePassword,
}: UnlockScreenProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const unlockLabel = t(`auth.unlockWith.${biometryType}`);

  return (
    <Screen statusBarColor="primarySurface">
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.upperHalf}>
          <Logo size={56} />
          <AppText
            variant="brand"
            role="heading"
            isCentered
            style={styles.greeting}>
            {t('auth.unlock.greeting', {name: displayName})}
          </AppText>
          <AppText isCentered>{schoolName}</AppText>
        </View>
        <View style={[styles.lowerHalf, {paddingBottom: insets.bottom + 16}]}>
          <Touchable
            aria-label={unlockLabel}
            onPress={onUnlock}
            style={styles.unlockButton}>
            <Icon
              name={BIOMETRY_ICONS[biometryType]}
              color={colors.primary}
              size={54}
            />
          </Touchable>
          <AppText
            variant="heading"
            isCentered
            aria-hidden
            style={styles.unlockLabel}>
            {unlockLabel}
          </AppText>
          <Button
            label={t('auth.unlock.usePassword')}
            variant="outlined"
            onPress={onUsePassword}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {flexGrow: 1},
  upperHalf: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: spacing.screen,
    paddingBottom: UNLOCK_BUTTON_SIZE / 2 + spacing.screen,
    backgroundColor: colors.primarySurface,
  },
  greeting: {marginTop: 14, fontFamily: fontFamilies.light},
  lowerHalf: {flexGrow: 1, gap: 24, paddingHorizontal: 28},
  unlockButton: {
    width: UNLOCK_BUTTON_SIZE,
    height: UNLOCK_BUTTON_SIZE,
    marginTop: -UNLOCK_BUTTON_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  unlockLabel: {flexGrow: 1, fontFamily: fontFamilies.medium},
}));
