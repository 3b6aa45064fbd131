import { MONTHS } from '../lexicon/calendarWords';
import { isFormWord, wordsIn } from '../lexicon/formWords';
import { type Run, says } from '../wording';
import { type Cell, type Grid, type Paper, wordsOf } from './paper';
import { type Bounds, heightOf, sharedWidth } from './rows';

/** In text heights. A line in another script may lie between a label and its value. */
const REACH = 4;
const ROWS_IN_REACH = 5;

const MONTH = MONTHS.join('|');
const STARTS_WITH_DAY = `^(?:\\d\\d?(?:[./-]\\d| (?:${MONTH}))|(?:${MONTH}) \\d\\d?$)`;

export const rowOf = (grid: Grid, cell: Cell) => grid.rows[cell.row] ?? [];

function beside(grid: Grid, cell: Cell, step: number): Cell | undefined {
  const row = rowOf(grid, cell);
  return row[row.indexOf(cell) + step];
}

export const leftOf = (grid: Grid, cell: Cell) => beside(grid, cell, -1);
export const rightOf = (grid: Grid, cell: Cell) => beside(grid, cell, 1);

export const isLabelOnly = (cell: Cell) => !cell.isProse && !/\d{3}|:./.test(cell.plain);

/** A row of a statement, whose names are those of payees. */
export function isTransaction(grid: Grid, cell: Cell): boolean {
  const row = rowOf(grid, cell);
  return row.length > 2 && says(row[0]?.plain ?? '', STARTS_WITH_DAY);
}

export function hasValueBeside(grid: Grid, cell: Cell): boolean {
  const next = rightOf(grid, cell);
  return next !== undefined && !(isLabelOnly(next) && wordsIn(next.plain).some(isFormWord));
}

/** The clear space between two lines, in text heights. */
export const lineGap = (a: Bounds, b: Bounds) =>
  Math.max(a.top - b.bottom, b.top - a.bottom) / Math.max(heightOf(a), heightOf(b));

function inColumn(grid: Grid, cell: Cell, step: number, column: Bounds): Cell | undefined {
  for (let distance = 1; distance <= ROWS_IN_REACH; distance++) {
    const [nearest] = (grid.rows[cell.row + step * distance] ?? [])
      .filter((other) => other.page === cell.page && sharedWidth(other, cell) > 0)
      .sort((a, b) => sharedWidth(b, column) - sharedWidth(a, column));
    if (nearest) return lineGap(cell, nearest) <= REACH ? nearest : undefined;
  }
  return undefined;
}

export const above = (grid: Grid, cell: Cell, column: Bounds = cell) =>
  inColumn(grid, cell, -1, column);
export const below = (grid: Grid, cell: Cell, column: Bounds = cell) =>
  inColumn(grid, cell, 1, column);

/** Two lines of one paragraph, heading or table cell. */
function isWrapped(upper: Cell, lower: Cell): boolean {
  const slack = 1.5 * heightOf(upper);
  const isAligned =
    Math.abs(upper.left - lower.left) < slack ||
    Math.abs(upper.right - lower.right) < slack ||
    Math.abs(upper.left + upper.right - lower.left - lower.right) < 2 * slack;
  const isSameType = Math.max(upper.size, lower.size) < 1.45 * Math.min(upper.size, lower.size);
  return isAligned && isSameType && lineGap(upper, lower) < (upper.isProse ? 1.4 : 0.95);
}

export function lineAbove(grid: Grid, cell: Cell): Cell | undefined {
  const upper = above(grid, cell);
  return upper && isWrapped(upper, cell) ? upper : undefined;
}

export function lineBelow(grid: Grid, cell: Cell): Cell | undefined {
  const lower = below(grid, cell);
  return lower && isWrapped(cell, lower) ? lower : undefined;
}

/** A value set midway beside a label of two lines is level with neither of them. */
export function halfBeside(grid: Grid, cell: Cell, side: 'left' | 'right'): Cell[] {
  const gapTo = (other: Cell) =>
    side === 'left' ? cell.left - other.right : other.left - cell.right;
  const near = grid.rows
    .slice(Math.max(0, cell.row - 2), cell.row + 3)
    .flat()
    .filter(
      (other) =>
        other.page === cell.page &&
        gapTo(other) > 0 &&
        (other.row === cell.row || lineGap(cell, other) < -0.1),
    );
  const [nearest] = [...near].sort((a, b) => gapTo(a) - gapTo(b));
  const stack = nearest ? near.filter((other) => sharedWidth(other, nearest) > 0) : [];
  const level = stack.filter(({ row }) => row === cell.row);
  return level.length > 0 ? level : stack;
}

/** The part of a cell's width that a run takes up. */
export function columnOf(paper: Paper, cell: Cell, run: Run): Bounds {
  const words = wordsOf(paper, {
    start: Math.max(run.start, cell.start),
    end: Math.min(run.end, cell.end),
  });
  return { ...cell, left: words[0]?.left ?? cell.left, right: words.at(-1)?.right ?? cell.right };
}

/** The nearest heading over a cell, such as "Nominee details", within a few rows. */
export function sectionOf(grid: Grid, cell: Cell, depth: number): string {
  const isHeading = (other: Cell) =>
    !other.isProse &&
    other.words.length <= 7 &&
    !/\d|:./.test(other.plain) &&
    (rowOf(grid, other).length === 1 || /details|information|particulars/.test(other.plain));
  const rows = grid.rows.slice(Math.max(0, cell.row - depth), cell.row).reverse();
  const headings = rows.flatMap((row) =>
    row.filter((other) => row.length === 1 || other.left <= cell.right).slice(-1),
  );
  return headings.find((other) => other.page === cell.page && isHeading(other))?.plain ?? '';
}
