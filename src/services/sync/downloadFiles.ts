import { concatBytes } from '@noble/hashes/utils.js';

import { range } from '../../utils/collections';
import { chunkCountOf, MAX_CHUNKS_PER_CALL } from '../../wire/limits';
import type { Chunk } from '../../wire/values';
import type { Session } from './Session';
import { unlessUnreadable } from './Vault';

export interface CloudFile {
  ownerId: string;
  fileId: string;
}

type Wanted = CloudFile & { index: number };

/** A file's size, and so its number of chunks, is known only from its first chunk. */
function chunksWanted({ context }: Session, file: CloudFile): Wanted[] {
  const { byteSize, parts } = context.partialFiles.get(file.fileId) ?? { byteSize: 0, parts: [] };
  return range(chunkCountOf(byteSize))
    .slice(parts.length)
    .map((index) => ({ ...file, index }));
}

async function addChunk(
  { context: { partialFiles }, vault }: Session,
  { ownerId, fileId, index }: Wanted,
  chunk: Chunk | null | undefined,
): Promise<Uint8Array | 'unfinished' | 'unavailable'> {
  const earlier = partialFiles.get(fileId);
  partialFiles.delete(fileId);
  if (!chunk) return 'unavailable';

  // Opened as the chunk that was asked for, whatever the server says that it is.
  const byteSize = earlier?.byteSize ?? chunk.byteSize;
  const asked = { ...chunk, fileId, index, byteSize };
  const part = await unlessUnreadable(vault.openChunk(ownerId, asked));
  if (!part) return 'unavailable';

  const parts = [...(earlier?.parts ?? []), part];
  if (parts.length === chunkCountOf(byteSize)) return concatBytes(...parts);
  partialFiles.set(fileId, { byteSize, parts });
  return 'unfinished';
}

/** Hands over each file that comes down whole, and passes over any that is absent or damaged. */
export async function downloadFiles(
  session: Session,
  files: CloudFile[],
  onFile: (fileId: string, bytes: Uint8Array) => unknown,
): Promise<void> {
  const { libraryId } = session.link();
  const waiting = new Map(files.map((file) => [file.fileId, file]));

  while (waiting.size > 0) {
    const wanted = [...waiting.values()]
      .flatMap((file) => chunksWanted(session, file))
      .slice(0, MAX_CHUNKS_PER_CALL);
    const chunks = await session.call('downloadChunks', { libraryId, wanted });

    for (const [at, asked] of wanted.slice(0, Math.max(1, chunks.length)).entries()) {
      if (!waiting.has(asked.fileId)) continue;
      const result = await addChunk(session, asked, chunks[at]);
      if (result !== 'unfinished') waiting.delete(asked.fileId);
      if (typeof result !== 'string') await onFile(asked.fileId, result);
    }
  }
}

export async function downloadFile(session: Session, file: CloudFile): Promise<Uint8Array | null> {
  let content = null;
  await downloadFiles(session, [file], (_, bytes) => (content = bytes));
  return content;
}
