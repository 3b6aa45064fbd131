import { range, sum } from '../../utils/collections';
import { takeWithin } from '../../wire/batches';
import {
  CHUNK_BYTES,
  chunkCountOf,
  chunkSizeAt,
  fileCost,
  KEY_EPOCH,
  MAX_BYTES_PER_CALL,
  MAX_CHUNKS_PER_CALL,
} from '../../wire/limits';
import type { Chunk, NeededFile } from '../../wire/values';
import type { Outgoing } from './recordCodec';
import type { Session } from './Session';

export interface LocalFile extends NeededFile {
  byteSize: number;
  read: (offset: number) => Promise<Uint8Array>;
}

/** `null` when this device does not have the file either. */
export async function findFile(
  { context: { media } }: Session,
  { overflow }: Outgoing,
  needed: NeededFile,
): Promise<LocalFile | null> {
  if (needed.fileId === overflow?.fileId) {
    const { bytes } = overflow;
    const read = (offset: number) => Promise.resolve(bytes.slice(offset, offset + CHUNK_BYTES));
    return { ...needed, byteSize: bytes.length, read };
  }
  const byteSize = await media.size(needed.fileId);
  if (byteSize === null) return null;
  return { ...needed, byteSize, read: (offset) => media.read(needed.fileId, offset, CHUNK_BYTES) };
}

/** A file whose upload has begun is paid for already. */
export const roomNeededBy = (files: LocalFile[]) =>
  sum(files.map(({ nextIndex, byteSize }) => (nextIndex === 0 ? fileCost(byteSize) : 0)));

/** A file that cannot be read is passed over. The server then refuses its record, and only that. */
async function sealChunk(session: Session, file: LocalFile, index: number): Promise<Chunk[]> {
  const header = { fileId: file.fileId, byteSize: file.byteSize, index, epoch: KEY_EPOCH };
  const plain = await file.read(index * CHUNK_BYTES).catch(() => null);
  if (plain?.length !== chunkSizeAt(file.byteSize, index)) return [];
  return [await session.vault.sealChunk(session.link().memberId, header, plain)];
}

/** Sends each file from where its upload stopped, with small files sharing a call. */
export async function uploadFiles(session: Session, files: LocalFile[]): Promise<void> {
  const { libraryId } = session.link();
  const waiting = files.flatMap((file) =>
    range(chunkCountOf(file.byteSize))
      .slice(file.nextIndex)
      .map((index) => ({ file, index })),
  );

  while (waiting.length > 0) {
    const next = takeWithin(
      waiting.slice(0, MAX_CHUNKS_PER_CALL),
      MAX_BYTES_PER_CALL,
      ({ file, index }) => chunkSizeAt(file.byteSize, index),
    );
    waiting.splice(0, next.length);
    const chunks: Chunk[] = [];
    for (const { file, index } of next) chunks.push(...(await sealChunk(session, file, index)));
    await session.call('uploadChunks', { libraryId, chunks });
  }
}
