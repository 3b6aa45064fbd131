import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { Point, Size } from '../../types/geometry';

interface Props {
  label: string;
  /** In fractions of the picture, as is what `onMove` gives. */
  corner: Point;
  picture: Size;
  onMove: (to: Point) => void;
  onHold: (isHeld: boolean) => void;
}

const REACH = 60;
const NUDGE = 4;
const NUDGES = [
  { name: 'ArrowLeft', label: 'Move left', x: -NUDGE, y: 0 },
  { name: 'ArrowRight', label: 'Move right', x: NUDGE, y: 0 },
  { name: 'ArrowUp', label: 'Move up', x: 0, y: -NUDGE },
  { name: 'ArrowDown', label: 'Move down', x: 0, y: NUDGE },
];

/** Moves by a drag, by the arrow keys, or by a screen reader's actions. */
export function CornerHandle({ label, corner, picture, onMove, onHold }: Props) {
  const grabbedAt = useSharedValue(corner);
  const moveFrom = (from: Point, by: Point) =>
    onMove({ x: from.x + by.x / picture.width, y: from.y + by.y / picture.height });

  function nudge(actionName: string) {
    const step = NUDGES.find(({ name }) => name === actionName);
    if (step) moveFrom(corner, step);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      grabbedAt.set(corner);
      onHold(true);
    })
    .onUpdate(({ translationX, translationY }) =>
      moveFrom(grabbedAt.get(), { x: translationX, y: translationY }),
    )
    .onFinalize(() => onHold(false));

  // react-native-web's own prop, which React Native's types leave out.
  const keys = { onKeyDown: ({ key }: KeyboardEvent) => nudge(key) };

  return (
    <GestureDetector gesture={pan}>
      <View
        {...keys}
        accessible
        role="button"
        tabIndex={0}
        aria-label={label}
        accessibilityActions={NUDGES}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        style={[styles.reach, { left: corner.x * picture.width, top: corner.y * picture.height }]}
      >
        <View style={styles.dot} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  reach: {
    position: 'absolute',
    width: REACH,
    height: REACH,
    margin: -REACH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dot: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: stage.text,
    backgroundColor: stage.handle,
  },
});
