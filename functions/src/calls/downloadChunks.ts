import { takeWithin } from '../../../src/wire/batches';
import { chunkSizeAt, MAX_BYTES_PER_CALL } from '../../../src/wire/limits';
import type { Handler } from '../Handler';
import { requireMember } from '../membership';
import { libraryPaths } from '../store/layout';

export const downloadChunks: Handler<'downloadChunks'> = async (
  { libraryId, wanted },
  { store, deviceId },
) => {
  const paths = libraryPaths(libraryId);
  await requireMember(store, libraryId, deviceId);

  const files = await store.getAll(wanted.map(paths.file));
  const sized = wanted.map((chunk, at) => ({ ...chunk, byteSize: files[at]?.byteSize ?? 0 }));
  const fitting = takeWithin(sized, MAX_BYTES_PER_CALL, ({ byteSize, index }) =>
    Math.max(0, chunkSizeAt(byteSize, index)),
  );
  const rows = await store.getAll(fitting.map((chunk) => paths.chunk(chunk, chunk.index)));

  return fitting.map(({ fileId, byteSize, index }, at) => {
    const row = rows[at];
    if (!row) return null;
    const data = Buffer.from(row.data).toString('base64');
    return { fileId, byteSize, index, epoch: row.epoch, data };
  });
};
