import type { Source, Wording } from '../kinds/kind';
import { englishShare } from '../lexicon/english';
import { isFormWord } from '../lexicon/formWords';
import { mentions, type Run, says } from '../wording';
import { isNoise } from './noise';
import {
  above,
  below,
  columnOf,
  halfBeside,
  hasValueBeside,
  isLabelOnly,
  leftOf,
  lineAbove,
  lineBelow,
  lineGap,
  rightOf,
  rowOf,
} from './neighbours';
import { type Cell, cellOf, type Paper, plainOf, reachOf, wordsOf } from './paper';
import { heightOf } from './rows';

/** Where a label's value may start. The field's own parser decides whether it does. */
export interface Slot extends Run {
  /** The rest of the label, which may make it someone else's: "Previous" in "Previous Policy No". */
  qualifier?: string;
  labelCell?: Cell;
  /** It follows its label with no colon or gap, so it may only be more of a phrase. */
  isLoose?: boolean;
}

interface Label extends Run {
  /** The cells in which it starts and ends. They differ when it wraps. */
  first: Cell;
  last: Cell;
  isOneWord: boolean;
}

/** Translations and remarks between a label and its value: "/ Nom (1) :", "& Date -", "is". */
const LABEL_TAIL =
  /^(?: in (?:full|english|block letters))?[ .*]*(?:(?:[/(,&]|and |or )[^:\d]{0,60}:|(?:\([^)]{0,40}\)?[ .]*|\w\][ a-z/]*|(?:[/&]|and |or )(?:[ .'°/]*[a-z]+(?![a-z]*[\d-]))*[ .°]*)*)[ .:;=#>|-]*(?:is:? )?/;

function labelsIn(paper: Paper, first: Cell, wording: Wording): Label[] {
  const second = isLabelOnly(first) ? lineBelow(paper, first) : undefined;
  const lines = second ? `${first.plain}\n${second.plain}` : first.plain;
  const wrapped = mentions(lines, wording, first.start).flatMap(({ start, end }) =>
    second && start < first.end && end > first.end + 1
      ? [{ start, end: second.start + end - first.end - 1, first, last: second, isOneWord: false }]
      : [],
  );
  const whole = mentions(first.plain, wording, first.start).map((run) => {
    const isOneWord =
      /^[a-z]+$/.test(plainOf(paper, run)) &&
      (isFormWord(plainOf(paper, run)) || run.end - run.start < 7);
    return { ...run, first, last: first, isOneWord: isOneWord || run.end - run.start < 3 };
  });
  return [...wrapped, ...whole];
}

/** The words of the same label that come before the match. */
function leadOf(paper: Paper, { first, start }: Label): string {
  const before = paper.plain.slice(first.start, start);
  const upper = before ? undefined : lineAbove(paper, first);
  const isFirstHalf =
    upper?.words.length === 1 && !/[\d:]/.test(upper.plain) && !hasValueBeside(paper, upper);
  return isFirstHalf ? `${upper.plain}/` : (/[^:;,\d]{0,32}$/.exec(before)?.[0] ?? '');
}

const valueIn = (cell: Cell): Run => ({
  start: cell.start + (/^[ .:;=>|'"-]*/.exec(cell.plain)?.[0].length ?? 0),
  end: reachOf(cell),
});

function besideSlot(paper: Paper, cell: Cell): Run[] {
  return halfBeside(paper, cell, 'right').slice(0, 1).map(valueIn);
}

function underSlot(paper: Paper, label: Label): Run[] {
  const column = columnOf(paper, label.last, label);
  let cell = below(paper, label.last, column);
  const isRestOfLabel = (line: Cell) =>
    line === lineBelow(paper, label.last) &&
    isLabelOnly(line) &&
    /^(?:[(/&]|(?:of|and|the) )/.test(line.plain);
  const isScrap = (line: Cell) =>
    !/[a-z]{3}|\d{3}|[a-z]{2} [a-z]{2}/.test(line.plain) &&
    line.plain.length < 5 &&
    /[^A-Z]/.test(line.text.slice(1));
  if (cell && (isRestOfLabel(cell) || isScrap(cell))) cell = below(paper, cell, column);
  if (!cell) return [];
  // Where OCR ran a row's values together, this one starts under its own label.
  const neighbour = label.start > label.first.start + 4 ? label.first : leftOf(paper, label.last);
  const isShared =
    neighbour &&
    cell.left < Math.min(neighbour.right, column.left - 4 * heightOf(cell)) &&
    !/(?:[/&-]|and) *$/.test(paper.plain.slice(label.first.start, label.start));
  const word = isShared
    ? cell.words.find(({ left, right }) => (left + right) / 2 > column.left)
    : undefined;
  return [word ? { start: word.start, end: cell.end } : valueIn(cell)];
}

/** A form that is filled in on ruled lines has its labels under them. */
function overSlot(paper: Paper, cell: Cell): Run[] {
  const [upper, lower, row] = [above(paper, cell), below(paper, cell), rowOf(paper, cell)];
  const isNearer = upper && (!lower || lineGap(upper, cell) <= lineGap(cell, lower));
  return isNearer &&
    row.length > 1 &&
    row.every(isLabelOnly) &&
    rowOf(paper, upper).length === row.length &&
    cell.plain.includes('name')
    ? [valueIn(upper)]
    : [];
}

function neighbouringSlots(paper: Paper, label: Label): Run[] {
  const { first, last } = label;
  const beside = [...new Set([first, last])].flatMap((cell) => besideSlot(paper, cell));
  const under = underSlot(paper, label);
  const next = rightOf(paper, first);
  const lower = below(paper, last);
  const nextBelow = lower && rightOf(paper, lower);
  const isFar =
    next && next.left - first.right > 10 * heightOf(first) && !next.plain.startsWith(':');
  const isInTable =
    next &&
    nextBelow &&
    Math.min(Math.abs(next.left - nextBelow.left), Math.abs(next.right - nextBelow.right)) <
      heightOf(next);
  const row = rowOf(paper, first);
  const isHeaderRow =
    row.length > 2 &&
    row.every(isLabelOnly) &&
    row.filter(({ plain }) => englishShare(plain) >= 0.5).length > 0.76 * row.length;
  return [
    ...((isFar && !isInTable) || isHeaderRow ? [...under, ...beside] : [...beside, ...under]),
    ...overSlot(paper, first),
  ];
}

function slotsOf(paper: Paper, label: Label): Slot[] {
  const { first, last } = label;
  const lead = leadOf(paper, label);
  const [tail = ''] = LABEL_TAIL.exec(paper.plain.slice(label.end, last.end)) ?? [];
  const rest = { start: label.end + tail.length, end: last.end };
  const restText = plainOf(paper, rest);
  // What OCR makes of a script that it cannot read is no value.
  const endsCell = /^\D{0,2}$/.test(restText) || wordsOf(paper, rest).every(isNoise);
  const wordBefore = /([a-z]{2,})[ .'-]*$/.exec(lead)?.[1];
  if (wordBefore && label.isOneWord) {
    const isOwnLabel =
      !isFormWord(wordBefore) && (tail.includes(':') || (endsCell && !first.isProse));
    // In "we have issued policy AB/1234", the code shows that the word is a label.
    const leadsToCode = first.isProse && /^[a-z/-]*\d[\w/-]{5}/.test(restText);
    if (!isOwnLabel && !leadsToCode) return [];
  }
  const inline = restText
    ? [{ start: rest.start, end: reachOf(last), isLoose: !/[:.#-]/.test(tail) }]
    : [];
  const elsewhere = () =>
    first.isProse && last.runsInto ? [valueIn(last.runsInto)] : neighbouringSlots(paper, label);
  // "Accident cover for the owner" is another field, whose value is not the owner.
  const isOtherField =
    !first.isProse && says(lead, '(?:for|to|by|with|of) (?:the )?$') && !says(lead, 'name|details');
  return [...(endsCell && !isOtherField ? elsewhere() : []), ...inline].map((slot) => ({
    ...slot,
    qualifier: `${lead} ${tail}`,
    labelCell: first,
  }));
}

/** Where the values of a label may be: after it, beside it or under it. Sentences come last. */
export function labelled(paper: Paper, wording: Wording): Slot[] {
  const cells = paper.cells.filter((cell) => isLabelOnly(cell) || says(cell.plain, wording));
  return [...cells.filter((cell) => !cell.isProse), ...cells.filter((cell) => cell.isProse)]
    .flatMap((cell) => labelsIn(paper, cell, wording))
    .flatMap((label) => slotsOf(paper, label));
}

/** Where a sentence goes on after these words, which may be on its next line. */
export function following(paper: Paper, wording: Wording): Slot[] {
  return mentions(paper.plain, wording).map((run) => {
    const start =
      run.end + (/^[\s:,."'-]*/.exec(paper.plain.slice(run.end, run.end + 8))?.[0].length ?? 0);
    const cell = cellOf(paper, { start });
    return { start, end: cell ? reachOf(cell) : start };
  });
}

export function slotsFor(paper: Paper, source: Source): Slot[] {
  if ('label' in source) return labelled(paper, source.label);
  return 'after' in source ? following(paper, source.after) : [];
}

/** The label that a run is the value of, or the words that lead up to it. */
export function captionOf(paper: Paper, cell: Cell, run: Run): string {
  const before = paper.plain.slice(Math.max(cell.start, run.start - 48), run.start);
  if (/[a-z]/.test(before)) return before;
  const [left, upper] = [leftOf(paper, cell), above(paper, cell)];
  const isLabel = (other: Cell | undefined): other is Cell =>
    other !== undefined && isLabelOnly(other) && other.size < 1.3 * cell.size;
  const overhead = isLabel(upper) && !hasValueBeside(paper, upper) ? upper.plain : '';
  return isLabel(left) && (englishShare(left.plain) > 0 || !overhead) ? left.plain : overhead;
}
