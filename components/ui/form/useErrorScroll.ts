import { useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@constants/theme';

export function useErrorScroll() {
  const scrollView = useRef<ScrollView>(null);
  const fieldContainer = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View>());

  const registerField = useCallback((name: string, view: View | null) => {
    if (view) fieldViews.current.set(name, view);
    else fieldViews.current.delete(name);
  }, []);

  /** Returns false when none of `invalidNames` is a field on the screen. */
  function scrollToFirstField(invalidNames: string[]): boolean {
    const [, view] = [...fieldViews.current].find(([name]) => invalidNames.includes(name)) ?? [];
    if (!view || !fieldContainer.current) return false;
    view.measureLayout(fieldContainer.current, (_left, top) => {
      scrollView.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
    });
    return true;
  }

  return {
    registerField,
    scrollToFirstField,
    setScrollView: (view: ScrollView | null) => {
      scrollView.current = view;
    },
    setFieldContainer: (view: View | null) => {
      fieldContainer.current = view;
    },
  };
}
