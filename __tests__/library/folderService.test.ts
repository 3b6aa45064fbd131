import { createDocumentService } from '../../src/services/library/documentService';
import { createFolderService } from '../../src/services/library/folderService';
import { addDocument, addPerson, addRecord, documentBody } from '../support/records';
import { openTestCore } from '../support/testCore';
import { addTheirRecord } from './theirRecords';

async function setUp() {
  const core = await openTestCore();
  const library = () => core.library.visible.getState();
  return {
    core,
    library,
    folders: createFolderService(core),
    documents: createDocumentService(core),
    folderOf: (id) => library().folder(library().document(id).folderId).name,
    customNames: () => library().folders.flatMap(({ builtIn, name }) => (builtIn ? [] : name)),
  };
}

test('a folder that two members each made is renamed and deleted as one', async () => {
  const { core, folders, folderOf, customNames } = await setUp();
  const theirs = await addTheirRecord(core, 'folder', { name: 'Travel' });
  const ours = await addRecord(core, 'folder', { name: 'travel' });
  const ids = [
    await addDocument(core, { folderId: ours }),
    await addTheirRecord(core, 'document', documentBody('visa', { folderId: theirs })),
  ];

  await folders.rename(ours, 'Trips');
  expect(customNames()).toEqual(['Trips']);
  expect(ids.map(folderOf)).toEqual(['Trips', 'Trips']);

  await folders.remove(theirs);
  expect(customNames()).toEqual([]);
  expect(ids.map(folderOf)).toEqual(['Other', 'Other']);
  expect(core.records.getState().get(theirs)).toMatchObject({
    revision: 1,
    body: { name: 'Travel' },
  });
});

test('a taken name is refused, and built-in folders do not change', async () => {
  const { folders, customNames } = await setUp();
  const id = await folders.add('School fees');

  await expect(folders.add(' SCHOOL  FEES')).rejects.toThrow('already a folder called School fees');
  await expect(folders.rename(id, 'identity')).rejects.toThrow('already a folder called Identity');
  await expect(folders.rename('medical', 'Health')).rejects.toThrow('built-in folder');
  await expect(folders.remove('other')).rejects.toThrow('built-in folder');
  await folders.rename(id, 'School Fees');

  expect(customNames()).toEqual(['School Fees']);
});

test('documents move to a folder and to a drawer', async () => {
  const { core, library, documents, folderOf } = await setUp();
  const ids = [await addDocument(core), await addDocument(core)];

  await documents.moveToFolder(ids, 'finance');
  await documents.moveToDrawer([ids[0]], await addPerson(core, 'Meera'));

  expect(ids.map(folderOf)).toEqual(['Finance', 'Finance']);
  expect(ids.map((id) => library().document(id).displayName)).toEqual(['Letter – Meera', 'Letter']);
});

test("none move when one is another member's, or in a shut drawer", async () => {
  const { core, documents, folderOf } = await setUp();
  const personId = await addPerson(core, 'Riya');
  const [ours, hidden] = [await addDocument(core), await addDocument(core, { personId })];
  const theirs = await addTheirRecord(core, 'document', documentBody('theirs'));
  await core.settings.update({ lockedPersonIds: [personId] });

  await expect(documents.moveToFolder([ours, theirs], 'finance')).rejects.toThrow(
    'Only the family',
  );
  await expect(documents.moveToFolder([ours, hidden], 'finance')).rejects.toThrow('no longer in');

  expect(folderOf(ours)).toBe('Other');
});
