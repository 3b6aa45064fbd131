import type { Wording } from '../kinds/kind';
import { confidenceOf, doubted, firstOf, type Reading } from '../layout/findings';
import { captionOf } from '../layout/labelled';
import { above, below } from '../layout/neighbours';
import { type Cell, cellsOf, type Paper } from '../layout/paper';
import { ADDRESS, OTHER_PEOPLE } from '../lexicon/labels';
import { NAME_LISTS } from '../lexicon/names';
import { mentions, says } from '../wording';
import { personAt, type PrintedName } from './personAt';

const SIGNS_OFF = 'sincerely|faithfully|regards|signed|signature of|^for|by$';
const POSTS =
  'chancellor|registrar|president|principal|dean|secretary|signatory|chair|chairman|controller|instructor|pathologist|m b b s|ceo|founder';
const KIN = '(?:son|daughter|wife|husband|care) of|[sdwc]/o|late|and smt';
const PLACES = [...NAME_LISTS.states, ...NAME_LISTS.countries].map(({ name }) =>
  name.toLowerCase(),
);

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
  const isPlace = says(cell.plain, ADDRESS) || PLACES.includes(name.value.toLowerCase());
  return isOthers || isPlace || confidenceOf(paper, name) < 0.4 ? null : name;
}

function best(
  paper: Paper,
  cells: Cell[],
  least: number,
  rate: (name: PrintedName, cell: Cell) => number,
) {
  const [top] = cells
    .flatMap((cell) => {
      const name = loneName(paper, cell);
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
export function addressee(paper: Paper): Reading | null {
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
      2 * Number(isGreeted) -
      2 * Number(words.length === 1) -
      3 * Number(isLetterhead)
    );
  });
}

/** The name on a card or certificate that has no label: over the date of birth, or in large type. */
export function nameOnOwnLine(paper: Paper): Reading | null {
  const cells = paper.cells.filter(({ page }) => page < 2);
  return best(paper, cells, 1, (name, cell) => {
    const isOverBirth = says(linesUnder(paper, cell, 3), 'dob|birth|yob|^\\d\\d/\\d\\d/\\d{4}');
    return (
      2 * Number(name.value.includes(' ') && /\p{L}{4}/u.test(name.value)) +
      1.5 * Number(isOverBirth) +
      Number(name.hasTitle) +
      0.5 * Number(cell.size > 1.3 && !isOverBirth) -
      2 * Number(confidenceOf(paper, name) < 0.7) -
      1.5 * Number(cell.rowOnPage === 0)
    );
  });
}

/** The person that a clause is about: "Asha Rao, wife of Vikram Rao, hereinafter the Buyer". */
export function nameBefore(paper: Paper, wording: Wording): Reading | null {
  return firstOf(mentions(paper.plain, wording), (mark) => {
    const from = Math.max(0, mark.start - 360);
    const isRole = /^(?:called|referred|known|termed|\()/.test(
      paper.plain.slice(mark.start, mark.end),
    );
    const openers = mentions(
      paper.plain.slice(from, mark.start),
      'between|in favou?r of|(?:called|referred to as)[^,.;]{0,24}?[a-z]{5,}|\\((?:the )?"[a-z ]+"\\)|(?:one|first) part',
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
