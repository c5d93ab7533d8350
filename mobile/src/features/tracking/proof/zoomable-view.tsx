import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** A horizontal swipe while not zoomed: 1 toward the next item, -1 toward the previous one. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the enlarged content from leaving the screen. */
  function applyChange(scaleFactor: number, changeX = 0, changeY = 0): void {
    const { x, y, scale: previousScale } = transform.get();
    const scale = clamp(previousScale * scaleFactor, 1, MAX_SCALE);
    const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    transform.set({ scale, x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => applyChange(scaleChange));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => applyChange(1, changeX, changeY))
    .onEnd(({ translationX }) => {
      if (transform.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => applyChange(transform.get().scale === 1 ? DOUBLE_TAP_SCALE : 1 / MAX_SCALE));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
