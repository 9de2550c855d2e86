import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '../../themes/metrics';

/** Leaves room for the hint or error below the input. */
const INPUT_MARGIN = spacing.xxl;

/**
 * Returns props for a `ScrollView` that shrinks for the keyboard. iOS leaves a
 * multiline input where it was, which can be behind the screen's footer.
 */
export function useScrollToFocusedInput() {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput() {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = ref.current?.getNativeScrollRef();
      // The input can belong to another screen of the stack.
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const inputRect = input.getBoundingClientRect();
      const viewportRect = viewport.getBoundingClientRect();
      const distance = Math.min(
        inputRect.bottom + INPUT_MARGIN - viewportRect.bottom,
        inputRect.top - viewportRect.top,
      );
      if (distance > 0) {
        ref.current?.scrollTo({ y: scrollOffset.current + distance });
      }
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
