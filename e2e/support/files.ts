import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { lookup } from 'mrmime';

import { typeset } from '../../dev/sample/typeset';

/** The shape that Playwright's file chooser takes too. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type FileSource = TestFile | Promise<TestFile>;

const PAPERS = path.join(__dirname, '../fixtures/papers');

/** A file of e2e/fixtures/papers by its name, or any other by its absolute path. */
export async function paperFile(name: string): Promise<TestFile> {
  return {
    name: path.basename(name),
    mimeType: lookup(name) ?? '',
    buffer: await readFile(path.resolve(PAPERS, name)),
  };
}

/** A PDF with a text layer, which needs no OCR, from one page's lines or a list of pages. */
export async function textPdf(name: string, content: string[] | string[][]): Promise<TestFile> {
  const pages = (content.every(Array.isArray) ? content : [content]) as string[][];
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await typeset(pages)) };
}
