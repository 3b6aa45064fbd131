import type { Reading } from '../layout/findings';
import { below, lineAbove, rowOf } from '../layout/neighbours';
import { type Cell, cellOf, plainOf } from '../layout/paper';
import { calmCapitals } from '../letters';
import { MONTHS } from '../lexicon/calendarWords';
import { englishShare } from '../lexicon/english';
import { isFormWord, ORGANISATION_WORDS, wordsIn } from '../lexicon/formWords';
import { ADDRESS } from '../lexicon/labels';
import { mentions, says } from '../wording';
import { type Organisation, organisationAt } from './organisations';
import { type IssuerClues, strongest } from './standing';
import { ownsWebsite, websiteOwner } from './website';

const LEAST_STANDING = 1.2;
const A_TITLE = `
  of (?:coverage|cover|account)|summary|schedule|certificate|agreement|confirmation|report|
  statement`;
const NO_LETTERHEAD = `
  ${ADDRESS}|specimen|sample|concern|your|dear|hi|customer (?:service|care|support)|
  (?:${MONTHS.join('|')}) \\d+$`;
const CONTACT = `${ADDRESS}|abn|gstin|tel|phone`;

/** A logo may set its last word on a line of its own: "Harbor Tool" over "Industries". */
function stackedName({ paper, kind }: IssuerClues, cell: Cell): Organisation | null {
  const upper = ORGANISATION_WORDS.has(cell.plain) ? lineAbove(paper, cell) : undefined;
  if (!upper || !/^\p{Lu}\p{L}+(?: \p{Lu}\p{L}+){0,2}$/u.test(upper.text)) return null;
  if (says(upper.plain, kind.evidence.titles)) return null;
  const value = calmCapitals(`${upper.text} ${cell.text}`);
  return { start: upper.start, end: upper.end, value, hasLegalForm: false };
}

function nameIn(clues: IssuerClues, cell: Cell): Organisation[] {
  const { paper, kind } = clues;
  const [title] = mentions(cell.plain, kind.evidence.titles, cell.start);
  const name =
    stackedName(clues, cell) ??
    organisationAt(paper, { start: cell.start, end: title?.start ?? cell.end });
  const isOther =
    !name || (title && !kind.evidence.signs) || says(plainOf(paper, name), NO_LETTERHEAD);
  return isOther ? [] : [name];
}

/** How much a line looks like a name, and not a title or a label. */
function likeness({ paper, kind }: IssuerClues, name: Organisation): number {
  const cell = cellOf(paper, name);
  if (!cell || name.hasLegalForm || ownsWebsite(paper, name)) return 1.5;
  const plain = plainOf(paper, name);
  const words = wordsIn(plain);
  const isField = says(plain, '#|date|name') || /[/?!]/.test(plain);
  const headsAddress = cell.row === 0 && says(below(paper, cell)?.plain ?? '', CONTACT);
  const isInTable = cell.size < 1.15 && rowOf(paper, cell).length > 2 && !headsAddress;
  const namesBody = wordsIn(`${plain} ${name.value.toLowerCase()}`).some(
    (word) => ORGANISATION_WORDS.has(word) && word !== 'department',
  );
  if (namesBody && !isField) return 0.5 - Number(isInTable);
  const isLabel = words.filter(isFormWord).length > 0.7 * words.length || says(plain, A_TITLE);
  if (isLabel || isField || isInTable) return -4.5;
  const startsTitle =
    words.length === 1 && englishShare(plain) === 1 && says(cell.plain, kind.evidence.titles);
  if (startsTitle) return -2;
  return -1.5 + Number(headsAddress) - Number(says(cell.plain, ADDRESS));
}

/** The name at the top of the first page. */
export function letterhead(clues: IssuerClues): Reading | null {
  const names = clues.paper.cells
    .filter(({ page, rowOnPage, isProse }) => page === 0 && rowOnPage < 6 && !isProse)
    .flatMap((cell) => nameIn(clues, cell));
  return (
    strongest(clues, names, (name) => likeness(clues, name), LEAST_STANDING) ??
    websiteOwner(clues.paper)
  );
}
