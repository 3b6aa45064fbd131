import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { BackupSource } from '../../platform/BackupFolders';
import type { Paper } from '../../types/copyJobs';
import { bytesToText } from '../../utils/bytes';
import type { Core } from '../core';
import { namedMediaIds } from '../library/purgeFiles';
import { findFileFaults } from './fileFaults';
import type { Entry } from './manifest';
import { mediaIdsIn, packSize, partIdsOf, readPack, unpack } from './packs';

export interface Brought {
  count: number;
  /** Every pack that was needed passed its checksum. */
  sound: boolean;
  /** The imported files are all here, whatever became of the pictures made from them. */
  hasOriginals: boolean;
}

/** What one restore takes out of a backup's packs, ahead of the records that will name it. */
export class RestoredFiles {
  /** By the document's id in the backup. */
  readonly texts = new Map<string, string>();
  private readonly written: string[] = [];

  constructor(
    private readonly core: Core,
    private readonly source: BackupSource,
  ) {}

  /** Repairs the version that is `here`, and adds what the backup's own needs if it `isComing`. */
  async bring(
    { record, textId, packs }: Entry,
    here: Paper | null,
    isComing: boolean,
  ): Promise<Brought> {
    const { crypto, media } = this.core;
    // Only a record that is already here may call a file of this device damaged.
    const lacking = new Set(here ? (await findFileFaults(this.core, here)).keys() : []);
    for (const id of isComing ? mediaIdsIn(record) : []) {
      if ((await media.size(id)) === null) lacking.add(id);
    }
    const lacked = lacking.size;
    const isWanted = (id: string) => lacking.has(id) || (isComing && id === textId);

    let sound = true;
    for (const pack of packs.filter((each) => partIdsOf([each]).some(isWanted))) {
      const whole = await readPack(this.source, crypto, pack.sha256);
      if (whole?.length !== packSize(pack)) {
        sound = false;
        continue;
      }
      for (const [id, bytes] of unpack(pack, whole)) {
        if (id === textId) this.texts.set(record.id, bytesToText(bytes));
        if (!lacking.delete(id)) continue;
        this.written.push(id);
        await media.put(id, bytes);
      }
    }
    const hasOriginals = !documentBodyOf(record)?.files.some(({ mediaId }) => lacking.has(mediaId));
    return { count: lacked - lacking.size, sound, hasOriginals };
  }

  /** What cannot be deleted here shows in the library check. */
  async dropUnused(): Promise<void> {
    const named = namedMediaIds(this.core);
    const unused = this.written.filter((id) => !named.has(id));
    await Promise.allSettled(unused.map((id) => this.core.media.delete(id)));
  }
}
