import { mediaIdsOf } from '../../src/utils/documents';
import { openFilingDesk } from '../support/filingDesk';
import { paper } from '../support/scriptedEngine';
import { settle, testPlatform } from '../support/testCore';

const PAN = { kind: 'pan', docType: 'PAN Card', owner: 'Asha Rao', idNumber: 'ABCPR1234K' };
const refuse = (message) => () => Promise.reject(new Error(message));
const allow = () => undefined;

test('a bad file is named with its cause, leaves nothing behind, and its batch goes on', async () => {
  const { core, intake, drop } = await openFilingDesk();
  const draftIds = await drop({ name: 'cut.pdf', refusal: 'It is cut off.' }, PAN, {
    name: 'huge.pdf',
    filler: 'x'.repeat(1_500_000),
  });

  expect(intake.state.getState().arrivals[0].refusals).toEqual([
    { name: 'cut.pdf', reason: 'It is cut off.' },
    { name: 'huge.pdf', reason: expect.stringContaining('1 MB') },
  ]);
  expect(draftIds).toHaveLength(1);
  expect((await core.media.list()).sort()).toEqual(
    mediaIdsOf(core.drafts.getState().get(draftIds[0])).sort(),
  );
});

test('a file that did not fit is taken in by Retry', async () => {
  const { core, intake, drop } = await openFilingDesk();
  core.media.beforeWrite = refuse('Out of space.');
  expect(await drop(PAN)).toEqual([]);

  core.media.beforeWrite = allow;
  await intake.state.getState().arrivals[0].retry();
  expect(core.drafts.getState().size).toBe(1);
});

test('reading resumes after a restart, and what was typed stays', async () => {
  const device = testPlatform();
  const first = await openFilingDesk(device);
  first.core.engine.beforeJob = (name) => name === 'readPage' && new Promise(allow);
  const [id] = await first.drop(PAN);
  await first.drafts.keepEdits(id, { docType: 'Tax card' });

  const second = await openFilingDesk({ ...device, tabs: testPlatform().tabs });
  await settle();
  expect(second.review(id).filing.name).toBe('Tax card – Asha Rao');
});

test('a long document is proposed from its first pages while the rest is unread', async () => {
  const { core, drop, review } = await openFilingDesk();
  core.engine.beforeJob = (name, { page }) =>
    name === 'readPage' && page.index === 3 && new Promise(allow);
  const [id] = await drop({ ...PAN, pages: 40 });

  expect(review(id).reading).toMatchObject({ progress: { done: 3, total: 40 }, settled: false });
  expect(review(id).filing.name).toBe('PAN Card – Asha Rao');
});

test('when OCR fails the fields are blank, and the document can be named by hand', async () => {
  const { core, drop, review, save } = await openFilingDesk();
  core.engine.beforeJob = (name) => name === 'readPage' && refuse('The reader stopped.')();
  const [id] = await drop(PAN);

  expect(review(id).reading.readProblem).toBe('The reader stopped.');
  expect(review(id).filing.form).toMatchObject({ docType: '', owner: '', expiry: '' });
  expect(await save(id, { docType: 'Warranty', expiry: '5/4/2028' })).toMatchObject({
    displayName: 'Warranty',
    expiryDate: '2028-04-05',
    expirySource: 'user',
  });
});

test('a page that cannot be stored keeps the draft, and the next save retries it', async () => {
  const { core, capture, drop, save } = await openFilingDesk();
  const [id] = await drop(PAN);
  core.media.beforeWrite = refuse('Out of space.');
  await capture.setFilter(id, [core.drafts.getState().get(id).pages[0].id], 'bw');
  await expect(save(id)).rejects.toThrow('Out of space.');
  expect(core.records.getState().size).toBe(0);

  core.media.beforeWrite = settle;
  expect((await save(id)).pages[0].recipe.filter).toBe('bw');
});

test('a password is asked again when wrong, and a locked PDF can be filed unread', async () => {
  const { drafts, drop, review, file } = await openFilingDesk();
  const [id] = await drop({ ...PAN, password: 'ASHA1990' });
  const [locked] = review(id).draft.files;
  expect(await drafts.unlock(id, locked, 'guess')).toBe(false);
  expect(await drafts.unlock(id, locked, 'ASHA1990')).toBe(true);
  await settle();
  expect(review(id).filing.name).toBe('PAN Card – Asha Rao');

  expect(await file({ name: 'bank.pdf', password: 'x' })).toMatchObject({
    displayName: 'bank.pdf',
    pages: [],
  });
});

test('a PDF that was filed unread is named once its password is given', async () => {
  const { drafts, file, save } = await openFilingDesk();
  const unread = await file({ ...PAN, password: 'x' }, { detail: 'Reprint' });
  const draftId = await drafts.startEdit(unread.id);
  await drafts.unlock(draftId, unread.files[0], 'x');
  await settle();

  expect(await save(draftId)).toMatchObject({
    id: unread.id,
    displayName: 'PAN Card – Reprint – Asha Rao',
    folderId: 'identity',
  });
});

test('editing pages keeps the original and drops the pictures that are no longer used', async () => {
  const { core, drafts, capture, file, save } = await openFilingDesk();
  const before = await file({ ...PAN, pages: 2 }, { detail: 'Typed' });
  const id = await drafts.startEdit(before.id);
  await capture.turn(id, [before.pages[1].id]);
  await capture.move(id, before.pages[1].id, 0);
  await settle();
  expect(await core.media.list()).toEqual(expect.arrayContaining(mediaIdsOf(before)));

  const after = await save(id);
  await settle();
  expect(after).toMatchObject({
    id: before.id,
    files: before.files,
    fields: before.fields,
    detail: 'Typed',
  });
  expect(after.pages.map(({ sourceIndex, recipe }) => [sourceIndex, recipe.rotation])).toEqual([
    [1, 90],
    [0, 0],
  ]);
  expect((await core.media.list()).sort()).toEqual(mediaIdsOf(after).sort());
});

test('deleting a document for good takes its unfinished edit with it', async () => {
  const { core, drafts, file } = await openFilingDesk();
  const { id } = await file(PAN);
  await drafts.startEdit(id);
  await core.database.write((change) => core.records.save(change, 'document', id, null));
  await settle();
  expect([core.drafts.getState().size, await core.media.list()]).toEqual([0, []]);
});

test('pages that an edit had added outlive its document', async () => {
  const { core, drafts, file, review } = await openFilingDesk();
  const { id } = await file(PAN);
  const draftId = await drafts.startEdit(id);
  await drafts.addFile({ id: draftId }, paper({ name: 'back.pdf' }));
  await core.database.write((change) => core.records.save(change, 'document', id, null));
  await settle();

  const { draft } = review(draftId);
  expect(draft).toMatchObject({ purpose: { type: 'new' }, files: [{ name: 'back.pdf' }] });
  expect((await core.media.list()).sort()).toEqual(mediaIdsOf(draft).sort());
});

test('two tabs read each page once, and only one of them files the draft', async () => {
  const device = testPlatform();
  const tabs = [await openFilingDesk(device), await openFilingDesk(device)];
  const jobs = [];
  tabs.forEach(({ core }) => (core.engine.beforeJob = (name) => jobs.push(name)));
  device.tabs.announceChange = () => tabs.forEach(({ core }) => core.database.refresh());
  const [id] = await tabs[0].drop({ ...PAN, pages: 3 });

  const saves = await Promise.allSettled(tabs.map((tab) => tab.save(id)));
  expect(jobs.filter((name) => name === 'readPage')).toHaveLength(3);
  expect(saves.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(tabs[1].core.library.visible.getState().documents).toHaveLength(1);
});

test('a policy whose expiry was not read is not saved with the sure ones', async () => {
  const { drop, review } = await openFilingDesk();
  const [id] = await drop({ kind: 'car_policy', docType: 'Car Insurance' });
  expect(review(id).concern).toBe('No expiry date was found');
});

test('editing a PDF that is still unread keeps the folder and person that were chosen', async () => {
  const { drafts, file, save } = await openFilingDesk();
  const chosen = { kind: 'pan', owner: 'Asha Rao', person: 'none', folderId: 'other' };
  const { id } = await file({ password: 'x' }, chosen);

  expect(await save(await drafts.startEdit(id))).toMatchObject({
    personId: null,
    folderId: 'other',
  });
});
