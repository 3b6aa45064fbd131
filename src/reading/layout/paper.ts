import type { PageText, Word } from '../../types/page';
import { JOINING_WORDS, wordsIn } from '../lexicon/formWords';
import type { Run } from '../wording';
import { type Bounds, heightOf, type LevelWord, median, rowsOf, type WordGroup } from './rows';
import { spell } from './spelling';

export type PlacedWord = LevelWord & Run;

export interface Cell extends Bounds, Run {
  page: number;
  /** Its row's index in `Paper.rows`, and among the rows of its own page. */
  row: number;
  rowOnPage: number;
  words: PlacedWord[];
  text: string;
  plain: string;
  /** The height of its text, where the page's usual text is 1. */
  size: number;
  /** Part of a sentence, not a label, value or heading. */
  isProse: boolean;
}

/** A document laid out for reading. In `text` and `plain`, `\r` parts cells and `\n` parts rows. */
export interface Paper {
  pages: PageText[];
  text: string;
  plain: string;
  cells: Cell[];
  rows: Cell[][];
  /** Words in other scripts. They are evidence of a kind, and otherwise repeat the English. */
  otherScripts: string;
}

/** What names a paper is on its first pages. The limits also bound the time that any input takes. */
const MAX_PAGES = 8;
const MAX_WORDS_A_PAGE = 2500;
const MAX_WORD_LENGTH = 60;
const MAX_WORDS_A_CELL = 60;

const OTHER_SCRIPT = /[\u0370-\u1dff\u200b-\u200f\u2e80-\uffff]+/g;

function latinWords({ words }: PageText): Word[] {
  return words.slice(0, MAX_WORDS_A_PAGE).flatMap((word) => {
    const text = word.text
      .slice(0, MAX_WORD_LENGTH)
      .normalize('NFKC')
      .replace(OTHER_SCRIPT, '')
      .replace(/\.{3,}|_{2,}|\s+/g, ' ')
      .trim();
    const { x, y, width, height } = word.box;
    const isPlaced = Number.isFinite(x + y + width + height) && width >= 0 && height > 0;
    // A lone bar is a table's rule.
    return isPlaced && /[^|]/.test(text) ? [{ ...word, text }] : [];
  });
}

function readsAsProse(text: string): boolean {
  const lowerCase = wordsIn(text.replace(/[A-Z][A-Za-z]*/g, ' '));
  const joining = lowerCase.filter((word) => JOINING_WORDS.has(word));
  return text.split(' ').length >= 8 && joining.length >= 2 && lowerCase.length >= 4;
}

function spellCell(group: WordGroup, start: number) {
  let text = '';
  let plain = '';
  const words = group.words.slice(0, MAX_WORDS_A_CELL);
  const isSpacedOut = words.length > 5 && words.every((word) => /^[A-Z]$/.test(word.text));
  const placed = words.map((word) => {
    const space = text && !isSpacedOut ? ' ' : '';
    const spelt = spell(word.text);
    text += space + spelt.text;
    plain += space + spelt.plain;
    return { ...word, start: start + text.length - spelt.text.length, end: start + text.length };
  });
  return { words: placed, text, plain, start, end: start + text.length };
}

export function layOut(allPages: PageText[]): Paper {
  const pages = allPages.slice(0, MAX_PAGES);
  const rows: Cell[][] = [];
  let offset = 0;
  pages.forEach((source, page) => {
    const groups = rowsOf(latinWords(source))
      .map((row) => row.filter(({ words }) => words.some(({ text }) => /[\p{L}\d]/u.test(text))))
      .filter((row) => row.length > 0);
    const usualHeight = median(groups.flat().map(heightOf));
    groups.forEach((row, rowOnPage) => {
      const cells = row.map((group): Cell => {
        const spelt = spellCell(group, offset);
        offset = spelt.end + 1;
        const size = heightOf(group) / usualHeight;
        return {
          ...group,
          ...spelt,
          page,
          row: rows.length,
          rowOnPage,
          size,
          isProse: readsAsProse(spelt.text),
        };
      });
      rows.push(cells);
    });
  });
  const joined = (form: 'text' | 'plain') =>
    rows.map((row) => row.map((cell) => cell[form]).join('\r')).join('\n');
  const otherScripts = pages
    .flatMap(({ words }) =>
      words.slice(0, MAX_WORDS_A_PAGE).flatMap(({ text }) => text.match(OTHER_SCRIPT) ?? []),
    )
    .join(' ');
  return {
    pages,
    text: joined('text'),
    plain: joined('plain'),
    cells: rows.flat(),
    rows,
    otherScripts,
  };
}

export const textOf = (paper: Paper, { start, end }: Run) => paper.text.slice(start, end);
export const plainOf = (paper: Paper, { start, end }: Run) => paper.plain.slice(start, end);

/** The cells that a run touches. */
export function cellsOf({ cells }: Paper, { start, end }: Run): Cell[] {
  const firstEndingAfter = (offset: number) => {
    let [low, high] = [0, cells.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((cells[middle]?.end ?? 0) > offset) high = middle;
      else low = middle + 1;
    }
    return low;
  };
  return cells.slice(firstEndingAfter(start), firstEndingAfter(Math.max(start, end - 1)) + 1);
}

export function wordsOf(paper: Paper, run: Run): PlacedWord[] {
  return cellsOf(paper, run)
    .flatMap(({ words }) => words)
    .filter(({ start, end }) => end > run.start && start < run.end);
}
