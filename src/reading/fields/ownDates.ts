import type { Kind } from '../kinds/kind';
import { ENDS, OFFERS, OTHER_ENDS, OWN_SUBJECTS, STARTS } from '../lexicon/dateLabels';
import { englishShare } from '../lexicon/english';
import { JOINING_WORDS, wordsIn } from '../lexicon/formWords';
import { EARLIER } from '../lexicon/labels';
import { says } from '../wording';
import type { PrintedDate } from './printedDates';

const OF_TIME = '(?:period|expiry|expir(?:es|ation)|exp|end|ends|starts?|valid|validity)\\b';
/** The words that a label starts with: "Fire NOC" in "Fire NOC expiry". */
const LABEL_SUBJECT = new RegExp(
  `(?:^|[/.] ?)((?:[a-z]+[ .()-]+){1,5}?)(?:${OF_TIME}|(?:tenure|term|duration|from)(?=\\W*$))`,
  'gm',
);
/** The word that a label ends with: "training" in "Period of training". */
const TRAILING_SUBJECT = /^(?:period|duration|tenure|term|validity|expiry) of (?:the )?([a-z]+)/gm;
/** In a sentence, only the word that says which certificate or card it is. */
const SENTENCE_SUBJECT = new RegExp(
  `([a-z-]+) (?:certificate|licen[cs]e|card|period|permit) (?:is |will )?(?:${OF_TIME}|runs)`,
  'g',
);

/** "Conversion period ends" and "DL expiry" have a subject, and it is not the paper. */
function hasOtherSubject(plain: string, pattern: RegExp, kind: Kind): boolean {
  const ownNames = [kind.label, kind.evidence.topic, kind.expiry?.labels, ...kind.aliases]
    .join(' ')
    .toLowerCase();
  const isForeign = (word: string) =>
    // On a card or in a sentence, other words are a translation, a name or OCR noise.
    (englishShare(word) === 1 || (kind.paperSize === 'sheet' && pattern === LABEL_SUBJECT)) &&
    !JOINING_WORDS.has(word) &&
    !says(word, `${OWN_SUBJECTS}|${STARTS}|${ENDS}`) &&
    !says(word, kind.expiry?.subjects) &&
    !says(ownNames, word);
  return [...plain.matchAll(pattern)].some(([, subject = '']) => wordsIn(subject).some(isForeign));
}

/** Two dates labelled "Hotel booking" are a period, though no word says so, but not the paper's. */
export const isOtherLabel = (plain: string, kind: Kind) =>
  hasOtherSubject(`${plain} period`, LABEL_SUBJECT, kind);

/** False for a date of the previous policy, an offer, a waiting period and the like. */
export function isOwn(
  { context, section, opener, isInSentence }: PrintedDate,
  kind: Kind,
): boolean {
  const all = `${context}\n${opener?.label ?? ''}`;
  const clause = isInSentence ? context.replace(/.*[a-z]{4}\. /, '') : all;
  const isQuoted =
    kind.expiry !== null &&
    (says(isInSentence ? clause.slice(-45) : clause, kind.expiry.not) ||
      (isInSentence
        ? hasOtherSubject(clause, SENTENCE_SUBJECT, kind)
        : [LABEL_SUBJECT, TRAILING_SUBJECT].some((pattern) =>
            hasOtherSubject(context, pattern, kind),
          )));
  return (
    !isQuoted &&
    !says(all, OFFERS) &&
    !says(clause, OTHER_ENDS) &&
    !says(`${clause}\n${section}`, EARLIER)
  );
}
