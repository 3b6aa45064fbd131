import { distance } from 'fastest-levenshtein';

import type { Kind, Source, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { following, labelled, type Slot } from '../layout/labelled';
import { leftOf, lineBelow, sectionOf } from '../layout/neighbours';
import { cellsOf, type Paper } from '../layout/paper';
import { GIVEN_NAMES, OTHER_PEOPLE, SURNAME } from '../lexicon/labels';
import type { MachineZone } from '../machineZone';
import { nameWords, tidyName } from '../personNames';
import { says } from '../wording';
import { personAt } from './personAt';
import { addressee, nameBefore, nameOnOwnLine } from './unlabelledNames';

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

function labelledName(paper: Paper, label: Wording): Reading | null {
  const slots = labelled(paper, label).filter((slot) => isHolders(paper, slot, label));
  return firstOf(slots, (slot) => {
    const name = personAt(paper, slot);
    if (!name || confidenceOf(paper, name) < 0.2) return null;
    const isLoose =
      slot.labelCell && slot.start < slot.labelCell.end && !/[:.-]/.test(slot.qualifier ?? '');
    const isSlight =
      !name.hasTitle &&
      !name.value.includes(' ') &&
      paper.text.slice(name.start, name.end) !== name.value.toUpperCase();
    return (isLoose || slot.labelCell?.isProse) && isSlight ? null : doubted(name, name.isBusiness);
  });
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
  const name = 'label' in source ? labelledName(paper, source.label) : null;
  return name && withNextLine(paper, name);
}

/** Machine-readable lines spell Ü as UE and drop hyphens. */
const machineSpelling = (name: string) =>
  nameWords(
    name
      .replace(/[äöüø]/gi, '$&e')
      .replace(/å/gi, 'aa')
      .replace(/ß/g, 'ss')
      .replace(/ø/gi, 'o'),
  ).join('');

/** The machine-readable name, each word respelt as the face of the document prints it. */
function machineName(paper: Paper, name: Reading<string[]>): Reading {
  const face = paper.cells
    .flatMap(({ words }) => words)
    .map(({ text }) => text.replace(/[,.]$/, ''))
    .filter((text) => /^[\p{L}'’-]+$/u.test(text));
  const printed = new Map(
    face.flatMap((word) => [
      [machineSpelling(word), word] as const,
      [nameWords(word).join(''), word] as const,
    ]),
  );
  const parts = name.value.map((word) => word.toLowerCase());
  const words: string[] = [];
  let isConfirmed = true;
  for (let index = 0; index < parts.length; index++) {
    const [part = '', next] = parts.slice(index);
    const joined = next && printed.get(part + next);
    if (joined) index++;
    isConfirmed &&= Boolean(joined) || printed.has(part);
    words.push((joined || (printed.get(part) ?? part)).toUpperCase());
  }
  return { ...name, value: tidyName(words.join(' ')), doubtful: !isConfirmed };
}

function agrees(printed: string, machine: string[]): boolean {
  const sorted = (words: string[]) => [...words].sort().join('').toLowerCase();
  const isCutShort = machine.every((word) =>
    nameWords(printed).join('').includes(word.toLowerCase()),
  );
  return isCutShort || distance(sorted(nameWords(printed)), sorted(machine)) <= 3;
}

/** The person whose paper it is: never their father, nominee, agent or doctor. */
export function readHolder(paper: Paper, kind: Kind, zone: MachineZone | null): Reading | null {
  const sources = [
    { surname: SURNAME, given: GIVEN_NAMES },
    { surname: 'name', given: GIVEN_NAMES },
    ...kind.holder,
  ];
  const printed = firstOf(sources, (source) => readSource(paper, source));
  if (!zone?.name) return printed;
  const machine = machineName(paper, zone.name);
  const isFuller = printed && printed.value.length > machine.value.length + 2;
  return printed && agrees(printed.value, zone.name.value) && (machine.doubtful || isFuller)
    ? printed
    : machine;
}
