import { proposeDocument } from '../../src/reading/proposeDocument';
import { typeset } from './typeset';

const POLICY =
  '# Harbour General Insurance\n# Private Car Package Policy\nPolicy No | HG/4471/20\nPremium | 9,410\n';
const propose = (rows, region = 'IN') => proposeDocument(typeset(POLICY + rows), region);
const expiryOf = (rows, region?) => propose(rows, region).expiry?.value ?? null;

test.each([
  'Valid upto: 27-01-2027',
  'Expiry Date | 27 Jan 2027',
  'Start date | End date\n28/01/2026 | 27/01/2027',
  'Period of Insurance | From 00:01 hrs on 28/01/26 to midnight of 27/01/27',
  'Annual Policy Period | 28/01/2026 to 27/01/2027',
  'Date of Expry | 27/O1/2027',
  'वैधता / Valid till | 27.01.2027',
  'The cover under this policy shall be in force until the 27th day of January, 2027 and no later.',
])('finds the end in "%s"', (rows) => {
  expect(expiryOf(rows)).toBe('2027-01-27');
});

test.each([
  'Previous Policy Expiry Date | 27/01/2026',
  'Previous policy details\nInsurer | Valid from | Valid to\nZenith | 28/01/2025 | 27/01/2026',
  'Get 20% off a car wash. Offer valid till 30/06/2026',
  'Next premium due | 27/01/2027',
  'Date of maturity | 27/01/2047',
  'Date of birth | 27/01/1987',
  'Credit card expiry | 31/08/2029',
  'Driving licence valid till | 19/02/2031',
  'Free look period ends | 12/02/2026',
  'Lease tenure | 28/01/2026 to 27/01/2030',
  'Period of hypothecation | 28/01/2026 to 27/01/2031',
  'Workshop booking | 28/01/2026 to 30/01/2026',
  'Date of issue | 28/01/2026\nValidity | One year',
  'Expiry date | 31/02/2027',
  'Valid till | 01/2027',
  'Start date | 28/01/2026\nEnd date | 27/01/2021',
])('finds none in "%s"', (rows) => {
  expect(expiryOf(rows)).toBeNull();
});

test('takes the earliest of several ends and offers the others', () => {
  const { expiry, otherExpiries, issueDate } = propose(
    'Third party period | 28/01/2026 to 27/01/2029\nOwn damage period | 28/01/2026 to 27/01/2027',
  );
  expect([issueDate, expiry, ...otherExpiries].map(({ value }) => value)).toEqual([
    '2026-01-28',
    '2027-01-27',
    '2029-01-27',
  ]);
});

test('a receipt has no expiry, even where it quotes the policy’s', () => {
  const pages = typeset(
    '# Premium Receipt\nPolicy No | HG/4471/20\nReceipt No | 88127\nPolicy expiry date | 27/01/2027',
  );
  expect(proposeDocument(pages, 'IN')).toMatchObject({ kind: 'premium_receipt', expiry: null });
});

describe('day or month first', () => {
  const END = 'Expiry date | 03/04/2027';

  test('is settled by the paper’s other dates', () => {
    expect(expiryOf(`${END}\nIssued on | 02/27/2026\nMumbai, India`)).toBe('2027-03-04');
  });

  test('then by its country', () => {
    expect(propose(`${END}\nDes Moines, IA 50309`).expiry).toMatchObject({
      value: '2027-03-04',
      doubtful: false,
    });
    expect(expiryOf(`${END}\nPune 411045, India`, 'US')).toBe('2027-04-03');
  });

  test('then by the device’s region, with a doubt', () => {
    expect(propose(END, 'US').expiry).toMatchObject({ value: '2027-03-04', doubtful: true });
    expect(propose(END, 'IN').expiry).toMatchObject({ value: '2027-04-03', doubtful: true });
  });
});
