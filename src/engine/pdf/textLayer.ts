import type { Point, Quad } from '../../types/geometry';
import { range } from '../../utils/collections';
import type { PlacedWord } from '../text/placedWords';
import { readFloats } from './pdfium';
import type { PdfPage } from './PdfPage';

/** Stands for a glyph whose font does not say which character it is. */
export const UNKNOWN_CHARACTER = '\ufffd';
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
/** In line heights. */
const WIDEST_GAP_IN_WORD = 0.6;
/** In font sizes. */
const TALLEST_LINE = 1.45;
const USUAL_ASCENT = 0.93;
const USUAL_DESCENT = 0.24;
const INSIDE_INDIC_TEXT = /[\u0900-\u0dff] [\u0900-\u0dff]/;

/** A run of characters, measured along and across the direction that it is written in. */
interface Run {
  text: string;
  /** Of its first character. */
  index: number;
  /** How much the text's matrix enlarges its font. */
  scale: number;
  direction: Point;
  start: number;
  end: number;
  bottom: number;
  top: number;
}

/** The words that the page's own fonts spell, in the order that they are drawn. */
export function readTextLayer(page: PdfPage): PlacedWord[] {
  const textPage = page.lib.FPDFText_LoadPage(page.handle);
  try {
    return wordRuns(page, textPage).map((run) => ({
      text: run.text.normalize('NFC'),
      quad: quadOf(withTrueHeight(run, page, textPage), page),
      confidence: 1,
    }));
  } finally {
    page.lib.FPDFText_ClosePage(textPage);
  }
}

function wordRuns(page: PdfPage, textPage: number): Run[] {
  const { lib } = page;
  const characters = range(lib.FPDFText_CountChars(textPage)).map((at) =>
    characterAt(page, textPage, at),
  );
  const isGuessed = (index: number) => lib.FPDFText_IsGenerated(textPage, index) === 1;
  // PDFium guesses spaces inside Indic words. A page that prints its own spaces needs no guesses.
  const printsSpaces = characters.some((text, index) => text === ' ' && !isGuessed(index));
  const isFalseSpace = (index: number) =>
    printsSpaces &&
    INSIDE_INDIC_TEXT.test(characters.slice(index - 1, index + 2).join('')) &&
    isGuessed(index);

  const words: Run[] = [];
  let word: Run | undefined;
  characters.forEach((text, index) => {
    if (/\s/.test(text)) {
      if (!isFalseSpace(index)) word = undefined;
      return;
    }
    const glyph = measure(page, textPage, index, text);
    if (word && continues(word, glyph)) extend(word, glyph);
    else words.push((word = glyph));
  });
  return words;
}

function characterAt({ lib }: PdfPage, textPage: number, index: number): string {
  const code = lib.FPDFText_GetUnicode(textPage, index);
  if (code === LINE_END_HYPHEN) return '-';
  if (code < 0 || code > 0x10ffff) return UNKNOWN_CHARACTER;
  return String.fromCodePoint(code).replace(/(?!\s)[\p{Cc}\p{Co}]/u, UNKNOWN_CHARACTER);
}

function measure(page: PdfPage, textPage: number, index: number, text: string): Run {
  const { lib } = page;
  const box = page.readRect((rect) => lib.FPDFText_GetLooseCharBox(textPage, index, rect));
  const [a = 1, b = 0, c = 0, d = 1] = readFloats(lib, 6, (matrix) =>
    lib.FPDFText_GetMatrix(textPage, index, matrix),
  );
  const angle = Math.atan2(b, a);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const [wide, tall] = [(box.right - box.left) / 2, (box.top - box.bottom) / 2];
  const [halfLength, halfHeight] = Math.abs(cos) >= Math.abs(sin) ? [wide, tall] : [tall, wide];
  const [along, across] = [x * cos + y * sin, y * cos - x * sin];
  return {
    text,
    index,
    scale: Math.sqrt(c * c + d * d),
    direction: { x: cos, y: sin },
    start: along - halfLength,
    end: along + halfLength,
    bottom: across - halfHeight,
    top: across + halfHeight,
  };
}

function continues(word: Run, glyph: Run): boolean {
  const height = Math.max(word.top - word.bottom, glyph.top - glyph.bottom);
  const sameWay =
    word.direction.x * glyph.direction.x + word.direction.y * glyph.direction.y > 0.99;
  const sameLine = glyph.bottom <= word.top && glyph.top >= word.bottom;
  const follows =
    glyph.start - word.end <= WIDEST_GAP_IN_WORD * height && glyph.end >= word.start - height;
  return sameWay && sameLine && follows;
}

function extend(word: Run, glyph: Run): void {
  word.text += glyph.text;
  word.start = Math.min(word.start, glyph.start);
  word.end = Math.max(word.end, glyph.end);
  word.bottom = Math.min(word.bottom, glyph.bottom);
  word.top = Math.max(word.top, glyph.top);
}

/** Some fonts claim an ascent or a descent of several lines. */
function withTrueHeight(word: Run, { lib }: PdfPage, textPage: number): Run {
  const em = word.scale * Math.abs(lib.FPDFText_GetFontSize(textPage, word.index));
  // A font drawn in its own units can have letters far wider than its stated size.
  const isTrueSize = word.end - word.start < 1.5 * em * word.text.length;
  if (word.top - word.bottom <= TALLEST_LINE * em || !isTrueSize) return word;
  lib.FPDFText_GetCharOrigin(textPage, word.index, lib.scratch, lib.scratch + 8);
  const [x = 0, y = 0] = lib.pdfium.HEAPF64.subarray(lib.scratch / 8);
  const baseline = y * word.direction.x - x * word.direction.y;
  return { ...word, top: baseline + USUAL_ASCENT * em, bottom: baseline - USUAL_DESCENT * em };
}

function quadOf(
  { direction: { x: cos, y: sin }, start, end, bottom, top }: Run,
  page: PdfPage,
): Quad {
  const corner = (along: number, across: number) =>
    page.toShown(along * cos - across * sin, along * sin + across * cos);
  return [corner(start, top), corner(end, top), corner(end, bottom), corner(start, bottom)];
}
