import { distance } from 'fastest-levenshtein';

import type { Kind, Source, Wording } from '../kinds/kind';
import { doubted, firstOf, type Reading } from '../layout/findings';
import { following, labelled, type Slot } from '../layout/labelled';
import { leftOf, lineBelow, sectionOf } from '../layout/neighbours';
import { cellsOf, type Paper, textOf } from '../layout/paper';
import { isShouted } from '../letters';
import { GIVEN_NAMES, OTHER_PEOPLE, SURNAME } from '../lexicon/labels';
import type { MachineZone } from '../machineZone';
import { nameWords } from '../personNames';
import { says } from '../wording';
import { confirmedName, unconfirmedName } from './machineName';
import { personAt } from './personAt';
import { addressee, nameBefore, nameOnOwnLine } from './unlabelledNames';

const NAME_IN_PARTS: readonly Source[] = [
  { surname: SURNAME, given: GIVEN_NAMES },
  { surname: 'name', given: GIVEN_NAMES },
];

function isHolders(paper: Paper, { qualifier = '', labelCell }: Slot, label: Wording): boolean {
  const isBare = labelCell && /^\W*(?:\d+\W*)?(?:full )?name\W*(?::|$)/.test(labelCell.plain);
  const section = isBare ? sectionOf(paper, labelCell, 2) : '';
  return !says(qualifier, OTHER_PEOPLE) && !(says(section, OTHER_PEOPLE) && !says(section, label));
}

/** A name in a narrow column, or a surname over its given names, goes on in the next line. */
function withNextLine(paper: Paper, name: Reading): Reading {
  const [cell] = cellsOf(paper, name);
  const next = cell?.end === name.end ? lineBelow(paper, cell) : undefined;
  const rest = next && personAt(paper, next);
  if (!cell || !next || rest?.end !== next.end || rest.hasTitle || name.value.includes(' '))
    return name;
  const isNextField = leftOf(paper, next) && leftOf(paper, cell)?.plain.includes('name');
  return isNextField ? name : { ...name, value: `${name.value} ${rest.value}` };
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
  if (given.start === surname.start) return withNextLine(paper, given);
  const [start, end] = [Math.min(given.start, surname.start), Math.max(given.end, surname.end)];
  return { start, end, value: `${given.value} ${surname.value}` };
}

function readSource(paper: Paper, source: Source): Reading | null {
  if ('surname' in source) return nameInParts(paper, source.surname, source.given);
  if ('before' in source) return nameBefore(paper, source.before);
  if ('place' in source)
    return source.place === 'addressee' ? addressee(paper) : nameOnOwnLine(paper);
  if ('after' in source) {
    const name = firstOf(following(paper, source.after), (slot) => personAt(paper, slot));
    return name && doubted(name, !name.value.includes(' '));
  }
  const name = 'label' in source ? labelledName(paper, source.label, true) : null;
  return name && withNextLine(paper, name);
}

/** The person whose paper it is: never their father, nominee, agent or doctor. */
export function readHolder(paper: Paper, kind: Kind, zone: MachineZone | null): Reading | null {
  const sources = [...NAME_IN_PARTS, ...kind.holder];
  const printed = firstOf(sources, (source) => readSource(paper, source));
  if (!zone?.name) return printed;
  const unconfirmed = unconfirmedName(zone.name);
  const isPrinted = (word: string) =>
    nameWords(printed?.value ?? '').some((own) => distance(own, word) <= 2 || own.startsWith(word));
  const agrees = nameWords(unconfirmed?.value ?? '').every(isPrinted);
  return confirmedName(paper, zone.name) ?? (agrees ? printed : unconfirmed);
}
