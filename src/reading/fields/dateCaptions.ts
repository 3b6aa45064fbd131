import { findDates } from '../dates';
import {
  above,
  below,
  columnOf,
  halfBeside,
  isLabelOnly,
  leftOf,
  lineAbove,
  lineBelow,
  lineGap,
  rightOf,
  rowOf,
} from '../layout/neighbours';
import type { Cell, Paper } from '../layout/paper';
import { heightOf, sharedWidth } from '../layout/rows';
import { CLOSES, PERIOD } from '../lexicon/dateLabels';
import { isGeneric, wordsIn } from '../lexicon/formWords';
import { type Run, says } from '../wording';
import { type DateRole, roleOf, withoutTimes } from './dateRoles';

export interface DateCaption {
  role: DateRole;
  /** The words that say what date it is. */
  label: string;
  /** Those, with the heads of its row and column or the rest of its sentence. */
  context: string;
  isInSentence: boolean;
}

/** A date's place among the others. */
export interface DatePlace extends Run {
  cell: Cell;
  /** Where the date before it ends. */
  after: number;
  datedCells: ReadonlySet<Cell>;
}

const isFromOrTo = (plain: string) => says(plain, `^(?:from|between|${CLOSES})\\W*$`);
const hasFigures = ({ plain }: Cell) => /\d{3}|^:/.test(plain);

/** The label to the left, with its other line if it wraps. */
function sideLabel(paper: Paper, cell: Cell, { datedCells }: DatePlace): string {
  const lines = halfBeside(paper, cell, 'left');
  const [first] = lines;
  if (!first || lines.some((line) => datedCells.has(line))) return '';
  const isHalf = (line: Cell | undefined): line is Cell =>
    line !== undefined &&
    lines.length === 1 &&
    first.plain.length > 1 &&
    isGeneric(first.plain) &&
    !/\d|:./.test(line.plain) &&
    line.right < cell.left &&
    (rightOf(paper, line)?.left ?? Infinity) > cell.right;
  const [upper, lower] = [lineAbove(paper, first), lineBelow(paper, first)];
  const isUnfinished = roleOf(first.plain) === 'none' || first.runsInto !== undefined;
  return [
    ...(isHalf(upper) && (first.runsFrom || /^[a-z(]/.test(first.text)) ? [upper] : []),
    ...lines,
    ...(isHalf(lower) && (isUnfinished || /^[a-z(]/.test(lower.text)) ? [lower] : []),
  ]
    .map(({ plain }) => plain)
    .join(' ');
}

/** The heading over a date, which in a table may be some rows up. */
function headingOver(paper: Paper, cell: Cell, date: DatePlace): Cell | undefined {
  const column = cell === date.cell ? columnOf(paper, cell, date) : cell;
  const isEntry = (other: Cell) =>
    date.datedCells.has(other) ||
    /^(?:n\W?a|nil)\W?$/.test(other.plain) ||
    !withoutTimes(other.plain);
  let head = above(paper, cell, column);
  let climbed = 0;
  for (; head && isEntry(head) && climbed < 6; climbed++) head = above(paper, head, column);
  if (!head || isEntry(head)) return undefined;
  // "Change due" has its own value, an amount.
  if (/\d\.\d\d$/.test(rightOf(paper, head)?.plain ?? '')) return undefined;
  const row = rowOf(paper, head);
  return climbed > 0 && (row.length < 2 || row.some(hasFigures)) ? undefined : head;
}

/** Where OCR ran two headings together, the words that stand over this date. */
function ownPartOf(paper: Paper, head: Cell, date: DatePlace): string | null {
  const { cell } = date;
  const others = rowOf(paper, cell).filter(
    (other) => other !== cell && sharedWidth(other, head) > 0,
  );
  const isShared =
    others.length > 0 ||
    (findDates(cell.plain, 'dayFirst').length > 1 && !says(cell.plain, `${CLOSES}|[ ]-[ ]`));
  if (!isShared) return null;
  const column = columnOf(paper, cell, date);
  const next = rowOf(paper, cell)
    .flatMap(({ words }) => words)
    .find(({ left }) => left > column.right);
  const slack = heightOf(cell);
  const words = head.words.filter(
    ({ left, right }) => right > column.left && left < (next?.left ?? Infinity) - slack,
  );
  return paper.plain.slice(words[0]?.start ?? 0, words.at(-1)?.end ?? 0);
}

function upperHalfOf(paper: Paper, head: Cell): string {
  const upper = lineAbove(paper, head);
  const isLabel =
    upper &&
    !/\d{2}|:/.test(upper.plain) &&
    (isGeneric(upper.plain) || roleOf(upper.plain) !== 'none');
  const isHeading =
    upper &&
    rowOf(paper, upper).length === 1 &&
    rowOf(paper, head).length > 1 &&
    roleOf(head.plain) !== 'none';
  // On a card, labels and values take turns, and a value sits nearer to its own label.
  const over = upper && lineAbove(paper, upper);
  const isValue = over && isLabelOnly(over) && lineGap(over, upper) < lineGap(upper, head) - 0.2;
  return isLabel && !isHeading && !isValue ? upper.plain : '';
}

/** A few forms put the label after its date or under it. It is then the label of no other date. */
function trailingLabel(paper: Paper, { cell, end, datedCells }: DatePlace): string {
  const hasDate = (other: Cell | undefined) => other !== undefined && datedCells.has(other);
  const rest = paper.plain.slice(end, cell.end);
  if (/^\W*[a-z][a-z ()]+$/.test(rest) && !cell.isProse) return rest;
  const next = rightOf(paper, cell);
  const isFree =
    next &&
    isLabelOnly(next) &&
    !next.plain.endsWith(':') &&
    !leftOf(paper, cell) &&
    ![next, rightOf(paper, next), below(paper, next)].some(hasDate);
  return isFree && next.left - cell.right < 6 * heightOf(cell) ? next.plain : '';
}

/** The caption of a date that has no words of its own, or only "From" or "To". */
function captionFromAround(paper: Paper, first: Cell, date: DatePlace, lead: string) {
  const side = sideLabel(paper, first, date);
  const head = headingOver(paper, first, date);
  const top = head
    ? (ownPartOf(paper, head, date) ?? `${upperHalfOf(paper, head)} ${head.plain}`.trim())
    : '';
  const rowHead =
    side ||
    (rowOf(paper, first).find((other) => other.left < first.left && !hasFigures(other))?.plain ??
      '');

  // Beside the value of another field, as on a card, the label is the one above.
  const both = isGeneric(side) || roleOf(top) === 'none' ? [side, top] : [top, side];
  const around = says(side, 'date|dt|on$') ? [side] : both;
  // "Expiry date | To 23:59 on" is an end by its label, with or without a start.
  const outranking =
    roleOf(lead) === 'closes' && date.after <= first.start
      ? around.filter((text) => roleOf(text) === 'ends')
      : [];
  // Last year's date and this year's, side by side, share the label of their row.
  const inSecondColumn = !side && rowOf(paper, first).length === 3 ? [rowHead] : [];
  const labels = [...outranking, lead, ...around, ...inSecondColumn, trailingLabel(paper, date)];
  const label =
    labels.find((text) => roleOf(text) !== 'none') ??
    (says(side, PERIOD) ? side : `${top}\n${side}`.trim());

  if (label === side && !isFromOrTo(side)) return { label, heads: [side] };
  // A table of riders says so only in its first heading.
  const [corner] =
    head && label === top ? rowOf(paper, head).filter(({ plain }) => says(plain, 'riders?')) : [];
  return {
    label,
    heads: [...new Set([corner?.plain ?? '', rowHead, top, label === lead ? '' : label])],
  };
}

export function captionOfDate(paper: Paper, date: DatePlace): DateCaption {
  const { cell } = date;
  const first = cell.runsFrom?.runsFrom ?? cell.runsFrom ?? cell;
  const from = Math.max(first.start, date.start - 200);
  const before = paper.plain.slice(from, date.start).replace(/\s/g, ' ');
  // In "Name: Asha Rao Valid till:", only what follows the earlier field is this date's label.
  const lead = before
    .slice(Math.max(0, date.after - from))
    .replace(/.*[a-z.] ?:(?=.*[a-z]{2}.*:\s*$)/, '');
  const followsSentence = / [a-z]{4,}[.!] /.test(paper.text.slice(from, date.start));
  const isInSentence =
    (cell.isProse || first.isProse || followsSentence) && !/[a-z] ?: *$/.test(lead);

  const ownWords = wordsIn(withoutTimes(lead)).join(' ');
  const isBare = !isInSentence && (ownWords.length < 3 || isFromOrTo(ownWords));
  const side = isBare || date.start - first.start > 60 ? '' : sideLabel(paper, first, date);
  const { label, heads } = isBare
    ? captionFromAround(paper, first, date, lead)
    : { label: lead, heads: [/\d/.test(side) ? '' : side] };
  return {
    label,
    role: roleOf(label, isInSentence),
    isInSentence,
    context: [...heads, before].join('\n'),
  };
}
