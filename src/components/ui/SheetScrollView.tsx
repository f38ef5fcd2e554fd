import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Room for the hint or the error under an input. */
const FOCUSED_INPUT_CLEARANCE = 32;

/** The content of a sheet. It keeps the focused input in view when the keyboard shortens it. */
export function SheetScrollView(contentProps: ViewProps): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout: viewport } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FOCUSED_INPUT_CLEARANCE - viewport.height;
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} {...contentProps} />
    </BottomSheetScrollView>
  );
}
