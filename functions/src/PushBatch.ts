import { isPresent, sum, unique } from '../../src/utils/collections';
import { chunkCountOf, recordCost } from '../../src/wire/limits';
import type { Change, NeededFile, Outcome } from '../../src/wire/values';
import { objectionTo, resolveChange, type UnplacedRecord } from './resolveChange';
import type { FileRow, LibraryRow, RecordRow } from './store/layout';

/** What one change would do, worked out before any file is read. */
export interface Plan {
  records: UnplacedRecord[];
  growth: number;
  /** By how many records each file's use rises or falls. A plain edit touches none. */
  useChanges: Map<string, number>;
}

export function planChange(
  change: Change,
  stored: RecordRow | undefined,
  context: Parameters<typeof resolveChange>[2],
): Plan | Outcome {
  const objection = objectionTo(change, stored, context.ownerId);
  if (objection) return { result: objection };

  const { record, copy } = resolveChange(change, stored, context);
  // The copy goes first, so that no device lets go of files that the copy is about to name.
  const records = [copy, record].filter(isPresent);
  const uses = new Map(stored?.fileIds.map((fileId) => [fileId, -1]));
  for (const fileId of records.flatMap(({ fileIds }) => unique(fileIds))) {
    uses.set(fileId, (uses.get(fileId) ?? 0) + 1);
  }
  const cost = sum(records.map(({ version }) => recordCost(version)));
  return {
    records,
    growth: cost - (stored ? recordCost(stored.version) : 0),
    useChanges: new Map([...uses].filter(([, by]) => by !== 0)),
  };
}

/** Gathers the writes of one push. Each change is taken or turned down on its own. */
export class PushBatch {
  readonly records: RecordRow[] = [];
  readonly changedFiles = new Map<string, FileRow>();
  cursor: number;
  usedBytes: number;

  constructor(
    private readonly library: LibraryRow,
    private readonly storedFiles: ReadonlyMap<string, FileRow>,
    private readonly now: number,
  ) {
    this.cursor = library.cursor;
    this.usedBytes = library.usedBytes;
  }

  add({ records, growth, useChanges }: Plan): Outcome {
    const files = [...useChanges].flatMap(([fileId, by]) => (by > 0 ? this.needed(fileId) : []));
    if (files.length > 0) return { result: 'needs-files', files };
    if (growth > 0 && this.usedBytes + growth > this.library.allowanceBytes) {
      return { result: 'full' };
    }

    this.usedBytes += growth;
    useChanges.forEach((by, fileId) => this.countUse(fileId, by));
    for (const record of records) this.records.push({ ...record, position: ++this.cursor });
    return { result: records.length > 1 ? 'conflict' : 'stored' };
  }

  private needed(fileId: string): NeededFile[] {
    const file = this.storedFiles.get(fileId);
    const isWhole = file && file.nextIndex === chunkCountOf(file.byteSize);
    return isWhole ? [] : [{ fileId, nextIndex: file?.nextIndex ?? 0 }];
  }

  private countUse(fileId: string, by: number): void {
    const file = this.changedFiles.get(fileId) ?? this.storedFiles.get(fileId);
    if (!file) return;
    const useCount = file.useCount + by;
    this.changedFiles.set(fileId, { ...file, useCount, sweepAt: useCount > 0 ? null : this.now });
  }
}
