import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

import { ScrollContext } from '@/context/ScrollContext';

/** Keeps the label above a field visible. */
const SCROLL_MARGIN = 48;

type FormScrollViewProps = ScrollViewProps & { contentClassName: string };

/** A ScrollView that brings the focused field, or a field with an error, into view. */
export function FormScrollView({
  contentClassName,
  children,
  ...scrollViewProps
}: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback((view: HostInstance | null) => {
    if (!view || !contentRef.current) return;
    // The callback does not run for a view outside this scroll view.
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollIntoView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a keyboard scroll content that has no focusable control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <ScrollContext value={scrollIntoView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}
