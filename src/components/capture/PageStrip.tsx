import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useLayout } from '../../hooks/useLayout';
import type { Draft } from '../../types/draft';
import { IconButton } from '../common/IconButton';
import { type Drag, PageTile, TILE_HEIGHT, TILE_PITCH } from './PageTile';

interface Props {
  draft: Draft;
  selectedIndex: number;
  onSelect: (pageId: string) => void;
  onMove: (pageId: string, toIndex: number) => void;
}

// A long PDF has hundreds of pages: only the tiles in view, and this many each side, are drawn.
const SPARE_TILES = 2;

/** Thumbnails to pick from and to drag into order. The arrows do the same by keyboard. */
export function PageStrip({ draft, selectedIndex, onSelect, onMove }: Props) {
  const { isWide } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const drag = useSharedValue<Drag | null>(null);
  const [width, setWidth] = useState(0);
  const [firstInView, setFirstInView] = useState(0);

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (selectedIndex + 0.5) * TILE_PITCH - width / 2) });
  }, [selectedIndex, width]);

  const { pages } = draft;
  const from = Math.max(0, firstInView - SPARE_TILES);
  const drawn = pages.slice(from, firstInView + Math.ceil(width / TILE_PITCH) + SPARE_TILES);
  const moveBy = (step: number) => () =>
    onMove(pages[selectedIndex]?.id ?? '', selectedIndex + step);

  return (
    <View role="group" aria-label="Page order" style={styles.strip}>
      {pages.length > 1 && (
        <IconButton
          icon="arrow-back"
          label="Move page earlier"
          disabled={selectedIndex === 0}
          onPress={moveBy(-1)}
        />
      )}
      <ScrollView
        ref={scroller}
        horizontal
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setFirstInView(Math.floor(nativeEvent.contentOffset.x / TILE_PITCH))
        }
        contentContainerStyle={{ width: pages.length * TILE_PITCH, height: TILE_HEIGHT }}
      >
        {drawn.map((page, offset) => (
          <PageTile
            key={page.id}
            draft={draft}
            page={page}
            index={from + offset}
            drag={drag}
            isSelected={from + offset === selectedIndex}
            needsHolding={!isWide && pages.length * TILE_PITCH > width}
            onPress={() => onSelect(page.id)}
            onDrop={(toIndex) => onMove(page.id, toIndex)}
          />
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <IconButton
          icon="arrow-forward"
          label="Move page later"
          disabled={selectedIndex === pages.length - 1}
          onPress={moveBy(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center' },
});
