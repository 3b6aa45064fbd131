import { openFilingDesk } from '../support/filingDesk';
import { changeDocument } from '../support/records';
import { settle } from '../support/testCore';

const cover = (year, more = {}) => ({
  kind: 'car_policy',
  docType: 'Car Insurance',
  issuer: 'Acko',
  owner: 'Asha Rao',
  registrationNo: 'KA05MN4821',
  policyNumber: `P${year}`,
  year,
  issueDate: `${year}-04-01`,
  expiry: `${year + 1}-03-31`,
  ...more,
});
const bill = (detail, more = {}) => ({
  kind: 'utility_bill',
  docType: 'Bill',
  issuer: 'BESCOM',
  owner: 'Asha Rao',
  year: 2026,
  detail,
  ...more,
});

test('a plate in any spacing finds its vehicle, which learns its model from a later paper', async () => {
  const { core, file } = await openFilingDesk();
  const first = await file({ kind: 'emission_certificate', registrationNo: '22BH1234AB' });
  const second = await file(cover(2026, { vehicleModel: 'Tata Nexon' }), {
    registrationNo: '22-bh 1234-ab',
  });

  expect(second.vehicleId).toBe(first.vehicleId);
  expect(core.library.visible.getState().vehicles).toMatchObject([
    { label: 'Tata Nexon', personId: second.personId },
  ]);
});

test('three years filed in any order leave the latest active, and none rewrites another', async () => {
  const { core, file } = await openFilingDesk();
  for (const year of [2026, 2024, 2025]) await file(cover(year));

  const { documents } = core.library.visible.getState();
  expect(documents.map(({ year, status, revision }) => [year, status, revision])).toEqual([
    [2025, 'superseded', 1],
    [2024, 'superseded', 1],
    [2026, 'active', 1],
  ]);
});

const held = (kind, expiry, more = {}) => ({ kind, owner: 'Asha Rao', expiry, ...more });

test.each([
  [
    'two covers that run side by side',
    cover(2026),
    cover(2026, { policyNumber: 'TP1', expiry: '2029-03-31' }),
  ],
  [
    'two covers of one year with no first day',
    cover(2026),
    cover(2026, { policyNumber: 'TP1', expiry: '2029-03-31', issueDate: undefined }),
  ],
  [
    'a cover and the longer one that it quotes',
    cover(2025, { policyNumber: 'TP1', expiry: '2028-03-31' }),
    cover(2026, { previousPolicyNumber: 'TP1' }),
  ],
  [
    'two cars under one fleet policy',
    cover(2025),
    cover(2026, { policyNumber: 'P2025', registrationNo: 'DL01AB1234' }),
  ],
  [
    'two people under one group policy',
    held('health_policy', '2027-03-31', { policyNumber: 'G1' }),
    held('health_policy', '2027-09-30', { policyNumber: 'G1', owner: 'Vikram Shah' }),
  ],
  [
    'two warranties from one maker',
    held('warranty', '2027-06-01', { issuer: 'Bajaj' }),
    held('warranty', '2028-02-01', { issuer: 'Bajaj' }),
  ],
  [
    'two papers of no known kind',
    held('unknown', '2027-06-01', { docType: 'Gym Pass', idNumber: '42' }),
    held('unknown', '2028-02-01', { docType: 'Parking Permit', idNumber: '42' }),
  ],
  ['two visas with no country read', held('visa', '2027-06-01'), held('visa', '2030-02-01')],
])('%s do not replace each other', async (_, saved, incoming) => {
  const { file, suggest } = await openFilingDesk();
  await file(saved);
  expect((await suggest(incoming)).edition).toBeNull();
});

test('a passport that is renewed early replaces the old one', async () => {
  const { file, suggest } = await openFilingDesk();
  await file(held('passport', '2027-11-01', { idNumber: 'K1234567' }));
  const renewed = held('passport', '2036-12-01', { idNumber: 'Z7654321', issueDate: '2026-12-02' });
  expect((await suggest(renewed)).edition.isReplaced).toBe(true);
});

test('the same number with a later expiry is a renewal, not a duplicate', async () => {
  const { file, suggest } = await openFilingDesk();
  const { id } = await file(cover(2025));
  expect(await suggest(cover(2026, { policyNumber: 'P2025' }))).toMatchObject({
    duplicate: null,
    edition: { document: { id }, isReplaced: true },
  });
});

test('a renewal can be unlinked from either side', async () => {
  const { drafts, file, save } = await openFilingDesk();
  const old = await file(cover(2025));
  await file(cover(2026));
  expect((await save(await drafts.startEdit(old.id), { editionId: null })).status).toBe('active');
});

test.each([
  ['the same file', bill('May'), bill('May'), 'file'],
  ['another photo of it', bill('May'), bill('May', { cropped: true }), 'details'],
  ['the same policy number', cover(2026), cover(2026, { issuer: '' }), 'number'],
  [
    'another month of one account',
    bill('May', { idNumber: '77' }),
    bill('June', { idNumber: '77' }),
    undefined,
  ],
  ['another person’s', bill('May'), bill('May', { owner: 'Vikram Shah' }), undefined],
])('duplicates: %s', async (_, saved, incoming, sameBy) => {
  const { file, suggest } = await openFilingDesk();
  await file(saved);
  expect((await suggest(incoming)).duplicate?.sameBy).toBe(sameBy);
});

test('a PDF that is unlocked after filing is matched with its twin, not with itself', async () => {
  const { drafts, file, review } = await openFilingDesk();
  const twin = await file(cover(2026));
  const { id, files } = await file(cover(2026, { password: 'x' }));
  const draftId = await drafts.startEdit(id);
  await drafts.unlock(draftId, files[0], 'x');
  await settle();
  expect(review(draftId).filing.duplicate.document.id).toBe(twin.id);
});

test('a twin is found in the bin, and never in a locked drawer', async () => {
  const { core, file, suggest } = await openFilingDesk();
  const { id, personId } = await file(bill('May'));
  await changeDocument(core, id, { binnedAt: 1 });
  expect((await suggest(bill('May'))).duplicate.document.status).toBe('binned');

  await core.settings.update({ lockedPersonIds: [personId] });
  expect((await suggest(bill('May'))).duplicate).toBeNull();
});

test('a date or year that cannot be is an error beside its field', async () => {
  const { drafts, drop, review } = await openFilingDesk();
  const [id] = await drop(bill('May'));
  await drafts.keepEdits(id, { expiry: '31 Feb 2027', year: '26' });
  expect(Object.keys(review(id).filing.errors)).toEqual(['year', 'expiry']);
});
