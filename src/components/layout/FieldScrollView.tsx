import {
  createContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';

const FIELD_MARGIN = 4;

/** Sets the view of the focused text field, or null when none has focus. */
export const SetFocusedFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

interface FieldScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/**
 * Keeps the focused field in view when the keyboard shrinks the viewport or the field grows.
 * iOS does not for a multiline field, which is itself a scroll view.
 */
export function FieldScrollView({ref, ...scrollProps}: FieldScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollRef.current,
  );
  const scrollOffset = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  function revealFocusedField() {
    const scrollView = scrollRef.current;
    focusedField?.measureInWindow((_x, fieldY, _width, fieldHeight) =>
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, y, _width, height) => {
          const overflow = fieldY + fieldHeight + FIELD_MARGIN - (y + height);
          if (overflow > 0) {
            scrollView.scrollTo({
              y: scrollOffset.current + overflow,
              animated: false,
            });
          }
        }),
    );
  }
  useEffect(revealFocusedField, [focusedField]);

  return (
    <SetFocusedFieldContext value={setFocusedField}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocusedField}
        onContentSizeChange={revealFocusedField}
      />
    </SetFocusedFieldContext>
  );
}
