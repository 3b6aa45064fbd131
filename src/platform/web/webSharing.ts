import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileLabel, ShareOutcome, StagedFile } from '../../types/sharing';
import { copyText } from '../shared/copyText';
import { type Sharing, STAGED_COPY_LIFETIME_MS } from '../Sharing';

type PieceKey = [stagedAt: number, id: string];

/** `null` when this browser will not open a share sheet for the data. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!navigator.canShare?.(data)) return null;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    // Also what a browser says when the tap that asked for it was too long ago.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

function staged({ name, mimeType }: FileLabel, parts: BlobPart[]): StagedFile {
  const file = new File(parts, name, { type: mimeType });
  return {
    name,
    mimeType,
    byteSize: file.size,
    shareable: navigator.canShare?.({ files: [file] }) ?? false,
    async share(text) {
      const outcome = await openShareSheet({ files: [file], text });
      if (outcome) return outcome;
      if (text) await copyText(text);
      download(file);
      return text ? 'downloadedAndCopied' : 'downloaded';
    },
    save() {
      download(file);
      return Promise.resolve('downloaded');
    },
  };
}

export function createWebSharing(): Sharing {
  // A blob that comes back from IndexedDB stays on disk, so a file made of them takes no memory.
  const pieces = createStore('paperkin-outgoing', 'pieces');

  async function pieceAt(key: PieceKey): Promise<Blob> {
    const piece = await get<Blob>(key, pieces);
    if (!piece) throw new Error('The browser dropped part of this file. Please make it again.');
    return piece;
  }

  async function clearOldPieces() {
    const cutOff = Date.now() - STAGED_COPY_LIFETIME_MS;
    const old = (await keys<PieceKey>(pieces)).filter(([stagedAt]) => stagedAt <= cutOff);
    await delMany(old, pieces);
  }

  // What one clearing cannot delete, the next one will.
  const clearLater = (delayMs: number) =>
    setTimeout(() => void Promise.allSettled([clearOldPieces()]), delayMs);
  clearLater(0);

  return {
    stage: ({ bytes, ...label }) =>
      Promise.resolve(staged(label, [bytes as Uint8Array<ArrayBuffer>])),

    async stageStream(label, write) {
      const written: PieceKey[] = [];
      try {
        await write((bytes) => {
          const key: PieceKey = [Date.now(), crypto.randomUUID()];
          written.push(key);
          return set(key, new Blob([bytes as Uint8Array<ArrayBuffer>]), pieces);
        });
      } catch (error) {
        await delMany(written, pieces);
        throw error;
      }
      clearLater(STAGED_COPY_LIFETIME_MS);
      return staged(label, await Promise.all(written.map(pieceAt)));
    },

    async shareText(text) {
      const outcome = await openShareSheet({ text });
      if (!outcome) await copyText(text);
      return outcome ?? 'copied';
    },

    copyText,
  };
}
