import { format } from 'date-fns/format';
import fc from 'fast-check';

import { kindFacts, kindForLabel, KINDS } from '../../src/reading/catalogue';
import { parseTypedDate } from '../../src/reading/dates';
import { nameWords, tidyName } from '../../src/reading/personNames';
import { formatPlate, isPlate, plateKey } from '../../src/reading/plates';

describe('typed dates', () => {
  const SPELLINGS = [
    'dd/MM/yyyy',
    'd-M-yy',
    'dd.MM.yyyy',
    'd M yyyy',
    'ddMMyyyy',
    'yyyy-MM-dd',
    'd MMM yyyy',
    'dd-MMM-yy',
    'ddMMMyyyy',
    'MMMM d, yyyy',
    "do 'day of' MMMM, yyyy",
  ];

  test('any day in any usual spelling comes back as itself', () => {
    const day = fc.date({ min: new Date(1971, 0), max: new Date(2068, 0), noInvalidDate: true });
    fc.assert(
      fc.property(day, fc.constantFrom(...SPELLINGS), (date, spelling) => {
        expect(parseTypedDate(format(date, spelling), 'IN')).toBe(format(date, 'yyyy-MM-dd'));
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test.each([
    ['03/04/2027', 'US', '2027-03-04'],
    ['28/01/2027', 'US', '2027-01-28'],
    ['16 AUG /AOÛT 29', 'IN', '2029-08-16'],
    ['Twenty-first March two thousand and seventeen', 'IN', '2017-03-21'],
    ['29/02/2027', 'IN', null],
    ['13/13/2027', 'IN', null],
    ['March 2027', 'IN', null],
    ['14/03/202', 'IN', null],
    ['by 14/03/2027', 'IN', null],
    ['', 'IN', null],
  ])('"%s" in %s is %s', (text, region, date) => {
    expect(parseTypedDate(text, region)).toBe(date);
  });
});

describe('plates', () => {
  test.each([
    ['mh-12-ux-4827', 'MH12UX4827', 'MH 12 UX 4827'],
    ['CH 1 BT 482', 'CH01BT0482', 'CH 01 BT 0482'],
    ['DL 08 C AF 4418', 'DL8CAF4418', 'DL 8C AF 4418'],
    ['24bh5173k', '24BH5173K', '24 BH 5173 K'],
    ['fn70 obk', 'FN70OBK', 'FN70 OBK'],
    ['CXA-4821', 'CXA4821', 'CXA4821'],
  ])('"%s" has the key %s and is written %s', (typed, key, written) => {
    expect([isPlate(typed), plateKey(typed), formatPlate(key), plateKey(written)]).toEqual([
      true,
      key,
      written,
      key,
    ]);
  });

  test.each(['', 'NEW', 'Applied for', 'MALPC813LNM274816', '₹4,827'])(
    '"%s" is no plate',
    (text) => {
      expect(isPlate(text)).toBe(false);
    },
  );
});

test.each([
  ['MR NITIN M RANADE', 'Nitin M Ranade', 'nitin m ranade'],
  ['Smt. N.M.Ranade', 'N. M. Ranade', 'n m ranade'],
  ['COL. VIKRAM SINGH (RETD.)', 'Vikram Singh', 'vikram singh'],
  ["SEÁN O'ROURKE-SMITH", "Seán O'Rourke-Smith", 'sean orourke smith'],
  ['Pushpa Kumari McAllister', 'Pushpa Kumari McAllister', 'pushpa kumari mcallister'],
  ['नितीन रानडे', 'नितीन रानडे', 'नितीन रानडे'],
])('the name "%s" is written "%s" and compared as "%s"', (printed, written, compared) => {
  expect([tidyName(printed), nameWords(printed).join(' ')]).toEqual([written, compared]);
});

describe('the catalogue', () => {
  test('finds every kind by its id and by its label', () => {
    expect(KINDS.map(({ id }) => kindFacts(id))).toEqual(KINDS);
    expect(KINDS.map(({ label }) => kindForLabel(label.toUpperCase()))).toEqual(KINDS);
  });

  test('takes an alias only where one kind has it', () => {
    expect(kindForLabel('Aadhar').id).toBe('aadhaar');
    expect(kindForLabel('motor insurance')).toBeNull();
  });

  test('treats a strange id as unknown', () => {
    expect(kindFacts('pilot_licence').id).toBe('unknown');
  });
});
