import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { lookup } from 'mrmime';
import { PageSizes, PDFDocument, type PDFFont, type PDFPage, StandardFonts } from 'pdf-lib/cjs';

/** The shape that Playwright's file chooser takes too. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type FileSource = TestFile | Promise<TestFile>;

const PAPERS = path.join(__dirname, '../fixtures/papers');
const MARGIN = 56;
const COLUMN_WIDTH = 170;
const LINE_HEIGHT = 24;

/** A file of e2e/fixtures/papers by its name, or any other by its absolute path. */
export async function paperFile(name: string): Promise<TestFile> {
  return {
    name: path.basename(name),
    mimeType: lookup(name) ?? '',
    buffer: await readFile(path.resolve(PAPERS, name)),
  };
}

/**
 * An A4 PDF with a text layer, from one page's lines or a list of pages. A page's first line is its
 * heading, and a tab starts a new column. The same text always gives the same bytes.
 */
export async function textPdf(name: string, content: string[] | string[][]): Promise<TestFile> {
  const pages = content.every(Array.isArray) ? content : [content];
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const lines of pages) drawLines(pdf.addPage(PageSizes.A4), lines as string[], font);
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

function drawLines(page: PDFPage, lines: string[], font: PDFFont) {
  lines.forEach((line, row) => {
    const y = page.getHeight() - MARGIN - row * LINE_HEIGHT;
    const size = row === 0 ? 16 : 11;
    line.split('\t').forEach((cell, column) => {
      page.drawText(cell, { x: MARGIN + column * COLUMN_WIDTH, y, size, font });
    });
  });
}
