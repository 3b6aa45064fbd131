import { filterDocuments, idsOf, sortDocuments } from '../../src/utils/documentLists';
import { describeExpiry } from '../../src/utils/expiry';

const paper = (id, facts) => ({ id, status: 'active', year: null, expiryDate: null, ...facts });

const PAPERS = [
  paper('a', {
    displayName: 'Form 100',
    createdAt: 1,
    year: 2020,
    folderId: 'finance',
    personId: 'meera',
  }),
  paper('b', {
    displayName: 'form 16',
    createdAt: 3,
    expiryDate: '2031-01-09',
    folderId: 'finance',
  }),
  paper('c', {
    displayName: 'Éducation',
    createdAt: 2,
    year: 2024,
    expiryDate: '2027-11-30',
    personId: 'meera',
  }),
];

test.each([
  ['added', 'bca'],
  ['name', 'cba'],
  ['year', 'cab'],
  ['expiry', 'cba'],
])('sorting by %s', (sort, order) => {
  expect(idsOf(sortDocuments(PAPERS, sort)).join('')).toBe(order);
});

test('filters combine, and renewed papers are only on the old shelf', () => {
  const all = [...PAPERS, paper('d', { status: 'superseded', personId: 'meera' })];
  const idsFor = (filter) => idsOf(filterDocuments(all, filter)).join('');

  expect(idsFor({ personId: 'meera' })).toBe('ac');
  expect(idsFor({ personId: 'meera', folderId: 'finance' })).toBe('a');
  expect(idsFor({ personId: 'meera', shelf: 'old' })).toBe('d');
  expect(idsFor({ vehicleId: 'creta' })).toBe('');
});

test.each([
  ['2025-03-01', 'Expired 1 Mar 2025', 'danger', 'overdue'],
  ['2027-01-06', '1 day overdue', 'danger', 'overdue'],
  ['2027-01-07', 'Expires today', 'warning', 'month'],
  ['2027-02-06', '30 days left', 'warning', 'month'],
  ['2027-02-07', '31 days left', 'accent', 'quarter'],
  ['2027-04-07', '90 days left', 'accent', 'quarter'],
  ['2027-04-08', 'Valid to 8 Apr 2027', 'accent', undefined],
])('on 7 January 2027, an expiry of %s reads "%s"', (date, label, tone, group) => {
  const expiry = describeExpiry(date, '2027-01-07');
  expect([expiry.label, expiry.tone, expiry.urgency?.id]).toEqual([label, tone, group]);
});
