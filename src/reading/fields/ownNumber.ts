import type { Kind, NumberFormat, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf, labelled, type Slot } from '../layout/labelled';
import { rowOf, sectionOf } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, textOf } from '../layout/paper';
import { EARLIER, OTHER_PEOPLE } from '../lexicon/labels';
import { type Run, says } from '../wording';
import { codesIn, numberAt } from './numberAt';
import { fitFormat } from './numberFormats';

type Owner = 'this paper' | 'an earlier one' | 'something else';

const SOMETHING_ELSE =
  `${OTHER_PEOPLE}|master|irdai?|company(?! [a-z]{3})|vat|gst|tax(?! invoice)|vehicle|centre|center|tp|` +
  'third party|vid|mobile|phone|^travel(?! insurance)';
const OTHER_NUMBERS =
  'passport|contact|mob|ph|tel|emergency|house|h no|flat|plot|door|part|serial|sl|file|aadhaar|pan|badge|book';

function ownerOf(paper: Paper, { qualifier = '', labelCell, start }: Slot): Owner {
  const cell = cellOf(paper, { start });
  const isInTable = cell && labelCell && cell.row > labelCell.row;
  const rowHeads = isInTable
    ? [cell, labelCell].map((line) => rowOf(paper, line)[0]?.plain).join('\n')
    : '';
  if (says(rowHeads, '^(?:third party|tp) (?:insurer|insurance|policy)')) return 'something else';
  // "Previous insurer" heads a table about that policy, but "Previous policy no" may sit beside this one's.
  const headings = [
    qualifier,
    labelCell && sectionOf(paper, labelCell, 3),
    rowHeads.replace(/.*policy (?:no|number).*/, ''),
  ];
  if (says(headings.join('\n'), EARLIER)) return 'an earlier one';
  return says(qualifier, SOMETHING_ELSE) ? 'something else' : 'this paper';
}

function labelledNumbers(paper: Paper, labels: readonly Wording[], owner: Owner): Reading[] {
  return labels
    .flatMap((label) => labelled(paper, label))
    .filter((slot) => ownerOf(paper, slot) === owner)
    .flatMap((slot) => numberAt(paper, slot) ?? []);
}

/** A number with a format of its own needs no label. */
function formattedNumber(
  paper: Paper,
  formats: readonly NumberFormat[],
  withLabels: Run[],
): Reading | null {
  const isFree = (cell: Cell, run: Run) =>
    run.end - run.start > 7 &&
    !says(
      captionOf(paper, cell, run).slice(-30),
      `${EARLIER}|vid|mobile|phone|file|(?:passport|registration) #`,
    );
  const anywhere = paper.cells
    .filter(({ plain }) => /\d{3}/.test(plain) && !plain.includes('<<'))
    .flatMap((cell) => codesIn(cell).filter((run) => isFree(cell, run)));
  const fits = [...withLabels, ...anywhere].flatMap(({ start, end }) =>
    formats
      .flatMap((format) => fitFormat(textOf(paper, { start, end }), format) ?? [])
      .map((fit) => ({ start, end, ...fit })),
  );
  return fits.find(({ doubtful }) => !doubtful) ?? fits[0] ?? null;
}

/** The serial number that a card or visa prints in its top corner with no label. */
function serialNumber(paper: Paper): Reading | null {
  const top = paper.cells.filter(({ rowOnPage }) => rowOnPage < 5);
  return firstOf(top, (cell) => {
    const isInGroups = /^[A-Z](?: \d{3,4}){3,4}$/.test(cell.text);
    const code = isInGroups ? cell : cell.words.at(-1);
    if (!code || !/^(?=(?:\D*\d){4})[A-Z\d -]{7,19}$/.test(code.text)) return null;
    return says(captionOf(paper, cell, code), '#|date|phone|tel|mobile|control')
      ? null
      : numberAt(paper, code);
  });
}

/** The one long number on a short paper, on a line of its own. Ten digits are a phone. */
function onlyNumber(paper: Paper): Reading | null {
  const [cell, other] = paper.cells.filter(({ plain }) => /\d{7}/.test(plain));
  if (!cell || other || paper.cells.length > 25 || rowOf(paper, cell).length > 1) return null;
  const isBare =
    /^\d{11,16}$/.test(cell.text) && !says(captionOf(paper, cell, cell), `#|${OTHER_NUMBERS}`);
  return isBare ? numberAt(paper, cell) : null;
}

/** A bare "No." at the head of a paper, or on a card the one number that is nothing else. */
function guessNumber(paper: Paper, isCard: boolean): Reading | null {
  const label = isCard ? `^(?!${OTHER_NUMBERS})(?:[a-z]{1,8} (?:/ )?)?#` : '^#';
  const number = labelledNumbers(paper, [label], 'this paper').find((found) => {
    const cell = cellOf(paper, found);
    return found.value.length > 5 && found.end === cell?.end && (isCard || cell.row < 6);
  });
  const guess = number ?? (isCard ? serialNumber(paper) : null) ?? onlyNumber(paper);
  return guess && doubted(guess);
}

/** What OCR makes of a small label may have a few digits in it. */
const isScrap = (paper: Paper, number: Reading) =>
  !/(?:\d\D*){4}/.test(number.value) && confidenceOf(paper, number) < 0.6;

/** The paper's own number, and never one that it quotes. */
export function readOwnNumber(paper: Paper, kind: Kind): Reading | null {
  if (kind.numberLabels.length === 0) return null;
  const numbers = labelledNumbers(paper, kind.numberLabels, 'this paper').filter(
    (number) => number.value.length >= kind.shortestNumber && !isScrap(paper, number),
  );
  const formats = kind.numberFormats.filter(({ where }) => !where || says(paper.plain, where));
  const formatted = formats.length > 0 ? formattedNumber(paper, formats, numbers) : null;
  if (formatted || formats.some(({ where }) => !where)) return formatted;
  return numbers[0] ?? guessNumber(paper, kind.paperSize !== 'sheet');
}

export function readPreviousPolicyNumber(paper: Paper): Reading | null {
  return (
    labelledNumbers(paper, ['(?:policy|pol) #', 'policy'], 'an earlier one').find(
      ({ value }) => value.length > 4,
    ) ?? null
  );
}
