import { type PDFFont, type PDFPage } from 'pdf-lib/cjs';

import type { Point } from '../../types/geometry';
import type { PdfWriter } from '../../utils/pdf/PdfWriter';

/** 432 dpi: as sharp as type, on paper too. */
const PIXELS_PER_POINT = 6;
/** In font sizes. Indian scripts stack marks well above and below the line. */
const ASCENT = 1.05;
const DESCENT = 0.45;

export type Lettering = ReturnType<typeof createLettering>;

/**
 * Writes text of any script. What the PDF's standard font lacks is shaped and drawn by the device's
 * own fonts, as on screen, and laid over with unseen text so that it can still be searched.
 */
export function createLettering(writer: PdfWriter, font: PDFFont, size: number) {
  const standard = new Set(font.getCharacterSet());
  const isStandard = (text: string) =>
    [...text].every((letter) => standard.has(letter.codePointAt(0) ?? 0));

  function surfaceOf(width: number, height: number) {
    const canvas = new OffscreenCanvas(
      Math.ceil(width * PIXELS_PER_POINT),
      Math.ceil(height * PIXELS_PER_POINT),
    );
    const surface = canvas.getContext('2d');
    if (!surface) throw new Error('There is not enough free memory to write the index.');
    surface.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    surface.font = `${size}px Helvetica, Arial, sans-serif`;
    surface.textRendering = 'geometricPrecision';
    return surface;
  }

  const ruler = surfaceOf(1, 1);
  const widthOf = (text: string) =>
    isStandard(text) ? font.widthOfTextAtSize(text, size) : ruler.measureText(text).width;

  async function paint(page: PDFPage, text: string, { x, y }: Point) {
    const line = { width: widthOf(text) + 1, height: (ASCENT + DESCENT) * size };
    const surface = surfaceOf(line.width, line.height);
    surface.fillText(text, 0, ASCENT * size);
    const png = await (await surface.canvas.convertToBlob()).arrayBuffer();
    const area = { ...line, x, y: y - DESCENT * size };
    page.drawImage(await writer.document.embedPng(png), area);
    const box = { x: 0, y: (ASCENT - 1) * size, width: line.width, height: size };
    writer.layWords(
      page,
      { ...line, words: [{ text, box, confidence: 1 }], source: 'pdf', turn: 0 },
      area,
    );
  }

  return {
    widthOf,

    /** Breaks between words, or inside one that is longer than a line. */
    wrap(text: string, maxWidth: number): string[] {
      const pieces = text
        .trim()
        .split(/\s+/)
        .flatMap((word) => (widthOf(word) > maxWidth ? [...` ${word}`] : ` ${word}`));
      const lines: string[] = [];
      let line = '';
      for (const piece of pieces) {
        if (line && widthOf(line + piece) > maxWidth) {
          lines.push(line);
          line = '';
        }
        line = (line + piece).trimStart();
      }
      return [...lines, line];
    },

    /** `at` is the start of the baseline. */
    async write(page: PDFPage, text: string, at: Point): Promise<void> {
      if (isStandard(text)) page.drawText(text, { ...at, font, size });
      else await paint(page, text, at);
    },
  };
}
