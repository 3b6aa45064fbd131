import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import type { Box, Point, Size } from '../types/geometry';
import { centreOf } from '../utils/boxes';
import { clamp } from '../utils/numbers';
import { followPoint, layOutPages, PAGE_GAP, pagesInView } from '../utils/pageLayout';

export const MAX_ZOOM = 5;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** A page to bring into view, or a box on it in fractions of the page. */
export interface PageTarget {
  page: number;
  box?: Box;
}

const ORIGIN: Point = { x: 0, y: 0 };

/** Scroll and zoom of a stack of pages. A zoom or a resize keeps the reader's place. */
export function usePageScroll(shapes: (Size | null)[], viewport: Size, target: PageTarget | null) {
  const [zoom, setZoom] = useState(1);
  const layout = useMemo(() => layOutPages(shapes, viewport, zoom), [shapes, viewport, zoom]);
  const [inView, setInView] = useState(() => pagesInView(layout, 0, viewport.height));
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const place = useRef({ layout, offset: ORIGIN, focus: ORIGIN });

  function follow(change: Partial<Point>) {
    place.current.offset = { ...place.current.offset, ...change };
    const next = pagesInView(layout, place.current.offset.y, viewport.height);
    setInView((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
  }

  function restore() {
    const { x, y } = place.current.offset;
    across.current?.scrollTo({ x, animated: false });
    down.current?.scrollTo({ y, animated: false });
  }

  /** Puts a point of the pages under a point of the viewport. */
  function align(point: Point, under: Point) {
    follow({
      x: clamp(point.x - under.x, 0, Math.max(0, layout.width - viewport.width)),
      y: clamp(point.y - under.y, 0, Math.max(0, layout.height - viewport.height)),
    });
    restore();
  }

  const middle = centreOf({ ...ORIGIN, ...viewport });

  const keepPlace = useEffectEvent(() => {
    const { layout: before, offset, focus } = place.current;
    place.current = { layout, offset, focus: ORIGIN };
    if (before.width === layout.width && before.height === layout.height) return follow({});
    align(followPoint({ x: offset.x + focus.x, y: offset.y + focus.y }, before, layout), focus);
  });
  useLayoutEffect(() => keepPlace(), [layout]);

  const reveal = useEffectEvent(() => {
    const frame = target && layout.frames[target.page];
    if (!frame) return;
    if (!target.box) return align({ x: 0, y: frame.y - PAGE_GAP }, ORIGIN);
    const { x, y } = centreOf(target.box);
    align({ x: frame.x + x * frame.width, y: frame.y + y * frame.height }, middle);
  });
  const targetKey = JSON.stringify(target);
  useEffect(() => reveal(), [targetKey]);

  return {
    ...{ layout, inView, zoom, across, down, restore },
    handleScrollAcross: ({ nativeEvent }: ScrollEvent) =>
      follow({ x: nativeEvent.contentOffset.x }),
    handleScrollDown: ({ nativeEvent }: ScrollEvent) => follow({ y: nativeEvent.contentOffset.y }),
    zoomTo: (wanted: number, focus = middle) => {
      const next = clamp(wanted, 1, MAX_ZOOM);
      if (next !== zoom) place.current.focus = focus;
      setZoom(next);
    },
  };
}
