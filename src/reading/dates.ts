import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../types/calendar';
import { sum } from '../utils/collections';
import { foldAccents } from './letters';
import { CARDINALS, MONTHS, ORDINALS, TENS } from './lexicon/calendarWords';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateInText {
  start: number;
  end: number;
  year: number;
  month: number;
  /** `null` where only a month is printed, or the day is not on the calendar. */
  date: CalendarDate | null;
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU'];

const NUMBER_WORDS = new Map<string, number>([
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ['thirtieth', 30],
  ...TENS.map((word, index) => [word, 20 + index * 10] as const),
  ...CARDINALS.map((word, index) => [word, index + 1] as const).reverse(),
]);
const NUMBER_WORD = new RegExp([...NUMBER_WORDS.keys()].join('|'), 'g');
const MONTH_NUMBERS = new Map(
  MONTHS.flatMap((names, index) => names.split('|').map((name) => [name, index + 1] as const)),
);

const GAP = "[\\s.,/'-]{0,5}";
const MARK = ' ?[./,-]\\s?';

const SPELT_DAY = `(?:(?:twenty|thirty)[\\s-]{0,2})?(?:${ORDINALS.join('|')}|thirtieth)`;
const DAY = `(\\d{1,2}|${SPELT_DAY})(?: ?(?:st|nd|rd|th|er|"))?`;
const DAY_OF = '(?:day\\s)?(?:of\\s|de\\s)?';

// Passports print the month twice, and OCR may misread the stroke: "AUG /AOÛT", "JAN 7JAN".
const MONTH_NAME = MONTHS.join('|');
const MONTH_ENDING = MONTHS.map((names) => names.slice(1, 3)).join('|');
const MONTH_BEFORE = '[a-z]{3,5} ?/ ?|(?<= )\\d\\d?[a-z]? ?/(?=[a-z]{3} \\d{4})';
const MONTH_AFTER = ` ?/ ?[a-z]{1,9}| (?:${MONTH_NAME})| [a-z\\d]{1,2}(?:${MONTH_ENDING})(?= \\d)`;
const MONTH = `(?:${MONTH_BEFORE})??(${MONTH_NAME})(?:${MONTH_AFTER})?(?![a-z])`;

const CENTURY = 'two\\sthousand|nineteen\\shundred';
const UNDER_A_HUNDRED = `(?:[\\s-]{1,2}(?:${[...TENS, ...CARDINALS].join('|')})\\b){0,2}`;
const SPELT_YEAR = `(?:${CENTURY})(?:\\sand)?${UNDER_A_HUNDRED}`;
/** Two digits are no year where they start a time, an amount or the next date. */
const NOT_AFTER_YEAR = `[a-z]|[:,./]\\d|-\\d\\d?-\\d|,? (?:19|20)\\d\\d\\b(?! ?h)|[ -](?:${MONTH_NAME})\\b`;
const YEAR = `((?:19|2[01])\\d\\d|\\d\\d(?!${NOT_AFTER_YEAR})|${SPELT_YEAR})`;
const FULL_YEAR = '((?:19|2[01])\\d\\d)';
const IN_THE_YEAR = '(?:de\\s|a\\.?d\\.?,?\\s|(?:in\\sthe\\s)?year\\s(?:of\\sour\\slord,?\\s)?)?';

/** Each spelling, and what its groups hold. `a` and `b` are day and month in an unknown order. */
const SPELLINGS = [
  ['ymd', `${FULL_YEAR}${MARK}(\\d{1,2})${MARK}(\\d{1,2})(?![./-]\\d)`],
  ['aby', `(\\d{1,2})${MARK}(\\d{1,2})${MARK}${FULL_YEAR}`],
  ['aby', `(\\d\\d)[ ./-]{1,2}(\\d\\d)[ ./-]{1,2}${FULL_YEAR}`],
  ['aby', '(\\d{1,2})[./-](\\d{1,2})[./-](\\d\\d)(?![./]\\d)'],
  ['ymd', `${FULL_YEAR}[./-]${MONTH}[./-](\\d{1,2})`],
  ['dmy', `${DAY}${GAP}${DAY_OF}${MONTH}${GAP}${IN_THE_YEAR}${YEAR}`],
  ['mdy', `${MONTH}${GAP}${DAY}[\\s.,/-]{1,3}${YEAR}`],
  ['ymd', `${FULL_YEAR} ([01]\\d) ([0-3]\\d)`],
  // Small print loses its dots to OCR.
  ['aby', `(?<![#/-] ?)([0-3]\\d) ?([0-3]\\d) ?${FULL_YEAR}(?![a-z/-])`],
  ['my', `${MONTH}${GAP}((?:19|20)\\d\\d|(?<=['-])\\d\\d|${SPELT_YEAR})`],
  ['my', `(0[1-9]|1[0-2])[/-]${FULL_YEAR}(?![/-]\\d)`],
] as const;

const DATE_STARTS = '(?<![a-z\\d]|[a-z\\d]/(?=\\d))|(?<=dob|exp|iss|4[ab])';
const ANY_DATE = new RegExp(
  `(?:${DATE_STARTS})(?:${SPELLINGS.map(([, source]) => source).join('|')})(?!\\d)`,
  'g',
);
const GROUP_PARTS = SPELLINGS.flatMap(([parts]) => [...parts]);

function toNumber(text = ''): number {
  if (/^\d/.test(text)) return Number(text);
  const [century = ''] = new RegExp(CENTURY).exec(text) ?? [];
  const words: string[] = text.slice(century.length).match(NUMBER_WORD) ?? [];
  const base = century ? (century.startsWith('two') ? 2000 : 1900) : 0;
  return MONTH_NUMBERS.get(text) ?? base + sum(words.map((word) => NUMBER_WORDS.get(word) ?? 0));
}

function partsOf(match: RegExpMatchArray) {
  const part = (name: string) =>
    toNumber(match.slice(1).find((group, index) => group && GROUP_PARTS[index] === name));
  return { a: part('a'), b: part('b'), day: part('d'), month: part('m'), year: part('y') };
}

const withCentury = (year: number) => (year >= 100 ? year : year + (year < 70 ? 2000 : 1900));
const twoDigits = (part: number) => String(part).padStart(2, '0');

/** Every date in lower-case text with no accents. */
export function findDates(plain: string, order: DateOrder): DateInText[] {
  return [...plain.matchAll(ANY_DATE)].flatMap((match) => {
    const { a, b, ...named } = partsOf(match);
    const isDayFirst = a > 12 || (b <= 12 && order === 'dayFirst');
    const day = named.day || (isDayFirst ? a : b);
    const month = named.month || (isDayFirst ? b : a);
    const year = withCentury(named.year);
    if (month < 1 || month > 12) return [];
    const date = isExists(year, month - 1, day)
      ? `${year}-${twoDigits(month)}-${twoDigits(day)}`
      : null;
    return [{ start: match.index, end: match.index + match[0].length, year, month, date }];
  });
}

/** The order that most of the text's own dates prove, as 28/01/2027 does. */
export function provenOrder(plain: string): DateOrder | null {
  let lead = 0;
  for (const match of plain.matchAll(ANY_DATE)) {
    const { a, b } = partsOf(match);
    if (a <= 31 && b <= 31) lead += Number(a > 12) - Number(b > 12);
  }
  if (lead === 0) return null;
  return lead > 0 ? 'dayFirst' : 'monthFirst';
}

export const regionOrder = (region: string): DateOrder =>
  MONTH_FIRST_REGIONS.includes(region.toUpperCase()) ? 'monthFirst' : 'dayFirst';

/** A whole date in any spelling that the reader knows, or eight bare digits from a keypad. */
export function parseTypedDate(text: string, region: string): CalendarDate | null {
  const plain = foldAccents(text)
    .trim()
    .toLowerCase()
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1/$2/$3')
    .replace(/^(\d{1,2}) (\d{1,2}) (\d+)$/, '$1/$2/$3');
  const [found] = findDates(plain, regionOrder(region));
  return found?.start === 0 && found.end === plain.length ? found.date : null;
}
