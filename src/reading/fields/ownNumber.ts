import { findDates } from '../dates';
import type { Kind, NumberFormat, Wording } from '../kinds/kind';
import { doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf, labelled, type Slot } from '../layout/labelled';
import { rowOf, sectionOf } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, textOf } from '../layout/paper';
import { singleSpaced } from '../letters';
import { EARLIER, OTHER_PEOPLE } from '../lexicon/labels';
import { type Run, says } from '../wording';
import { fitFormat } from './numberFormats';

const NOT_OWN = `${EARLIER}|${OTHER_PEOPLE}|master|irdai?|company|vat|gst|tax(?! invoice)|vehicle|centre|center|tp|third party|vid|mobile|phone|^travel(?! insurance)`;
const OTHER_NUMBERS =
  'passport|contact|mob|ph|tel|emergency|house|h no|flat|plot|door|part|serial|sl|file|aadhaar|pan|badge|book';
/** Groups of capitals and digits. After a space, the next group must have a digit in it. */
const NUMBER =
  /^(?:[A-Z]{1,5}[ .-]{1,2}){0,2}[A-Za-z\d][A-Za-z\d/.,-]*(?:(?: ?[/-]\s?|(?<=[/-])\s)(?![A-Z]{4}|\d{4}20\d\d\b)[A-Z\d][A-Z\d/-]*|(?<=.{12})\n(?!\d\d?[/-]\d\d?[/-])\d[\d/-]*$| (?:[A-Z]{1,3} )?[A-Z]{0,4}\d[A-Z\d/-]*(?![a-z:.,]\w)| [A-Z]$)*/;

/** Between digits, O and I can only be 0 and 1. */
const mendDigits = (number: string) =>
  number
    .replace(/^0(?=[A-Z]+[/-])/, 'O')
    .replace(/(?<=\d\d)[Oo]+(?=\d)|(?<=\d)[Oo]+(?=\d\d)/g, (run) => '0'.repeat(run.length))
    .replace(/(?<=\d)l|l(?=\d)|(?<=\d\d)I(?=\d\d)/g, '1');

function numberAt(paper: Paper, slot: Run): Reading | null {
  const date = findDates(paper.plain.slice(slot.start, slot.end), 'dayFirst').find(
    ({ start, end, date }) =>
      date &&
      /[^\d ]|^\d\d \d\d /.test(paper.plain.slice(slot.start + start, slot.start + end)) &&
      !/[\w/-]/.test(paper.plain.charAt(slot.start + end)) &&
      (start === 0 || paper.plain[slot.start + start - 1] === ' '),
  );
  const text = textOf(paper, { start: slot.start, end: date ? slot.start + date.start : slot.end });
  const printed = NUMBER.exec(text.slice(0, 48))?.[0].replace(/[ /.,-]+$/, '') ?? '';
  const joined = singleSpaced(printed.replace(/\n/g, ''));
  const value = mendDigits(joined);
  const isNumber =
    /\d.*\d/.test(value) &&
    value.length >= 3 &&
    !/[a-z]{3}|XXX|\d\.\d\d$|\d(?:st|nd|rd|th)$/.test(value) &&
    !/^[*%]/.test(text.slice(printed.length)) &&
    !/^\d\d? ?[A-Z]{3,}$/.test(value);
  return isNumber
    ? doubted(
        { start: slot.start, end: slot.start + printed.length, value: value.toUpperCase() },
        value !== joined,
      )
    : null;
}

function contextOf(paper: Paper, slot: Slot): string {
  const cell = cellOf(paper, slot);
  const isUnderLabel = cell && slot.labelCell && cell.row > slot.labelCell.row;
  const rowHead = isUnderLabel
    ? [cell, slot.labelCell].map((line) => line && rowOf(paper, line)[0]?.plain).join('\n')
    : '';
  const isQuoted = says(rowHead, '^(?:third party|tp) (?:insurer|insurance|policy)');
  const section = slot.labelCell ? sectionOf(paper, slot.labelCell, 3) : '';
  if (isQuoted) return 'third party';
  // "Previous insurer" heads a table about that policy, but "Previous policy no" may sit beside this one's.
  return says(`${section}\n${rowHead.replace(/.*policy (?:no|number).*/, '')}`, EARLIER)
    ? `previous ${slot.qualifier}`
    : (slot.qualifier ?? '');
}

function labelledNumbers(
  paper: Paper,
  labels: readonly Wording[],
  accepts: (context: string) => boolean,
): Reading[] {
  return labels
    .flatMap((label) => labelled(paper, label))
    .filter((slot) => accepts(contextOf(paper, slot)))
    .flatMap((slot) => numberAt(paper, slot) ?? []);
}

/** Runs of whole words that are not part of a longer number. */
export function wordRuns(paper: Paper, cell: Cell): Run[] {
  const pieces = [...cell.text.matchAll(/[A-Za-z\d]+/g)].map(({ 0: text, index }) => ({
    start: cell.start + index,
    end: cell.start + index + text.length,
  }));
  return pieces.flatMap(({ start }, index) =>
    pieces
      .slice(index, index + 5)
      .map(({ end }) => ({ start, end }))
      .filter(
        (run) =>
          /^[\w ./-]*\d[\w ./-]*$/.test(textOf(paper, run)) && !/[a-z]{2}/.test(textOf(paper, run)),
      )
      .filter(
        ({ end }) =>
          !/(?:(?:^|\s)\d{4} |\w[/-])$/.test(
            paper.text.slice(Math.max(cell.start, start - 6), start),
          ) && !/^(?: \d{4}(?![\d/])|[/-]\d)/.test(paper.text.slice(end, end + 6)),
      )
      .reverse(),
  );
}

function formattedNumber(
  paper: Paper,
  formats: readonly NumberFormat[],
  labelledRuns: Run[],
): Reading | null {
  const anywhere = paper.cells
    .filter(({ plain }) => /\d{3}/.test(plain))
    .flatMap((cell) =>
      wordRuns(paper, cell).filter(
        (run) =>
          run.end - run.start > 7 &&
          !says(captionOf(paper, cell, run).slice(-30), `${EARLIER}|vid|mobile|phone|file`),
      ),
    );
  const fits = [...labelledRuns, ...anywhere].flatMap(({ start, end }) =>
    formats.flatMap((format) => {
      const fit = fitFormat(paper.text.slice(start, end), format);
      return fit
        ? [
            {
              start,
              end,
              value: fit.value,
              doubtful: fit.isSound ? (format.check ? false : undefined) : true,
            },
          ]
        : [];
    }),
  );
  return fits.find(({ doubtful }) => !doubtful) ?? fits[0] ?? null;
}

/** The serial number that a card or visa prints in its top corner with no label. */
function loneNumber(paper: Paper): Reading | null {
  const number = firstOf(
    paper.cells.filter(({ rowOnPage }) => rowOnPage < 5),
    (cell) => {
      const word = cell.words.at(-1);
      const isSerial = word && /^(?=(?:\D*\d){4})[A-Z\d-]{7,19}$/.test(word.text);
      return isSerial && !says(captionOf(paper, cell, word), '#|date|phone|tel|mobile|control')
        ? numberAt(paper, word)
        : null;
    },
  );
  return number && doubted(number);
}

/** A bare "No." at the head of a paper, or on a card the one number that is nothing else. */
function guessNumber(paper: Paper, kind: Kind): Reading | null {
  const isCard = kind.paperSize !== 'sheet';
  const label = isCard ? `^(?!${OTHER_NUMBERS})(?:[a-z]{1,8} )?#` : '^#';
  const number = labelledNumbers(paper, [label], (context) => !says(context, NOT_OWN)).find(
    (found) =>
      found.value.length > 5 &&
      (isCard || (cellOf(paper, found)?.row ?? 0) < 6) &&
      found.end === cellOf(paper, found)?.end,
  );
  return number ? doubted(number) : isCard ? loneNumber(paper) : null;
}

/** The paper's own number, and never one that it quotes. */
export function readOwnNumber(paper: Paper, kind: Kind): Reading | null {
  const formats = kind.numberFormats.filter(({ where }) => !where || says(paper.plain, where));
  const shortest = kind.expiry && kind.folder !== 'employment' ? 5 : 3;
  const numbers = labelledNumbers(
    paper,
    kind.numberLabels,
    (context) => !says(context, NOT_OWN),
  ).filter(({ value }) => value.length >= shortest);
  const formatted = formats.length > 0 ? formattedNumber(paper, formats, numbers) : null;
  if (formatted || formats.some(({ where }) => !where)) return formatted;
  return numbers[0] ?? (kind.numberLabels.length > 0 ? guessNumber(paper, kind) : null);
}

export function readPreviousPolicyNumber(paper: Paper): Reading | null {
  const labels = [
    '(?:policy|pol) #',
    '(?<=(?:previous|prev|expiring|old|renewal of|replaces) )policy(?: )',
  ];
  return labelledNumbers(paper, labels, (context) => says(context, EARLIER))[0] ?? null;
}
