import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { THUMBNAIL } from '../../constants/pages';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Draft, DraftPage } from '../../types/draft';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { PagePicture } from './PagePicture';

/** The tile that is being dragged: where it started, where it is, and the place that it is over. */
export interface Drag {
  from: number;
  x: number;
  to: number;
}

interface Props {
  draft: Draft;
  page: DraftPage;
  index: number;
  drag: SharedValue<Drag | null>;
  isSelected: boolean;
  /** Where a plain swipe scrolls the strip, a tile lifts only after it is held. */
  needsHolding: boolean;
  onPress: () => void;
  onDrop: (toIndex: number) => void;
}

const TILE_WIDTH = 72;
export const TILE_HEIGHT = 96;
export const TILE_PITCH = TILE_WIDTH + spacing.sm;
const HOLD_MS = 250;
const SLIDE = { duration: 150 };

/** Where a tile waits while another is dragged past it. */
function placeOf(index: number, drag: Drag | null): number {
  'worklet';
  if (drag && index > drag.from && index <= drag.to) return index - 1;
  return drag && index < drag.from && index >= drag.to ? index + 1 : index;
}

export function PageTile({
  draft,
  page,
  index,
  drag,
  isSelected,
  needsHolding,
  onPress,
  onDrop,
}: Props) {
  const { colors } = useTheme();
  const lastIndex = draft.pages.length - 1;

  // A dropped tile stays put until the new order is stored, or it would spring back first.
  useEffect(() => drag.set(null), [drag, index]);

  const pan = Gesture.Pan()
    .activateAfterLongPress(needsHolding ? HOLD_MS : 0)
    .onUpdate(({ translationX }) => {
      const x = clamp(index * TILE_PITCH + translationX, 0, lastIndex * TILE_PITCH);
      drag.set({ from: index, x, to: Math.round(x / TILE_PITCH) });
    })
    .onEnd(() => {
      const to = drag.get()?.to ?? index;
      if (to === index) drag.set(null);
      else scheduleOnRN(onDrop, to);
    });

  const placed = useAnimatedStyle(() => {
    const current = drag.get();
    const isLifted = current?.from === index;
    const translateX = isLifted
      ? current.x
      : withTiming(placeOf(index, current) * TILE_PITCH, SLIDE);
    return { zIndex: isLifted ? 1 : 0, transform: [{ translateX }] };
  });

  return (
    <GestureDetector gesture={pan} touchAction={needsHolding ? 'manipulation' : 'pan-y'}>
      <Animated.View style={[styles.place, placed]}>
        <Touchable
          aria-label={`Page ${index + 1}`}
          aria-pressed={isSelected}
          borderRadius={radius.sm}
          onPress={onPress}
          style={[
            styles.tile,
            {
              backgroundColor: colors.inset,
              borderColor: isSelected ? colors.accent : colors.border,
            },
          ]}
        >
          <View style={styles.picture}>
            <PagePicture draft={draft} page={page} maxSide={THUMBNAIL.maxSide} />
          </View>
          <View style={styles.number}>
            <Pill label={String(index + 1)} tone={isSelected ? 'accent' : 'neutral'} />
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  tile: { width: TILE_WIDTH, height: TILE_HEIGHT, borderWidth: 2, overflow: 'hidden' },
  // A browser would start its own drag of the image.
  picture: { flex: 1, pointerEvents: 'none' },
  number: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
