import type { Point, Quad } from '../../types/geometry';
import type { PlacedWord } from '../text/placedWords';
import { readFloats } from './pdfium';
import type { PdfPage } from './PdfPage';

/** Stands for a glyph whose font does not say which character it is. */
export const UNKNOWN_CHARACTER = '\ufffd';
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
/** Gaps, in line heights. PDFium guesses spaces inside Indic words, where glyphs overlap. */
const NARROWEST_SPACE = 0.08;
const WIDEST_GAP_IN_WORD = 0.6;
const JOINED_SCRIPT = /[\u0900-\u0dff]/;

/** A run of characters, measured along and across the direction that it is written in. */
interface Run {
  text: string;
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
      quad: quadOf(run, page),
      confidence: 1,
    }));
  } finally {
    page.lib.FPDFText_ClosePage(textPage);
  }
}

function wordRuns(page: PdfPage, textPage: number): Run[] {
  const { lib } = page;
  const words: Run[] = [];
  let space: 'none' | 'guessed' | 'printed' = 'none';
  for (let index = 0, count = lib.FPDFText_CountChars(textPage); index < count; index++) {
    const text = characterAt(page, textPage, index);
    if (/\s/.test(text)) {
      if (space !== 'printed')
        space = lib.FPDFText_IsGenerated(textPage, index) ? 'guessed' : 'printed';
      continue;
    }
    const glyph = measure(page, textPage, index, text);
    const word = words.at(-1);
    const mayJoin = space === 'none' || (space === 'guessed' && JOINED_SCRIPT.test(text));
    const widestGap = space === 'none' ? WIDEST_GAP_IN_WORD : NARROWEST_SPACE;
    if (word && mayJoin && continues(word, glyph, widestGap)) extend(word, glyph);
    else words.push(glyph);
    space = 'none';
  }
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
  const [a = 1, b = 0] = readFloats(lib, 6, (matrix) =>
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
    direction: { x: cos, y: sin },
    start: along - halfLength,
    end: along + halfLength,
    bottom: across - halfHeight,
    top: across + halfHeight,
  };
}

function continues(word: Run, glyph: Run, widestGap: number): boolean {
  const height = Math.max(word.top - word.bottom, glyph.top - glyph.bottom);
  const sameWay =
    word.direction.x * glyph.direction.x + word.direction.y * glyph.direction.y > 0.99;
  const sameLine = glyph.bottom <= word.top && glyph.top >= word.bottom;
  const follows = glyph.start - word.end <= widestGap * height && glyph.end >= word.start - height;
  return sameWay && sameLine && follows;
}

function extend(word: Run, glyph: Run): void {
  word.text += glyph.text;
  word.start = Math.min(word.start, glyph.start);
  word.end = Math.max(word.end, glyph.end);
  word.bottom = Math.min(word.bottom, glyph.bottom);
  word.top = Math.max(word.top, glyph.top);
}

function quadOf(
  { direction: { x: cos, y: sin }, start, end, bottom, top }: Run,
  page: PdfPage,
): Quad {
  const corner = (along: number, across: number) =>
    page.toShown(along * cos - across * sin, along * sin + across * cos);
  return [corner(start, top), corner(end, top), corner(end, bottom), corner(start, bottom)];
}
