import type { Place, Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf } from '../layout/labelled';
import { above, below, lineAbove } from '../layout/neighbours';
import { isShouted } from '../letters';
import { type Cell, cellOf, cellsOf, type Paper, reachOf } from '../layout/paper';
import { COMMON_NAMES } from '../lexicon/commonNames';
import { nameWords } from '../personNames';
import { ADDRESS, OTHER_PEOPLE } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import { mentions, says } from '../wording';
import { personAt, type PrintedName } from './personAt';

const SIGNS_OFF = 'sincerely|faithfully|regards|signed|signature of|^for|by$';
const POSTS =
  'chancellor|registrar|president|principal|dean|secretary|signatory|chair|chairman|controller|instructor|pathologist|m b b s|ceo|founder';
/** No card has more cells than this. */
const CARD_CELLS = 60;
const KIN = '(?:son|daughter|wife|husband|care) of|[sdwc]/o|late|and smt';
const PLACES = [...NAME_LISTS.states, ...NAME_LISTS.countries]
  .map(({ wording }) => wording)
  .join('|');

const isFamiliar = ({ value }: Reading) => nameWords(value).some((word) => COMMON_NAMES.has(word));

/** A name that has a line to itself, and is not that of a signatory, a relative or a place. */
function loneName(paper: Paper, cell: Cell): PrintedName | null {
  const start = cell.start + (/^to[ ,:]+/.exec(cell.plain)?.[0].length ?? 0);
  const name = personAt(paper, { start, end: cell.end });
  if (
    !name ||
    name.isBusiness ||
    !/^[ ,.]*(?:\(.*|[sdw]\/o.*|(?:&|and) .*)?$/.test(paper.plain.slice(name.end, cell.end))
  )
    return null;
  const caption = captionOf(paper, cell, cell);
  const isOthers =
    says(caption, `${OTHER_PEOPLE}|${SIGNS_OFF}`) ||
    says(below(paper, cell)?.plain.slice(0, 30) ?? '', POSTS);
  const isPlace = says(cell.plain, ADDRESS) || says(cell.plain, `^(?:(?:${PLACES})[ ,]*)+$`);
  return isOthers || isPlace || confidenceOf(paper, name) < 0.4 ? null : name;
}

/** Licences print the surname on a line of its own, over the given names. */
function withSurnameOver(paper: Paper, cell: Cell): PrintedName | null {
  const name = loneName(paper, cell);
  const upper = name && paper.cells.length < CARD_CELLS ? lineAbove(paper, cell) : undefined;
  const surname =
    upper && upper.rowOnPage > 0 && isShouted(upper.text + cell.text)
      ? loneName(paper, upper)
      : null;
  return name && surname && !surname.value.includes(' ')
    ? { ...name, value: `${name.value} ${surname.value}` }
    : name;
}

function best(
  paper: Paper,
  cells: Cell[],
  least: number,
  rate: (name: PrintedName, cell: Cell) => number,
) {
  const [top] = cells
    .flatMap((cell) => {
      const name = withSurnameOver(paper, cell);
      return name ? [{ name, score: rate(name, cell) }] : [];
    })
    .sort((a, b) => b.score - a.score);
  return top && top.score >= least ? doubted(top.name, top.score === least) : null;
}

const linesUnder = (paper: Paper, cell: Cell, count: number): string => {
  const next = count > 0 ? below(paper, cell) : undefined;
  return next ? `${next.plain}\n${linesUnder(paper, next, count - 1)}` : '';
};

/** The name at the head of a postal address. */
function addressee(paper: Paper): Reading | null {
  const cells = paper.cells.filter(({ page }) => page < 3);
  return best(paper, cells, 2, (name, cell) => {
    const words = name.value.toLowerCase().split(' ');
    const isLetterhead = cell.size > 1.35 || (cell.rowOnPage === 0 && !name.hasTitle);
    const isGreeted = words.some(
      (word) => word.length > 2 && /dear .*/.exec(paper.plain)?.[0].includes(word),
    );
    return (
      2 * Number(name.hasTitle && !cell.plain.startsWith('dr')) +
      2 * Number(/^to\b/.test(cell.plain) || /^to\W*$/.test(above(paper, cell)?.plain ?? '')) +
      Number(says(linesUnder(paper, cell, 1), `${ADDRESS}|${KIN}`)) +
      2 * Number(says(linesUnder(paper, cell, 3), ADDRESS)) +
      2 * Number(isGreeted) +
      Number(isFamiliar(name)) -
      2 * Number(words.length === 1) -
      3 * Number(isLetterhead)
    );
  });
}

/** The name on a card or certificate that has no label: over the date of birth, or in large type. */
function nameOnOwnLine(paper: Paper): Reading | null {
  const cells = paper.cells.filter(({ page }) => page < 2);
  return best(paper, cells, 1, (name, cell) => {
    const isOverBirth = says(linesUnder(paper, cell, 3), 'dob|birth|yob|^\\d\\d/\\d\\d/\\d{4}');
    return (
      2 * Number(name.value.includes(' ') && /\p{L}{4}/u.test(name.value)) +
      1.5 * Number(isOverBirth) +
      Number(name.hasTitle || (isFamiliar(name) && !isOverBirth)) +
      0.5 * Number(cell.size > 1.3 && !isOverBirth) -
      2 * Number(confidenceOf(paper, name) < 0.7) -
      1.5 * Number(cell.rowOnPage === 0)
    );
  });
}

/** The first person with a title or a common name who is not introduced as someone else. */
function firstPersonNamed(paper: Paper): Reading | null {
  const cells = paper.cells.filter(({ page, rowOnPage }) => page < 2 && rowOnPage > 0);
  const isSignedBy = (cell: Cell) =>
    says(above(paper, cell)?.plain ?? '', SIGNS_OFF) ||
    says(below(paper, cell)?.plain.slice(0, 30) ?? '', `${POSTS}|manager|officer|director`);
  return firstOf(cells, (cell) =>
    firstOf(cell.words.keys(), (index) => {
      const run = { start: cell.words[index]?.start ?? cell.end, end: reachOf(cell) };
      const isMidName = /^\p{Lu}[\p{L}.]*$/u.test(cell.words[index - 1]?.text ?? '');
      const name = isMidName ? null : personAt(paper, run);
      if (
        !name ||
        name.isBusiness ||
        !name.value.includes(' ') ||
        !(name.hasTitle || isFamiliar(name))
      )
        return null;
      const isOthers = says(
        captionOf(paper, cell, run).slice(-28),
        `${OTHER_PEOPLE}|${KIN}|${SIGNS_OFF}|contact|report(?:ing)? to|^i,`,
      );
      return isOthers ||
        isSignedBy(cell) ||
        says(paper.plain.slice(run.start, name.end + 8), `^(?:dr|rev|prof|adv)|${ADDRESS}`)
        ? null
        : name;
    }),
  );
}

export function unlabelledName(paper: Paper, place: Place): Reading | null {
  if (place === 'addressee') return addressee(paper);
  return place === 'anywhere' ? firstPersonNamed(paper) : nameOnOwnLine(paper);
}

/** The person that a clause is about: "Asha Rao, wife of Vikram Rao, hereinafter the Buyer". */
export function nameBefore(paper: Paper, wording: Wording): Reading | null {
  return firstOf(mentions(paper.plain, wording), (mark) => {
    const from = Math.max(0, mark.start - 360);
    const isRole = /^(?:called|referred|known|termed|[(,])/.test(
      paper.plain.slice(mark.start, mark.end),
    );
    const openers = mentions(
      paper.plain.slice(from, mark.start),
      'between|in favou?r of|(?:called|referred to as)[^,.;]{0,24}?[a-z]{5,}|\\((?:the )?"[a-z ]+"\\)|(?:one|first) part|, (?:as |the )?(?:grantor|seller|vendor|landlord|lessor)s?,',
      from,
    );
    const opening = isRole ? (openers.at(-1)?.end ?? from) : Math.max(from, mark.start - 70);
    const names = cellsOf(paper, { start: opening, end: mark.start })
      .flatMap(({ words }) => words)
      .filter(({ start }) => start >= opening && start < mark.start)
      .flatMap(({ start }) => personAt(paper, { start, end: mark.start }) ?? [])
      .filter(({ value, hasTitle }) => hasTitle || value.includes(' '));
    if (isRole) return names[0];
    const name = names.find(({ end }) => /^[\s,]*$/.test(paper.plain.slice(end, mark.start)));
    return name && !says(paper.plain.slice(Math.max(0, name.start - 4), name.start), '^i,')
      ? name
      : null;
  });
}
