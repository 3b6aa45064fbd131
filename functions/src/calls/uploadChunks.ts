import { isPresent, sum, unique } from '../../../src/utils/collections';
import {
  chunkCountOf,
  chunkSizeAt,
  fileCost,
  MAX_BYTES_PER_CALL,
  SEAL_OVERHEAD,
} from '../../../src/wire/limits';
import { CloudError } from '../../../src/wire/refusals';
import type { Chunk } from '../../../src/wire/values';
import type { Handler } from '../Handler';
import { requireMember } from '../membership';
import { type FileRow, libraryPaths } from '../store/layout';

/** How long an upload that no record names yet is kept. */
const UNCLAIMED_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function checkSizes(chunks: Chunk[]): void {
  const isExact = ({ byteSize, index, data }: Chunk) =>
    index < chunkCountOf(byteSize) &&
    Buffer.byteLength(data, 'base64') === chunkSizeAt(byteSize, index) + SEAL_OVERHEAD;
  if (!chunks.every(isExact)) {
    throw new CloudError('invalid', 'A part of a file does not have the size that it states.');
  }
  if (sum(chunks.map(({ byteSize, index }) => chunkSizeAt(byteSize, index))) > MAX_BYTES_PER_CALL) {
    throw new CloudError('invalid', 'Too much was sent in one upload.');
  }
}

export const uploadChunks: Handler<'uploadChunks'> = async (
  { libraryId, chunks },
  { store, deviceId, now },
) => {
  checkSizes(chunks);
  const paths = libraryPaths(libraryId);
  const sweepAt = now + UNCLAIMED_LIFETIME_MS;

  return store.transact(async (transaction) => {
    const { library, device } = await requireMember(transaction, libraryId, deviceId);
    const ownerId = device.memberId;
    const fileIds = unique(chunks.map(({ fileId }) => fileId));
    const rows = await transaction.getAll(fileIds.map((fileId) => paths.file({ ownerId, fileId })));
    const stored = new Map(rows.filter(isPresent).map((file) => [file.fileId, file]));

    const grown = new Map<string, FileRow>();
    for (const { fileId, byteSize, index, epoch, data } of chunks) {
      const former = grown.get(fileId) ?? stored.get(fileId);
      // A repeated or late chunk changes nothing, so a whole file can never be rewritten.
      if (index !== (former?.nextIndex ?? 0) || (former && former.byteSize !== byteSize)) continue;
      const file = { ownerId, fileId, byteSize, nextIndex: index + 1, useCount: 0, sweepAt };
      grown.set(fileId, file);
      transaction.set(paths.chunk(file, index), { epoch, data: Buffer.from(data, 'base64') });
    }

    // A file is charged in full with its first chunk, so one that starts can always finish.
    const started = [...grown.values()].filter(({ fileId }) => !stored.has(fileId));
    const usedBytes = library.usedBytes + sum(started.map(({ byteSize }) => fileCost(byteSize)));
    if (started.length > 0) {
      if (usedBytes > library.allowanceBytes) {
        throw new CloudError('full', 'The cloud copy of your library is full.');
      }
      transaction.set(paths.library, { ...library, usedBytes });
    }
    grown.forEach((file) => transaction.set(paths.file(file), file));
    return null;
  });
};
