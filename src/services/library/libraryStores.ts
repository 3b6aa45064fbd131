import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MemberRepository } from '../../database/repositories/memberRepository';
import type { RecordRepository } from '../../database/repositories/recordRepository';
import type { Library } from '../../types/library';
import type { Settings } from '../../types/settings';
import { deriveStore, type ReadonlyStore } from '../../utils/store';
import { viewLibrary, withoutConcealed } from './viewLibrary';

export interface LibraryStores {
  /** What may be shown, searched or exported now. The only one that screens can reach. */
  visible: ReadonlyStore<Library>;
  /** Locked drawers too: for reminders, backup and sync. */
  whole: ReadonlyStore<Library>;
  /** People whose locked drawer is open. Never stored, so a restart shuts them all. */
  revealed: StoreApi<{ personIds: string[] }>;
}

export function createLibraryStores(
  records: RecordRepository,
  member: MemberRepository,
  settings: ReadonlyStore<Settings>,
): LibraryStores {
  const revealed = createStore(() => ({ personIds: new Array<string>() }));
  // As one string, so that a change to any other setting does not rebuild the library.
  const lockedIds = deriveStore([settings], ({ lockedPersonIds }) => lockedPersonIds.join());

  const whole = deriveStore(
    [records, member, lockedIds, revealed],
    (rows, { memberId }, locked, { personIds }) =>
      viewLibrary(rows.values(), memberId, {
        locked: new Set(locked.split(',')),
        revealed: new Set(personIds),
      }),
  );
  return { visible: deriveStore([whole], withoutConcealed), whole, revealed };
}
