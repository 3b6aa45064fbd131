import { PDFDocument } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { UNTOUCHED } from '../../src/constants/pages';
import { jsonToBytes } from '../../src/utils/bytes';
import { range } from '../../src/utils/collections';
import { concatenate } from '../../src/utils/concatenate';
import { addDocument } from '../support/records';
import { sha256 } from '../support/testCore';

let pictureCount = 0;

/** A real JPEG, unlike every other that this gives. */
export async function newJpeg() {
  const create = { width: 8, height: 9 + pictureCount++, channels: 3, background: 'white' };
  return new Uint8Array(await sharp({ create }).jpeg().toBuffer());
}

export async function newPdf(pageCount, words = 'page') {
  const pdf = await PDFDocument.create();
  for (const index of range(pageCount))
    pdf.addPage([100 + index, 200]).drawText(`${words} ${index}`);
  return pdf.save();
}

export async function keep(core, bytes) {
  const id = core.crypto.newId();
  await core.media.put(id, bytes);
  return id;
}

export async function newPage(core, fileId, sourceIndex = 0) {
  const words = [{ text: 'नमस्ते', box: { x: 1, y: 1, width: 5, height: 1 }, confidence: 1 }];
  return {
    id: core.crypto.newId(),
    fileId,
    sourceIndex,
    recipe: UNTOUCHED,
    framedByUser: false,
    wordsId: await keep(core, jsonToBytes({ width: 8, height: 10, words, source: 'ocr', turn: 0 })),
    rendering: {
      imageId: await keep(core, await newJpeg()),
      thumbnailId: await keep(core, await newJpeg()),
      ...{ width: 8, height: 10, byteSize: 600, fingerprint: fileId },
    },
  };
}

export async function newFile(core, format, bytes, facts = {}) {
  const mediaId = await keep(core, bytes);
  const known = { name: `paper.${format}`, byteSize: bytes.length, sha256: sha256(bytes) };
  return { mediaId, format, ...known, pageCount: 1, lock: 'none', unlockedId: null, ...facts };
}

export async function addFiles(core, files, body = {}) {
  const pages = [];
  for (const { mediaId, pageCount } of files) {
    for (const index of range(pageCount)) pages.push(await newPage(core, mediaId, index));
  }
  return addDocument(core, { files, pages, ...body });
}

export async function addScan(core, body = {}, pageCount = 1) {
  const photos = range(pageCount).map(async () => newFile(core, 'jpeg', await newJpeg()));
  return addFiles(core, await Promise.all(photos), body);
}

export const addPdf = async (core, body = {}, pageCount = 2) =>
  addFiles(
    core,
    [await newFile(core, 'pdf', await newPdf(pageCount, core.crypto.newId()), { pageCount })],
    body,
  );

export const documentOf = (core, id) => core.library.whole.getState().document(id);

/** Keeps what is staged, as `{ name, mimeType, bytes }`. */
export function recordingSharing() {
  const files = [];
  const stage = async (file) => {
    files.push(file);
    return {
      ...file,
      byteSize: file.bytes.length,
      share: async () => 'shared',
      save: async () => 'saved',
    };
  };
  async function stageStream(label, write) {
    const pieces = [];
    await write(async (bytes) => void pieces.push(bytes));
    return stage({ ...label, bytes: concatenate(pieces) });
  }
  return { files, stage, stageStream };
}
