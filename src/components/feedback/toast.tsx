import {useCallback, useState, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {shadows, type Tone} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {
  ToastClearanceContext,
  type ReserveClearance,
} from './useToastClearance';

const DURATIONS_MS = {success: 2500, info: 4000, error: 7000};
/** Keeps a toast above the tab bar. */
const MIN_CLEARANCE = 60;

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

/** Shows toasts above the views that use `useToastClearance`. Toasts ignore touches. */
export function ToastHost({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [clearances, setClearances] = useState<{height: number}[]>([]);
  const reserveClearance = useCallback<ReserveClearance>(height => {
    const clearance = {height};
    setClearances(current => [...current, clearance]);
    return () =>
      setClearances(current => current.filter(other => other !== clearance));
  }, []);
  const clearanceHeight = Math.max(
    insets.bottom + MIN_CLEARANCE,
    ...clearances.map(({height}) => height),
  );

  return (
    <ToastClearanceContext value={reserveClearance}>
      {children}
      <View style={[styles.host, {paddingTop: insets.top}]}>
        <View style={styles.toastArea}>
          <Toast
            config={toastConfig}
            position="bottom"
            avoidKeyboard={false}
            bottomOffset={12}
          />
        </View>
        <View
          testID="toast-clearance"
          style={[styles.clearance, {height: clearanceHeight}]}
        />
      </View>
    </ToastClearanceContext>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // Above a tall sheet, the clearance shrinks so that a toast still fits.
  toastArea: {flex: 1, minHeight: 88},
  clearance: {flexShrink: 1},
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
