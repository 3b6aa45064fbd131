import type { Wording } from '../kinds/kind';
import { doubted, type Reading } from '../layout/findings';
import { labelled, type Slot } from '../layout/labelled';
import { leftOf, lineBelow, sectionOf } from '../layout/neighbours';
import { cellOf, type Paper, plainOf, textOf } from '../layout/paper';
import { isShouted } from '../letters';
import { englishShare, hasCommonName } from '../lexicon/english';
import { OTHER_PEOPLE } from '../lexicon/labels';
import { says } from '../wording';
import { inPrintedOrder, personAt } from './personAt';

export interface HolderName extends Reading {
  /** It may only be a heading or the rest of a phrase, so any sound name is better. */
  isWeak?: boolean;
  isBusiness?: boolean;
}

function isHolders(paper: Paper, { qualifier = '', labelCell }: Slot, label: Wording): boolean {
  const isBare = labelCell && /^\W*(?:\d+\W*)?(?:full )?name\W*(?::|$)/.test(labelCell.plain);
  const section = isBare ? sectionOf(paper, labelCell, 2) : '';
  return !says(qualifier, OTHER_PEOPLE) && !(says(section, OTHER_PEOPLE) && !says(section, label));
}

function nameInSlot(paper: Paper, slot: Slot): HolderName | null {
  const name = personAt(paper, slot);
  if (!name) return null;
  if (name.hasTitle) return name;
  const plain = plainOf(paper, name);
  const isOneWord = !name.value.includes(' ');
  const isInPhrase = slot.isLoose === true || slot.labelCell?.isProse === true;
  if (isInPhrase && (englishShare(plain) === 1 || (isOneWord && !isShouted(textOf(paper, name)))))
    return /^\d/.test(slot.labelCell?.plain ?? '') ? { ...name, isWeak: isOneWord } : null;
  const saysName = slot.labelCell?.plain.includes('name') === true;
  const isFilledIn =
    slot.qualifier?.includes(':') === true &&
    !isOneWord &&
    cellOf(paper, slot)?.row === slot.labelCell?.row;
  const isWeak =
    (!isFilledIn && englishShare(plain) > (saysName ? 0.9 : 0.4)) ||
    (isOneWord && !saysName && !hasCommonName(plain));
  return {
    ...doubted(name, name.isBusiness),
    isWeak: isWeak && !(name.isBusiness && (saysName || englishShare(plain) < 0.7)),
  };
}

function namesLabelled(paper: Paper, label: Wording): HolderName[] {
  return labelled(paper, label)
    .filter((slot) => isHolders(paper, slot, label))
    .flatMap((slot) => nameInSlot(paper, slot) ?? []);
}

/** One word of a name in a narrow column, or a surname over its given names, has more under it. */
function nameOnNextLine(paper: Paper, name: Reading): Reading | null {
  const cell = cellOf(paper, name);
  const endsCell = cell && /^,?$/.test(paper.text.slice(name.end, cell.end));
  const next = endsCell && !name.value.includes(' ') ? lineBelow(paper, cell) : undefined;
  const rest = next && personAt(paper, next);
  if (!cell || !next || rest?.start !== next.start) return null;
  if (!/^$|^ ?\(/.test(paper.text.slice(rest.end, next.end))) return null;
  const isNextField = leftOf(paper, next) && leftOf(paper, cell)?.plain.includes('name');
  return isNextField || englishShare(next.plain) === 1 ? null : rest;
}

function withNextLine(paper: Paper, name: HolderName, isSurnameFirst: boolean): HolderName {
  const rest = nameOnNextLine(paper, name)?.value;
  if (!rest) return name;
  const isReversed = isSurnameFirst || paper.text[name.end] === ',';
  return { ...name, value: isReversed ? `${rest} ${name.value}` : `${name.value} ${rest}` };
}

export function labelledName(paper: Paper, label: Wording): HolderName | null {
  // Papers for crossing borders put the surname on the upper line.
  const isSurnameFirst = says(paper.plain, 'nationality');
  const names = namesLabelled(paper, label).map((name) =>
    withNextLine(paper, name, isSurnameFirst),
  );
  return names.find(({ isWeak }) => !isWeak) ?? names[0] ?? null;
}

export function nameInParts(
  paper: Paper,
  surnameLabel: Wording,
  givenLabel: Wording,
): Reading | null {
  const [given] = namesLabelled(paper, givenLabel);
  const rowAt = (name: Reading) => cellOf(paper, name)?.row ?? 0;
  const surname =
    given &&
    namesLabelled(paper, surnameLabel).find((name) => Math.abs(rowAt(name) - rowAt(given)) <= 6);
  if (!given || !surname) return null;
  if (given.start === surname.start) return withNextLine(paper, { ...given, isWeak: false }, true);
  const [middle] = namesLabelled(paper, '(?:^|/) middle (?:names?|initial)|^m i$');
  const second = nameOnNextLine(paper, surname);
  const parts = [
    inPrintedOrder(paper, given),
    middle,
    surname,
    second?.end === given.end ? null : second,
  ];
  const value = [...new Set(parts.flatMap((part) => part?.value ?? []))].join(' ');
  return {
    start: Math.min(given.start, surname.start),
    end: Math.max(given.end, surname.end),
    value,
  };
}
