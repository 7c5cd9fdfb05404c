import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ReviewDecision} from '../../types/api.generated';
import {radii} from '../../styles/metrics';
import {createThemedStyles, useAppTheme} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

const COMMIT_DISTANCE = 120;
const ACTIVATION_DISTANCE = 15;
const UNCOMMITTED_OPACITY = 0.55;

interface SwipeBackdropProps {
  decision: ReviewDecision;
  offset: SharedValue<number>;
}

/** The background of a swipe towards `decision`. It is opaque beyond `COMMIT_DISTANCE`. */
function SwipeBackdrop({decision, offset}: SwipeBackdropProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useAppTheme();
  const isApproval = decision === 'approve';
  const visibility = useAnimatedStyle(() => {
    const distance = isApproval ? offset.get() : -offset.get();
    if (distance <= 0) {
      return {opacity: 0};
    }
    return {opacity: distance > COMMIT_DISTANCE ? 1 : UNCOMMITTED_OPACITY};
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.backdrop, styles[decision], visibility]}>
      <Icon
        name={isApproval ? 'check' : 'close'}
        color={colors.onFill}
        size={22}
      />
      <AppText variant="bodyStrong" color="onFill" allowFontScaling={false}>
        {t(`approvals.${decision}`)}
      </AppText>
    </Animated.View>
  );
}

interface SwipeToReviewProps {
  isEnabled: boolean;
  /** The card must ignore presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
  onCommit: (decision: ReviewDecision) => void;
}

/**
 * A right swipe approves and a left swipe rejects. The offset always resets,
 * because a sheet confirms the decision. `ReanimatedSwipeable` adds the release
 * velocity to the distance, so it would commit below `COMMIT_DISTANCE`.
 */
export function SwipeToReview({
  isEnabled,
  children,
  onCommit,
}: SwipeToReviewProps) {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const cardPosition = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  function finishSwipe(distance: number) {
    // Deferred, so that the release that ends the swipe is not also a press.
    setTimeout(() => {
      setIsSwiping(false);
      if (Math.abs(distance) > COMMIT_DISTANCE) {
        onCommit(distance > 0 ? 'approve' : 'reject');
      }
    });
  }

  const gesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: event => {
      offset.set(event.translationX);
    },
    onDeactivate: ({canceled, translationX}) => {
      scheduleOnRN(finishSwipe, canceled ? 0 : translationX);
      offset.set(withTiming(0));
    },
  });

  return (
    <View>
      <SwipeBackdrop decision="approve" offset={offset} />
      <SwipeBackdrop decision="reject" offset={offset} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={cardPosition}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: radii.card,
  },
  approve: {backgroundColor: colors.approveFill},
  reject: {justifyContent: 'flex-end', backgroundColor: colors.dangerFill},
}));
