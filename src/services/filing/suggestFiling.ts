import { FALLBACK_FOLDER_ID } from '../../constants/folders';
import { kindFacts, kindForLabel } from '../../reading/catalogue';
import type { Draft, FilingForm } from '../../types/draft';
import { type Filing, type NameHints, PRINTED_FIELDS } from '../../types/filing';
import type { Library, LibraryDocument } from '../../types/library';
import type { Proposal } from '../../types/proposal';
import { choiceOf, idOf } from '../../utils/choices';
import { isPresent, unique } from '../../utils/collections';
import { generateName, isReceiptKind, shownName } from '../../utils/documents';
import { compareEditions } from '../library/editions';
import { checkForm } from './checkForm';
import { findDuplicate } from './findDuplicate';
import { findEdition } from './findEdition';
import { indexOf } from './libraryIndex';
import { isCertain, matchPerson } from './matchPerson';
import { matchVehicle } from './matchVehicle';
import { factsOf } from './paperFacts';
import { textOfDocument, textOfProposal } from './startingText';

interface Sources {
  draft: Draft;
  proposal: Proposal | null;
  hints?: NameHints;
  library: Library;
  region: string;
}

type Suggestion = Pick<
  Filing,
  'form' | 'proposal' | 'doubtful' | 'isOwnerKnown' | 'personQuestion' | 'duplicate'
>;

/** Typing the name of a known kind picks it. Any other wording keeps the kind that it had. */
const kindAfter = ({ kind, docType = '' }: Draft['edits'], before: string) =>
  kindForLabel(docType)?.id ?? kind ?? before;

function suggestEdit(saved: LibraryDocument, { draft: { edits }, library }: Sources): Suggestion {
  const sibling = library.documents.find(
    ({ id, seriesId }) => seriesId === saved.seriesId && id !== saved.id,
  );
  const form: FilingForm = {
    ...textOfDocument(saved),
    folderId: saved.folderId,
    person: choiceOf(saved.personId),
    vehicle: choiceOf(saved.vehicleId),
    policyId: saved.policyId === indexOf(library).policyOf(saved)?.id ? null : saved.policyId,
    editionId: sibling?.id ?? null,
    useOriginalName: saved.useOriginalName,
    ...edits,
    kind: kindAfter(edits, saved.kind),
  };
  const isOwnerKnown = isCertain(matchPerson(form, library));
  return {
    form,
    proposal: null,
    doubtful: [],
    isOwnerKnown,
    personQuestion: null,
    duplicate: null,
  };
}

function suggestNew(renewed: LibraryDocument | undefined, sources: Sources): Suggestion {
  const { draft, proposal, hints = {}, library, region } = sources;
  const { edits, purpose } = draft;
  const expected = purpose.type === 'new' ? purpose : renewed;

  const read = textOfProposal(proposal, hints);
  const { kind, docType } = renewed ?? read;
  const text = { ...read, docType, ...edits, kind: kindAfter(edits, kind) };
  const doubtful = PRINTED_FIELDS.filter(
    (field) =>
      !(field in edits) &&
      text[field] &&
      text[field] === read[field] &&
      (proposal?.[field]?.doubtful ?? true),
  );

  const holder = matchPerson(text, library, library.person(expected?.personId));
  const person = edits.person ?? holder.choice;
  const printedVehicle = matchVehicle(
    text.registrationNo,
    doubtful.includes('registrationNo'),
    library.vehicles,
  );
  const isExpectedVehicle = renewed?.vehicleId || printedVehicle === 'none';
  const vehicle =
    edits.vehicle ?? (isExpectedVehicle ? choiceOf(expected?.vehicleId) : printedVehicle);

  const paper = {
    ...factsOf(text, proposal, region),
    personId: idOf(person),
    vehicleId: idOf(vehicle),
  };
  // A person or vehicle that is still to be added is none of the known ones.
  const placed = {
    ...paper,
    id: purpose.type === 'edit' ? purpose.documentId : undefined,
    ...(person === 'new' && { personId: person }),
    ...(vehicle === 'new' && { vehicleId: vehicle }),
  };
  const edition = renewed ?? findEdition(placed, proposal?.previousPolicyNumber?.value, library);
  const form: FilingForm = {
    folderId: expected?.folderId ?? kindFacts(text.kind).folder,
    policyId: null,
    editionId: edition?.id ?? null,
    useOriginalName: false,
    ...text,
    person,
    vehicle,
  };
  const duplicate = findDuplicate(draft, paper, library, placed.id);
  return {
    form,
    proposal,
    doubtful,
    isOwnerKnown: isCertain(holder),
    personQuestion: holder.question,
    duplicate,
  };
}

/** A document that was filed unread gets its proposal now, around whatever was typed then. */
function suggestLate(saved: LibraryDocument, sources: Sources): Suggestion {
  const unset: unknown[] = ['', null, 'none', 'unknown', FALLBACK_FOLDER_ID];
  const typed = Object.entries(suggestEdit(saved, sources).form).filter(
    ([, value]) => !unset.includes(value),
  );
  const edits = { ...Object.fromEntries(typed), ...sources.draft.edits };
  return suggestNew(undefined, { ...sources, draft: { ...sources.draft, edits } });
}

/** Everything that Review shows for a draft. What the user set always wins over what was read. */
export function suggestFiling(sources: Sources): Filing {
  const { draft, library, region } = sources;
  const { purpose, edits, files, createdAt } = draft;
  const subject = purpose.type === 'new' ? undefined : library.document(purpose.documentId);
  const saved = purpose.type === 'edit' ? subject : undefined;
  const isFirstRead = sources.proposal && !saved?.pages.some(({ wordsId }) => wordsId);
  const suggestAgain = isFirstRead ? suggestLate : suggestEdit;
  const suggestion = saved ? suggestAgain(saved, sources) : suggestNew(subject, sources);

  const { form, proposal, personQuestion } = suggestion;
  const facts = factsOf(form, proposal, region, saved);
  const isUnanswered = personQuestion?.mustAnswer && !edits.person;
  const holder = isUnanswered ? undefined : library.person(idOf(form.person));
  const policy = library.document(form.policyId) ?? indexOf(library).policyOf(facts);
  const edition = library.document(form.editionId);

  return {
    ...suggestion,
    name: shownName(
      { ...form, originalFilename: saved?.originalFilename ?? files[0]?.name ?? '' },
      generateName(form, holder?.displayName ?? form.owner),
    ),
    policy: (isReceiptKind(form.kind) && policy) || null,
    edition: edition
      ? {
          document: edition,
          isReplaced: compareEditions(edition, { createdAt, ...saved, ...facts }) < 0,
        }
      : null,
    editionChoices: unique([edition, ...indexOf(library).ofKind(form.kind)])
      .filter(isPresent)
      .filter(({ id, status }) => status !== 'binned' && id !== saved?.id),
    errors: {
      ...(isUnanswered && { person: 'Choose whose document this is.' }),
      ...checkForm(form, region),
    },
  };
}
