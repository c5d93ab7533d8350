import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../tokens';

/** Long enough for every invalid field of one submission to report its position. */
const BATCH_WINDOW_MS = 50;

type ScrollIntoView = (view: Pick<View, 'measureLayout'>) => void;

/** Provided by FormScreen and Sheet; null outside a scrolling container. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a function that scrolls to the topmost of the views passed to it within one batch window. */
export function useScrollIntoView(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollIntoView {
  const isMotionReduced = useReducedMotion();
  const pendingOffsetsRef = useRef<number[]>([]);

  return useCallback(
    (view) => {
      if (contentRef.current === null) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top) => {
        pendingOffsetsRef.current.push(top);
        if (pendingOffsetsRef.current.length > 1) {
          return;
        }
        setTimeout(() => {
          const topmostOffset = Math.min(...pendingOffsetsRef.current.splice(0));
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, topmostOffset - spacing.xxl),
            animated: !isMotionReduced,
          });
        }, BATCH_WINDOW_MS);
      });
    },
    [contentRef, isMotionReduced, scrollViewRef],
  );
}
