import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {radii, spacing} from '../../styles/metrics';
import {createThemedStyles} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {FixedBarTextScale} from '../common/FixedBarTextScale';
import {TouchGuard} from '../common/TouchGuard';
import {interceptBackButton} from '../feedback/interceptBackButton';
import {useToastClearance} from '../feedback/useToastClearance';
import {FieldScrollView} from '../layout/FieldScrollView';
import {RegisterSheetContext, TopSheetIdContext} from './SheetHost';

const DISMISS_DRAG_DISTANCE = 80;
const TRANSITION_DURATION_MS = 220;

interface BottomSheetProps {
  title: string;
  /** A heading that scrolls with the content. `title` is then only the accessible name. */
  introduction?: ReactNode;
  /** The content, which scrolls on overflow. */
  children?: ReactNode;
  /** Actions that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  onDismiss: () => void;
}

/** A sheet that is open while mounted. Its content renders in `SheetHost`, outside the screen's React contexts. */
export function BottomSheet(props: BottomSheetProps) {
  const sheetId = useId();
  const isCovered = useContext(TopSheetIdContext) !== sheetId;
  const registerSheet = useContext(RegisterSheetContext);

  // A layout effect runs before the portal mounts, so a field in the sheet keeps its autofocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerSheet?.(sheetId);
  }, [registerSheet, sheetId]);

  const dismissSheet = useEffectEvent(props.onDismiss);
  useEffect(() => interceptBackButton(() => dismissSheet()), []);

  return (
    <Portal>
      <SheetLayout {...props} isCovered={isCovered} />
    </Portal>
  );
}

function SheetLayout({
  title,
  introduction,
  children,
  footer,
  isCovered,
  onDismiss,
}: BottomSheetProps & {isCovered: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance(!isCovered);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragDistance.get()}],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      dragDistance.set(withTiming(0));
    },
  });

  // A screen reader cannot focus the heading until the sheet has slid onto the screen.
  const headingRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current && !isCovered) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  return (
    <TouchGuard
      resetKey={`${title} ${isCovered}`}
      aria-hidden={isCovered}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, {paddingTop: insets.top + 8}]}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        onLayout={handleLayout}
        style={styles.shrinkable}>
        <Animated.View
          style={[
            styles.sheet,
            {paddingBottom: insets.bottom + 12},
            dragStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={styles.handle} />
              {!introduction && (
                <View ref={headingRef} accessible role="heading">
                  <FixedBarTextScale>
                    <AppText variant="heading">{title}</AppText>
                  </FixedBarTextScale>
                </View>
              )}
            </View>
          </GestureDetector>
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {introduction && (
              <View ref={headingRef} accessible>
                {introduction}
              </View>
            )}
            {children}
          </FieldScrollView>
          {footer !== undefined && (
            <View style={styles.footer}>
              <FixedBarTextScale>{footer}</FixedBarTextScale>
            </View>
          )}
        </Animated.View>
      </Animated.View>
    </TouchGuard>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  overlay: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  shrinkable: {flexShrink: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragArea: {gap: 14, paddingHorizontal: spacing.screen, paddingVertical: 10},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    opacity: 0.5,
    backgroundColor: colors.outlineStrong,
  },
  content: {gap: 12, paddingHorizontal: spacing.screen, paddingBottom: 4},
  footer: {gap: 12, paddingHorizontal: spacing.screen, paddingTop: 12},
}));
