import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Intake } from '../../platform/Intake';
import type { Arrival, DraftPurpose, IncomingFile } from '../../types/draft';
import type { Progress } from '../../types/work';
import { unique } from '../../utils/collections';
import { isCancelled, messageOf } from '../../utils/errors';
import { assertWithinSizeLimit } from '../../utils/sizeLimit';
import type { Core } from '../core';
import type { DraftService, DraftStart } from '../drafts/draftService';

/** Where picked files go: with a `draftId`, into that draft. */
export interface Destination {
  purpose: DraftPurpose;
  draftId?: string;
}

interface IntakeState {
  progress: Progress | null;
  /** Kept until a screen has dealt with each, so one that came under a lock is not missed. */
  arrivals: Arrival[];
}

/** Turns incoming files into stored drafts at once, before any question is asked. */
export function createIntakeService(core: Core, intake: Intake, drafts: DraftService) {
  const state = createStore<IntakeState>(() => ({ progress: null, arrivals: [] }));
  const batches = new Mutex();
  let stop = new AbortController();

  async function storeBatch(
    files: IncomingFile[],
    startOf: () => DraftStart,
    earlierIds: string[],
  ) {
    stop = new AbortController();
    const draftIds = [...earlierIds];
    const refused = new Map<IncomingFile, string>();

    for (const [done, file] of files.entries()) {
      if (stop.signal.aborted) break;
      state.setState({ progress: { done, total: files.length } });
      const start = startOf();
      const isNew = !core.drafts.getState().has(start.id);
      try {
        assertWithinSizeLimit(file.byteSize, intake.maxFileBytes);
        await drafts.addFile(start, file, stop.signal);
        if (isNew) draftIds.push(start.id);
      } catch (error) {
        if (!isCancelled(error)) refused.set(file, messageOf(error));
      }
    }

    const arrival: Arrival = {
      draftIds: unique(draftIds),
      refusals: [...refused].map(([{ name }, reason]) => ({ name, reason })),
      retry: () => batches.runExclusive(() => storeBatch([...refused.keys()], startOf, draftIds)),
    };
    state.setState(({ arrivals }) => ({ progress: null, arrivals: [...arrivals, arrival] }));
  }

  async function receive(files: IncomingFile[], { purpose, draftId }: Destination): Promise<void> {
    if (files.length === 0) return;
    const isPile = files.length > 1 && !draftId && purpose.type === 'new';
    const single: DraftStart = { id: draftId ?? drafts.newId(), purpose, stage: 'pages' };
    const startOf = (): DraftStart =>
      isPile ? { id: drafts.newId(), purpose, stage: 'inbox' } : single;
    await batches.runExclusive(() => storeBatch(files, startOf, []));
  }

  intake.onArrival((files) => receive(files, { purpose: { type: 'new' } }));

  return {
    state,
    onDrag: (listener: (isOver: boolean) => void) => intake.onDrag(listener),

    async pick(source: 'files' | 'photos', destination: Destination): Promise<void> {
      const files = await (source === 'files' ? intake.pickFiles() : intake.pickPhotos());
      await receive(files, destination);
    },

    /** Files that are already stored stay. */
    cancel: () => stop.abort(),

    dismiss: (arrival: Arrival) =>
      state.setState(({ arrivals }) => ({ arrivals: arrivals.filter((each) => each !== arrival) })),
  };
}
