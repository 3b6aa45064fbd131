import { PageSizes, PDFDocument, type PDFFont, type PDFPage, StandardFonts } from 'pdf-lib/cjs';

const MARGIN = 56;
const COLUMN_WIDTH = 170;
const LINE_HEIGHT = 24;

/**
 * An A4 PDF with a text layer. A page's first line is its heading, and a tab starts a new column.
 * The same text always gives the same bytes.
 */
export async function typeset(pages: string[][]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const lines of pages) drawLines(pdf.addPage(PageSizes.A4), lines, font);
  return pdf.save();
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
