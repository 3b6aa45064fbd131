import {
  grayscale,
  type PDFDocument,
  PDFHexString,
  PDFName,
  type PDFPage,
  StandardFonts,
} from 'pdf-lib/cjs';

import { countOf } from '../../utils/format';
import { A4, type PdfWriter } from '../../utils/pdf/PdfWriter';
import { createLettering, type Lettering } from './lettering';

export interface Chapter {
  title: string;
  firstPage: PDFPage;
  /** Counted from 0, without the index. */
  start: number;
}

interface Row extends Chapter {
  number: number;
  lines: string[];
  top: number;
  bottom: number;
}

const MARGIN = 56;
const RIGHT = A4.width - MARGIN;
const TITLE_LEFT = MARGIN + 32;
const TITLE_WIDTH = RIGHT - TITLE_LEFT - 44;
const HEADING_BASELINE = A4.height - MARGIN - 20;
const ROWS_TOP = HEADING_BASELINE - 34;
const TEXT_SIZE = 11;
const LINE_HEIGHT = 17;
const ROW_PADDING = 6;
const QUIET = { size: 10, color: grayscale(0.35) };

const destinationOf = ({ firstPage }: Chapter) => [firstPage.ref, 'Fit'];

function paginate(chapters: Chapter[], lettering: Lettering): Row[][] {
  const sheets: Row[][] = [];
  let top = 0;
  chapters.forEach((chapter, index) => {
    const lines = lettering.wrap(chapter.title, TITLE_WIDTH);
    const height = lines.length * LINE_HEIGHT + 2 * ROW_PADDING;
    if (top - height < MARGIN) {
      sheets.push([]);
      top = ROWS_TOP;
    }
    sheets.at(-1)?.push({ ...chapter, number: index + 1, lines, top, bottom: top - height });
    top -= height;
  });
  return sheets;
}

const rule = (page: PDFPage, y: number, grey: number) =>
  page.drawLine({
    start: { x: MARGIN, y },
    end: { x: RIGHT, y },
    thickness: 0.5,
    color: grayscale(grey),
  });

async function writeRow(page: PDFPage, row: Row, pageNumber: number, lettering: Lettering) {
  const y = row.top - ROW_PADDING - TEXT_SIZE - 1;
  await lettering.write(page, `${row.number}.`, { x: MARGIN, y });
  for (const [index, line] of row.lines.entries()) {
    await lettering.write(page, line, { x: TITLE_LEFT, y: y - index * LINE_HEIGHT });
  }
  await lettering.write(page, `${pageNumber}`, {
    x: RIGHT - lettering.widthOf(`${pageNumber}`),
    y,
  });
  rule(page, row.bottom, 0.85);

  const { context } = page.doc;
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [MARGIN, row.bottom, RIGHT, row.top],
    Border: [0, 0, 0],
    Dest: destinationOf(row),
  });
  page.node.addAnnot(context.register(link));
}

/** Puts in front of the chapters as many index pages as they need. Each row is a link. */
export async function insertIndex(writer: PdfWriter, chapters: Chapter[]): Promise<void> {
  const { document } = writer;
  const regular = await document.embedFont(StandardFonts.Helvetica);
  const bold = await document.embedFont(StandardFonts.HelveticaBold);
  const lettering = createLettering(writer, regular, TEXT_SIZE);
  const sheets = paginate(chapters, lettering);

  for (const [index, rows] of sheets.entries()) {
    const page = document.insertPage(index, [A4.width, A4.height]);
    const caption = { ...QUIET, font: regular, y: ROWS_TOP + 8 };
    page.drawText(index === 0 ? 'Index' : 'Index, continued', {
      x: MARGIN,
      y: HEADING_BASELINE,
      size: 22,
      font: bold,
    });
    page.drawText(countOf(chapters.length, 'document'), { ...caption, x: MARGIN });
    page.drawText('Page', { ...caption, x: RIGHT - regular.widthOfTextAtSize('Page', QUIET.size) });
    rule(page, ROWS_TOP, 0.35);
    for (const row of rows) await writeRow(page, row, sheets.length + row.start + 1, lettering);
  }
}

export function addBookmarks({ context, catalog }: PDFDocument, chapters: Chapter[]): void {
  const root = context.nextRef();
  const marks = chapters.map((chapter) => ({ chapter, ref: context.nextRef() }));
  marks.forEach(({ chapter, ref }, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(chapter.title),
      Parent: root,
      Prev: marks[index - 1]?.ref,
      Next: marks[index + 1]?.ref,
      Dest: destinationOf(chapter),
    });
    context.assign(ref, bookmark);
  });
  const outline = {
    Type: 'Outlines',
    First: marks[0]?.ref,
    Last: marks.at(-1)?.ref,
    Count: marks.length,
  };
  context.assign(root, context.obj(outline));
  catalog.set(PDFName.of('Outlines'), root);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}
