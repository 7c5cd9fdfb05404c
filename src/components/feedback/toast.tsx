import {t} from 'i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {toApiFailure} from '../../domain/failure';
import {shadows, type Tone} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';

const DURATIONS_MS = {success: 2500, info: 4000, error: 7000};
/** The offset that positions a toast above the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 88;

function showToast(
  type: keyof typeof DURATIONS_MS,
  title: string,
  detail: string | undefined,
) {
  Toast.show({
    type,
    text1: title,
    text2: detail,
    visibilityTime: DURATIONS_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(
    detail ? `${title}. ${detail}` : title,
  );
}

export function showSuccessToast(title: string, detail?: string) {
  showToast('success', title, detail);
}

export function showInfoToast(title: string, detail?: string) {
  showToast('info', title, detail);
}

export function showErrorToast(title: string, detail?: string) {
  showToast('error', title, detail);
}

/** Reports a rejected request or device operation. */
export function showFailureToast(error: unknown) {
  showErrorToast(t(`failures.${toApiFailure(error).code}`));
}

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  detail?: string;
}

function ToastCard({icon, tone, title, detail}: ToastCardProps) {
  const styles = useStyles();
  const {tones} = useAppTheme();
  return (
    <View role="status" style={styles.card}>
      <IconCircle icon={icon} tint={tones[tone]} size={30} />
      <View style={styles.texts}>
        <AppText variant="control" color="onHeader">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="onHeaderMuted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({isVisible, text1, text2}) =>
    isVisible && (
      <ToastCard icon="check" tone="success" title={text1} detail={text2} />
    ),
  info: ({isVisible, text1, text2}) =>
    isVisible && (
      <ToastCard
        icon="clock-outline"
        tone="info"
        title={text1}
        detail={text2}
      />
    ),
  error: ({isVisible, text1, text2}) =>
    isVisible && (
      <ToastCard
        icon="alert-circle-outline"
        tone="danger"
        title={text1}
        detail={text2}
      />
    ),
};

/** Toasts ignore touches, so that they never block the next action. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={toastConfig}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
    borderRadius: radii.headerCard,
    borderWidth: 1,
    borderColor: colors.headerCardOutline,
    backgroundColor: colors.banner,
    boxShadow: shadows.toast,
    pointerEvents: 'none',
  },
  texts: {flexShrink: 1},
}));
