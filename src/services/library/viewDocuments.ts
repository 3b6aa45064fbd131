import { FALLBACK_FOLDER_ID } from '../../constants/folders';
import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import type { DocumentBody, LiveRecord } from '../../types/records';
import { fieldValue, generateName, isReceiptKind, shownName } from '../../utils/documents';
import { memoizeWith } from '../../utils/memoize';
import { traceEditions } from './editions';
import { type DrawerLocks, lockStateOf } from './household';
import { createPolicyFinder } from './receipts';

type DocumentRecord = LiveRecord<DocumentBody>;

interface Surroundings extends Pick<Library, 'person' | 'folder' | 'vehicle'> {
  memberId: string;
  locks: DrawerLocks;
}

/** All that a document takes from outside its own record. */
type Standing = { holderName: string | undefined } & Pick<
  LibraryDocument,
  | 'personId'
  | 'folderId'
  | 'vehicleId'
  | 'policyId'
  | 'supersededById'
  | 'seriesId'
  | 'editable'
  | 'locked'
  | 'concealed'
>;

/** An unchanged document stays the same object, so that nothing made from it is made again. */
const documentOf = memoizeWith(
  (record: DocumentRecord, { holderName, ...standing }: Standing): LibraryDocument => {
    const { id, ownerId, revision, updatedAt, conflictOf, body } = record;
    const generatedName = generateName(body, holderName ?? fieldValue(body, 'name'));
    const name = shownName(body, generatedName);
    const filedStatus = standing.supersededById ? 'superseded' : 'active';
    return {
      id,
      ownerId,
      revision,
      updatedAt,
      conflictOf,
      generatedName,
      displayName: conflictOf ? `${name} (conflict)` : name,
      status: body.binnedAt === null ? filedStatus : 'binned',
      isPolicy: kindFacts(body.kind).isPolicy,
      ...body,
      ...standing,
    };
  },
);

/** Works out what no record stores: names, status and links. Newest first. */
export function viewDocuments(
  records: DocumentRecord[],
  { person, folder, vehicle, memberId, locks }: Surroundings,
): LibraryDocument[] {
  const { seriesOf, successorOf } = traceEditions(records);
  const contestedIds = new Set(records.map(({ conflictOf }) => conflictOf));
  const winners = records.filter(({ id }) => contestedIds.has(id));

  // The stored id counts too: a lock outlasts its person's removal on another device.
  const drawerLockOf = ({ body: { personId } }: DocumentRecord) =>
    lockStateOf(person(personId)?.recordIds ?? (personId ? [personId] : []), locks);

  /** A conflict copy shows the pages of the document that it lost to, so both drawers guard it. */
  function lockOn(record: DocumentRecord) {
    const own = drawerLockOf(record);
    const winner = record.conflictOf && winners.find(({ id }) => id === record.conflictOf);
    if (!winner) return own;
    const other = drawerLockOf(winner);
    return { locked: own.locked || other.locked, concealed: own.concealed || other.concealed };
  }

  function view(record: DocumentRecord, policy?: LibraryDocument): LibraryDocument {
    const { id, ownerId, body } = record;
    const holder = person(body.personId);
    const { locked, concealed } = lockOn(record);
    return documentOf(record, {
      holderName: holder?.displayName,
      personId: holder?.id ?? null,
      folderId: folder(body.folderId)?.id ?? FALLBACK_FOLDER_ID,
      vehicleId: vehicle(body.vehicleId)?.id ?? policy?.vehicleId ?? null,
      policyId: isReceiptKind(body.kind) ? (policy?.id ?? null) : body.policyId,
      supersededById: successorOf(id),
      seriesId: seriesOf(id),
      editable: ownerId === memberId,
      locked,
      concealed,
    });
  }

  const papers = records.filter(({ body }) => !isReceiptKind(body.kind)).map((each) => view(each));
  const policyOf = policyFinderAmong(papers);
  const receipts = records
    .filter(({ body }) => isReceiptKind(body.kind))
    .map((each) => view(each, policyOf(each.body)));

  return [...papers, ...receipts].sort(
    (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
  );
}

function policyFinderAmong(documents: LibraryDocument[]) {
  const policies = documents.filter(
    ({ isPolicy, status, conflictOf }) => isPolicy && status !== 'binned' && !conflictOf,
  );
  const byId = new Map(policies.map((policy) => [policy.id, policy]));
  const findByNumber = createPolicyFinder(policies);
  return (receipt: DocumentBody) => byId.get(receipt.policyId ?? '') ?? findByNumber(receipt);
}
