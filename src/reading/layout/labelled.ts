import type { Source, Wording } from '../kinds/kind';
import { englishShare } from '../lexicon/english';
import { isFormWord } from '../lexicon/formWords';
import { TITLES } from '../personNames';
import { mentions, type Run, says } from '../wording';
import { above, hasValueBeside, isLabelOnly, leftOf, lineAbove, lineBelow } from './neighbours';
import { isNoise } from './noise';
import { type Cell, cellOf, type Paper, plainOf, reachOf, wordsOf } from './paper';
import { type Label, valuesAround } from './valuesAround';

/** Where a label's value may start. The field's own parser decides whether it does. */
export interface Slot extends Run {
  /** The rest of the label, which may make it someone else's: "Previous" in "Previous Policy No". */
  qualifier?: string;
  labelCell?: Cell;
  /** It follows its label with no colon or gap, so it may only be more of a phrase. */
  isLoose?: boolean;
}

const UP_TO_COLON = '(?:[/(,&]|and |or )[^:\\d]{0,60}:';
const REMARK = '\\([^)]{0,40}\\)?[ .]*|\\w\\][ a-z/]*';
const TRANSLATION = "(?:[/&]|and |or )(?:[ .'°/]*[a-z]+(?![a-z]*[\\d-]))*[ .°]*";
/** What comes between a label and its value: "/ Nom (1) :", "& Date -", "is". */
const LABEL_TAIL = new RegExp(
  `^(?: in (?:full|english|block letters))?[ .*]*(?:${UP_TO_COLON}|(?:${REMARK}|${TRANSLATION})*)[ .:;=#>|-]*(?:is:? )?`,
);

/** A printed form leaves a gap after "certify that Mr./Ms." for the name. */
const BEFORE_BLANK = new RegExp(`^(?:\\s(?:(?:${TITLES})[ ./]{0,3})+(?=[\\r\\n]))?[\\s:,."'-]*`);

function labelsIn(paper: Paper, first: Cell, wording: Wording): Label[] {
  const whole = mentions(first.plain, wording, first.start).map((run) => ({
    ...run,
    first,
    last: first,
  }));
  const last = isLabelOnly(first) ? lineBelow(paper, first) : first.runsInto;
  if (!last) return whole;
  const wrapped = mentions(`${first.plain}\n${last.plain}`, wording, first.start)
    .filter(({ start, end }) => start < first.end && end > first.end + 1)
    .map(({ start, end }) => ({ start, end: last.start + end - first.end - 1, first, last }));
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

/** A long run of letters is most likely two words whose space OCR lost. */
const isOneWord = (plain: string) =>
  plain.length < 3 || (/^[a-z]+$/.test(plain) && (plain.length < 7 || isFormWord(plain)));

function slotsOf(paper: Paper, label: Label): Slot[] {
  const { first, last } = label;
  const lead = leadOf(paper, label);
  const [tail = ''] = LABEL_TAIL.exec(paper.plain.slice(label.end, last.end)) ?? [];
  const rest = { start: label.end + tail.length, end: last.end };
  const endsCell = /^\D{0,2}$/.test(plainOf(paper, rest)) || wordsOf(paper, rest).every(isNoise);

  // "Name" is no label in "Bank name", but "policy" is one in "we issued policy AB/1234".
  const [, wordBefore] = /([a-z]{2,})[ .'-]*$/.exec(lead) ?? [];
  if (wordBefore && isOneWord(plainOf(paper, label))) {
    const standsAlone =
      !isFormWord(wordBefore) && (tail.includes(':') || (endsCell && !first.isProse));
    const leadsToCode = first.isProse && /^[a-z/-]*\d[\w/-]{5}/.test(plainOf(paper, rest));
    if (!standsAlone && !leadsToCode) return [];
  }
  // "Accident cover for the owner" is another field, whose value is not the owner.
  const isOtherField =
    !first.isProse && says(lead, '(?:for|to|by|with|of) (?:the )?$') && !says(lead, 'name|details');
  const around = endsCell && !isOtherField ? valuesAround(paper, label) : [];
  const inline =
    rest.start < rest.end
      ? [{ start: rest.start, end: reachOf(last), isLoose: !/[:.#-]/.test(tail) }]
      : [];
  return [...around, ...inline].map((slot) => ({
    ...slot,
    qualifier: `${lead} ${tail}`,
    labelCell: first,
  }));
}

/** Where the values of a label may be: after it, beside it or under it. Sentences come last. */
export function labelled(paper: Paper, wording: Wording): Slot[] {
  const labels = paper.cells.flatMap((cell) => labelsIn(paper, cell, wording));
  return labels
    .sort((a, b) => Number(a.first.isProse) - Number(b.first.isProse))
    .flatMap((label) => slotsOf(paper, label));
}

/** Where a sentence goes on after these words, which may be on its next line. */
export function following(paper: Paper, wording: Wording): Slot[] {
  return mentions(paper.plain, wording).map(({ end }) => {
    const start = end + (BEFORE_BLANK.exec(paper.plain.slice(end, end + 30))?.[0].length ?? 0);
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
