import { kindFacts, KINDS } from '../../reading/catalogue';
import type { LibraryDocument } from '../../types/library';
import type { FoundNumber } from '../../types/search';
import { fieldValue } from '../../utils/documents';
import { fold, squash, type Term, termsOf } from '../../utils/searchKey';

// Fewer letters than this must be the whole word, or "p" would ask for a PAN and a passport.
const MIN_PART_LENGTH = 4;

const SPELLINGS = KINDS.map(({ id, label, aliases }) => ({
  id,
  spellings: [label, ...aliases].map(termsOf),
}));

const spells = (typed: Term, word: Term) =>
  typed.text === word.text ||
  (typed.text.length >= MIN_PART_LENGTH && word.text.startsWith(typed.text));

/** The kinds that a query names, in any everyday spelling. */
export function kindsNamedBy(terms: Term[]): Set<string> {
  const isTyped = (word: Term) => terms.some((typed) => spells(typed, word));
  const named = SPELLINGS.filter(({ spellings }) =>
    spellings.some((words) => words.length > 0 && words.every(isTyped)),
  );
  return new Set(named.map(({ id }) => id));
}

/** The number that the query matches, or else the main number of a kind that it names. */
export function askedNumber(
  document: LibraryDocument,
  terms: Term[],
  isKindNamed: boolean,
): FoundNumber | null {
  const { numberLabel, isPolicy, vehicleSlot } = kindFacts(document.kind);
  const own = { label: numberLabel, value: fieldValue(document, 'id_number') ?? '' };
  const policy = { label: 'Policy number', value: fieldValue(document, 'policy_number') ?? '' };
  const plate = { label: 'Vehicle number', value: fieldValue(document, 'registration_no') ?? '' };
  const main = (isPolicy && policy) || (vehicleSlot === 'registration' && plate) || own;
  const numbers = [main, own, policy, plate].filter(({ value }) => value);

  const isTyped = (value: string) =>
    terms.some(
      ({ text, isLoose }) =>
        isLoose && text.length >= MIN_PART_LENGTH && squash(fold(value)).includes(text),
    );
  return numbers.find(({ value }) => isTyped(value)) ?? ((isKindNamed && numbers[0]) || null);
}
