import type { Wording } from '../kinds/kind';
import type { Reading } from '../layout/findings';
import { lineAbove, lineBelow } from '../layout/neighbours';
import { type Cell, cellsOf, type Paper, type PlacedWord, plainOf, textOf } from '../layout/paper';
import { calmCapitals, capitalised } from '../letters';
import { isFormWord, isGeneric, JOINING_WORDS, ORGANISATION_WORDS } from '../lexicon/formWords';
import { LEGAL_FORM } from '../lexicon/labels';
import { mentions, type Run, says } from '../wording';

export interface Organisation extends Reading {
  hasLegalForm: boolean;
}

const LONGEST_NAME = 68;
const LINKS = /^(?:of|and|&|for|de|the)$/;
/** Words that name a paper or a field, so no organisation's name runs through them. */
const PAPER_WORDS =
  /^(?:policy|schedule|certificate|statement|receipt|invoice|bill|report|summary|slip|payslip|plan|form|name|no|number|date|details|page|welcome|dear|issued|branch|office|trustees|regents|senate|chancellor|members|registrar|licen[cs]e|period|cum|account|code|id|address|gstin|cin|tel|phone|email|regd|registered|examination|warranty)$/;

/** Laws and officials borrow an organisation's words: "Insurance Act", "Municipal Commissioner". */
const NOT_A_BODY =
  'act|rules|regulations|law|commissioner|officer|in charge|technician|dir|director|manager|ombudsman|premium|assured|insured';

const bare = (paper: Paper, word: PlacedWord) => plainOf(paper, word).replace(/[^a-z&\d]/g, '');

/** "THE ORIENTAL INSURANCE COMPANY LIMITED" becomes "Oriental Insurance". */
export function shortName(paper: Paper, run: Run): Organisation | null {
  const plain = plainOf(paper, run);
  const legalForm = mentions(plain, LEGAL_FORM).find(({ start }) => start > 2);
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
  const [upper, lower] = [lineAbove(paper, cell), lineBelow(paper, cell)];
  return [
    ...(upper && joins(upper, cell) ? upper.words : []),
    ...cell.words,
    ...(lower && joins(cell, lower) ? lower.words : []),
  ];
}

function nameAround(paper: Paper, cell: Cell, keyword: Run): Run | null {
  const words = wordsAround(paper, cell);
  const isLink = (word: PlacedWord) => LINKS.test(bare(paper, word));
  const fits = (word: PlacedWord | undefined): word is PlacedWord =>
    word !== undefined &&
    (isLink(word) ||
      (/^\p{Lu}[^\d/@]*$|^\((?:india|p)\)$/iu.test(word.text) &&
        !/^\p{Ll}/u.test(word.text) &&
        !PAPER_WORDS.test(bare(paper, word)) &&
        !JOINING_WORDS.has(bare(paper, word))));
  const endsClause = (word: PlacedWord | undefined) =>
    /[,:;!]$|\p{L}{4}(?<![Gg]ovt|GOVT)\.$/u.test(word?.text ?? '');
  let first = words.findIndex(({ end }) => end > keyword.start);
  let last = words.findIndex(({ end }) => end >= keyword.end);
  if (!fits(words[first]) || last < 0) return null;
  const isPart = (index: number) =>
    fits(words[index]) &&
    !endsClause(words[index]) &&
    !says(plainOf(paper, words[index]), 'the|for');
  if (words[first - 1]?.text.endsWith(',') && says(plainOf(paper, keyword), LEGAL_FORM)) first--;
  while (isPart(first - 1)) first--;
  let isOpen = isGeneric(paper.plain.slice(words[first]?.start, keyword.end));
  for (
    let next = words[last + 1];
    fits(next) && !endsClause(words[last]);
    next = words[++last + 1]
  ) {
    isOpen ||= isLink(next);
    const word = bare(paper, next);
    if (
      !isOpen &&
      !ORGANISATION_WORDS.has(word) &&
      isFormWord(word) &&
      !/^(?:general|life|health|supply|medical)$/.test(word)
    )
      break;
  }
  const name = words.slice(first, last + 1);
  const [start, end] = [
    name.find((word) => !isLink(word))?.start,
    name.filter((word) => !isLink(word)).at(-1)?.end,
  ];
  const isProduct = /^ +(?:plan|policy|card)\b(?! (?:schedule|doc|no))/.test(
    paper.plain.slice(end, (end ?? 0) + 20),
  );
  return start === undefined || end === undefined || isProduct ? null : { start, end };
}

/** Every proper name that has one of these words in it: "Konark Institute of Management". */
export function organisationsNamed(paper: Paper, keywords: Wording): Organisation[] {
  return mentions(paper.plain, keywords).flatMap((keyword) => {
    const [cell] = cellsOf(paper, keyword);
    const run = cell && nameAround(paper, cell, keyword);
    const name = run && shortName(paper, run);
    if (!name) return [];
    const others =
      paper.plain.slice(name.start, keyword.start) + ' ' + paper.plain.slice(keyword.end, name.end);
    const isNamed =
      !isGeneric(others) ||
      /\bindian?\b/.test(others) ||
      (name.hasLegalForm && says(others, 'national|union|standard|new|first'));
    return isNamed && !says(others, NOT_A_BODY) ? [name] : [];
  });
}
