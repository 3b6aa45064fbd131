import type { Source, Wording } from '../kinds/kind';
import { doubted, firstOf, meaningOf, type Reading } from '../layout/findings';
import { captionOf, slotsFor } from '../layout/labelled';
import { rowOf } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, plainOf, reachOf, textOf } from '../layout/paper';
import { calmCapitals, capitalised } from '../letters';
import { MONTHS } from '../lexicon/calendarWords';
import { englishShare } from '../lexicon/english';
import { isGeneric } from '../lexicon/formWords';
import { ADDRESS, EARLIER, LEGAL_FORM, OTHER_PEOPLE } from '../lexicon/labels';
import { mentions, type Run, says } from '../wording';
import type { NamingDate } from './namingDate';

/** The parts of the name that are already read, which the detail must not repeat. */
export interface Taken {
  issuer: Reading | null;
  holder: Reading | null;
}

const LONGEST_DETAIL = 64;
const FIRST_WORD = "(?:\\p{Lu}|\\p{Ll}{1,2}:?\\p{Lu}|my:|\\d+-(?=\\p{Lu}))[\\p{L}\\d.'’+&/-]*";
const SMALL_WORDS = '(?:(?:of|in|and|for|with|to|the|on|using|&|-|–)[ \\n]+){0,2}';
const NEXT_WORD =
  "(?!Page \\d|UIN)(?:[\\p{Lu}\\d]|\\p{Ll}\\p{Lu}|\\(Hons\\))[\\p{L}\\d.'’+/-]*(?![\\p{L}\\d]| ?(?:No|Number|Date)\\b)";
/** Capitalised words, with the small words and numbers that a title may have between them. */
const TITLE = new RegExp(`^${FIRST_WORD}(?:[ \\n]+${SMALL_WORDS}${NEXT_WORD}){0,12}`, 'u');

const PAPERWORK =
  'insurance|policy|plan|schedule|certificate|document|bond|cum|of|and|the|for|wording|renewal|declarations';
const TRAILING_PAPERWORK = new RegExp(
  `(?:[\\s,:–-]+(?:${PAPERWORK}))*(?:[\\s,:–-]*|(?<=[a-z]{4})\\.)$`,
  'i',
);
const LEADING_PAPERWORK = new RegExp(`^(?:(?:${PAPERWORK}|your|welcome|to|sub|subject)\\b[ :-]*)*`);
const NAMES_A_PLAN = 'plan|policy|schedule|certificate|insurance|assurance|cover|uin|bima|jeevan';
const PLAN_WORDS =
  'health|travel|trip|journey|home|life|term|family|secure|protect|protector|shield|guard|care|smart|' +
  'gold|silver|platinum|plus|classic|premier|preferred|elite|prime|supreme|essential|advantage|wealth|' +
  'suraksha|raksha|kavach|arogya|swasthya|griha|yatra';
const NO_TITLE = `
  linked|participating|act|rules|regulations|section|your?|our|we|please|this|mr|mrs|ms|shri|smt|
  grievance|ombudsman|beneficiary|nominee|customer (?:care|service)|help ?line|website|office$`;
const NO_PLAN = `
  ${LEGAL_FORM}|corporation|dear|hi|office|branch|www|toll free|specimen|sample|evidence of|tpa|
  medi assist|act|rules|irdai|^(?:mr|mrs|ms|dr)`;

/** "SBI Life - Smart Wealth Builder" and "LIC's Jeevan Anand" start with their issuer. */
function afterIssuer(paper: Paper, run: Run, { issuer }: Taken): Run {
  const brand = issuer?.value.toLowerCase();
  const rest =
    brand && plainOf(paper, run).startsWith(brand) ? plainOf(paper, run).slice(brand.length) : null;
  return rest === null
    ? run
    : {
        start:
          run.end - rest.replace(/^(?: (?:life|general|health))?(?: insurance)?[ :-]*/, '').length,
        end: run.end,
      };
}

/** "Northgate Travel" is what Northgate Insurance trades as. */
function isTradingName(plain: string, { issuer }: Taken): boolean {
  const [brand, trade, more] = plain.split(' ');
  return brand === issuer?.value.toLowerCase().split(' ')[0] && !more && isGeneric(trade ?? '');
}

function titleAt(paper: Paper, { start, end }: Run): Reading | null {
  const cell = cellOf(paper, { start });
  const [title = ''] =
    TITLE.exec(paper.text.slice(start, cell ? Math.min(end, reachOf(cell)) : end)) ?? [];
  const text = title
    .replace(/(\p{L}{4})\.\s[^]*/u, '$1')
    .replace(/(?:^|\s)(?:policy|schedule)\b[^]*/i, '')
    .replace(TRAILING_PAPERWORK, '');
  const isTitle = /\p{L}\.?\p{L}/u.test(text) && text.length <= LONGEST_DETAIL;
  return isTitle ? { start, end: start + text.length, value: calmCapitals(text) } : null;
}

function distinctiveTitle(paper: Paper, run: Run, taken: Taken): Reading | null {
  const [tableNumber = ''] = /^\d{3}[ -]+(?=[a-z])/.exec(plainOf(paper, run)) ?? [];
  const title = titleAt(
    paper,
    afterIssuer(paper, { ...run, start: run.start + tableNumber.length }, taken),
  );
  const repeats = (part: Reading | null) =>
    title && part?.value.toLowerCase().includes(title.value.toLowerCase());
  const isDistinct =
    title &&
    !says(plainOf(paper, title), NO_TITLE) &&
    !isGeneric(plainOf(paper, title).replace(/\./g, '')) &&
    !isTradingName(plainOf(paper, title), taken) &&
    !repeats(taken.issuer) &&
    !repeats(taken.holder);
  return isDistinct ? title : null;
}

/** The parts of a heading such as "Policy Schedule - Optima Secure (Floater)". */
function partsOf(cell: Cell): Run[] {
  return [...cell.plain.matchAll(/(?:(?! - |: |[|(]).)+/g)].map(({ 0: part, index }) => {
    const end = cell.start + index + part.length;
    return { start: end - part.replace(/^[ /-]+/, '').replace(LEADING_PAPERWORK, '').length, end };
  });
}

function ratedHeading(paper: Paper, cell: Cell, taken: Taken) {
  const namesPlan = says(cell.plain, NAMES_A_PLAN) || afterIssuer(paper, cell, taken) !== cell;
  const isField = /(?:no|number|date|name|holder|insured|period|term|type|status)\W*:/.test(
    cell.plain.replace(/\(.*/, ''),
  );
  const title = isField
    ? null
    : firstOf(partsOf(cell).slice(0, namesPlan ? 3 : 1), (part) =>
        distinctiveTitle(paper, part, taken),
      );
  if (!title || /\d{4}|\d[/-]/.test(title.value)) return [];
  const isSlogan =
    /^,? +(?!e-?card|card|plan|policy|insurance|schedule|cover|certificate|home|travel|health)\p{Ll}/u.test(
      paper.text.slice(title.end, cell.end),
    );
  const isValue =
    !namesPlan &&
    (cell.plain.includes(':') || says(captionOf(paper, cell, cell), `${OTHER_PEOPLE}|name`));
  const isInTable =
    cell.size < 1.15 && cell.rowOnPage > (rowOf(paper, cell).length > 1 ? 2 : namesPlan ? 9 : 5);
  const isUnderLetterhead =
    cell.rowOnPage === 1 && englishShare(plainOf(paper, title)) === 0 && !/[,\d]/.test(cell.plain);
  const isAboutCover = says(cell.plain, PLAN_WORDS) || isUnderLetterhead;
  const score =
    2 * Number(namesPlan) +
    2 * Math.min(1, cell.size - 1) +
    Number(title.value.includes(' ')) +
    0.7 * Number(isAboutCover) -
    0.3 * cell.page;
  return isSlogan || isValue || isInTable || score < 1.3
    ? []
    : [{ title: doubted(title, score < 1.6), score }];
}

/** A plan's name printed as a heading, alone or beside "Policy Schedule". */
function headingTitle(paper: Paper, taken: Taken): Reading | null {
  const isHeading = (cell: Cell) =>
    cell.page < 4 &&
    cell.rowOnPage < 10 &&
    !cell.runsFrom?.isProse &&
    !(cell.isProse && cell.words.length > 14) &&
    !says(cell.plain, NO_PLAN) &&
    !says(cell.plain.replace(/uin.*/, ''), ADDRESS);
  const rated = paper.cells.filter(isHeading).flatMap((cell) => ratedHeading(paper, cell, taken));
  return rated.sort((a, b) => b.score - a.score)[0]?.title ?? null;
}

/** The words themselves, and where they end in "of" or "in", the title that they begin. */
function phrase(paper: Paper, wording: Wording): Reading | null {
  return firstOf(mentions(paper.plain, wording), (run) => {
    if (/^\p{Ll}/u.test(textOf(paper, run))) return null;
    const end = /\s(?:of|in)$/.test(plainOf(paper, run))
      ? titleAt(paper, { start: run.end + 1, end: paper.text.length })?.end
      : run.end;
    return end
      ? { start: run.start, end, value: calmCapitals(paper.text.slice(run.start, end)) }
      : null;
  });
}

function readSource(paper: Paper, source: Source, taken: Taken): Reading | null {
  if ('place' in source) return headingTitle(paper, taken);
  if ('printed' in source) return meaningOf(paper, source);
  if ('phrase' in source) return phrase(paper, source.phrase);
  const slots = slotsFor(paper, source).filter(
    ({ isLoose, qualifier = '' }) => !isLoose && !says(qualifier, EARLIER),
  );
  // Plain words such as "Family Floater" will do where the label says that they are the name.
  const named = slots.filter(
    ({ labelCell, start }) =>
      labelCell?.plain.includes('name') &&
      cellOf(paper, { start })?.row === labelCell.row &&
      rowOf(paper, labelCell).length < 3,
  );
  return (
    firstOf(slots, (slot) => distinctiveTitle(paper, slot, taken)) ??
    firstOf(named, (slot) => titleAt(paper, slot))
  );
}

/** What tells this paper from others of its kind: a plan, a degree, a course or a product. */
export const readDetail = (paper: Paper, sources: readonly Source[], taken: Taken) =>
  firstOf(sources, (source) => readSource(paper, source, taken));

export function monthOf(date: NamingDate | null): Reading | null {
  const [name] = MONTHS[(date?.month ?? 0) - 1]?.split('|') ?? [];
  return date && name ? { start: date.start, end: date.end, value: capitalised(name) } : null;
}
