import type { Place, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf } from '../layout/labelled';
import { above, below, isTransaction, lineAbove } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, plainOf, reachOf, wordsOf } from '../layout/paper';
import { isShouted } from '../letters';
import { englishShare, hasCommonName } from '../lexicon/english';
import { ADDRESS, NAMED_THINGS, OTHER_PEOPLE } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import { MAKES } from '../lexicon/vehicles';
import { mentions, type Run, says } from '../wording';
import { inPrintedOrder, personAt, type PrintedName } from './personAt';

const SIGNS_OFF =
  'sincerely|faithfully|truly|regards|signed|signature of|^for(?!\\W*$)|' +
  '(?<!(?:paid|held|owned|bought|purchased|taken|made|occupied) )by\\W*$';
const POSTS =
  'chancellor|registrar|president|principal|dean|secretary|signatory|chair|chairman|controller|' +
  'instructor|pathologist|in charge|technician|dmlt|m b b s|m d|ceo|founder';
const KIN = '(?:son|daughter|wife|husband|care) of|[sdwc]/o|late|and smt|born to';
const PLACES = [...NAME_LISTS.states, ...NAME_LISTS.countries]
  .map(({ wording }) => wording)
  .join('|');
/** What may follow a name on a line that is otherwise its own. */
const AFTER_LONE_NAME = /^[ ,.]*(?:\(.*|[sdw]\/o.*|(?:&|and|or)(?: .*)?|(?<=, )[bm][a-z. ]{1,6})?$/;

const isFamiliar = (paper: Paper, name: Run) => hasCommonName(plainOf(paper, name));

function couldBePerson(paper: Paper, name: PrintedName): boolean {
  const plain = plainOf(paper, name);
  const isOtherThing =
    says(plain, `^(?:(?:${PLACES})[ ,]*){1,3}$|^(?:${MAKES})`) || says(plain, ADDRESS);
  return (
    !name.isBusiness &&
    !isOtherThing &&
    (name.hasTitle || englishShare(plain) < 0.6) &&
    confidenceOf(paper, name) >= 0.4
  );
}

const holdsPost = (paper: Paper, cell: Cell, posts: Wording) =>
  says(below(paper, cell)?.plain.slice(0, 30) ?? '', posts);

function linesFrom(cell: Cell, step: (cell: Cell) => Cell | undefined, count: number): string {
  const next = count > 0 ? step(cell) : undefined;
  return next && !next.isProse ? `${next.plain}\n${linesFrom(next, step, count - 1)}` : '';
}

const linesUnder = (paper: Paper, cell: Cell, count: number) =>
  linesFrom(cell, (line) => below(paper, line), count);

/** A name that has a line to itself, and is not that of a signatory, a relative or a place. */
function loneName(paper: Paper, cell: Cell): PrintedName | null {
  const start = cell.start + (/^to[ ,:]+/.exec(cell.plain)?.[0].length ?? 0);
  const name = personAt(paper, { start, end: cell.end });
  if (
    !name ||
    !AFTER_LONE_NAME.test(paper.plain.slice(name.end, cell.end)) ||
    !couldBePerson(paper, name)
  )
    return null;
  const isOthers = says(
    captionOf(paper, cell, cell),
    `${OTHER_PEOPLE}|${SIGNS_OFF}|nationality|place|authority(?! of| vested)`,
  );
  const isInAddress =
    !name.hasTitle &&
    says(
      linesFrom(cell, (line) => lineAbove(paper, line), 3),
      '^address ?:|^[sdwc]/o',
    );
  return isOthers ||
    isInAddress ||
    ((cell.rowOnPage > 4 || cell.plain.startsWith('dr')) && holdsPost(paper, cell, POSTS))
    ? null
    : name;
}

function bestLoneName(
  paper: Paper,
  pages: number,
  least: number,
  rate: (name: PrintedName, cell: Cell) => number,
) {
  const [top] = paper.cells
    .flatMap((cell) => {
      const name = cell.page < pages && !isTransaction(paper, cell) ? loneName(paper, cell) : null;
      return name
        ? [
            {
              name,
              score:
                rate(name, cell) - (name.hasTitle ? 0 : 2 * englishShare(plainOf(paper, name))),
            },
          ]
        : [];
    })
    .sort((a, b) => b.score - a.score);
  return top && top.score >= least ? doubted(top.name, top.score < least + 1) : null;
}

/** The name at the head of a postal address. */
function addressee(paper: Paper): Reading | null {
  const [greeting = ''] = /dear .*/.exec(paper.plain) ?? [];
  return bestLoneName(paper, 3, 2, (name, cell) => {
    const words = name.value.toLowerCase().split(' ');
    const isLetterhead = cell.size > 1.35 || (cell.rowOnPage === 0 && !name.hasTitle);
    return (
      2 * Number(name.hasTitle && !cell.plain.startsWith('dr')) +
      2 * Number(/^to\b/.test(cell.plain) || /^to\W*$/.test(above(paper, cell)?.plain ?? '')) +
      2 * Number(words.some((word) => word.length > 2 && greeting.includes(word))) +
      2 * Number(says(linesUnder(paper, cell, 3), ADDRESS)) +
      Number(says(linesUnder(paper, cell, 1), `${ADDRESS}|${KIN}`)) +
      2 * Number(says(linesUnder(paper, cell, 2), '^(?:age|sex|gender)')) +
      Number(isFamiliar(paper, name)) -
      2 * Number(words.length === 1) -
      3 * Number(isLetterhead)
    );
  });
}

/** The name on a card or certificate that has no label: over the date of birth, or in large type. */
function nameOnOwnLine(paper: Paper): Reading | null {
  return bestLoneName(paper, 2, 1.5, (name, cell) => {
    const isLegible =
      /\p{L}{4}/u.test(name.value) && (confidenceOf(paper, name) >= 0.7 || isFamiliar(paper, name));
    // The holder comes first, and the father may follow with no label either.
    if (
      says(linesUnder(paper, cell, 3), 'dob|birth|yob|^\\d\\d/\\d\\d/\\d{4}') &&
      cell.rowOnPage > 0
    ) {
      return (
        4.5 * Number(isLegible && (name.value.includes(' ') || isShouted(cell.text))) ||
        1 + Number(isLegible)
      );
    }
    return (
      2 * Number(isLegible && name.value.includes(' ')) +
      Number(name.hasTitle || isFamiliar(paper, name)) +
      1.2 * Number(cell.size > 1.3 && name.value.includes(' ')) -
      2.5 * Number(cell.rowOnPage === 0 && !isFamiliar(paper, name))
    );
  });
}

/** Licences print the surname on a line of its own, over the given names. */
function surnameOverGivenNames(paper: Paper): Reading | null {
  return firstOf(paper.cells.slice(0, 60), (cell) => {
    const upper = above(paper, cell);
    if (
      !upper ||
      upper.rowOnPage === 0 ||
      !/\d/.test(linesUnder(paper, cell, 2)) ||
      !isShouted(upper.text + cell.text)
    )
      return null;
    const [surname, given] = [personAt(paper, upper), loneName(paper, cell)];
    if (
      surname?.end !== upper.end - Number(upper.text.endsWith(',')) ||
      !given ||
      surname.value.includes(' ') ||
      says(upper.plain, PLACES)
    )
      return null;
    return doubted({
      start: surname.start,
      end: given.end,
      value: `${inPrintedOrder(paper, given).value} ${surname.value}`,
    });
  });
}

/** The first person who is not introduced as someone else. */
function firstPersonNamed(paper: Paper): Reading | null {
  const nameIn = (cell: Cell, run: Run) => {
    const name = personAt(paper, run);
    if (!name?.value.includes(' ') || !(name.hasTitle || couldBePerson(paper, name))) return null;
    const caption = captionOf(paper, cell, run).slice(-28);
    const isFieldValue =
      name.end === cell.end &&
      !cell.isProse &&
      says(caption, run.start === cell.start ? '^who|(?:for|of|to)\\W*$' : '(?:for|of|to) ?: $');
    const isPerson =
      name.hasTitle ||
      isFamiliar(paper, name) ||
      (isFieldValue && englishShare(plainOf(paper, name)) === 0);
    const isOthers =
      says(caption, `${OTHER_PEOPLE}|${KIN}|${SIGNS_OFF}|report(?:ing)? to|^i,`) ||
      (!cell.isProse && says(caption, NAMED_THINGS)) ||
      says(paper.plain.slice(run.start, name.end + 10), `^(?:dr|rev|prof|adv)|${ADDRESS}`) ||
      says(above(paper, cell)?.plain ?? '', SIGNS_OFF) ||
      holdsPost(paper, cell, `${POSTS}|manager|officer|director`);
    return isPerson && !isOthers ? name : null;
  };
  const cells = paper.cells.filter(
    (cell) =>
      cell.page < 2 && cell.rowOnPage > 0 && cell.rowOnPage < 25 && !isTransaction(paper, cell),
  );
  return firstOf(cells, (cell) => {
    const openers = cell.words.filter(
      (_, index) => !/^\p{Lu}[\p{L}.]*$/u.test(cell.words[index - 1]?.text ?? ''),
    );
    return firstOf(openers, ({ start }) => nameIn(cell, { start, end: reachOf(cell) }));
  });
}

const READERS: Partial<Record<Place, (paper: Paper) => Reading | null>> = {
  addressee,
  ownLine: nameOnOwnLine,
  twoLines: surnameOverGivenNames,
  anywhere: firstPersonNamed,
};

export const unlabelledName = (paper: Paper, place: Place) => READERS[place]?.(paper) ?? null;

function namesWithin(paper: Paper, { start, end }: Run): PrintedName[] {
  return wordsOf(paper, { start, end })
    .filter((word) => word.start >= start)
    .flatMap((word) => personAt(paper, { start: word.start, end }) ?? [])
    .filter(
      (name) =>
        name.hasTitle || (name.value.includes(' ') && englishShare(plainOf(paper, name)) < 1),
    );
}

/** "Asha Rao" in "Asha Rao, daughter of" or "Asha Rao has completed". */
export function nameBefore(paper: Paper, wording: Wording): Reading | null {
  return firstOf(mentions(paper.plain, wording), (mark) => {
    const names = namesWithin(paper, { start: Math.max(0, mark.start - 70), end: mark.start });
    const name = names.find(({ end }) => /^[\s,]*$/.test(paper.plain.slice(end, mark.start)));
    return name && !paper.plain.endsWith('i, ', name.start) ? name : null;
  });
}

const NEXT_PARTY =
  'between|in (?:favou?r|consideration) of|(?:called|referred to as)[^,.;]{0,24}?[a-z]{5,}|\\((?:the )?"[a-z ]+"\\)|' +
  '(?:one|first) part|, (?:as |the )?(?:grantor|seller|vendor|landlord|lessor)s?,';

/** A deed names a party first and gives their role last, after their kin and address. */
export function partyCalled(paper: Paper, roles: Wording): Reading | null {
  const role = `["']?(?:the )?["']?(?:${roles})(?:s|\\(s\\))?`;
  const wording = `(?:called|referred to as|known as|termed)[ a-z]{0,8}\\s?${role}|\\((?:hereinafter )?${role}"?\\)|, (?:as )?${role}(?=[,.;])`;
  return firstOf(mentions(paper.plain, wording), ({ start: end }) => {
    const from = Math.max(0, end - 360);
    const start = mentions(paper.plain.slice(from, end), NEXT_PARTY, from).at(-1)?.end ?? from;
    const isLetterhead = (name: PrintedName) =>
      name.isBusiness && (cellOf(paper, name)?.rowOnPage ?? 0) < 2;
    const isTownAndState = (name: Run) => plainOf(paper, name).includes(',');
    return namesWithin(paper, { start, end }).find(
      (name) => !isLetterhead(name) && !isTownAndState(name),
    );
  });
}
