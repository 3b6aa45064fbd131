import { findDates } from '../dates';
import { doubted, type Reading } from '../layout/findings';
import { type Cell, type Paper, plainOf, textOf } from '../layout/paper';
import { singleSpaced } from '../letters';
import type { Run } from '../wording';

const LONGEST_NUMBER = 48;
const FIRST_GROUP =
  '(?:[A-Z]{1,5}[ .-]{1,2}){0,2}[A-Za-z\\d](?:[A-Za-z\\d/.,-]|(?<=\\d{3}):(?=\\d))*';
const NEXT_GROUPS = [
  // After a stroke or dash, unless it is a word or a date.
  '(?: ?[/-]\\s?|(?<=[/-])\\s)(?![A-Z]{4}|\\d{4}20\\d\\d\\b)[A-Z\\d][A-Z\\d/-]*',
  // The last digits of a long number that wrapped.
  '(?<=.{12})\\n(?!\\d\\d?[/-]\\d\\d?[/-])\\d[\\d/-]*$',
  // After a space, where it has a digit or is one last letter.
  ' (?:[A-Z]{1,3} )?[A-Z]{0,4}\\d[A-Z\\d/-]*(?![a-z:.,]\\w)| [A-Z]$',
];
const NUMBER = new RegExp(`^${FIRST_GROUP}(?:${NEXT_GROUPS.join('|')})*`);
/** A word, a masked number, an amount, an ordinal or a numbered label such as "15 SEX". */
const NO_NUMBER = /[a-z]{3}|XXX|\d\.\d\d$|\d(?:st|nd|rd|th)$|^\d\d? ?[A-Z]{3,}$|^\d[a-d] [A-Z]{3}/;

/** Between digits, O and I can only be 0 and 1. */
const mendDigits = (number: string) =>
  number
    .replace(/^0(?=[A-Z]+[/-])/, 'O')
    .replace(/(?<=\d\d)[Oo]+(?=\d)|(?<=\d)[Oo]+(?=\d\d)/g, (run) => '0'.repeat(run.length))
    .replace(/(?<=\d)l|l(?=\d)|(?<=\d\d)I(?=\d\d)/g, '1');

/** "Receipt No. & Date" has both in one cell, and the number ends where the date starts. */
function lengthBeforeDate(plain: string): number {
  const standsApart = ({ start, end }: Run) =>
    /^ ?$/.test(plain.charAt(start - 1)) &&
    !/[\w/-]/.test(plain.charAt(end)) &&
    /[^\d ]|^\d\d \d\d /.test(plain.slice(start, end));
  return (
    findDates(plain, 'dayFirst').find((found) => found.date && standsApart(found))?.start ??
    plain.length
  );
}

/** The number that a run starts with, if it starts with one. */
export function numberAt(paper: Paper, run: Run): Reading | null {
  const text = textOf(paper, run).slice(
    0,
    Math.min(LONGEST_NUMBER, lengthBeforeDate(plainOf(paper, run))),
  );
  const printed = NUMBER.exec(text)?.[0].replace(/[ /.,-]+$/, '') ?? '';
  const joined = singleSpaced(printed.replace(/\n/g, ''));
  const value = mendDigits(joined);
  if (!/\d.*\d/.test(value) || NO_NUMBER.test(value) || /^[*%]/.test(text.slice(printed.length)))
    return null;
  return doubted(
    { start: run.start, end: run.start + printed.length, value: value.toUpperCase() },
    value !== joined,
  );
}

/** Every stretch of a cell that could be one code, longest first, and is not part of a longer one. */
export function codesIn({ text, start: offset }: Cell): Run[] {
  const groups = [...text.matchAll(/[A-Za-z\d]+/g)];
  return groups.flatMap(({ index: start }, at) => {
    if (/(?:(?:^|\s)\d{4} |\w[/-])$/.test(text.slice(Math.max(0, start - 6), start))) return [];
    const ends = groups.slice(at, at + 5).map((group) => group.index + group[0].length);
    return ends
      .filter((end) => /^(?!.*[a-z]{2})(?=.*\d)[\w ./-]+$/.test(text.slice(start, end)))
      .filter((end) => !/^(?: \d{4}(?![\d/])|[/-]\d)/.test(text.slice(end, end + 6)))
      .map((end) => ({ start: offset + start, end: offset + end }))
      .reverse();
  });
}
