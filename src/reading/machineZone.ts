import { parse } from 'mrz';

import type { CalendarDate } from '../types/calendar';
import { unique } from '../utils/collections';
import { findDates } from './dates';
import type { Reading } from './layout/findings';
import type { Cell, Paper } from './layout/paper';
import { heightOf } from './layout/rows';
import { COUNTRIES } from './lexicon/countries';
import { asDigit, asLetter, withoutDouble } from './lookalikes';
import type { Run } from './wording';

/** What the machine-readable lines of a passport, visa or card say. */
export interface MachineZone extends Run {
  /** P for a passport, V for a visa, and I, A or C for a card. */
  code: string;
  country: Reading | null;
  /** As OCR read it, fillers and all: no check digit covers the name. */
  name: Reading | null;
  /** These two are given only where their check digits hold. */
  number: Reading | null;
  expiry: Reading<CalendarDate> | null;
}

type Line = Reading;

const LINE_LENGTH = 44;
const DIGIT = '[\\dODQISBZGT]';
const DATES = `(?:${DIGIT}|<){7}[MFXHNEP<]${DIGIT}{7}`;
const BOOKLET_DATA = new RegExp(
  `([A-Z\\d<]{9}${DIGIT})(?:[A-Z01<]{3}|(?<=^.{10}).{1,7})(${DATES})`,
);
const USUAL_NUMBER = /^(?:[A-Z]*|\d\d[A-Z]{2})\d+<*$/;
const CARD_DATA = new RegExp(`(?<=^.{0,2})${DATES}`);

const asLetters = (text: string) => text.replace(/\d/g, asLetter);
const countryOf = ({ value }: Line) =>
  COUNTRIES.find(({ code }) => code === asLetters(value.slice(2, 5)).replace(/</g, ''));

/** The cells of a row that are one machine-readable line. Its wide spacing may split it. */
function machineCells(row: Cell[]): Cell[] {
  const isCode = ({ text }: Cell) =>
    /[<«]|^(?:[A-Z\d] ?){28}|\d{6}[MF]\d{7}/.test(text) &&
    !/[abd-jm-rt-z]{3}|[:/].*[:/]|: /.test(text);
  const touches = (a: Cell, b: Cell) =>
    Math.max(a.left - b.right, b.left - a.right) < 2.5 * heightOf(a);
  return row.filter((cell) => row.some((other) => isCode(other) && touches(other, cell)));
}

function linesOf(paper: Paper): Line[] {
  return paper.rows.map(machineCells).flatMap((cells) => {
    const printed = cells
      .map(({ text }) => text)
      .join('')
      .toUpperCase();
    const value = printed
      .replace(/«/g, '<<')
      .replace(/[‹([{]/g, '<')
      .replace(/[^A-Z\d<]/g, '');
    return value.length >= (value.includes('<<') ? 8 : 15)
      ? [{ start: cells[0]?.start ?? 0, end: cells.at(-1)?.end ?? 0, value }]
      : [];
  });
}

/** OCR adds and drops characters, so each checked part is set back in its place before it is parsed. */
function checked(number: string, dates: string) {
  const lines = ['P', `${number.padEnd(10, '<')}<<<${dates}`].map((line) =>
    line.padEnd(LINE_LENGTH, '<'),
  );
  return parse(lines).fields;
}

/**
 * The number as read, or with lookalikes swapped, whichever its check digit bears out.
 * One wrong spelling in ten passes the check, so a swap must give a usual shape or be on the face.
 */
function checkedNumber(paper: Paper, printed: string): string | undefined {
  const [number, check] = [printed.slice(0, 9), asDigit(printed.charAt(9))];
  const isOnFace = (spelling: string) =>
    paper.cells.some(({ words }) => words.some(({ text }) => text === spelling.replace(/</g, '')));
  const oneSwapped = [asDigit, asLetter].flatMap((swap) =>
    [...number].map(
      (character, at) => number.slice(0, at) + swap(character) + number.slice(at + 1),
    ),
  );
  const swaps = [...oneSwapped, number.replace(/(?<=...)./g, asDigit)].filter(
    (spelling) => USUAL_NUMBER.test(spelling) || isOnFace(spelling),
  );
  const sound = unique([
    number.replace(/(?<=.)O/g, '0'),
    number,
    number.replace(/O/g, '0'),
    ...swaps,
  ])
    .map((spelling) => checked(spelling + check, ''))
    .flatMap((fields) =>
      fields.documentNumberCheckDigit && fields.documentNumber ? [fields.documentNumber] : [],
    );
  return sound.find(isOnFace) ?? sound[0];
}

function checkedExpiry(dates: string): CalendarDate | null | undefined {
  const { expirationDate, expirationDateCheckDigit } = checked(
    '',
    dates.slice(0, 8) + dates.slice(8).replace(/\D/g, asDigit),
  );
  const dayFirst = expirationDateCheckDigit && expirationDate?.replace(/(..)(..)(..)/, '$3/$2/$1');
  return dayFirst ? findDates(dayFirst, 'dayFirst')[0]?.date : null;
}

const sure = <Value>(line: Line | undefined, value: Value | null | undefined) =>
  line && value ? { ...line, value, doubtful: false } : null;

/** Each line is found by itself, so one that OCR spoilt does not lose the others. */
export function readMachineZone(paper: Paper): MachineZone | null {
  const lines = linesOf(paper);
  const head = lines.find((line) => /^[PVIAC1].{4}.*</.test(line.value) && countryOf(line));
  const data = lines.find(
    ({ value }) => /\d{4}/.test(value) && (BOOKLET_DATA.test(value) || CARD_DATA.test(value)),
  );
  const top = head ?? (data && lines[lines.indexOf(data) - 1]);
  const cited = data ?? head;
  if (!cited) return null;

  const [, bookletNumber, bookletDates] = BOOKLET_DATA.exec(data?.value ?? '') ?? [];
  const isCard = data ? !bookletDates : /\d{4}/.test(cited.value);
  const code = /^[PVIAC]/.exec(top?.value ?? '')?.[0] ?? (isCard ? 'I' : 'P');
  const fromNumber = isCard
    ? top?.value.slice(5)
    : data?.value.slice(data.value.indexOf(bookletNumber ?? ''));
  const mended = withoutDouble((isCard ? fromNumber : data?.value)?.slice(0, 11) ?? '');
  const number = fromNumber && (checkedNumber(paper, fromNumber) ?? checkedNumber(paper, mended));
  const dates = bookletDates ?? CARD_DATA.exec(data?.value ?? '')?.[0];
  const nameLine = isCard
    ? lines.find((line) => line.start > cited.start && !/\d{3}/.test(line.value))
    : top;
  return {
    start: cited.start,
    end: cited.end,
    code,
    country: sure(top, top && countryOf(top)?.name),
    name: nameLine ? { ...nameLine, value: asLetters(nameLine.value.slice(isCard ? 0 : 5)) } : null,
    // Many visas carry the passport's number there.
    number: code === 'V' ? null : sure(isCard ? top : data, number),
    expiry: sure(data, dates && checkedExpiry(dates)),
  };
}
