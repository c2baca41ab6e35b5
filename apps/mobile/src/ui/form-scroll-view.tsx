import { sizes, spacing } from '@wayword/tokens';
import { useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for what follows an input: its error, its suggestions or the submit button. */
const SPACE_BELOW_INPUT = sizes.button + spacing.xl;

type FormScrollViewProps = Omit<ScrollViewProps, 'onLayout' | 'onScroll'>;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the viewport. iOS reports the
 * keyboard after the new layout and Android before it, so both events trigger the scroll.
 */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    // The callback does not run for an input outside this scroll view.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top, top + height + SPACE_BELOW_INPUT - viewport.height);
      if (offset > viewport.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      {...props}
    />
  );
}
