import type { Reading } from '../layout/findings';
import { cellOf, isInParagraph, type Paper, plainOf, textOf } from '../layout/paper';
import { wordSet } from '../letters';
import { englishShare, hasCommonName } from '../lexicon/english';
import { isFormWord, JOINING_WORDS, ORGANISATION_WORDS, wordsIn } from '../lexicon/formWords';
import { LEGAL_FORM } from '../lexicon/labels';
import { asLetter } from '../lookalikes';
import { tidyName, TITLES } from '../personNames';
import { mentions, type Run, says } from '../wording';

export interface PrintedName extends Reading {
  hasTitle: boolean;
  isBusiness: boolean;
}

interface NameWord extends Run {
  isBusiness: boolean;
}

const MOST_WORDS = 7;
const FIELD_NUMBER = '\\d[.)] ?|0?[1-9] ?(?:[lf]n)? |\\(?[a-z][)\\]] |\\(name\\) ';
const LEAD_IN = new RegExp(
  `^(?:${FIELD_NUMBER})?((?:(?:${TITLES}|m/s)(?:\\.? ?[/:] ?|\\.\\s?|\\s)){0,4})`,
);
const WORD = /^\p{Lu}[\p{L}01]*(?:['’-]\p{L}+)*(?![\p{L}\d@])\.?/u;
const PARTICLE =
  /^(?:de|del|della|da|di|dos|du|la|le|van|von|der|den|ter|bin|binti|bint|al|el)[ -](?=\p{L})|^d['’](?=\p{Lu})/u;
/** Letters whose capital has the same shape, and the initial O as a nought. */
const MISREAD_CAPITAL = /^(?:[cosuvwz][a-z]+|0\.?)(?= \p{Lu})/u;
const KIN = /^[sdwc] ?\/ ?[odw]\b/;
/** What may follow a name on its line with no comma between. */
const NEXT_FIELD = `
  ^(?:son|daughter|wife|father|mother|aged?|dob|sex|gender|male|female|date|pan|has|have|having|is|
  was|who|and|of|for|on|in|with|bearing|resid[a-z]+|[a-z .'/]{2,28}:|[a-z ]{2,20}[ ](?:#|id))`;
/** A house number looks like the number of a field. */
const STREET = /^\d .* (?:st|ct|dr|pl|blvd|way|cir)\.?$/;
const PLACEHOLDER = /^(?:(?:x+|xyz|abcd?|name|lorem|ipsum)\b ?)+$/i;
const NAMES_A_PRODUCT = '^(?:policy|plan|scheme|insurance)(?! holder)';
/** Form words that are also common names. */
const ALSO_GIVEN_NAMES = wordSet('will mark bill do he an');
const ALSO_SURNAMES = wordSet(
  'ward price page bond long banks waters marks key do he an son cash doi wheeler',
);

/** "Mark Ward" and "Mary Street" are names. "Ward No" and "Smart Wealth Plan" are not. */
function isNameHere(formWord: string, before: string, after: string): boolean {
  const endsLine = /^ *(?:[\r\n,]|$)/.test(after);
  if (!before) return ALSO_GIVEN_NAMES.has(formWord) && !endsLine;
  const followsGivenName =
    /^[a-z]+ (?:[a-z]\.? )?$/.test(before) &&
    (hasCommonName(before) || /^s(?:ample|pecimen)/.test(before));
  return (
    endsLine && (ALSO_SURNAMES.has(formWord) || (followsGivenName && !JOINING_WORDS.has(formWord)))
  );
}

function wordAt(
  paper: Paper,
  { start, end: limit }: Run,
  before: string,
  isFirm: boolean,
): NameWord | null {
  const text = paper.text.slice(start, Math.min(limit, start + 40));
  const misread = before || cellOf(paper, { start })?.isProse ? null : MISREAD_CAPITAL.exec(text);
  const [word] =
    PARTICLE.exec(text) ??
    WORD.exec(text) ??
    (misread && englishShare(misread[0]) === 0 ? misread : []);
  if (!word || /\d.*\d|^.\d$/.test(word) || KIN.test(paper.plain.slice(start, start + 6)))
    return null;
  const end = start + word.length;
  const after = paper.plain.slice(end, end + 12);
  const isLabel = (before ? /^ *:.|^ (?:no|id)\.? ?:/ : /^ *:/).test(after);
  const parts: string[] = paper.plain.slice(start, end).match(/[a-z]{2,}/g) ?? [];
  const isBusiness = before !== '' && parts.some((part) => ORGANISATION_WORDS.has(part));
  const isName = (part: string) =>
    isFirm ? !JOINING_WORDS.has(part) : !isFormWord(part) || isNameHere(part, before, after);
  return !isLabel && (isBusiness || parts.every(isName)) ? { start, end, isBusiness } : null;
}

/** Where the name's next word would start, or `null` at the end of a sentence. */
function nextStart(paper: Paper, word: Run, isFirst: boolean): number | null {
  const cell = cellOf(paper, word);
  const after = paper.plain.slice(word.end, word.end + 40);
  const fullStop =
    cell && isInParagraph(cell) ? /^(?!mohd)\p{L}{3,}\.$/iu : /^\p{Lu}\p{Ll}{4,}\.$/u;
  if (fullStop.test(paper.text.slice(word.start, word.end))) return null;
  // "SMITH, JOHN" is one name, but a comma after a full name ends it.
  const isSurnameFirst =
    isFirst &&
    word.end - word.start > 1 &&
    /^, ?[a-z-]+(?: [a-z]+\.?)? *(?:[\r\n(&]|and |$)/.test(after);
  // In a table, a next line with digits or commas is the address.
  const wraps = cell?.runsInto && (isInParagraph(cell) || !/[\d,]./.test(cell.runsInto.plain));
  const gap = isSurnameFirst ? /^, ?/ : wraps ? /^ *\n?/ : /^ */;
  return word.end + (gap.exec(after)?.[0].length ?? 0);
}

/** OCR mixes up O, 0, I, l and 1, and runs initials together. */
const mendLetters = (name: string) =>
  name
    .replace(/^[cosuwz0]|^v(?![ao]n )/, (letter) => asLetter(letter).toUpperCase())
    .replace(
      /(?<!\p{L})(?!MD|KR|JR|SR|CH|SK|NG|MC)([B-DF-HJ-NP-TV-X])([B-DF-HJ-NP-TV-X])(?!\p{L})/gu,
      '$1 $2',
    )
    .replace(/\p{L}[\p{L}01]+/gu, (word) =>
      /^[\p{Lu}01l]{3,}$/u.test(word) && /\p{Lu}.*\p{Lu}/u.test(word)
        ? word.replace(/0/g, 'O').replace(/[1l]/g, 'I')
        : word.replace(/0/g, 'o').replace(/1/g, 'l'),
    );

/** True where what looked like a name is the start of a heading, or half of a bilingual label. */
function runsOn(paper: Paper, name: Run, count: number, limit: number): boolean {
  const rest = paper.plain.slice(name.end, limit).replace(/^ +/, '');
  const [, translation = ''] = /^\/\s*([a-z]+)/.exec(rest) ?? [];
  if (count < 3 && isFormWord(translation) && !translation.endsWith('male')) return true;
  if (
    !/^ *\p{Lu}/u.test(paper.text.slice(name.end, limit)) ||
    KIN.test(rest) ||
    /[a-z]{3}\.$/.test(plainOf(paper, name))
  )
    return false;
  return count > 1
    ? !says(rest, NEXT_FIELD) &&
        (says(rest, NAMES_A_PRODUCT) || !hasCommonName(plainOf(paper, name)))
    : !rest.includes(':');
}

/** "SMITH, JOHN" as John Smith. */
const givenNamesFirst = (printed: string) => printed.replace(/^([^\s,]+),\s?(.+)/, '$2 $1');

/** Given names may have commas between them, which turn nothing round. */
export const inPrintedOrder = (paper: Paper, name: Reading) =>
  plainOf(paper, name).includes(',') ? { ...name, value: tidyName(textOf(paper, name)) } : name;

/** "Alden and Marcy Pruitt" prints the surname of both once. */
function withSharedSurname(paper: Paper, name: PrintedName, limit: number): PrintedName {
  const [and] = /^ +(?:&|and|or) /.exec(paper.plain.slice(name.end, name.end + 8)) ?? [];
  const plain = plainOf(paper, name);
  if (!and || wordsIn(plain).length > 1 || /^[a-z]\b/.test(plain) || englishShare(plain) > 0)
    return name;
  const partner = onePersonAt(paper, { start: name.end + and.length, end: limit });
  const [surname] = partner?.value.match(/ \p{L}{3,}$/u) ?? [];
  return partner && surname && !partner.isBusiness && !name.isBusiness
    ? { ...name, end: partner.end, value: name.value + surname }
    : name;
}

function onePersonAt(paper: Paper, run: Run): PrintedName | null {
  const [leadIn = '', titles = ''] = LEAD_IN.exec(paper.plain.slice(run.start, run.end)) ?? [];
  const start = run.start + leadIn.length;
  const isFirm = titles.startsWith('m/s');
  const words: NameWord[] = [];
  for (let at: number | null = start; at !== null && words.length <= MOST_WORDS;) {
    const word = wordAt(paper, { start: at, end: run.end }, paper.plain.slice(start, at), isFirm);
    if (word) words.push(word);
    at = word && nextStart(paper, word, words.length === 1);
  }
  const name = { start, end: words.at(-1)?.end ?? start };
  const [legalForm] = mentions(plainOf(paper, name), `(?<= )(?:${LEGAL_FORM})`, start);
  const printed = mendLetters(paper.text.slice(start, legalForm?.start ?? name.end));
  const value = tidyName(givenNamesFirst(printed.replace(/(\p{L}{3})\.$/u, '$1')));
  const isName =
    words.length <= MOST_WORDS &&
    !PLACEHOLDER.test(value) &&
    !STREET.test(paper.plain.slice(run.start, name.end)) &&
    /\p{L}{3}|\p{L}{2} \p{L}{2}/u.test(value) &&
    (titles || !runsOn(paper, name, words.length, run.end));
  return isName
    ? {
        ...name,
        value,
        hasTitle: titles !== '',
        isBusiness: isFirm || legalForm !== undefined || words.some((word) => word.isBusiness),
      }
    : null;
}

/** The name that a run starts with, if it starts with one. Of joint holders, the first. */
export function personAt(paper: Paper, run: Run): PrintedName | null {
  const name = onePersonAt(paper, run);
  return name && withSharedSurname(paper, name, run.end);
}
