import type { Kind, NameList, Source, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, meaningOf, type Reading } from '../layout/findings';
import { captionOf, slotsFor } from '../layout/labelled';
import { isTransaction, rowOf } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, plainOf, textOf } from '../layout/paper';
import { MONTHS } from '../lexicon/calendarWords';
import { COUNTRIES } from '../lexicon/countries';
import { englishShare } from '../lexicon/english';
import { isFormWord, isGeneric, ORGANISATION_WORDS, wordsIn } from '../lexicon/formWords';
import { ADDRESS, OTHER_BODIES } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import type { MachineZone } from '../machineZone';
import { mentions, type Run, says } from '../wording';
import { type Organisation, organisationsNamed, shortName } from './organisations';
import { ownsWebsite, websiteOwner } from './website';

/** What the search for an issuer goes by. The holder's name is never the issuer's. */
export interface IssuerClues {
  paper: Paper;
  kind: Kind;
  holder: Reading | null;
  zone: MachineZone | null;
}

const OFFICIAL =
  'government|govt|state|republic|kingdom|commonwealth|transport|issued by|authority|department|rto';
/** "Secure Nest House Insurance" is more often a plan than an insurer. */
const PRODUCT = '(?:house|home|car|motor|travel|term|bike|wheeler) (?:insurance|assurance)$';
const AN_AGENT = '(?:insurance|ins) (?:agency|agcy)';
const A_TITLE = `
  of (?:coverage|cover|account)|summary|schedule|certificate|agreement|confirmation|report|
  statement`;
const NO_LETTERHEAD = `
  ${ADDRESS}|specimen|sample|concern|your|dear|hi|customer (?:service|care|support)|
  (?:${MONTHS.join('|')}) \\d+$`;
const BRANDS = [...NAME_LISTS.insurers, ...NAME_LISTS.utilities];
const NAME_ENDS =
  /,|(?<=\p{L}{5})\.\s|\sAll [Rr]ights|\s[-–—|•·(]|\s(?!of|and|for|de)\p{Ll}{2}|\sand \p{Ll}|[\r\n]|$/u;
const STANDING = { someoneElses: -9, least: 0, sure: 2 };

const overlaps = (a: Run, b: Run | null) => b !== null && a.start < b.end && b.start < a.end;

/** How likely a name is to be the issuer's, by where it stands. */
function standing(paper: Paper, run: Run): number {
  const cell = cellOf(paper, run);
  if (!cell) return STANDING.someoneElses;
  const caption = cell.rowOnPage < 3 && run.start === cell.start ? '' : captionOf(paper, cell, run);
  const withSequel = paper.plain.slice(run.start, Math.min(cell.end, run.end + 12));
  const isOther = says(`${caption}\n${withSequel}`, OTHER_BODIES) || says(withSequel, AN_AGENT);
  if (isOther || isTransaction(paper, cell)) return STANDING.someoneElses;
  const height = cell.rowOnPage < 5 && !cell.isProse ? 3 - 0.3 * cell.rowOnPage : 0;
  const signs = says(caption, '^for $|on behalf of|(?:underwritten|issued|insured) by|insurer');
  return (
    height * (cell.page === 0 ? 1 : 0.6) +
    Math.min(1.5, Math.max(0, 2 * (cell.size - 1))) +
    2 * Number(signs)
  );
}

function strongest<Name extends Reading>(
  { paper, holder }: IssuerClues,
  all: Name[],
  bonus: (name: Name) => number,
  least = STANDING.least,
): Reading | null {
  const names = all.filter((name) => !overlaps(name, holder) && name.value !== holder?.value);
  const counts = new Map<string, number>();
  for (const { value } of names) counts.set(value, (counts.get(value) ?? 0) + 1);
  const repeats = ({ value }: Name) => Math.min(1, ((counts.get(value) ?? 1) - 1) / 2);
  const [top] = names
    .map((name) => ({ name, score: standing(paper, name) + repeats(name) + bonus(name) }))
    .sort((a, b) => b.score - a.score || a.name.start - b.name.start || b.name.end - a.name.end);
  return top && top.score >= least ? doubted(top.name, top.score < STANDING.sure) : null;
}

function listedName(clues: IssuerClues, list: NameList): Reading | null {
  const { paper } = clues;
  const found = NAME_LISTS[list].flatMap(({ name, wording }) =>
    mentions(paper.plain, wording).map((run) => ({ ...run, value: name })),
  );
  // "SBI Card" is not also a mention of SBI.
  const longestAt = new Map(found.sort((a, b) => a.end - b.end).map((name) => [name.start, name]));
  const names = [...longestAt.values()];
  return strongest(clues, names, (name) => {
    const line = cellOf(paper, name)?.plain ?? '';
    const isState = list === 'states' || list === 'americanStates';
    if (!isState && list !== 'countries') return 1;
    // A card's heading is often a logo, and its holder lives in the state that issued it.
    const inAddress = isState && clues.kind.paperSize === 'card' ? STANDING.sure : -3;
    if (says(line, ADDRESS)) return inAddress;
    // "Gujarat Police" and "Haj Committee of India" are bodies, not the state itself.
    return says(line, OFFICIAL)
      ? 3
      : -3 * Number(says(line, 'police|committee|society|association|bank|university|club'));
  });
}

/** The name that a run starts with, up to the first comma, bracket or dash. */
function nameAt(paper: Paper, run: Run): Organisation | null {
  const name = shortName(paper, {
    start: run.start,
    end: run.start + textOf(paper, run).search(NAME_ENDS),
  });
  const isName =
    name &&
    !/:|\d{3}|@|www|\.(?:com?|org|net)\b|\/.*\/|^.[a-z]$/.test(name.value) &&
    (!isGeneric(plainOf(paper, name)) ||
      (name.value.includes(' ') && says(plainOf(paper, name), 'company|(?:passport|post) office')));
  return isName && confidenceOf(paper, name) >= 0.4 ? name : null;
}

function letterhead(clues: IssuerClues): Reading | null {
  const { paper, kind } = clues;
  const nameIn = (cell: Cell) => {
    const [title] = mentions(cell.plain, kind.evidence.titles, cell.start);
    const name = nameAt(paper, { start: cell.start, end: title?.start ?? cell.end });
    const isOther =
      !name || (title && !kind.evidence.signs) || says(plainOf(paper, name), NO_LETTERHEAD);
    return isOther ? [] : [name];
  };
  const names = paper.cells
    .filter(({ page, rowOnPage, isProse }) => page === 0 && rowOnPage < 6 && !isProse)
    .flatMap(nameIn);
  const bonus = (name: Organisation) => {
    const plain = plainOf(paper, name);
    const words = wordsIn(plain);
    if (name.hasLegalForm || ownsWebsite(paper, name)) return 1.5;
    const isField = says(plain, '#|date|name') || /[/?!]/.test(plain);
    if (!isField && words.some((word) => ORGANISATION_WORDS.has(word) && word !== 'department'))
      return 0.5;
    const isLabel =
      words.filter(isFormWord).length > 0.7 * words.length || says(plain, A_TITLE) || isField;
    const cell = cellOf(paper, name);
    const isInAddress = says(cell?.plain ?? '', ADDRESS);
    const isInTable = cell !== undefined && cell.size < 1.15 && rowOf(paper, cell).length > 2;
    const startsTitle =
      words.length === 1 &&
      englishShare(plain) === 1 &&
      says(cell?.plain ?? '', kind.evidence.titles);
    return isLabel || isInTable ? -4.5 : -1.5 - Number(isInAddress) - 0.5 * Number(startsTitle);
  };
  return strongest(clues, names, bonus, 1.2) ?? websiteOwner(paper);
}

const brandOf = (paper: Paper, name: Run) =>
  BRANDS.find(({ wording }) => mentions(plainOf(paper, name), wording)[0]?.start === 0);

function named(clues: IssuerClues, keywords: Wording): Reading | null {
  const { paper } = clues;
  const bonus = (name: Organisation) =>
    (name.hasLegalForm ? 3 : -1.5 * Number(says(plainOf(paper, name), PRODUCT))) +
    1.5 * Number(brandOf(paper, name) !== undefined || ownsWebsite(paper, name));
  return strongest(clues, organisationsNamed(paper, keywords).slice(0, 60), bonus);
}

function readSource(clues: IssuerClues, source: Source): Reading | null {
  const { paper, holder, zone } = clues;
  if ('listed' in source) return listedName(clues, source.listed);
  if ('named' in source) return named(clues, source.named);
  if ('printed' in source) return meaningOf(paper, source);
  if ('place' in source)
    return source.place === 'machineZone' ? (zone?.country ?? null) : letterhead(clues);
  const slots = slotsFor(paper, source)
    .filter(
      ({ qualifier = '', labelCell, isLoose }) =>
        !says(qualifier, OTHER_BODIES) && !labelCell?.isProse && !isLoose,
    )
    .filter((slot) => /^\p{Lu}/u.test(textOf(paper, slot)) && slot.start !== holder?.start);
  return firstOf(slots, (slot) => nameAt(paper, slot));
}

/** Who issued the paper, by the short name that people use. */
export function readIssuer(clues: IssuerClues): Reading | null {
  const doubtful: Reading[] = [];
  const sure = firstOf(clues.kind.issuer, (source) => {
    const name = readSource(clues, source);
    if (name?.doubtful) doubtful.push(name);
    return name?.doubtful ? null : name;
  });
  const name = sure ?? doubtful[0];
  if (!name) return null;
  const known =
    clues.kind.folder === 'insurance'
      ? brandOf(clues.paper, name)
      : COUNTRIES.find(({ code }) => code === name.value);
  return { ...name, value: known?.name ?? name.value };
}
