import { groupByUrgency, yearAhead } from '../../src/utils/deadlines';
import { day } from './phone';

it('groups by urgency, with a document still valid on its last day', () => {
  const documents = [-1, 0, 30, 31, 90, 91].map((id) => ({ id, expiryDate: day(id) }));
  const groups = groupByUrgency(documents, day(0));
  expect(groups.map(({ title, documents }) => [title, documents.map(({ id }) => id)])).toEqual([
    ['Overdue', [-1]],
    ['Within 30 days', [0, 30]],
    ['Within 90 days', [31, 90]],
  ]);
});

it('lays out twelve months from the last day of a long one', () => {
  const dates = [
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
    '2027-02-28',
    '2027-12-31',
    '2028-01-01',
  ];
  const months = yearAhead(
    dates.map((expiryDate) => ({ expiryDate })),
    '2027-01-31',
  );
  expect(months.map(({ documents }) => documents.length)).toEqual([
    1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
  ]);
  expect(months[1].name).toBe('February 2027');
});
