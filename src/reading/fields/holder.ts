import { distance } from 'fastest-levenshtein';

import type { Kind, Source, Wording } from '../kinds/kind';
import { UNKNOWN_KIND } from '../kinds/other';
import { doubted, firstOf, type Reading } from '../layout/findings';
import { following, labelled, type Slot } from '../layout/labelled';
import { leftOf, lineBelow, sectionOf } from '../layout/neighbours';
import { cellOf, type Paper, textOf } from '../layout/paper';
import { isShouted } from '../letters';
import { GIVEN_NAMES, OTHER_PEOPLE, SURNAME } from '../lexicon/labels';
import type { MachineZone } from '../machineZone';
import { nameWords } from '../personNames';
import { says } from '../wording';
import { confirmedName, unconfirmedName } from './machineName';
import { personAt } from './personAt';
import { nameBefore, unlabelledName } from './unlabelledNames';

const BOTH_NAMES = `(?:${SURNAME})[ ,/&]+(?:and )?(?:${GIVEN_NAMES}|names?)`;
const NAME_IN_PARTS: readonly Source[] = [
  { surname: SURNAME, given: GIVEN_NAMES },
  { surname: 'name', given: GIVEN_NAMES },
  { surname: BOTH_NAMES, given: BOTH_NAMES },
  { surname: SURNAME, given: 'names?' },
];

const THINGS =
  `${OTHER_PEOPLE}|bank|branch|plan|product|scheme|company|insurer|employer|school|college|institution|` +
  'hospital|centre|center|course|test|vaccine|model|maker|trade|shop|village|street|office|post|authority|' +
  'partner|seller|vendor|landlord|contact|manager|tpa|financier|user|file|fund|rider|drug|item|exam[a-z]*';
const LAST_RESORTS: readonly Source[] = [
  {
    label: `name of (?!(?:the )?(?:${THINGS}))(?:the )?[a-z]{4,}|^(?![a-z ]*(?:${THINGS}))[a-z]{4,} name`,
  },
  { place: 'anywhere' },
];

function isHolders(paper: Paper, { qualifier = '', labelCell }: Slot, label: Wording): boolean {
  const isBare = labelCell && /^\W*(?:\d+\W*)?(?:full )?name\W*(?::|$)/.test(labelCell.plain);
  const section = isBare ? sectionOf(paper, labelCell, 2) : '';
  return !says(qualifier, OTHER_PEOPLE) && !(says(section, OTHER_PEOPLE) && !says(section, label));
}

/** One word of a name in a narrow column, or a surname over its given names, has more under it. */
function nameOnNextLine(paper: Paper, name: Reading): Reading | null {
  const cell = cellOf(paper, name);
  const next =
    cell?.end === name.end && !name.value.includes(' ') ? lineBelow(paper, cell) : undefined;
  const rest = next && personAt(paper, next);
  if (!cell || !next || rest?.end !== next.end || rest.start !== next.start) return null;
  const isNextField = leftOf(paper, next) && leftOf(paper, cell)?.plain.includes('name');
  return isNextField ? null : rest;
}

function givenNamesFirst(paper: Paper, name: Reading, isSurnameFirst: boolean): Reading {
  const [first = '', ...others] = name.value.split(' ');
  const rest = nameOnNextLine(paper, name)?.value ?? others.join(' ');
  const isReversed = textOf(paper, name).includes(',') || (isSurnameFirst && others.length === 0);
  return { ...name, value: (isReversed ? `${rest} ${first}` : `${first} ${rest}`).trim() };
}

function nameInSlot(paper: Paper, slot: Slot): Reading | null {
  const name = personAt(paper, slot);
  if (!name) return null;
  const isSlight = !name.hasTitle && !name.value.includes(' ') && !isShouted(textOf(paper, name));
  return (slot.isLoose || slot.labelCell?.isProse) && isSlight
    ? null
    : doubted(name, name.isBusiness);
}

function labelledName(paper: Paper, label: Wording, isWhole = false): Reading | null {
  const names = labelled(paper, label)
    .filter((slot) => isHolders(paper, slot, label))
    .flatMap((slot) => {
      const name = nameInSlot(paper, slot);
      return name ? [{ name, labelCell: slot.labelCell }] : [];
    });
  // One word beside a label may be the next heading of a table, with the name underneath.
  const full = names.find(
    ({ name, labelCell }) => labelCell === names[0]?.labelCell && name.value.includes(' '),
  );
  return ((isWhole && full) || names[0])?.name ?? null;
}

function nameInParts(paper: Paper, surnameLabel: Wording, givenLabel: Wording): Reading | null {
  const given = labelledName(paper, givenLabel);
  const surname = given && labelledName(paper, surnameLabel);
  if (!given || !surname) return null;
  if (given.start === surname.start) return givenNamesFirst(paper, given, true);
  const middle = labelledName(paper, '^middle (?:names?|initial)|/ middle name');
  const second = nameOnNextLine(paper, surname);
  const fullSurname =
    second && second.end !== given.end ? { value: `${surname.value} ${second.value}` } : surname;
  const [start, end] = [Math.min(given.start, surname.start), Math.max(given.end, surname.end)];
  return {
    start,
    end,
    value: [given, middle, fullSurname].flatMap((part) => part?.value ?? []).join(' '),
  };
}

function readSource(paper: Paper, source: Source): Reading | null {
  if ('surname' in source) return nameInParts(paper, source.surname, source.given);
  if ('before' in source) return nameBefore(paper, source.before);
  if ('place' in source) return unlabelledName(paper, source.place);
  if ('after' in source) {
    const name = firstOf(following(paper, source.after), (slot) => personAt(paper, slot));
    return name && doubted(name, !name.value.includes(' '));
  }
  const name = 'label' in source ? labelledName(paper, source.label, true) : null;
  return name && givenNamesFirst(paper, name, false);
}

/** "Dear Ms Ralte" or "Hi Farheen" names someone whose full name is printed elsewhere. */
function fullest(paper: Paper, name: Reading | null): Reading | null {
  if (!name?.doubtful || name.value.includes(' ')) return name;
  const names = paper.cells.flatMap((cell) => personAt(paper, cell) ?? []);
  return (
    names.find(
      ({ value, isBusiness }) =>
        !isBusiness && value !== name.value && value.split(' ').includes(name.value),
    ) ?? name
  );
}

/** The person whose paper it is: never their father, nominee, agent or doctor. */
export function readHolder(paper: Paper, kind: Kind, zone: MachineZone | null): Reading | null {
  const sources = [...NAME_IN_PARTS, ...kind.holder];
  const guess = () => {
    const name =
      kind === UNKNOWN_KIND ? null : firstOf(LAST_RESORTS, (source) => readSource(paper, source));
    return name && doubted(name);
  };
  const printed = fullest(
    paper,
    firstOf(sources, (source) => readSource(paper, source)) ?? guess(),
  );
  if (!zone?.name) return printed;
  const unconfirmed = unconfirmedName(zone.name);
  const isPrinted = (word: string) =>
    nameWords(printed?.value ?? '').some((own) => distance(own, word) <= 2 || own.startsWith(word));
  const agrees = nameWords(unconfirmed?.value ?? '').every(isPrinted);
  return confirmedName(paper, zone.name) ?? (agrees ? printed : unconfirmed);
}
