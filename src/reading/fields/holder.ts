import { distance } from 'fastest-levenshtein';

import type { Kind, Source } from '../kinds/kind';
import { UNKNOWN_KIND } from '../kinds/other';
import { doubted, firstOf, type Reading } from '../layout/findings';
import { following } from '../layout/labelled';
import { type Paper, plainOf } from '../layout/paper';
import { englishShare } from '../lexicon/english';
import { GIVEN_NAMES, NAMED_THINGS, OTHER_PEOPLE, SURNAME } from '../lexicon/labels';
import type { MachineZone } from '../machineZone';
import { nameWords } from '../personNames';
import { type HolderName, labelledName, nameInParts } from './labelledNames';
import { confirmedName, unconfirmedName } from './machineName';
import { personAt } from './personAt';
import { nameBefore, partyCalled, unlabelledName } from './unlabelledNames';
import { ownsWebsite } from './website';

const BOTH_NAMES = `(?:${SURNAME})[ ,/&]+(?:and )?(?:${GIVEN_NAMES}|names?)`;
const NAME_IN_PARTS: readonly Source[] = [
  { surname: SURNAME, given: GIVEN_NAMES },
  { surname: 'name', given: GIVEN_NAMES },
  { surname: BOTH_NAMES, given: BOTH_NAMES },
  { surname: SURNAME, given: 'names?' },
];

const NOT_THE_HOLDER = `${OTHER_PEOPLE}|${NAMED_THINGS}`;
const LAST_RESORTS: readonly Source[] = [
  { label: `name of (?!(?:the )?(?:${NOT_THE_HOLDER}))(?:the )?[a-z]{4,}` },
  { label: `^(?![a-z ]*(?:${NOT_THE_HOLDER}))[a-z]{4,} name` },
  { after: 'in the name of|held by|belongs to|in respect of' },
  { place: 'anywhere' },
];

function readSource(paper: Paper, source: Source): HolderName | null {
  if ('surname' in source) return nameInParts(paper, source.surname, source.given);
  if ('label' in source) return labelledName(paper, source.label);
  if ('party' in source) return partyCalled(paper, source.party);
  if ('before' in source) return nameBefore(paper, source.before);
  if ('place' in source) return unlabelledName(paper, source.place);
  if (!('after' in source)) return null;
  const name = following(paper, source.after)
    .flatMap((slot) => personAt(paper, slot) ?? [])
    .find((person) => person.hasTitle || englishShare(plainOf(paper, person)) < 1);
  return name ? { ...name, isWeak: !name.value.includes(' ') } : null;
}

function printedName(paper: Paper, kind: Kind): Reading | null {
  const weak: Reading[] = [];
  const soundName = (source: Source) => {
    const name = readSource(paper, source);
    // A bill prints the web address of its sender.
    if (name?.isBusiness && ownsWebsite(paper, name) && !kind.expiry) return null;
    // An employer holds a group policy, but the paper is its member's.
    if (!name || !(name.isWeak || (name.isBusiness && kind.isPersonal))) return name;
    weak.push(name);
    return null;
  };
  const sound = firstOf([...NAME_IN_PARTS, ...kind.holder], soundName);
  if (sound || kind.id === UNKNOWN_KIND.id) return sound;
  // "Dear Ms Ralte" or "Hi Farheen" names someone whose full name is printed elsewhere.
  const [slight] = weak;
  const full = paper.cells
    .flatMap((cell) => personAt(paper, cell) ?? [])
    .find(
      ({ value, isBusiness }) =>
        slight && !isBusiness && value !== slight.value && value.split(' ').includes(slight.value),
    );
  const guess =
    full ??
    (slight && englishShare(plainOf(paper, slight)) < 1 ? slight : null) ??
    firstOf(LAST_RESORTS, soundName) ??
    weak.find(({ value }) => value.includes(' '));
  return guess ? doubted(guess) : null;
}

/** The person whose paper it is: never their father, nominee, agent or doctor. */
export function readHolder(paper: Paper, kind: Kind, zone: MachineZone | null): Reading | null {
  const printed = printedName(paper, kind);
  if (!zone?.name) return printed;
  const unconfirmed = unconfirmedName(zone.name);
  const printedWords = nameWords(printed?.value ?? '');
  const isPrinted = (word: string) =>
    printedWords.some((own) => distance(own, word) <= 2 || own.startsWith(word));
  const agrees = nameWords(unconfirmed?.value ?? '').every(isPrinted);
  return confirmedName(paper, zone.name) ?? (agrees ? printed : unconfirmed);
}
