import { createStore } from 'zustand/vanilla';

import type { Instant } from '../../types/calendar';
import type { Unsubscribe } from '../../types/work';
import { coalesce } from '../../utils/coalesce';
import { isCancelled, messageOf } from '../../utils/errors';
import { deriveStore } from '../../utils/store';
import { exchange } from './exchange';
import type { PushResult } from './pushRecords';
import { withSession } from './Session';
import type { SyncContext } from './SyncContext';

/** Lets a burst of edits share one push. */
const AFTER_EDIT_MS = 500;
const FIRST_RETRY_MS = 2_000;
const FIRST_POLL_MS = 10_000;
const LONGEST_WAIT_MS = 300_000;

/** How the last attempt in this tab went. */
export interface LoopState {
  checkedAt: Instant | null;
  failure: string | null;
  refused: ReadonlyMap<string, PushResult>;
}

const NOT_TRIED: LoopState = { checkedAt: null, failure: null, refused: new Map() };

const doubled = (firstMs: number, times: number) => Math.min(LONGEST_WAIT_MS, firstMs * 2 ** times);

/** Decides when to sync: soon after an edit, and ever more seldom after failures or quiet polls. */
export function startSyncLoop(context: SyncContext) {
  const { clock, tabs, lifecycle, link, settings, records, outbox, platform } = context;
  const state = createStore(() => NOT_TRIED);
  /** Set while there is a library to sync with, and different for each. */
  const activeWriter = deriveStore([link, settings], (current, { syncEnabled }) =>
    platform.cloud && syncEnabled && current?.stage !== 'shut-out' ? current?.writerId : undefined,
  );
  const isOn = () => activeWriter.getState() !== undefined;

  let failures = 0;
  let quietPolls = 0;
  let inBackground = false;
  let cancelTimer: Unsubscribe | undefined;

  function runAfter(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, () => void run());
  }

  const hasUnsent = () =>
    [...outbox.getState().keys()].some((id) => !state.getState().refused.has(id));

  const run = coalesce(async () => {
    cancelTimer?.();
    if (!isOn()) return;
    const cursor = link.getState()?.cursor;
    try {
      const refused = await tabs.exclusive('sync', () => withSession(context, isOn, exchange));
      state.setState({ checkedAt: clock.now(), failure: null, refused });
      failures = 0;
      quietPolls = link.getState()?.cursor === cursor ? quietPolls + 1 : 0;
      if (hasUnsent()) runAfter(doubled(AFTER_EDIT_MS, quietPolls));
      else if (!inBackground) runAfter(doubled(FIRST_POLL_MS, quietPolls));
    } catch (error) {
      if (isCancelled(error)) return;
      state.setState({ failure: messageOf(error) });
      // Spread out, so that devices do not all come back at once after an outage.
      runAfter(doubled(FIRST_RETRY_MS, failures++) * (1 - Math.random() / 4));
    }
  });

  function wake(): Promise<void> {
    failures = quietPolls = 0;
    return run();
  }

  activeWriter.subscribe(() => {
    state.setState(NOT_TRIED);
    void wake();
  });
  // A cursor that moves is proof that the cloud is in reach again, long before a big sync ends.
  deriveStore([link], (current) => current?.cursor).subscribe(() =>
    state.setState({ failure: null }),
  );
  records.subscribe(() => {
    if (isOn() && failures === 0 && outbox.getState().size > 0) runAfter(AFTER_EDIT_MS);
  });
  lifecycle.onChange((presence) => {
    inBackground = presence === 'background';
    if (presence === 'active') void wake();
  });
  platform.onOnline?.(() => void wake());
  if (isOn()) runAfter(AFTER_EDIT_MS);

  return { state, wake };
}
