import { kindFacts } from '../../reading/catalogue';
import type { Choice, FilingForm } from '../../types/draft';
import type { PersonQuestion } from '../../types/filing';
import type { Library, Person } from '../../types/library';
import { numberKey } from '../../utils/documents';
import { personKey } from '../library/household';
import { indexOf } from './libraryIndex';
import { mostAlike } from './likeness';

interface PersonMatch {
  choice: Choice;
  question: PersonQuestion | null;
}

const MASKED = /XXX/;
// A passport's. Anything shorter, such as a staff number, two papers may share by chance.
const MIN_NUMBER_LENGTH = 8;

const settled = (choice: Choice): PersonMatch => ({ choice, question: null });

export const isCertain = ({ choice, question }: PersonMatch) => choice !== 'new' && !question;

/** Only a card's number names one person: a ration card or an account can be shared. */
function holderOfNumber(idNumber: string, library: Library): Person | undefined {
  const key = numberKey(idNumber);
  if (key.length < MIN_NUMBER_LENGTH || MASKED.test(key)) return undefined;
  const card = indexOf(library)
    .withIdNumber(key)
    .find(({ kind }) => kindFacts(kind).paperSize !== 'sheet' && !kindFacts(kind).vehicleSlot);
  return library.person(card?.personId);
}

/** `expected` is whose drawer the paper was added from, or whose paper it renews. */
export function matchPerson(
  { owner, idNumber }: Pick<FilingForm, 'owner' | 'idNumber'>,
  library: Library,
  expected?: Person,
): PersonMatch {
  const key = personKey(owner);
  const known =
    (key && library.people.find(({ displayName }) => personKey(displayName) === key)) ||
    holderOfNumber(idNumber, library);
  if (known) return settled({ id: known.id });
  if (!owner.trim()) return settled(expected ? { id: expected.id } : 'none');

  const alike = mostAlike(owner, library.people, ({ nameVariants }) => nameVariants);
  const candidates = alike?.holders ?? (expected ? [expected] : []);
  const [first] = candidates;
  if (!first) return settled('new');
  if (alike?.likeness === 'same' && candidates.length === 1) return settled({ id: first.id });

  const mustAnswer = alike?.likeness !== 'fits' || candidates.length > 1;
  return { choice: { id: first.id }, question: { candidates, mustAnswer } };
}
