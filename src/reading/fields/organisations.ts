import type { Wording } from '../kinds/kind';
import { confidenceOf, type Reading } from '../layout/findings';
import { below, lineAbove, lineBelow } from '../layout/neighbours';
import { type Cell, cellOf, type Paper, type PlacedWord, plainOf, textOf } from '../layout/paper';
import { calmCapitals, capitalised, wordSet } from '../letters';
import { englishShare } from '../lexicon/english';
import { isFormWord, isGeneric, JOINING_WORDS, ORGANISATION_WORDS } from '../lexicon/formWords';
import { LEGAL_FORM } from '../lexicon/labels';
import { mentions, type Run, says } from '../wording';

export interface Organisation extends Reading {
  hasLegalForm: boolean;
}

const LONGEST_NAME = 68;
const LINKS = /^(?:of|and|&|for|de|the)$/;
const TRADES = wordSet('general life health supply medical agency');
/** Words that name a paper or a field, so no organisation's name runs through them. */
const PAPER_WORDS = wordSet(`
  policy schedule certificate statement receipt invoice bill report summary slip payslip plan form
  name no number date details page welcome dear issued branch office trustees regents senate
  chancellor members registrar licence license period cum account code id address gstin cin tel
  phone email regd registered warranty po box copyright emergency emergencies charges usage
  customer evidence proof confirmation declarations
`);

/** Laws, officials and streets borrow an organisation's words: "Insurance Act", "Bank St". */
const NOT_A_BODY = `
  act|rules|regulations|law|commissioner|officer|in charge|technician|dir|director|manager|
  ombudsman|premium|assured|insured|^ (?:st|rd|ave|avenue|lane)\\W*$`;

const NAME_ENDS =
  /,|(?<=\p{L}{5})\.\s|\sAll [Rr]ights|\s[-–—|•·(]|\s(?!of|and|for|de)\p{Ll}{2}|\sand \p{Ll}|[\r\n]|$/u;
/** Bodies whose whole name may be everyday words: "First National Bank". */
const PLAINLY_NAMED = 'company|(?:passport|post) office|(?:bank|hospital|university)$';

const bare = (paper: Paper, word: PlacedWord) => plainOf(paper, word).replace(/[^a-z&\d]/g, '');

/** "THE ORIENTAL INSURANCE COMPANY LIMITED" becomes "Oriental Insurance". */
function shortName(paper: Paper, run: Run): Organisation | null {
  const plain = plainOf(paper, run);
  const legalForms = mentions(plain, LEGAL_FORM).filter(({ start }) => start > 2);
  const legalForm =
    legalForms.find(({ start }) => !isGeneric(plain.slice(0, start))) ?? legalForms.at(-1);
  const [article = ''] = /^(?:(?:the|for|m\/s\.?)\s+)*/.exec(plain) ?? [];
  const name = {
    start: run.start + article.length,
    end: legalForm ? run.start + legalForm.start : run.end,
  };
  const text = textOf(paper, name).replace(
    /^[^\p{L}\d]+|(?:\s(?:of|and|for|the)|[^\p{L}\d)])+$/giu,
    '',
  );
  if (!/\p{L}{2}/u.test(text)) return null;
  const calm = /^[a-z]+$/.test(text)
    ? capitalised(text)
    : /^[A-Z]{2,5}$/.test(text)
      ? text
      : calmCapitals(text);
  const value =
    calm.length > LONGEST_NAME
      ? calm.slice(0, LONGEST_NAME).replace(/(?: (?:of|and|for|&))? \S*$/, '')
      : calm;
  return { ...name, value, hasLegalForm: legalForm !== undefined };
}

/** A cell's words, with those of the lines around it where one name may run across them. */
function wordsAround(paper: Paper, cell: Cell): PlacedWord[] {
  const joins = (upper: Cell, lower: Cell) =>
    lower.start === upper.end + 1 &&
    (upper.isProse ||
      / (?:of|and|&|for)$/.test(upper.plain) ||
      /^(?:of|and|&) /.test(lower.plain) ||
      (isGeneric(lower.plain) &&
        upper.words.length < 5 &&
        lower === cell &&
        !says(lower.plain, 'policy|schedule|certificate|statement')));
  const [upper, lower] = [
    lineAbove(paper, cell),
    / of$/.test(cell.plain) ? below(paper, cell) : lineBelow(paper, cell),
  ];
  return [
    ...(upper && joins(upper, cell) ? upper.words : []),
    ...cell.words,
    ...(lower && joins(cell, lower) ? lower.words : []),
  ];
}

const isLink = (paper: Paper, word: PlacedWord) => LINKS.test(bare(paper, word));
const endsClause = ({ text }: PlacedWord) => /[,:;!]$|\p{L}{4}(?<!govt)\.$/iu.test(text);

function fitsName(paper: Paper, word: PlacedWord): boolean {
  const isCapitalised = /^\p{Lu}[^\d/@]*$|^\((?:India|INDIA|P)\)$/u.test(word.text);
  const letters = bare(paper, word);
  return (
    isLink(paper, word) ||
    (isCapitalised && !PAPER_WORDS.has(letters) && !JOINING_WORDS.has(letters))
  );
}

function takeWhile<Item>(items: Item[], holds: (item: Item, index: number) => boolean): Item[] {
  const stop = items.findIndex((item, index) => !holds(item, index));
  return stop < 0 ? items : items.slice(0, stop);
}

/** Grows a name outwards from its keyword, over capitalised words and the links between them. */
function nameAround(paper: Paper, cell: Cell, keyword: Run): Run | null {
  const words = wordsAround(paper, cell);
  const core = words.filter(({ start, end }) => end > keyword.start && start < keyword.end);
  const [first, last] = [core[0], core.at(-1)];
  if (!first || !last || !fitsName(paper, first)) return null;

  const mayFollowComma = says(plainOf(paper, keyword), LEGAL_FORM);
  const before = takeWhile(
    words.slice(0, words.indexOf(first)).reverse(),
    (word, index) =>
      fitsName(paper, word) &&
      !says(plainOf(paper, word), 'the|for') &&
      (!endsClause(word) || (index === 0 && mayFollowComma)),
  ).reverse();

  // "University of ..." needs what follows. "Harborline Bank Savings Account" is whole after "Bank".
  const isUnfinished = isGeneric(paper.plain.slice((before[0] ?? first).start, keyword.end));
  const following = words.slice(words.indexOf(last) + 1);
  const after = takeWhile(following, (word, index) => {
    const isOpen =
      isUnfinished || following.slice(0, index + 1).some((other) => isLink(paper, other));
    const letters = bare(paper, word);
    const belongs =
      isOpen || !isFormWord(letters) || ORGANISATION_WORDS.has(letters) || TRADES.has(letters);
    return belongs && fitsName(paper, word) && !endsClause(following[index - 1] ?? last);
  });

  const name = [...before, ...core, ...after].filter((word) => !isLink(paper, word));
  const run = { start: (name[0] ?? first).start, end: (name.at(-1) ?? last).end };
  const isProduct = /^ +(?:plan|policy|card|cover)\b(?! (?:schedule|doc|no))/.test(
    paper.plain.slice(run.end, run.end + 20),
  );
  return isProduct ? null : run;
}

/** Every city has a "Municipal Corporation", so ", Bhopal" is part of the name. */
function withPlace(paper: Paper, name: Run): Run {
  const [, place = ''] =
    /^,((?: \p{Lu}\p{L}+){1,2})(?= ?[-\d]|$)/u.exec(
      paper.text.slice(name.end - 1, cellOf(paper, name)?.end),
    ) ?? [];
  return englishShare(plainOf(paper, name).replace('municipal', '')) === 1
    ? { ...name, end: name.end + place.length }
    : name;
}

/** Every proper name that has one of these words in it: "Konark Institute of Management". */
export function organisationsNamed(paper: Paper, keywords: Wording): Organisation[] {
  return mentions(paper.plain, keywords).flatMap((keyword) => {
    const cell = cellOf(paper, keyword);
    const run = cell && nameAround(paper, cell, keyword);
    const name = run && shortName(paper, withPlace(paper, run));
    if (!name) return [];
    const others =
      paper.plain.slice(name.start, keyword.start) + ' ' + paper.plain.slice(keyword.end, name.end);
    const isNamed =
      plainOf(paper, name).includes(', ') ||
      !isGeneric(others) ||
      /\bindian?\b|\bof \w+ \w+/.test(others) ||
      says(
        others,
        name.hasLegalForm ? 'national|union|standard|new|first' : '^(?:general|national) medical',
      );
    return isNamed && !says(others, NOT_A_BODY) ? [name] : [];
  });
}

/** The name that a run starts with, up to the first comma, bracket or dash. */
export function organisationAt(paper: Paper, run: Run): Organisation | null {
  const name = shortName(paper, {
    start: run.start,
    end: run.start + textOf(paper, run).search(NAME_ENDS),
  });
  const isName =
    name &&
    !/:|\d{3}|@|www|\.(?:com?|org|net)\b|\/.*\/|^.[a-z]$/.test(name.value) &&
    (!isGeneric(plainOf(paper, name)) ||
      (name.value.includes(' ') && says(plainOf(paper, name), PLAINLY_NAMED)));
  return isName && confidenceOf(paper, name) >= 0.4 ? name : null;
}
