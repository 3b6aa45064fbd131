import type { PageText, Word } from '../../types/page';
import { median } from '../../utils/numbers';
import { MONTHS } from '../lexicon/calendarWords';
import { JOINING_WORDS, wordsIn } from '../lexicon/formWords';
import { hasValueBeside, leftOf, lineBelow, rightOf, rowOf } from './neighbours';
import { latinPart, OTHER_SCRIPT, withoutNoise } from './noise';
import type { Cell, Grid, Paper } from './paper';
import { heightOf, rowsOf, type WordGroup } from './rows';
import { spell } from './spelling';

/** What names a paper is on its first pages. The limits also bound the time that any input takes. */
const MAX_PAGES = 8;
const MAX_WORDS_A_PAGE = 2000;
const MAX_WORDS_A_CELL = 50;
const MAX_CELLS_A_ROW = 20;

const MONTH = MONTHS.join('|');
/** A line that cannot end where it does, or cannot start where it does. */
const UNFINISHED = new RegExp(
  `(?:\\b(?:to|till|until|through|from|of|on|at|and|the)|[&/-]|\\d(?:st|nd|rd|th)|\\d[ -](?:${MONTH}),?|` +
    `(?:to|till|until|through:?|from|of|on|-) (?:midnight|\\d\\d?|[\\d:]+ ?(?:hrs|hours|[ap]m)?,?|(?:${MONTH})(?: \\d\\d?,?)?))$`,
);
const UNSTARTED = /^(?:of|and|&) \w/;

function readsAsProse(text: string): boolean {
  const lowerCase = wordsIn(
    text.replace(/[A-Z\d][A-Za-z]*|\b(?:hrs|hours|midnight|noon|[ap]m)\b/g, ' '),
  );
  const joining = lowerCase.filter((word) => JOINING_WORDS.has(word));
  const isTranslatedLabel = / ?\/ ?\p{L}+ .*\//u.test(text) && !/[,.] /.test(text);
  return (
    text.split(' ').length >= 8 &&
    joining.length >= 2 &&
    lowerCase.length >= 4 &&
    !isTranslatedLabel
  );
}

/** "I N V O I C E". Wide letters may touch, and come as pairs. */
function isSpacedOut(words: Word[]): boolean {
  const letters = words.filter(({ text }) => text.length === 1);
  return (
    words.length > 5 &&
    letters.length > 0.6 * words.length &&
    words.every(({ text }) => /^[A-Z]{1,3}$/.test(text))
  );
}

/** A cell's text, with its words' offsets counted from its own start. */
function spellOut(group: WordGroup) {
  let text = '';
  let plain = '';
  const kept = group.words.slice(0, MAX_WORDS_A_CELL);
  const gap = isSpacedOut(kept) ? '' : ' ';
  const words = kept.map((word) => {
    const space = text ? gap : '';
    const spelt = spell(word.text);
    text += space + spelt.text;
    plain += space + spelt.plain;
    return { ...word, start: text.length - spelt.text.length, end: text.length };
  });
  return { ...group, words, text, plain, start: 0, end: text.length, isProse: readsAsProse(text) };
}

function gridOf(pages: PageText[]): Grid {
  const rows: Cell[][] = [];
  pages.forEach(({ words }, page) => {
    const groups = rowsOf(words.flatMap(latinPart))
      .map(withoutNoise)
      .filter((row) => row.length > 0);
    const usualHeight = median(groups.flat().map(heightOf));
    groups.forEach((row, rowOnPage) => {
      const place = { page, row: rows.length, rowOnPage };
      rows.push(
        row
          .slice(0, MAX_CELLS_A_ROW)
          .map((group) => ({ ...spellOut(group), ...place, size: heightOf(group) / usualHeight })),
      );
    });
  });
  return { rows };
}

/** True where the next line's first word had no room left in this line's column. */
function isFull(grid: Grid, cell: Cell, next: Cell, pageWidth: number): boolean {
  const near = grid.rows.slice(Math.max(0, cell.row - 3), cell.row + 4).flat();
  const margin = Math.min(0.12 * pageWidth, ...near.map(({ left }) => left));
  const edge = Math.min(
    pageWidth - margin,
    ...near.map(({ left }) => (left > cell.right ? left : Infinity)),
  );
  return cell.right + (next.words[0]?.box.width ?? 0) + 2 * heightOf(cell) > edge;
}

/** A line that has its own label, is wider than the column, or starts afresh after a number. */
const isOwnLine = (grid: Grid, cell: Cell, next: Cell) =>
  leftOf(grid, next)?.plain.endsWith(':') ||
  next.right > (rightOf(grid, cell.runsFrom ?? cell)?.left ?? Infinity) ||
  next.left < (leftOf(grid, cell)?.right ?? -Infinity) ||
  (/\d{4}$/.test(cell.text) && /^[A-Z][a-z]{3,} [a-z]/.test(next.text));

function continuationOf(grid: Grid, cell: Cell, pageWidth: number): Cell | undefined {
  const next = lineBelow(grid, cell);
  if (!next || next.runsFrom || next.plain.startsWith(':')) return undefined;
  const startsField = /^[^:]{0,25}[a-z.] ?:/.test(next.plain);
  const closesPeriod =
    /^(?:to|till|until|-)\W+(?:\d|midnight)/.test(next.plain) && /\d{4}|\d[/.-]\d/.test(cell.plain);
  if (
    closesPeriod ||
    UNSTARTED.test(next.plain) ||
    (UNFINISHED.test(cell.plain) &&
      !startsField &&
      ![cell, next].every((line) => !/\d/.test(line.plain) && hasValueBeside(grid, line)))
  )
    return next;
  const [row, nextRow] = [rowOf(grid, cell.runsFrom ?? cell), rowOf(grid, next)];
  const isParagraph =
    cell.words.length > 6 && (cell.isProse || next.isProse || cell.runsFrom?.isProse);
  const mayWrap = isParagraph
    ? !(startsField && /\.$|^[^:]{0,40}:/.test(cell.text))
    : nextRow.length < row.length && !startsField && !isOwnLine(grid, cell, next);
  const isMidSentence =
    isParagraph &&
    cell.words.length > 9 &&
    cell.right >= next.right - 8 * heightOf(cell) &&
    !cell.text.endsWith('.');
  return mayWrap && ((isMidSentence && next.isProse) || isFull(grid, cell, next, pageWidth))
    ? next
    : undefined;
}

function inReadingOrder(grid: Grid, pages: PageText[]): Cell[] {
  const ordered: Cell[] = [];
  for (const first of grid.rows.flat()) {
    for (let cell = first.runsFrom ? undefined : first; cell; cell = cell.runsInto) {
      ordered.push(cell);
      cell.runsInto = continuationOf(grid, cell, pages[cell.page]?.width ?? 0);
      if (cell.runsInto) cell.runsInto.runsFrom = cell;
    }
  }
  return ordered;
}

export function layOut(allPages: PageText[]): Paper {
  const pages = allPages
    .slice(0, MAX_PAGES)
    .map((page) => ({ ...page, words: page.words.slice(0, MAX_WORDS_A_PAGE) }));
  const grid = gridOf(pages);
  const cells = inReadingOrder(grid, pages);
  const isAlone = (cell: Cell | undefined) => cell && rowOf(grid, cell).length === 1;
  let text = '';
  let plain = '';
  cells.forEach((cell, index) => {
    for (const run of [cell, ...cell.words]) {
      run.start += text.length;
      run.end += text.length;
    }
    const mark = cell.runsInto || (isAlone(cell) && isAlone(cells[index + 1])) ? '\n' : '\r';
    text += cell.text + mark;
    plain += cell.plain + mark;
  });
  const otherScripts = pages
    .flatMap(({ words }) => words.flatMap((word) => word.text.match(OTHER_SCRIPT) ?? []))
    .join(' ');
  return { ...grid, pages, cells, text, plain, otherScripts };
}
