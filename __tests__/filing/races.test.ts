import { mediaIdsOf } from '../../src/utils/documents';
import { openFilingDesk } from '../support/filingDesk';
import { changeDocument } from '../support/records';
import { paper } from '../support/scriptedEngine';
import { settle, testPlatform } from '../support/testCore';

const PAN = { kind: 'pan', docType: 'PAN Card', owner: 'Asha Rao' };

/** Holds the reading of every page at this index, until the function that it gives is called. */
function holdReading({ engine }, index) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  engine.beforeJob = (name, { page }) => name === 'readPage' && page.index === index && released;
  return release;
}

/** Gives a document one more page, as a sync from another of the member's devices would. */
async function addPageElsewhere({ core, file }, { id, files, pages }) {
  const other = await file({ name: 'back.pdf' });
  const grown = { files: [...files, ...other.files], pages: [...pages, ...other.pages] };
  await changeDocument(core, id, grown);
  await core.database.write((change) => core.records.save(change, 'document', other.id, null));
  return grown;
}

describe('an unfinished edit', () => {
  test('takes the pages that its document has by now', async () => {
    const { core, drafts, file, save } = await openFilingDesk();
    const { id, pages } = await file({ ...PAN, pages: 2 });
    const draftId = await drafts.startEdit(id);
    await changeDocument(core, id, { pages: pages.slice(1) });

    expect(await save(draftId, { detail: 'New' })).toMatchObject({
      detail: 'New',
      pages: pages.slice(1),
    });
  });

  test('that turned a page keeps a page that was added elsewhere', async () => {
    const desk = await openFilingDesk();
    const document = await desk.file(PAN);
    const draftId = await desk.drafts.startEdit(document.id);
    await desk.capture.turn(draftId, [document.pages[0].id]);
    const { files } = await addPageElsewhere(desk, document);

    const saved = await desk.save(draftId);
    await settle();
    expect(saved.files).toEqual(files);
    expect(saved.pages.map(({ recipe }) => recipe.rotation)).toEqual([90, 0]);
    expect((await desk.core.media.list()).sort()).toEqual(mediaIdsOf(saved).sort());
  });

  test('that closed while a page was being picked is not mistaken for that page', async () => {
    const { core, drafts, file } = await openFilingDesk();
    const { id } = await file(PAN);
    const closedId = await drafts.startEdit(id);
    await drafts.dropIfUnchanged(closedId);
    await drafts.addFile({ id: closedId, purpose: { type: 'new' }, stage: 'pages' }, paper({}));

    const draftId = await drafts.startEdit(id);
    expect(core.drafts.getState().get(draftId).purpose).toEqual({ type: 'edit', documentId: id });
  });
});

test('Save stops for another look when later pages change what was read', async () => {
  const { core, drop, save } = await openFilingDesk();
  const { run } = core.engine;
  core.engine.run = async (name, input) => {
    const result = await run(name, input);
    return name === 'propose' && input.pages.length < 5 ? { ...result, expiry: null } : result;
  };
  const release = holdReading(core, 3);
  const [id] = await drop({ ...PAN, expiry: '2028-03-01', pages: 5 });

  const saving = save(id);
  await settle();
  release();
  await expect(saving).rejects.toThrow('Check it');
  expect((await save(id)).expiryDate).toBe('2028-03-01');
});

test('a long PDF does not keep the rest of its pile waiting for their names', async () => {
  const { core, drop, review } = await openFilingDesk();
  const release = holdReading(core, 0);
  await drop({ ...PAN, pages: 40 });
  const [id] = await drop(PAN);
  holdReading(core, 20);
  release();
  await settle();

  expect(review(id).filing.name).toBe('PAN Card – Asha Rao');
});

test('a long PDF is stored many pages at a time, and a page that fails spoils no other', async () => {
  const device = testPlatform();
  const { core, file } = await openFilingDesk(device);
  const writes = jest.spyOn(device.storage, 'setMany');
  core.engine.beforeJob = (name, { page }) =>
    name === 'readPage' && page.index === 50 && Promise.reject(new Error('Unreadable.'));

  const { pages } = await file({ ...PAN, pages: 200 });
  expect(pages.flatMap(({ wordsId }, index) => (wordsId ? [] : index))).toEqual([50]);
  expect(writes.mock.calls.length).toBeLessThan(50);
});

test('a page that is turned while it is read is read again, and leaves no file behind', async () => {
  const { core, capture, drop, save } = await openFilingDesk();
  const release = holdReading(core, 10);
  const [id] = await drop({ ...PAN, pages: 12 });
  await capture.turn(id, [core.drafts.getState().get(id).pages[9].id]);
  release();

  const saved = await save(id);
  await settle();
  expect(saved.pages[9].recipe.rotation).toBe(90);
  expect((await core.media.list()).sort()).toEqual(mediaIdsOf(saved).sort());
});

test('a page that cannot be drawn is named, and the rest can be saved without it', async () => {
  const { core, capture, drop, save } = await openFilingDesk();
  core.engine.beforeJob = (name, { page }) =>
    name === 'renderPage' && page.index === 1 && Promise.reject(new Error('It is damaged.'));
  const [id] = await drop({ ...PAN, pages: 3 });
  await expect(save(id)).rejects.toThrow('Page 2 could not be drawn. It is damaged.');

  await capture.remove(id, core.drafts.getState().get(id).pages[1].id);
  await settle();
  expect((await save(id)).pages).toHaveLength(2);
});
