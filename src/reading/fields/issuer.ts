import type { NameList, Source, Wording } from '../kinds/kind';
import { doubted, firstOf, meaningOf, type Reading } from '../layout/findings';
import { slotsFor } from '../layout/labelled';
import { cellOf, type Paper, plainOf, textOf } from '../layout/paper';
import { COUNTRIES } from '../lexicon/countries';
import { ADDRESS, OTHER_BODIES } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import { mentions, type Run, says } from '../wording';
import { letterhead } from './letterhead';
import { type Organisation, organisationAt, organisationsNamed } from './organisations';
import { type IssuerClues, STANDING, strongest } from './standing';
import { isAnothersPaper, ownsWebsite } from './website';

const OFFICIAL =
  'government|govt|state|republic|kingdom|commonwealth|transport|issued by|authority|department|rto';
/** "Secure Nest House Insurance" is more often a plan than an insurer. */
const PRODUCT = '(?:house|home|car|motor|travel|term|bike|wheeler) (?:insurance|assurance)$';
const BRANDS = [...NAME_LISTS.insurers, ...NAME_LISTS.utilities];
/** A well-known name under the letterhead, on a paper with someone else's web address. */
const isOnlyMentioned = (paper: Paper, brand: Reading) =>
  (cellOf(paper, brand)?.row ?? 0) > 5 && isAnothersPaper(paper, brand);

function listedName(clues: IssuerClues, list: NameList): Reading | null {
  const { paper } = clues;
  const found = NAME_LISTS[list].flatMap(({ name, wording }) =>
    mentions(paper.plain, wording).map((run) => ({ ...run, value: name })),
  );
  // "SBI Card" is not also a mention of SBI.
  const longestAt = new Map(found.sort((a, b) => a.end - b.end).map((name) => [name.start, name]));
  const names = [...longestAt.values()];
  const isState = list === 'states' || list === 'americanStates';
  if (!isState && list !== 'countries') {
    const brand = strongest(clues, names, () => 1);
    return brand && doubted(brand, list !== 'agencies' && isOnlyMentioned(paper, brand));
  }
  return strongest(clues, names, (name) => {
    const line = cellOf(paper, name)?.plain ?? '';
    // A card's heading is often a logo, and its holder lives in the state that issued it.
    const inAddress = isState && clues.kind.paperSize === 'card' ? STANDING.sure : -3;
    if (says(line, ADDRESS)) return inAddress;
    // "Gujarat Police" and "Haj Committee of India" are bodies, not the state itself.
    return says(line, OFFICIAL)
      ? 3
      : -3 * Number(says(line, 'police|committee|society|association|bank|university|club'));
  });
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
  return firstOf(slots, (slot) => organisationAt(paper, slot));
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
