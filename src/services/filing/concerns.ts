import { kindFacts } from '../../reading/catalogue';
import type { Draft, DraftReading } from '../../types/draft';
import type { Filing, PrintedField } from '../../types/filing';
import { needsPassword } from '../../utils/documents';

const FIELD_NOUNS: Record<PrintedField, string> = {
  docType: 'type',
  detail: 'detail',
  issuer: 'issuer',
  year: 'year',
  owner: 'name',
  expiry: 'expiry date',
  idNumber: 'number',
  policyNumber: 'policy number',
  registrationNo: 'vehicle number',
};

export const isHolderUnsettled = ({ edits }: Draft, { form, personQuestion }: Filing) =>
  !edits.person && (form.person === 'new' || personQuestion !== null);

/** Why a draft should be opened before it is saved, or `null` when it can go with the sure ones. */
export function concernOf(draft: Draft, reading: DraftReading, filing: Filing): string | null {
  const { kind, expiry } = filing.form;
  // Once the user has said whose it is, a doubtfully printed name no longer matters.
  const doubtful = filing.doubtful.find((field) => field !== 'owner' || !draft.edits.person);
  const expires = kind !== 'unknown' && kindFacts(kind).renewable;

  if (draft.purpose.type === 'edit') return 'Unfinished edit';
  if (draft.files.some(needsPassword)) return 'Needs its password';
  if (!reading.settled) return 'Waiting to be read';
  if (reading.readProblem ?? reading.storeProblem) return 'Could not be read';
  if (filing.duplicate) return 'May be a duplicate';
  if (kind === 'unknown' && !draft.edits.docType) return 'Check the type';
  if (doubtful) return `Check the ${FIELD_NOUNS[doubtful]}`;
  if (isHolderUnsettled(draft, filing)) return 'Confirm the person';
  if (expires && !expiry && !('expiry' in draft.edits)) return 'No expiry date was found';
  return Object.keys(filing.errors).length > 0 ? 'Check what was typed' : null;
}
