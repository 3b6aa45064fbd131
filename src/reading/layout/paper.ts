import type { PageText } from '../../types/page';
import type { Run } from '../wording';
import type { Bounds, BoundedWord } from './rows';

export type PlacedWord = BoundedWord & Run;

/** Words that run on with no wide gap: a label, a value, a heading or one line of a paragraph. */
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
  /** Part of a sentence. */
  isProse: boolean;
  /** The lines over and under it, where its text wraps. */
  runsFrom?: Cell;
  runsInto?: Cell;
}

export interface Grid {
  rows: Cell[][];
}

/** A document laid out for reading. */
export interface Paper extends Grid {
  pages: PageText[];
  /** In reading order: row by row, except that a wrapped line follows the one that it continues. */
  cells: Cell[];
  /** Every cell as printed. `\n` parts two that may be read as one, and `\r` parts the rest. */
  text: string;
  /** The same, offset for offset, as wordings match it. */
  plain: string;
  /** Words in other scripts. They are evidence of a kind, and otherwise repeat the English. */
  otherScripts: string;
}

export const textOf = (paper: Paper, { start, end }: Run) => paper.text.slice(start, end);
export const plainOf = (paper: Paper, { start, end }: Run) => paper.plain.slice(start, end);

export const isInParagraph = (cell: Cell) => cell.isProse || cell.runsFrom?.isProse === true;

/** Where a value that starts in a cell must end: it may wrap, but not far. */
export const reachOf = (cell: Cell) => (cell.runsInto?.runsInto ?? cell.runsInto ?? cell).end;

function indexAt({ cells }: Paper, offset: number): number {
  let [low, high] = [0, cells.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((cells[middle]?.end ?? 0) > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The cell in which a run starts. */
export const cellOf = (paper: Paper, { start }: Pick<Run, 'start'>): Cell | undefined =>
  paper.cells[indexAt(paper, start)];

export const cellsOf = (paper: Paper, { start, end }: Run) =>
  paper.cells.slice(indexAt(paper, start), indexAt(paper, Math.max(start, end - 1)) + 1);

export function wordsOf(paper: Paper, run: Run): PlacedWord[] {
  return cellsOf(paper, run)
    .flatMap(({ words }) => words)
    .filter(({ start, end }) => end > run.start && start < run.end);
}
