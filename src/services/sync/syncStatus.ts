import type { Link } from '../../database/repositories/syncRepository';
import type { SyncPhase, SyncStatus } from '../../types/sync';
import { countOf } from '../../utils/format';
import { deriveStore, type ReadonlyStore } from '../../utils/store';
import type { PushResult } from './pushRecords';
import type { SyncContext } from './SyncContext';
import type { LoopState } from './syncLoop';

function describeTrouble(refusals: PushResult[], unreadableCount: number, missingCount: number) {
  const unsent = `${countOf(refusals.length, 'change')} could not be sent`;
  if (refusals.includes('full')) {
    return `The cloud copy is full, so ${unsent}. Empty the Recycle Bin to make room.`;
  }
  if (refusals.includes('too-large')) return `A document is too large to sync, so ${unsent}.`;
  if (refusals.includes('needs-files')) {
    return `A file on this device cannot be read, so ${unsent}. Check your library in Settings.`;
  }
  if (unreadableCount > 0) {
    const items = countOf(unreadableCount, 'item');
    return `${items} from the cloud could not be read. Nothing here was harmed. Updating Paperkin may help.`;
  }
  if (missingCount > 0) {
    const documents = countOf(missingCount, 'document');
    return `The cloud has no sound copy of some pages of ${documents}. Restore from a backup, or add them again.`;
  }
  return refusals.length > 0 ? `${unsent}. Paperkin will try again.` : null;
}

function restingPhase(link: Link | null, syncEnabled: boolean): SyncPhase | null {
  if (!link) return 'off';
  if (link.stage === 'shut-out') return 'shut-out';
  return syncEnabled ? null : 'paused';
}

/** `synced` needs an empty queue, every file here, and a whole sync since the app started. */
export function deriveStatus(
  context: SyncContext,
  loop: ReadonlyStore<LoopState>,
): ReadonlyStore<SyncStatus> {
  return deriveStore(
    [context.link, context.settings, context.outbox, context.downloads, loop],
    (link, { syncEnabled }, outbox, downloads, { checkedAt, failure, refused }): SyncStatus => {
      const resting = context.platform.cloud ? restingPhase(link, syncEnabled) : 'unavailable';
      const refusals = [...refused].flatMap(([id, result]) => (outbox.has(id) ? result : []));
      const missingCount = [...downloads.values()].filter((each) => each === 'missing').length;
      const isStuck = (id: string) => refused.has(id) || link?.unreadableIds.includes(id);
      const sendingCount = [...outbox.keys()].filter((id) => !isStuck(id)).length;
      const downloadingCount = downloads.size - missingCount;
      const status = { sendingCount, downloadingCount, checkedAt, problem: null };

      if (resting) return { ...status, phase: resting };
      if (failure) return { ...status, phase: 'waiting', problem: failure };
      if (checkedAt === null || sendingCount + downloadingCount > 0) {
        return { ...status, phase: 'syncing' };
      }
      const problem = describeTrouble(refusals, link?.unreadableIds.length ?? 0, missingCount);
      return { ...status, phase: problem ? 'attention' : 'synced', problem };
    },
  );
}
