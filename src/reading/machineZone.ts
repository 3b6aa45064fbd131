import { parse } from 'mrz';

import type { CalendarDate } from '../types/calendar';
import { findDates } from './dates';
import { firstOf, type Reading } from './layout/findings';
import type { Paper } from './layout/paper';
import { COUNTRIES } from './lexicon/countries';
import type { Run } from './wording';

/** What the machine-readable lines of a passport, visa or card say. Check digits vouch for them. */
export interface MachineZone extends Run {
  /** P for a passport, V for a visa, and I, A or C for a card. */
  code: string;
  country: Reading | null;
  /** As OCR read it, fillers and all: no check digit covers the name. */
  name: Reading | null;
  number: Reading | null;
  expiry: Reading<CalendarDate> | null;
}

type Line = Reading;

const NO_LINE: Line = { start: 0, end: 0, value: '' };
const DIGIT = '[\\dOISBZG]';
const DATES = `[\\dOISBZG<]{7}[MFXHNE<]${DIGIT}{7}`;
const BOOKLET_DATA = new RegExp(
  `([A-Z\\d<]{9}${DIGIT})(?:[A-Z01<]{3}|(?<=^.{10}).{1,5})(${DATES})`,
);
const CARD_DATA = new RegExp(`(?<=^.{0,2})${DATES}[A-Z01<]{3}.*`);
const LOOKALIKES: Record<string, string> = {
  O: '0',
  0: 'O',
  I: '1',
  1: 'I',
  S: '5',
  5: 'S',
  Z: '2',
  2: 'Z',
  B: '8',
  8: 'B',
};

function linesOf(paper: Paper): Line[] {
  return paper.rows.flatMap((row) => {
    const printed = row.map(({ text }) => text).join('');
    const value = printed
      .toUpperCase()
      .replace(/«/g, '<<')
      .replace(/[‹([{]/g, '<')
      .replace(/[^A-Z\d<]/g, '');
    const isMachineLine =
      value.length >= 15 &&
      (value.includes('<') || BOOKLET_DATA.test(value)) &&
      !/[a-z]{4}.*[a-z]{4}|[:/].*[:/]/.test(printed.replace(/[ckes]{3,}/g, ''));
    return isMachineLine ? [{ start: row[0]?.start ?? 0, end: row.at(-1)?.end ?? 0, value }] : [];
  });
}

function nameIn(line: Line, from: number): Line | null {
  const value = line.value.slice(from).replace(/0/g, 'O').replace(/1/g, 'I').replace(/5/g, 'S');
  return value.includes('<') ? { ...line, value } : null;
}

const fieldsOf = (lines: string[], width: number) =>
  parse(
    lines.map((line) => line.slice(0, width).padEnd(width, '<')),
    { autocorrect: true },
  ).fields;

/** The line as read, then with each lookalike in its number swapped. */
function respellings(line: string, from: number): string[] {
  const respelt = (number: string) => line.slice(0, from) + number + line.slice(from + 9);
  const number = line.slice(from, from + 9);
  const swaps = [...number].flatMap((character, at) => {
    const other = LOOKALIKES[character];
    return other && (at < 2 || /\d/.test(other))
      ? [number.slice(0, at) + other + number.slice(at + 1)]
      : [];
  });
  return [number, number.replace(/O/g, '0'), ...swaps].map(respelt);
}

function zoneAround(lines: Line[], index: number): MachineZone | null {
  const [head = NO_LINE, data = NO_LINE, foot = NO_LINE] = [
    lines[index - 1],
    lines[index],
    lines[index + 1],
  ];
  const [card] = CARD_DATA.exec(data.value) ?? [];
  // OCR often adds or drops a character, so the checked parts are set back in their places.
  const booklet = BOOKLET_DATA.exec(data.value)?.slice(1).join('<<<');
  const readings = card
    ? respellings(head.value, 5).map((line) => fieldsOf([line, card, foot.value], 30))
    : respellings(booklet ?? '', 0).map((line) => fieldsOf([head.value, line], 44));
  const [fields] = readings;
  if (!(card ?? booklet) || !(fields?.expirationDateCheckDigit ?? fields?.birthDateCheckDigit))
    return null;
  const number = readings.find((reading) => reading.documentNumberCheckDigit)?.documentNumber;
  const expires =
    fields?.expirationDateCheckDigit &&
    fields.expirationDate?.replace(/(..)(..)(..)/, '20$1-$2-$3');
  const expiry = expires && findDates(expires, 'dayFirst')[0]?.date;
  const state = head.value.slice(2, 5).replace(/0/g, 'O').replace(/1/g, 'I').replace(/</g, '');
  const country = COUNTRIES.find(({ code }) => code === state);
  return {
    start: data.start,
    end: data.end,
    code: /^[PVIAC]/.exec(head.value)?.[0] ?? (card ? 'I' : 'P'),
    country: country ? { ...head, value: country.name, doubtful: false } : null,
    name: card ? nameIn(foot, 0) : nameIn(head, 5),
    number: number ? { ...(card ? head : data), value: number, doubtful: false } : null,
    expiry: expiry ? { ...data, value: expiry, doubtful: false } : null,
  };
}

export function readMachineZone(paper: Paper): MachineZone | null {
  const lines = linesOf(paper);
  const isData = (index: number) =>
    [CARD_DATA, BOOKLET_DATA].some((data) => data.test(lines[index]?.value ?? ''));
  return firstOf([...lines.keys()].filter(isData), (index) => zoneAround(lines, index));
}
