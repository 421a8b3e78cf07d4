import { use, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { ScrollToViewContext } from '../layout/FormScrollView';

/** Keeps the view of `fieldRef` visible while it has the focus: when the keyboard opens, and on an error. */
export function useFieldScrolling(isFocused?: boolean, error?: string) {
  const fieldRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const scrollToField = useCallback(
    () => scrollToView?.(fieldRef.current),
    [scrollToView],
  );
  // The keyboard only shrinks the scroll view, which can leave the field below its edge.
  useEffect(() => {
    const subscription = isFocused
      ? Keyboard.addListener('keyboardDidShow', scrollToField)
      : undefined;
    return () => subscription?.remove();
  }, [isFocused, scrollToField]);
  useEffect(() => {
    if (isFocused && error) {
      scrollToField();
    }
  }, [isFocused, error, scrollToField]);
  return { fieldRef, scrollToField };
}
