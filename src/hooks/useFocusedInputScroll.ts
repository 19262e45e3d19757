import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- reads the focus state only
import { Keyboard, TextInput, type View } from 'react-native';

/** Leaves room for an error message under the field. */
const BOTTOM_CLEARANCE = 48;

export interface FocusedInputScrollRefs {
  viewportRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused input into view after the keyboard has made the viewport shorter. */
export function useFocusedInputScroll(
  scrollToOffset: (offset: number) => void,
): FocusedInputScrollRefs {
  const scroll = useEffectEvent(scrollToOffset);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !viewportRef.current || !contentRef.current?.contains(input)) return;
      const viewport = viewportRef.current.getBoundingClientRect();
      const overflow = input.getBoundingClientRect().bottom + BOTTOM_CLEARANCE - viewport.bottom;
      const scrollOffset = viewport.top - contentRef.current.getBoundingClientRect().top;
      if (overflow > 0) scroll(scrollOffset + overflow);
    });
    return () => subscription.remove();
  }, []);

  return { viewportRef, contentRef };
}
