import type { Widget, WidgetContent } from '../../platform/Widget';
import type { CalendarDate } from '../../types/calendar';
import type { Library } from '../../types/library';
import { coalesce } from '../../utils/coalesce';
import { deadlinesOf } from '../../utils/deadlines';
import type { ReadonlyStore } from '../../utils/store';
import type { Core } from '../core';
import { morningOf } from './mornings';
import { publicName } from './publicName';

// The widget moves down this list by itself while the app stays shut.
const MOST_UPCOMING = 200;

const LOCKED: WidgetContent = { appLocked: true, upcoming: [], overdueCount: 0 };

/** A drawer with a lock is left out even while it is open, since the widget outlasts that. */
function contentOf(
  library: Library,
  muted: ReadonlySet<string>,
  today: CalendarDate,
): WidgetContent {
  const documents = deadlinesOf(library).filter(({ id, locked }) => !locked && !muted.has(id));
  const upcoming = documents.filter(({ expiryDate }) => expiryDate >= today);
  return {
    appLocked: false,
    overdueCount: documents.length - upcoming.length,
    upcoming: upcoming.slice(0, MOST_UPCOMING).map((document) => ({
      id: document.id,
      name: publicName(document, library),
      expiryDate: document.expiryDate,
    })),
  };
}

/** Feeds the widget, now and whenever what it should show changes. */
export function keepWidgetCurrent(
  { library, settings, today, lifecycle, problems }: Core,
  muted: ReadonlyStore<ReadonlySet<string>>,
  widget: Widget,
): void {
  let lastShown = '';

  const update = coalesce(async () => {
    const date = today.getState();
    const content = settings.getState().appLock
      ? LOCKED
      : contentOf(library.whole.getState(), muted.getState(), date);
    // The instant stands for the day and the time zone, which the widget's midnights depend on.
    const showing = JSON.stringify([content, morningOf(date)]);
    if (showing !== lastShown) await widget.show(content);
    lastShown = showing;
  });

  const handleChange = () => problems.watch(update());
  for (const store of [library.whole, settings, muted, today]) store.subscribe(handleChange);
  lifecycle.onChange(handleChange);
  handleChange();
}
