import { englishShare } from '../lexicon/english';
import { isGeneric } from '../lexicon/formWords';
import { EARLIER } from '../lexicon/labels';
import { type Run, says } from '../wording';
import {
  above,
  below,
  columnOf,
  halfBeside,
  isLabelOnly,
  leftOf,
  lineBelow,
  lineGap,
  rightOf,
  rowOf,
} from './neighbours';
import { type Cell, isInParagraph, type Paper, reachOf } from './paper';
import { heightOf } from './rows';

export interface Label extends Run {
  /** The cells in which it starts and ends. They differ when it wraps. */
  first: Cell;
  last: Cell;
}

/** A cell's text after any colon, with the lines that it wraps onto. */
export const valueIn = (cell: Cell): Run => ({
  start: cell.start + cell.plain.search(/[^ .:;=>|'"-]|$/),
  end: reachOf(cell),
});

/** A few characters that OCR was sure of, left over from another script. */
const isScrap = ({ text, plain }: Cell) =>
  plain.length < 5 && !/[a-z]{3}|\d{3}/.test(plain) && /[^A-Z]/.test(text.slice(1));

/** Passes over a column headed "Last year", where the two years are set side by side. */
function valueBeside(paper: Paper, label: Cell): Run[] {
  const [cell] = halfBeside(paper, label, 'right');
  const next = cell && rightOf(paper, cell);
  const head = cell && above(paper, cell);
  const isLastYears = next && head && !leftOf(paper, head) && says(head.plain, EARLIER);
  return cell ? [valueIn(isLastYears ? next : cell)] : [];
}

/** A value level with the first line of its label, which is in a script that is not read. */
function raisedValue(paper: Paper, label: Cell): Run[] {
  const cell = paper.rows[label.row - 1]?.find(({ right }) => right > label.left);
  const isInGap =
    cell &&
    cell.left > label.right &&
    cell.right < (rightOf(paper, label)?.left ?? Infinity) &&
    cell.left - label.right < 12 * heightOf(label);
  return isInGap && lineGap(cell, label) < 0.6 ? [valueIn(cell)] : [];
}

function valueUnder(paper: Paper, label: Label): Run[] {
  const { first, last } = label;
  const column = columnOf(paper, last, label);
  const next = below(paper, last, column);
  const isRestOfLabel =
    next &&
    next === lineBelow(paper, last) &&
    isLabelOnly(next) &&
    (/^(?:[(/&]|(?:of|and|the) )/.test(next.plain) ||
      (/(?:&|\band|\bof)$/.test(last.plain) && englishShare(next.plain) === 1) ||
      (/^[a-z]/.test(next.text) && englishShare(next.plain) === 1));
  const cell = next && (isRestOfLabel || isScrap(next)) ? below(paper, next, column) : next;
  if (!cell) return [];

  // Where OCR ran a row's values together, this one starts under its own label.
  const lead = paper.plain.slice(first.start, label.start);
  const labelBefore = lead.length > 4 ? first : leftOf(paper, last);
  const isShared =
    labelBefore &&
    !/(?:[/&-]|and) *$/.test(lead) &&
    cell.left < Math.min(labelBefore.right, column.left - 4 * heightOf(cell));
  const word = isShared
    ? cell.words.find(({ left, right }) => (left + right) / 2 > column.left)
    : undefined;
  return [word ? { start: word.start, end: cell.end } : valueIn(cell)];
}

/** A form that is filled in on ruled lines has "First name" and "Last name" under them. */
function valueOver(paper: Paper, cell: Cell): Run[] {
  const [upper, lower, row] = [above(paper, cell), below(paper, cell), rowOf(paper, cell)];
  if (!upper || !cell.plain.includes('name') || row.length < 2 || !row.every(isLabelOnly))
    return [];
  const isNearer = !lower || lineGap(upper, cell) <= lineGap(cell, lower);
  // The middle name may be left blank.
  const filled = rowOf(paper, upper).length;
  const isFilledIn = filled === row.length || (filled > 1 && filled === row.length - 1);
  return isNearer && isFilledIn ? [valueIn(upper)] : [];
}

function isColumnHeading(paper: Paper, cell: Cell): boolean {
  const row = rowOf(paper, cell);
  const wordy = row.filter(({ plain }) => englishShare(plain) >= 0.5 || isGeneric(plain));
  return row.length > 2 && row.every(isLabelOnly) && wordy.length > 0.75 * row.length;
}

/** "Bill to" over a name, with something unrelated far across the page. */
function isBlockHeading(paper: Paper, { first, last }: Label): boolean {
  const next = rightOf(paper, first);
  if (!next || next.plain.startsWith(':') || next.left - first.right < 10 * heightOf(first))
    return false;
  const lower = below(paper, last);
  const nextBelow = lower && rightOf(paper, lower);
  return (
    !nextBelow ||
    Math.min(Math.abs(next.left - nextBelow.left), Math.abs(next.right - nextBelow.right)) >=
      heightOf(next)
  );
}

/** Where the value of a label that ends its cell may be, the likeliest first. */
export function valuesAround(paper: Paper, label: Label): Run[] {
  const { first, last } = label;
  const nextLine = isInParagraph(first)
    ? (last.runsInto ?? (rightOf(paper, last) ? undefined : lineBelow(paper, last)))
    : undefined;
  if (nextLine) return [valueIn(nextLine)];
  const beside = [...new Set([first, last])].flatMap((cell) => valueBeside(paper, cell));
  const under = valueUnder(paper, label);
  const isHeading = isColumnHeading(paper, first) || isBlockHeading(paper, label);
  return [
    ...(isHeading ? [...under, ...beside] : [...beside, ...under]),
    ...valueOver(paper, first),
    ...raisedValue(paper, first),
  ];
}
