import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePageScroll } from '../../hooks/usePageScroll';
import type { Size } from '../../types/geometry';
import type { Span } from '../../types/proposal';
import type { Rendering } from '../../types/records';
import { PageSheet } from './PageSheet';
import { ViewerControls } from './ViewerControls';
import { ZoomGestures } from './ZoomGestures';

export interface PageStackProps {
  pages: readonly { id: string; rendering: Rendering | null }[];
  /** Scrolled to whenever it changes. */
  pageIndex?: number;
  /** Marked on their pages. The first is scrolled to. */
  highlights?: readonly Span[];
  /** More buttons, after those for zoom. */
  controls?: ReactNode;
}

interface Props extends PageStackProps {
  viewport: Size;
}

/** Draws only the pages in view and one either side, so a thousand cost no more than three. */
export function PageStack({ pages, pageIndex, highlights = [], controls, viewport }: Props) {
  const shapes = useMemo(() => pages.map(({ rendering }) => rendering), [pages]);
  const target = highlights[0] ?? (pageIndex === undefined ? null : { page: pageIndex });
  const {
    layout,
    inView,
    zoom,
    zoomTo,
    across,
    down,
    restore,
    handleScrollAcross,
    handleScrollDown,
  } = usePageScroll(shapes, viewport, target);
  const scrolls = useMemo(() => [Gesture.Native(), Gesture.Native()] as const, []);
  const start = Math.max(0, inView.first - 1);

  const sheets = layout.frames.slice(start, inView.last + 2).map((frame, offset) => {
    const index = start + offset;
    return (
      <PageSheet
        key={pages[index]?.id}
        frame={frame}
        number={index + 1}
        imageId={pages[index]?.rendering?.imageId}
        marks={highlights.filter(({ page }) => page === index).map(({ box }) => box)}
      />
    );
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <ZoomGestures zoom={zoom} onZoom={zoomTo} alongside={scrolls}>
        <GestureDetector gesture={scrolls[0]} touchAction="manipulation">
          <ScrollView
            ref={across}
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            onScroll={handleScrollAcross}
            onContentSizeChange={restore}
          >
            <GestureDetector gesture={scrolls[1]} touchAction="manipulation">
              <ScrollView
                ref={down}
                nestedScrollEnabled
                tabIndex={0}
                scrollEventThrottle={16}
                onScroll={handleScrollDown}
                onContentSizeChange={restore}
                style={{ width: layout.width }}
                contentContainerStyle={{ height: layout.height }}
              >
                {sheets}
              </ScrollView>
            </GestureDetector>
          </ScrollView>
        </GestureDetector>
      </ZoomGestures>
      <ViewerControls
        page={inView.current + 1}
        pageCount={pages.length}
        zoom={zoom}
        onZoom={zoomTo}
      >
        {controls}
      </ViewerControls>
    </View>
  );
}
