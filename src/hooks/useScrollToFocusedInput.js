import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../theme/metrics';

/** Returns ScrollView props that bring the focused input into view once the keyboard is open. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) {
        return;
      }
      const inputBottom = input.getBoundingClientRect().bottom + spacing.xxxl;
      const overflow = inputBottom - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) {
        scrollViewRef.current.scrollTo({ y: offsetRef.current + overflow });
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
