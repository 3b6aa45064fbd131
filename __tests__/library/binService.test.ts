import { createDraftService } from '../../src/services/drafts/draftService';
import { createBinService } from '../../src/services/library/binService';
import { createFolderService } from '../../src/services/library/folderService';
import { addDocument, addPerson, changeDocument, documentBody } from '../support/records';
import { DAY, openTestCore, settle } from '../support/testCore';
import { addLaptop, OFFLINE, ONLINE, passTime, startLibrary, sync } from '../sync/household';
import { addTheirRecord } from './theirRecords';

const idsIn = (bin) => bin.contents.getState().map(({ id }) => id);
const find = (core, id) => core.library.whole.getState().document(id);

test('a launch erases what was deleted 31 days ago, with its files and text', async () => {
  const core = await openTestCore();
  await addDocument(core, { id: 'old', text: 'secret', binnedAt: core.clock.now() - 31 * DAY });
  await addDocument(core, { id: 'new', binnedAt: core.clock.now() - DAY });

  const bin = createBinService(core);
  expect(idsIn(bin)).toEqual(['new']);
  await settle();

  expect(find(core, 'old')).toBeUndefined();
  expect(await core.texts.read('old')).toBeUndefined();
  expect((await core.media.list()).sort()).toEqual(['new-file', 'new-image', 'new-thumbnail']);
});

test('a document lasts 30 whole days while the app stays open, in a shut drawer too', async () => {
  const core = await openTestCore();
  const personId = await addPerson(core, 'Riya');
  const id = await addDocument(core, { personId });
  await createBinService(core).add([id]);
  await core.settings.update({ lockedPersonIds: [personId] });

  core.clock.advance(30 * DAY);
  await settle();
  expect(find(core, id).status).toBe('binned');

  core.clock.advance(DAY);
  await settle();
  expect(find(core, id)).toBeUndefined();
});

test('a device that was away erases nothing until it has heard what was restored', async () => {
  const { server, phone } = await startLibrary();
  for (const id of ['restored', 'left'])
    await addDocument(phone, { id, binnedAt: phone.clock.now() });
  const laptop = await addLaptop(server, phone);
  createBinService(laptop, laptop.sync.status);

  laptop.network = OFFLINE;
  await changeDocument(phone, 'restored', { binnedAt: null });
  await sync(phone);
  await passTime(45 * DAY, laptop, phone, server);
  laptop.network = ONLINE;
  await sync(laptop, laptop, phone);

  expect(find(phone, 'restored')).toMatchObject({ status: 'active', conflictOf: null });
  expect(find(phone, 'left')).toBeUndefined();
});

test("another member's deleted document is neither listed nor erased", async () => {
  const core = await openTestCore();
  const binnedAt = core.clock.now() - 40 * DAY;
  await addTheirRecord(core, 'document', documentBody('old', { binnedAt }), 'old');
  await addTheirRecord(core, 'document', documentBody('new', { binnedAt: core.clock.now() }));

  const bin = createBinService(core);
  await settle();

  expect(idsIn(bin)).toEqual([]);
  expect(find(core, 'old').status).toBe('binned');
  expect(core.problems.getState().message).toBeNull();
});

test('a restored document returns to its folder, or to Other when that is gone', async () => {
  const core = await openTestCore();
  const [bin, folders] = [createBinService(core), createFolderService(core)];
  const folderId = await folders.add('Travel');
  const ids = [
    await addDocument(core, { folderId: 'medical' }),
    await addDocument(core, { folderId }),
  ];

  await bin.add(ids);
  await folders.remove(folderId);
  await bin.restore(ids);

  expect(ids.map((id) => find(core, id))).toMatchObject([
    { status: 'active', folderId: 'medical' },
    { status: 'active', folderId: 'other' },
  ]);
});

test('deleting forever leaves no file, even under an unfinished edit', async () => {
  const core = await openTestCore();
  const bin = createBinService(core);
  const id = await addDocument(core);
  await createDraftService(core).startEdit(id);

  await bin.add([id]);
  await bin.deleteForever([id]);
  await settle();

  expect(core.drafts.getState().size).toBe(0);
  expect(await core.media.list()).toEqual([]);
});

test('nothing is deleted forever when one of the documents was restored meanwhile', async () => {
  const core = await openTestCore();
  const bin = createBinService(core);
  const ids = [await addDocument(core), await addDocument(core)];
  await bin.add(ids);
  await bin.restore([ids[1]]);

  await expect(bin.deleteForever(ids)).rejects.toThrow('Letter has been restored');

  expect(ids.map((id) => find(core, id).status)).toEqual(['binned', 'active']);
});
