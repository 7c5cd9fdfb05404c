import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type Ref,
} from 'react';
import type {View, ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** The list's items. FlashList passes a cell only its index. */
export const CellItemsContext = createContext<
  readonly {id: string}[] | undefined
>(undefined);

interface SlidingCellProps extends ViewProps {
  index: number;
  style: {top: number};
  ref: Ref<View>;
}

/**
 * A FlashList cell that slides to its new position when an item above it is
 * added or removed. A layout transition would also animate each recycled cell.
 */
export function SlidingCell({index, style, ...viewProps}: SlidingCellProps) {
  const id = useContext(CellItemsContext)?.[index]?.id;
  const {top} = style;
  const previousRef = useRef({id, index, top});
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {id, index, top};
    if (id !== previous.id) {
      offset.set(0);
    } else if (index !== previous.index) {
      offset.set(previous.top - top);
      offset.set(withTiming(0));
    }
  }, [id, index, top, offset]);

  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
