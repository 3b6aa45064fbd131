import { parseISO } from 'date-fns/parseISO';
import { createWidget } from 'expo-widgets';

import { dateOf } from '../../utils/calendar';
import { range } from '../../utils/collections';
import { shiftDate } from '../../utils/deadlines';
import type { Widget, WidgetContent } from '../Widget';
import { IosWidgetView } from './IosWidgetView';
import { WIDGET_NAME, WIDGET_PALETTES, type WidgetFace, widgetFace } from './widgetFace';

const TIMELINE_DAYS = 90;

/** The last entry stays up until the app runs again, so it holds nothing that goes stale. */
const timeless = (face: WidgetFace): WidgetFace => ({
  ...face,
  overdue: '',
  rows: face.rows.map((row) => ({ ...row, countdown: '' })),
});

/** The extension only replays what it was given, so it gets an entry for every midnight. */
function timelineOf(content: WidgetContent) {
  const today = dateOf(Date.now());
  return range(TIMELINE_DAYS + 1).map((offset) => {
    const day = shiftDate(today, offset);
    const face = widgetFace(content, day);
    return {
      date: parseISO(day),
      props: { face: offset < TIMELINE_DAYS ? face : timeless(face), palettes: WIDGET_PALETTES },
    };
  });
}

export function createPhoneWidget(): Widget {
  const widget = createWidget(WIDGET_NAME, IosWidgetView);
  return {
    show(content) {
      widget.updateTimeline(timelineOf(content));
      return Promise.resolve();
    },
  };
}
