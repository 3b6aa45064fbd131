import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { createStore } from 'zustand/vanilla';

import { dateOf } from '../../utils/calendar';
import { nextChange } from '../../utils/store';
import type { Widget, WidgetContent } from '../Widget';
import { drawAndroidWidget } from './drawAndroidWidget';
import { WIDGET_NAME, widgetFace } from './widgetFace';

const drawToday = (content: WidgetContent) =>
  drawAndroidWidget(widgetFace(content, dateOf(Date.now())));

/** Android's widget. The system asks for it every half hour, and starts the app unseen to do so. */
export function createPhoneWidget(): Widget {
  const latest = createStore<{ content: WidgetContent | null }>(() => ({ content: null }));

  registerWidgetTaskHandler(async ({ renderWidget }) => {
    // After such a start, the library is still opening.
    if (!latest.getState().content) await nextChange(latest);
    const { content } = latest.getState();
    if (content) renderWidget(drawToday(content));
  });

  return {
    show(content) {
      latest.setState({ content });
      return requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: () => drawToday(content),
      });
    },
  };
}
