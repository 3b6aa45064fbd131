import type { Kind, NameList, Source, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, meaningOf, type Reading } from '../layout/findings';
import { captionOf, slotsFor } from '../layout/labelled';
import { rowOf } from '../layout/neighbours';
import { type Cell, cellsOf, type Paper, plainOf, textOf } from '../layout/paper';
import { COUNTRIES } from '../lexicon/countries';
import { isFormWord, isGeneric, ORGANISATION_WORDS, wordsIn } from '../lexicon/formWords';
import { ADDRESS, OTHER_BODIES } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import type { MachineZone } from '../machineZone';
import { mentions, type Run, says } from '../wording';
import { type Organisation, organisationsNamed, shortName } from './organisations';

const OFFICIAL =
  'government|govt|state|republic|kingdom|commonwealth|transport|issued by|authority|department|rto';
const BRANDS = [...NAME_LISTS.insurers, ...NAME_LISTS.utilities];
const SURE_STANDING = 2;

/** How likely a name is to be the issuer's, by where it stands. Below 0 it is someone else's. */
function standing(paper: Paper, run: Run): number {
  const [cell] = cellsOf(paper, run);
  if (!cell) return -1;
  const row = rowOf(paper, cell);
  const caption = cell.rowOnPage < 3 && run.start === cell.start ? '' : captionOf(paper, cell, run);
  const isEntry = row.length > 2 && /^\d\d?[ ./-]/.test(row[0]?.plain ?? '');
  if (
    isEntry ||
    says(
      `${caption}\n${paper.plain.slice(run.start, Math.min(cell.end, run.end + 12))}`,
      OTHER_BODIES,
    )
  )
    return -9;
  const isAtTop = cell.rowOnPage < 5 && !cell.isProse;
  return (
    (isAtTop ? 3 - 0.3 * cell.rowOnPage : 0) * (cell.page === 0 ? 1 : 0.6) +
    Math.min(1.5, Math.max(0, 2 * (cell.size - 1))) +
    2 * Number(says(caption, '^for $|on behalf of|(?:underwritten|issued|insured) by|insurer'))
  );
}

function strongest<Name extends Reading>(
  names: Name[],
  rate: (name: Name) => number,
  least: number,
): Reading | null {
  const counts = new Map<string, number>();
  for (const { value } of names) counts.set(value, (counts.get(value) ?? 0) + 1);
  const [top] = names
    .map((name) => ({
      name,
      score: rate(name) + Math.min(1, ((counts.get(name.value) ?? 1) - 1) / 2),
    }))
    .sort((a, b) => b.score - a.score || a.name.start - b.name.start || b.name.end - a.name.end);
  return top && top.score >= least ? doubted(top.name, top.score < SURE_STANDING) : null;
}

function listedName(paper: Paper, list: NameList, holder: Run | null): Reading | null {
  const isPlace = list === 'states' || list === 'countries';
  const names = NAME_LISTS[list]
    .flatMap(({ name, wording }) =>
      mentions(paper.plain, wording).map((run) => ({ ...run, value: name })),
    )
    .filter((name) => !overlaps(name, holder));
  const rate = (name: Reading) => {
    const line = cellsOf(paper, name)[0]?.plain ?? '';
    return (
      standing(paper, name) +
      (isPlace ? 3 * Number(says(line, OFFICIAL)) - 3 * Number(says(line, ADDRESS)) : 1)
    );
  };
  return strongest(names, rate, 0);
}

const overlaps = (a: Run, b: Run | null) => b !== null && a.start < b.end && b.start < a.end;

/** The name that a run starts with, up to the first comma, bracket or dash. */
function nameAt(paper: Paper, run: Run) {
  const [text = ''] =
    /^.*?(?=,|\s[-–—|•·(]|\s(?!of|and|for|de)\p{Ll}{2}|\sand \p{Ll}|[\r\n]|$)/u.exec(
      textOf(paper, run),
    ) ?? [];
  const name = shortName(paper, { start: run.start, end: run.start + text.length });
  const isName = name && !/:|\d{3}|@|www/.test(name.value) && !isGeneric(plainOf(paper, name));
  return isName && confidenceOf(paper, name) >= 0.4 ? name : null;
}

function letterhead(paper: Paper, kind: Kind, holder: Run | null): Reading | null {
  const nameIn = (cell: Cell) => {
    const [title] = mentions(cell.plain, kind.evidence.titles, cell.start);
    const name = nameAt(paper, {
      start: cell.start,
      end: title && kind.id !== 'unknown' ? title.start : cell.end,
    });
    const isOther =
      !name ||
      cell.isProse ||
      overlaps(cell, holder) ||
      says(plainOf(paper, name), `${ADDRESS}|specimen|sample|concern|${kind.evidence.titles}`);
    return isOther ? [] : [name];
  };
  const names = paper.cells
    .filter(({ page, rowOnPage }) => page === 0 && rowOnPage < 6)
    .flatMap(nameIn);
  const rate = (name: Organisation) => {
    const words = wordsIn(plainOf(paper, name));
    const isBody =
      name.hasLegalForm ||
      words.some((word) => ORGANISATION_WORDS.has(word) && word !== 'department');
    const isMostlyLabel =
      !isBody &&
      (words.filter(isFormWord).length > 0.7 * words.length ||
        says(plainOf(paper, name), '#|date|name') ||
        name.value.includes('/'));
    const isSentence = /[?!]/.test(name.value) || says(plainOf(paper, name), 'your|dear|hi');
    return (
      standing(paper, name) +
      2 * Number(isBody) +
      Number(name.hasLegalForm) -
      3 * Number(isMostlyLabel || isSentence) -
      1.5
    );
  };
  return strongest(names, rate, 1.2);
}

function named(paper: Paper, keywords: Wording, holder: Run | null): Reading | null {
  const names = organisationsNamed(paper, keywords).filter((name) => !overlaps(name, holder));
  return strongest(
    names,
    (name) =>
      standing(paper, name) +
      3 * Number(name.hasLegalForm) +
      1.5 * Number(asBrand(paper, name) !== name),
    0,
  );
}

function asBrand(paper: Paper, name: Reading): Reading {
  const brand = BRANDS.find(
    ({ wording }) => mentions(plainOf(paper, name), wording)[0]?.start === 0,
  );
  return brand ? { ...name, value: brand.name } : name;
}

function readSource(paper: Paper, kind: Kind, source: Source, holder: Run | null): Reading | null {
  if ('listed' in source) return listedName(paper, source.listed, holder);
  if ('named' in source) return named(paper, source.named, holder);
  if ('place' in source) return letterhead(paper, kind, holder);
  if ('printed' in source) return meaningOf(paper, source);
  const slots = slotsFor(paper, source)
    .filter(
      ({ qualifier = '', labelCell, isLoose }) =>
        !says(qualifier, OTHER_BODIES) && !labelCell?.isProse && !isLoose,
    )
    .filter(
      (slot) =>
        /^\p{Lu}/u.test(textOf(paper, slot)) && !overlaps({ ...slot, end: slot.start + 1 }, holder),
    );
  return firstOf(slots, (slot) => nameAt(paper, slot));
}

/** Who issued the paper, by the short name that people use. A sure name beats an earlier doubtful one. */
export function readIssuer(
  paper: Paper,
  kind: Kind,
  holder: Run | null,
  zone: MachineZone | null,
): Reading | null {
  let fallback: Reading | null = null;
  const sure = firstOf(kind.issuer, (source) => {
    const isZone = 'place' in source && source.place === 'machineZone';
    const name = isZone ? (zone?.country ?? null) : readSource(paper, kind, source, holder);
    fallback ??= name;
    return name?.doubtful ? null : name;
  });
  const name = sure ?? fallback;
  const country = COUNTRIES.find(({ code }) => code === name?.value);
  if (name && country) return { ...name, value: country.name };
  return name && (kind.folder === 'insurance' ? asBrand(paper, name) : name);
}
