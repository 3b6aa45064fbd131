import { degrees, type PDFPage } from 'pdf-lib/cjs';

import type { Paper } from '../../types/copyJobs';
import type { PageText } from '../../types/page';
import type { Page } from '../../types/records';
import { bytesToJson } from '../bytes';
import { copyPdfPages } from './copyPdfPages';
import { PdfWriter } from './PdfWriter';

type ReadMedia = (mediaId: string) => Promise<Uint8Array>;

const isOnlyTurned = ({ recipe }: Page) => recipe.crop === null && recipe.filter === 'original';

export const wordsOf = async ({ wordsId }: Page, read: ReadMedia) =>
  wordsId ? (bytesToJson(await read(wordsId)) as PageText) : null;

/** The pages that can keep their own text and sharpness, by page id. */
async function takePdfPages(writer: PdfWriter, { files, pages }: Paper, read: ReadMedia) {
  const taken = new Map<string, PDFPage>();
  for (const { format, mediaId, unlockedId, pageCount } of files) {
    const wanted = pages.filter((page) => page.fileId === mediaId && isOnlyTurned(page));
    if (format !== 'pdf' || wanted.length === 0) continue;
    const file = { bytes: await read(unlockedId ?? mediaId), pageCount };
    const indices = wanted.map(({ sourceIndex }) => sourceIndex);
    const copies = await copyPdfPages(writer.document, file, indices);
    for (const { id, sourceIndex, recipe } of wanted) {
      const copy = copies.get(sourceIndex);
      copy?.setRotation(degrees((copy.getRotation().angle + recipe.rotation) % 360));
      if (copy) taken.set(id, copy);
    }
  }
  return taken;
}

/** Appends a document from its stored files alone. A scanned page gets its words, unseen. */
export async function addPaper(
  writer: PdfWriter,
  paper: Paper,
  read: ReadMedia,
  afterPage?: () => Promise<void>,
): Promise<void> {
  const pdfPages = await takePdfPages(writer, paper, read);
  for (const page of paper.pages) {
    const pdfPage = pdfPages.get(page.id);
    if (pdfPage) writer.document.addPage(pdfPage);
    else await writer.addPicturePage(await read(page.rendering.imageId), await wordsOf(page, read));
    await afterPage?.();
  }
}

export async function paperAsPdf(paper: Paper, read: ReadMedia): Promise<Uint8Array> {
  const writer = await PdfWriter.create();
  await addPaper(writer, paper, read);
  return writer.save();
}
