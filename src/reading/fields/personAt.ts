import type { Reading } from '../layout/findings';
import { cellOf, type Paper } from '../layout/paper';
import { hasCommonName } from '../lexicon/english';
import { isFormWord, JOINING_WORDS, ORGANISATION_WORDS } from '../lexicon/formWords';
import { tidyName, TITLES } from '../personNames';
import type { Run } from '../wording';

export interface PrintedName extends Reading {
  hasTitle: boolean;
  isBusiness: boolean;
}

const MOST_WORDS = 7;
const LEAD_IN = new RegExp(
  `^(?:\\d[.)] ?|[12] ?(?:[lf]n)? |\\(?[a-z][)\\]] |\\(name\\) )?((?:(?:${TITLES}|m/s)(?:\\.? ?[/:] ?|\\.\\s?|\\s)){0,4})`,
);
const WORD = /^\p{Lu}[\p{L}01]*(?:['’-]\p{L}+)*\.?/u;
const PARTICLE =
  /^(?:de|del|della|da|di|dos|du|la|le|van|von|der|den|ter|bin|binti|bint|al|el)[ -](?=\p{L})|^d['’](?=\p{Lu})/u;
/** What may follow a name on its line with no comma between. */
const NEXT_FIELD =
  /^(?:[sdwc] ?\/ ?[odw]|(?:son|daughter|wife|aged?|dob|sex|gender|male|female|date|pan|has|have|having|is|was|who|and|of|for|on|in|with|bearing|resid[a-z]+)\b|[a-z .'/]{2,28}:|[a-z ]{2,20} (?:no|id|number)\b)/;
/** Form words that are also common in names. */
const ALSO_GIVEN_NAMES = /^(?:will|mark|bill|do|he|an)$/;
const ALSO_SURNAMES = /^(?:ward|price|page|bond|long|banks|waters|marks|key|do|he|an|son)$/;

function wordAt(paper: Paper, at: number, end: number, before: string) {
  const isFirst = before === '';
  const text = paper.text.slice(at, Math.min(end, at + 40));
  const [word] = PARTICLE.exec(text) ?? WORD.exec(text) ?? [];
  if (!word || /^[\d@]/.test(text.slice(word.length)) || /\d.*\d|^.\d$/.test(word)) return null;
  const rest = paper.plain.slice(at, at + 40);
  const parts = rest.slice(0, word.length).match(/[a-z]+/g) ?? [];
  const [plain = ''] = parts;
  const endsLine = /^ *(?:[\r\n,]|$)/.test(rest.slice(word.length));
  const isBusiness = !isFirst && ORGANISATION_WORDS.has(plain);
  const followsGivenName = hasCommonName(before) || /^(?:sample|specimen) $/.test(before);
  const isAlsoName = isFirst
    ? ALSO_GIVEN_NAMES.test(plain) && !endsLine
    : endsLine && (ALSO_SURNAMES.test(plain) || (followsGivenName && !JOINING_WORDS.has(plain)));
  if (
    /^[sdwc] ?\/ ?[odw]\b/.test(rest) ||
    (isFirst ? /^ *:/ : /^ *:./).test(rest.slice(word.length))
  )
    return null;
  if (plain.length > 1 && parts.some(isFormWord) && !isBusiness && !isAlsoName) return null;
  return { length: word.length, isBusiness, endsSentence: /\p{L}{5}\.$/u.test(word) };
}

/** OCR mixes up O, 0, I, l and 1, and runs initials together. */
const mendLetters = (name: string) =>
  name
    .replace(
      /(?<!\p{L})(?!MD|KR|JR|SR|CH|SK|NG|MC)([B-DF-HJ-NP-TV-X])([B-DF-HJ-NP-TV-X])(?!\p{L})/gu,
      '$1 $2',
    )
    .replace(/\p{L}[\p{L}01]+/gu, (word) =>
      /^[\p{Lu}01l]{3,}$/u.test(word) && /\p{Lu}.*\p{Lu}/u.test(word)
        ? word.replace(/0/g, 'O').replace(/[1l]/g, 'I')
        : word.replace(/0/g, 'o').replace(/1/g, 'l'),
    );

/** The name that a run starts with, if it starts with one. */
export function personAt(paper: Paper, run: Run): PrintedName | null {
  const [leadIn = '', titles = ''] = LEAD_IN.exec(paper.plain.slice(run.start, run.end)) ?? [];
  const start = run.start + leadIn.length;
  let [at, end, count, isBusiness] = [start, start, 0, titles.startsWith('m/s')];
  for (; count <= MOST_WORDS; count++) {
    const word = wordAt(paper, at, run.end, paper.plain.slice(start, at));
    if (!word) break;
    end = at + word.length;
    isBusiness ||= word.isBusiness;
    // "SMITH, JOHN" is one name, but a comma after a full name ends it.
    const gap =
      count === 0 &&
      /^, ?[a-z]+(?: [a-z]+\.?)? *(?:[\r\n(]|$)/.test(paper.plain.slice(end, end + 40))
        ? /^, ?/
        : /^ */;
    at = end + (gap.exec(paper.text.slice(end, end + 4))?.[0].length ?? 0);
    if (word.endsSentence) at = run.end;
    else if (paper.text[at] === '\n' && cellOf(paper, { start: at - 1 })?.runsInto) at += 1;
  }
  const value = tidyName(mendLetters(paper.text.slice(start, end)).replace(/(\p{L}{3})\.$/u, '$1'));
  const next = { text: paper.text.slice(at, run.end), plain: paper.plain.slice(at, run.end) };
  // "Smart Wealth Plan" starts like a name, but runs straight on into a form word.
  const runsOn =
    /^\p{Lu}/u.test(next.text) &&
    !(count > 1 ? NEXT_FIELD : /^[sdwc] ?\/|:/).test(next.plain) &&
    paper.text[at - 1] !== '\n' &&
    !titles;
  const isTranslatedLabel =
    count < 3 &&
    isFormWord(/^\/\s*([a-z]+)/.exec(next.plain)?.[1] ?? '') &&
    !/^\/\s*(?:fe)?male/.test(next.plain);
  if (
    count > MOST_WORDS ||
    runsOn ||
    (titles.startsWith('m/s') && /^\p{Lu}/u.test(next.text)) ||
    isTranslatedLabel ||
    !/\p{L}{3}|\p{L}{2} \p{L}{2}/u.test(value)
  )
    return null;
  return { start, end, value, hasTitle: titles !== '', isBusiness };
}
