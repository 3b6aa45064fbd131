import { FALLBACK_FOLDER_ID } from '../../constants/folders';
import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import type { DocumentBody, LiveRecord } from '../../types/records';
import { fieldValue, generateName, isReceiptKind, shownName } from '../../utils/documents';
import { traceEditions } from './editions';
import { type DrawerLocks, lockStateOf } from './household';
import { createPolicyFinder } from './receipts';

interface Surroundings extends Pick<Library, 'person' | 'folder' | 'vehicle'> {
  memberId: string;
  locks: DrawerLocks;
}

/** Works out what no record stores: names, status and links. Newest first. */
export function viewDocuments(
  records: LiveRecord<DocumentBody>[],
  { person, folder, vehicle, memberId, locks }: Surroundings,
): LibraryDocument[] {
  const { seriesOf, successorOf } = traceEditions(records);

  const documents = records.map((record): LibraryDocument => {
    const { id, ownerId, revision, updatedAt, conflictOf, body } = record;
    const holder = person(body.personId);
    const generatedName = generateName(body, holder?.displayName ?? fieldValue(body, 'name'));
    const name = shownName(body, generatedName);
    const supersededById = successorOf(id);
    const filedStatus = supersededById ? 'superseded' : 'active';
    // The stored id counts too: a lock outlasts its person's removal on another device.
    const drawerIds = holder?.recordIds ?? (body.personId ? [body.personId] : []);
    return {
      ...body,
      ...lockStateOf(drawerIds, locks),
      id,
      ownerId,
      revision,
      updatedAt,
      conflictOf,
      personId: holder?.id ?? null,
      folderId: folder(body.folderId)?.id ?? FALLBACK_FOLDER_ID,
      vehicleId: vehicle(body.vehicleId)?.id ?? null,
      generatedName,
      displayName: conflictOf ? `${name} (conflict)` : name,
      status: body.binnedAt === null ? filedStatus : 'binned',
      supersededById,
      seriesId: seriesOf(id),
      isPolicy: kindFacts(body.kind).isPolicy,
      editable: ownerId === memberId,
    };
  });

  return linkReceipts(documents).sort(
    (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
  );
}

function linkReceipts(documents: LibraryDocument[]): LibraryDocument[] {
  const policies = documents.filter(
    ({ isPolicy, status, conflictOf }) => isPolicy && status !== 'binned' && !conflictOf,
  );
  const byId = new Map(policies.map((policy) => [policy.id, policy]));
  const findPolicy = createPolicyFinder(policies);

  return documents.map((document) => {
    if (!isReceiptKind(document.kind)) return document;
    const policy = byId.get(document.policyId ?? '') ?? findPolicy(document);
    const vehicleId = document.vehicleId ?? policy?.vehicleId ?? null;
    return { ...document, policyId: policy?.id ?? null, vehicleId };
  });
}
