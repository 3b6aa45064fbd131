import {
  beginText,
  endText,
  PageSizes,
  PDFDocument,
  type PDFPage,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from 'pdf-lib/cjs';

import type { Box, Point, Size } from '../../types/geometry';
import type { PageText, Word } from '../../types/page';
import { shownBox } from '../boxes';
import { embedInvisibleFont, encodeInvisible, GLYPH_WIDTH } from './invisibleFont';

export const A4: Size = { width: PageSizes.A4[0], height: PageSizes.A4[1] };

export function scaledToFit({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

const sheetFor = (picture: Size) =>
  scaledToFit(
    picture,
    picture.width > picture.height ? { width: A4.height, height: A4.width } : A4,
  );

const rounded = (value: number) => Math.round(value * 10) / 10;

/** Stretches a word's glyphs over its box, whichever way the page is turned. */
function placeWord({ text, box }: Word, page: PageText, area: Box) {
  const onSheet = (x: number, y: number): Point => {
    const shown = shownBox(page, { x, y, width: 0, height: 0 });
    return { x: area.x + shown.x * area.width, y: area.y + (1 - shown.y) * area.height };
  };
  const start = onSheet(box.x, box.y + box.height);
  const end = onSheet(box.x + box.width, box.y + box.height);
  const top = onSheet(box.x, box.y);
  const advance = text.length * GLYPH_WIDTH;
  return setTextMatrix(
    rounded((end.x - start.x) / advance),
    rounded((end.y - start.y) / advance),
    rounded(top.x - start.x),
    rounded(top.y - start.y),
    rounded(start.x),
    rounded(start.y),
  );
}

/** A new PDF. It has no dates or device details, so the same pages always give the same bytes. */
export class PdfWriter {
  private invisibleFont: PDFRef | undefined;

  private constructor(readonly document: PDFDocument) {}

  static async create(): Promise<PdfWriter> {
    return new PdfWriter(await PDFDocument.create({ updateMetadata: false }));
  }

  /** A page of the picture's shape, as large as fits on A4. */
  async addPicturePage(jpeg: Uint8Array, text: PageText | null): Promise<void> {
    const image = await this.embedJpeg(jpeg);
    const area = { x: 0, y: 0, ...sheetFor(image) };
    const page = this.document.addPage([area.width, area.height]);
    page.drawImage(image, area);
    if (text) this.layWords(page, text, area);
  }

  embedJpeg(jpeg: Uint8Array) {
    // pdf-lib reads from the start of the buffer, whatever part of it the view covers.
    return this.document.embedJpg(jpeg.byteOffset === 0 ? jpeg : Uint8Array.from(jpeg));
  }

  /** Makes the words of a picture searchable. `area` is in points, from the bottom left. */
  layWords(page: PDFPage, text: PageText, area: Box): void {
    const words = text.words.filter((word) => word.text.length > 0);
    if (words.length === 0) return;
    this.invisibleFont ??= embedInvisibleFont(this.document);
    page.pushOperators(
      pushGraphicsState(),
      beginText(),
      setTextRenderingMode(TextRenderingMode.Invisible),
      setFontAndSize(page.node.newFontDictionary('Words', this.invisibleFont), 1),
    );
    for (const word of words) {
      page.pushOperators(placeWord(word, text, area), showText(encodeInvisible(`${word.text} `)));
    }
    page.pushOperators(endText(), popGraphicsState());
  }

  save(): Promise<Uint8Array> {
    // Some upload portals still check a PDF with readers that know no object streams.
    return this.document.save({ useObjectStreams: false, updateFieldAppearances: false });
  }
}
