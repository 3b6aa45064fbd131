import { UNTOUCHED } from '../../src/constants/pages';
import { textToBytes } from '../../src/utils/bytes';
import { mediaIdsOf } from '../../src/utils/documents';
import { sha256 } from './testCore';

export const field = (kind, value) => ({ kind, value, confidence: 1 });

/** A one-page photo. Each of its files holds its own id. */
export const documentBody = (id, overrides = {}) => ({
  kind: 'unknown',
  docType: 'Letter',
  detail: '',
  issuer: '',
  year: null,
  personId: null,
  folderId: 'other',
  vehicleId: null,
  policyId: null,
  editionIds: [],
  originalFilename: 'scan.jpg',
  useOriginalName: false,
  expiryDate: null,
  expirySource: overrides.expiryDate ? 'ocr' : 'none',
  fields: [],
  files: [
    {
      mediaId: `${id}-file`,
      name: 'scan.jpg',
      format: 'jpeg',
      byteSize: `${id}-file`.length,
      sha256: sha256(`${id}-file`),
      pageCount: 1,
      lock: 'none',
      unlockedId: null,
    },
  ],
  pages: [
    {
      id: `${id}-page`,
      fileId: `${id}-file`,
      sourceIndex: 0,
      recipe: UNTOUCHED,
      framedByUser: false,
      wordsId: null,
      rendering: {
        imageId: `${id}-image`,
        thumbnailId: `${id}-thumbnail`,
        width: 1654,
        height: 2339,
        byteSize: `${id}-image${id}-thumbnail`.length,
        fingerprint: id,
      },
    },
  ],
  contentHash: id,
  createdAt: 0,
  binnedAt: null,
  ...overrides,
});

export async function addRecord(core, type, body, id = core.crypto.newId()) {
  await core.database.write((transaction) =>
    core.records.save(transaction, type, id, { createdAt: core.clock.now(), ...body }),
  );
  return id;
}

export const addPerson = (core, displayName, nameVariants = []) =>
  addRecord(core, 'person', { displayName, nameVariants });

export const addVehicle = (core, label, registrationNo, personId = null) =>
  addRecord(core, 'vehicle', { label, registrationNo, personId });

/** Stores a document with its files and text, and gives its id. */
export async function addDocument(
  core,
  { id = core.crypto.newId(), text = '', ...overrides } = {},
) {
  const body = documentBody(id, { createdAt: core.clock.now(), ...overrides });
  for (const mediaId of mediaIdsOf(body)) {
    if ((await core.media.size(mediaId)) === null)
      await core.media.put(mediaId, textToBytes(mediaId));
  }
  await core.database.write((transaction) => {
    core.records.save(transaction, 'document', id, body);
    core.texts.put(transaction, id, text);
  });
  return id;
}

export const changeDocument = (core, id, changes) =>
  core.database.write((transaction) => core.records.update(transaction, 'document', id, changes));
