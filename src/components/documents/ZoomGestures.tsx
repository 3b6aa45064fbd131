import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_ZOOM } from '../../hooks/usePageScroll';
import type { Point } from '../../types/geometry';

interface Props {
  zoom: number;
  onZoom: (zoom: number, focus: Point) => void;
  /** The scrolling inside, which must not cancel a pinch. */
  alongside: readonly GestureType[];
  children: ReactNode;
}

const DOUBLE_TAP_ZOOM = 2.5;

/** A pinch only stretches the picture. The pages are laid out again when the fingers lift. */
export function ZoomGestures({ zoom, onZoom, alongside, children }: Props) {
  const stretch = useSharedValue(1);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });

  useLayoutEffect(() => stretch.set(1), [stretch, zoom]);

  const pinch = Gesture.Pinch()
    .simultaneousWithExternalGesture(...alongside)
    .onStart(({ focalX, focalY }) => focus.set({ x: focalX, y: focalY }))
    .onUpdate(({ scale }) => stretch.set(clamp(zoom * scale, 1, MAX_ZOOM) / zoom))
    .onEnd(() => scheduleOnRN(onZoom, zoom * stretch.get(), focus.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .simultaneousWithExternalGesture(...alongside)
    .onStart(({ x, y }) => scheduleOnRN(onZoom, zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, { x, y }));

  const stretched = useAnimatedStyle(() => ({
    transform: [
      { translateX: focus.get().x * (1 - stretch.get()) },
      { translateY: focus.get().y * (1 - stretch.get()) },
      { scale: stretch.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, styles.fromCorner, stretched]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fromCorner: { transformOrigin: 'top left' },
});
