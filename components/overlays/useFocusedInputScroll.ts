import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useRef } from 'react';
import { type ScrollViewProps, TextInput, type View } from 'react-native';

/** Leaves room for an error line under the input. */
const INPUT_CLEARANCE = 32;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  scrollHandlers: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;
}

/**
 * Keeps the focused input above a sheet's footer when the keyboard shrinks the sheet or the input
 * grows. bottom-sheet resizes its scroll view for the keyboard, but does not scroll it.
 */
export function useFocusedInputScroll(footerHeight: number): FocusedInputScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(0);

  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + INPUT_CLEARANCE + footerHeight - viewportHeight.current;
        if (minOffset > scrollOffset.current)
          scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  return {
    scrollRef,
    contentRef,
    scrollHandlers: {
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportHeight.current = nativeEvent.layout.height;
        revealFocusedInput();
      },
      onContentSizeChange: revealFocusedInput,
    },
  };
}
