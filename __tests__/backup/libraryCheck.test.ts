import { DOWNLOADS } from '../../src/database/repositories/syncRepository';
import { textToBytes } from '../../src/utils/bytes';
import { documentOf, keep, newJpeg } from '../export/papers';
import { settle, testPlatform } from '../support/testCore';
import { addHousehold, openDevice } from './device';

let core, backup, locks, ids;
beforeEach(async () => {
  const engine = {
    async run(_job, { mediaId }) {
      if ((await core.media.get(mediaId))[0] !== 0xff) throw new Error('This is not a picture.');
      return { format: 'jpeg', lock: 'none', pages: [{ width: 8, height: 8 }] };
    },
  };
  ({ core, backup, locks } = await openDevice(undefined, testPlatform({ engine })));
  ids = await addHousehold(core);
});

const firstPage = (id) => documentOf(core, id).pages[0];

test('a sound library has nothing to report', async () => {
  expect(await backup.checkLibrary()).toEqual({
    documentCount: 5,
    faults: [],
    waiting: 0,
    damagedRecords: 0,
    strayIds: [],
  });
});

test('finds missing, damaged and stray files', async () => {
  await core.media.delete(firstPage(ids.photo).wordsId);
  core.media.files.get(documentOf(core, ids.old).files[0].mediaId)[50] ^= 1;
  core.media.files.get(firstPage(ids.binned).rendering.imageId).fill(0, 100);
  const strayId = await keep(core, await newJpeg());

  const { faults, strayIds } = await backup.checkLibrary();

  expect(Object.fromEntries(faults.map(({ documentId, fault }) => [documentId, fault]))).toEqual({
    [ids.photo]: 'missing',
    [ids.old]: 'damaged',
    [ids.binned]: 'damaged',
  });
  expect(strayIds).toEqual([strayId]);
});

test('files that sync has not brought yet are not damage', async () => {
  await core.database.write((transaction) => transaction.put(DOWNLOADS, ids.photo, 'downloading'));
  await core.media.delete(firstPage(ids.photo).rendering.imageId);

  expect(await backup.checkLibrary()).toMatchObject({ faults: [], waiting: 1 });
});

test('stray pictures go to the inbox after authentication, and other strays stay until deleted', async () => {
  const picture = await newJpeg();
  const strayIds = [await keep(core, picture), await keep(core, textToBytes('{}'))];

  locks.confirmOwner.mockResolvedValue(false);
  expect(await backup.recoverStrays(strayIds)).toBeNull();
  await backup.deleteStrays(strayIds);
  expect((await backup.checkLibrary()).strayIds).toEqual(strayIds);

  locks.confirmOwner.mockResolvedValue(true);
  expect(await backup.recoverStrays(strayIds)).toBe(1);
  const [draft] = core.drafts.getState().values();
  expect(draft.stage).toBe('inbox');
  expect((await backup.checkLibrary()).strayIds).toEqual([strayIds[1]]);

  await backup.deleteStrays([strayIds[1], draft.files[0].mediaId]);
  await settle();
  expect(await core.media.size(strayIds[1])).toBeNull();
  expect(await core.media.get(draft.files[0].mediaId)).toEqual(picture);
});
