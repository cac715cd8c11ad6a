import { useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Lets a form scroll to one of its fields. `content` goes on the view that holds all the cards. */
export function useFieldScroll() {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const cards = useRef(new Map<string, View | null>());
  const onCard = useCallback(
    (key: string, card: View | null) => void cards.current.set(key, card),
    [],
  );

  function showField(key: string) {
    // A frame later, once the errors have been laid out.
    requestAnimationFrame(() => {
      if (content.current) {
        cards.current
          .get(key)
          ?.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
      }
    });
  }

  return { scroller, content, onCard, showField };
}
