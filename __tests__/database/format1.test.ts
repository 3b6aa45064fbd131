import { readPageText } from '../../src/services/pages/pageService';
import { createSearchService } from '../../src/services/search/searchService';
import { mediaIdsOf } from '../../src/utils/documents';
import stored from '../fixtures/library-format-1.json';
import { openTestCore, testPlatform } from '../support/testCore';

test('a library stored in format 1 opens whole', async () => {
  const device = testPlatform();
  await device.storage.setMany(stored.storage);
  for (const [id, base64] of Object.entries(stored.media))
    await device.media.put(id, Buffer.from(base64, 'base64'));

  const core = await openTestCore(device);
  const library = core.library.whole.getState();
  const [pan, receipt, policy] = library.documents;
  const drafts = [...core.drafts.getState().values()];

  expect(
    [...library.documents, ...library.binned].map(({ displayName, status }) => [
      displayName,
      status,
    ]),
  ).toEqual([
    ['PAN Card – Vikram Shah', 'active'],
    ['Premium Receipt – 2026', 'active'],
    ['Car Insurance – Acko – 2026 – Asha Rao', 'active'],
    ['Car Insurance – Acko – 2025 – Asha Rao', 'superseded'],
    ['Ticket – Asha Rao', 'binned'],
  ]);
  expect([pan.concealed, receipt.policyId, policy.expiryDate]).toEqual([
    true,
    policy.id,
    '2027-03-31',
  ]);
  expect(library.vehicle(receipt.vehicleId).label).toBe('Tata Nexon');
  expect(library.folder(library.binned[0].folderId).name).toBe('Travel');
  expect(core.settings.getState().policyLeadDays).toBe(45);
  expect(drafts).toMatchObject([{ edits: { issuer: 'Typed' } }]);

  expect((await createSearchService(core).open()).find(library, 'marigold बीमा')).toEqual([
    receipt,
  ]);
  expect(await core.texts.read(receipt.id)).toContain('marigold');
  expect((await readPageText(core.media, receipt.pages[0].wordsId)).words).toHaveLength(1);
  expect([...library.documents, ...library.binned, ...drafts].flatMap(mediaIdsOf).sort()).toEqual(
    Object.keys(stored.media).sort(),
  );
  expect(core.database.damagedRowCount).toBe(0);
});
