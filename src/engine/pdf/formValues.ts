import type { PlacedWord } from '../text/placedWords';
import { readText } from './pdfium';
import type { PdfPage, PdfRect } from './PdfPage';

const FPDF_ANNOT_FREETEXT = 3;
const FPDF_ANNOT_WIDGET = 20;
const HIDDEN_OR_NO_VIEW = 0x02 | 0x20;
/** Combo boxes, list boxes and text fields. A tick box's value is a code word, not text. */
const FIELDS_WITH_TEXT = [4, 5, 6];
const USUAL_LINE_POINTS = 12;
const USUAL_LETTER_WIDTH = 0.5;

/** What was typed into a form or over the page. Neither is part of the text layer. */
export function readFormValues(page: PdfPage): PlacedWord[] {
  const { lib, handle } = page;
  return Array.from({ length: lib.FPDFPage_GetAnnotCount(handle) }).flatMap((_, index) => {
    const annotation = lib.FPDFPage_GetAnnot(handle, index);
    try {
      const field = page.readRect((rect) => lib.FPDFAnnot_GetRect(annotation, rect));
      return layOut(typedText(page, annotation), field, page);
    } finally {
      lib.FPDFPage_CloseAnnot(annotation);
    }
  });
}

function typedText({ lib, form }: PdfPage, annotation: number): string {
  if (lib.FPDFAnnot_GetFlags(annotation) & HIDDEN_OR_NO_VIEW) return '';
  const subtype = lib.FPDFAnnot_GetSubtype(annotation);
  if (subtype === FPDF_ANNOT_FREETEXT) {
    return readText(lib, (...buffer) =>
      lib.FPDFAnnot_GetStringValue(annotation, 'Contents', ...buffer),
    );
  }
  const holdsText =
    subtype === FPDF_ANNOT_WIDGET &&
    FIELDS_WITH_TEXT.includes(lib.FPDFAnnot_GetFormFieldType(form, annotation));
  return holdsText
    ? readText(lib, (...buffer) => lib.FPDFAnnot_GetFormFieldValue(form, annotation, ...buffer))
    : '';
}

/** A value has only its field's rectangle, so each word's place inside it is an estimate. */
function layOut(value: string, field: PdfRect, page: PdfPage): PlacedWord[] {
  const lines = value.trim().split(/\r\n?|\n/);
  const room = field.top - field.bottom;
  const height = Math.min(USUAL_LINE_POINTS, room / lines.length);
  const firstTop = lines.length === 1 ? field.top - (room - height) / 2 : field.top;
  return lines.flatMap((line, row) => {
    const letter = Math.min(height * USUAL_LETTER_WIDTH, (field.right - field.left) / line.length);
    const top = firstTop - row * height;
    return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const left = field.left + index * letter;
      const rect = { left, top, right: left + text.length * letter, bottom: top - height };
      return { text, quad: page.shownQuad(rect), confidence: 1 };
    });
  });
}
