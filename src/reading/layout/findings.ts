import type { Finding, Span } from '../../types/proposal';
import { boundsOf, cornersOf, shownBox } from '../../utils/boxes';
import type { FixedSpelling } from '../kinds/kind';
import { mentions, type Run } from '../wording';
import { cellsOf, type Paper, wordsOf } from './paper';

/** A value and the run that prints it. */
export interface Reading<Value = string> extends Run {
  value: Value;
  doubtful?: boolean;
}

const SURE_CONFIDENCE = 0.6;

export const confidenceOf = (paper: Paper, run: Run) =>
  Math.min(1, ...wordsOf(paper, run).map(({ confidence }) => confidence));

function spanOf(paper: Paper, run: Run): Span | null {
  const cells = cellsOf(paper, run);
  const page = cells[0]?.page ?? 0;
  const source = paper.pages[page];
  const end = Math.min(run.end, cells.filter((cell) => cell.page === page).at(-1)?.end ?? 0);
  const boxes = wordsOf(paper, { start: run.start, end }).map(({ box }) => box);
  if (!source || boxes.length === 0) return null;
  return { page, box: shownBox(source, boundsOf(boxes.flatMap(cornersOf))) };
}

/** Ties a value to its place on the page. One that has no place is not proposed. */
export function cite<Value>(
  paper: Paper,
  reading: Reading<Value> | null | undefined,
): Finding<Value> | null {
  const span = reading && spanOf(paper, reading);
  if (!reading || !span) return null;
  const doubtful = reading.doubtful ?? confidenceOf(paper, reading) < SURE_CONFIDENCE;
  return { value: reading.value, span, doubtful };
}

export const doubted = <Value>(reading: Reading<Value>, isDoubtful = true): Reading<Value> =>
  isDoubtful ? { ...reading, doubtful: true } : reading;

/** A fixed spelling, cited where the words that it stands for are printed. */
export function meaningOf(paper: Paper, source: FixedSpelling): Reading | null {
  const [run] = mentions(paper.plain, source.printed);
  return run ? { ...run, value: source.means, doubtful: false } : null;
}

/** The first thing that can be read from any of the items, trying no more of them than it must. */
export function firstOf<Item, Result>(
  items: Iterable<Item>,
  read: (item: Item) => Result | null | undefined,
): Result | null {
  for (const item of items) {
    const result = read(item);
    if (result) return result;
  }
  return null;
}
