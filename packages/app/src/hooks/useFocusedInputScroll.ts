import { useRef, type RefObject } from "react";
import { Platform, TextInput, type ScrollView, type ScrollViewProps } from "react-native";

/** Leaves room for an error under the input. */
const INPUT_MARGIN = 40;

/**
 * Props for a vertical ScrollView that keep its focused input visible when the keyboard shrinks the
 * view or the input grows. Android's scroll view does this natively.
 */
export function useFocusedInputScroll(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  if (Platform.OS !== "ios") return {};

  function scrollToFocusedInput(): void {
    const scrollView = scrollViewRef.current?.getNativeScrollRef();
    const input = TextInput.State.currentlyFocusedInput();
    if (!scrollView || !input) return;
    // Does not call back for an input of another screen. top ignores the scroll offset.
    input.measureLayout(scrollView, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const y = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
      if (y > viewport.offset) scrollViewRef.current?.scrollTo({ y });
    });
  }

  return {
    ref: scrollViewRef,
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
    onContentSizeChange: scrollToFocusedInput,
  };
}
