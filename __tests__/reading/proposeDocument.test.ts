import { proposeDocument } from '../../src/reading/proposeDocument';
import { typeset } from './typeset';

const propose = (source) => proposeDocument(typeset(source), 'IN');

const POLICY = `
# HDFC ERGO GENERAL INSURANCE COMPANY LIMITED
# PRIVATE CAR COMPREHENSIVE POLICY
Agent Name | MRS ANJALI PHADKE | Nominee | MEERA RANADE
Previous Policy No. | 3001/2847/02 | Policy No. | 2302 2068 4471
Father's Name | MADHAV RANADE | Insured's Name | MR NITIN M RANADE
Make | Model | Registration No
HYUNDAI MOTOR INDIA LTD | CRETA-SX 1.5 PETROL | MH-12-UX-4827
Period of Insurance | From 28 Jan, 2026 To 27 Jan, 2027`;

test('names a paper as a person would write it', () => {
  const { docType, detail, issuer, year, owner } = propose(POLICY);
  expect([docType, detail, issuer, year, owner].map(({ value }) => value).join(' – ')).toBe(
    'Car Insurance – Hyundai Creta – HDFC ERGO – 2026 – Nitin M Ranade',
  );
});

test('tells this policy from the previous one', () => {
  expect(propose(POLICY)).toMatchObject({
    policyNumber: { value: '2302 2068 4471', doubtful: false },
    previousPolicyNumber: { value: '3001/2847/02' },
    registrationNo: { value: 'MH 12 UX 4827' },
    idNumber: null,
  });
});

test('a page with no words gives blanks', () => {
  const { kind, otherExpiries, ...findings } = propose('');
  expect([kind, otherExpiries, new Set(Object.values(findings))]).toEqual([
    'unknown',
    [],
    new Set([null]),
  ]);
});

test('a paper of no known kind is named by its printed title', () => {
  expect(propose('# CHESS CLUB MEMBERSHIP CARD\nName: Asha Rao')).toMatchObject({
    kind: 'unknown',
    docType: { value: 'Chess Club Membership Card', doubtful: true },
    owner: { value: 'Asha Rao' },
  });
});

test('a foreign paper goes by its own name, under the kind that it matches', () => {
  const proposal = propose(`
# P60 End of Year Certificate
Tax year to 5 April 2026
In this employment | 31,200.00 | 3,726.00`);
  expect([proposal.kind, proposal.docType.value]).toEqual(['form16', 'P60']);
});

test('words drawn twice to look bold are read once', () => {
  const [page] = typeset(POLICY);
  const again = page.words.map((word) => ({ ...word, box: { ...word.box, x: word.box.x + 0.3 } }));
  const bold = { ...page, words: [...page.words, ...again] };
  expect(proposeDocument([bold], 'IN')).toEqual(propose(POLICY));
});

test('a span is on the page as shown, though the text was turned to be read', () => {
  const [page] = typeset(POLICY);
  const upright = proposeDocument([page], 'IN').owner.span.box;
  const shown = proposeDocument([{ ...page, turn: 90 }], 'IN').owner.span.box;
  expect(shown.x).toBeCloseTo(upright.y);
  expect(shown.y).toBeCloseTo(1 - upright.x - upright.width);
  expect(shown.height).toBeCloseTo(upright.width);
});

describe('numbers', () => {
  const aadhaar = (number) =>
    propose(`# Government of India\nAsha Rao\nDOB: 14/08/1982\nFEMALE\n# ${number}`).idNumber;

  test('a check digit vouches for a repair', () => {
    expect(aadhaar('726O 1815 9082')).toMatchObject({ value: '7260 1815 9082', doubtful: false });
  });

  test('one that fails its check digit is doubtful', () => {
    expect(aadhaar('7260 1815 9083')).toMatchObject({ value: '7260 1815 9083', doubtful: true });
  });

  test('a masked one is blank', () => {
    expect(aadhaar('XXXX XXXX 9082')).toBeNull();
  });

  test('a repair by format alone is doubtful', () => {
    const { idNumber } = propose('INCOME TAX DEPARTMENT\nPermanent Account Number\nBKZPR48I7H');
    expect(idNumber).toMatchObject({ value: 'BKZPR4817H', doubtful: true });
    expect(propose(POLICY.replace('MH-12', 'MH-I2')).registrationNo).toMatchObject({
      value: 'MH 12 UX 4827',
      doubtful: true,
    });
  });
});

describe('machine-readable lines', () => {
  const NAME_LINE = 'P<INDRANADE<<NITIN<MADHAV<<<<<<<<<<<<<<<<<<<';
  const DATA_LINE = 'R4827160<7IND8208145M2703279<<<<<<<<<<<<<<08';

  test('name a passport by themselves', () => {
    expect(propose(`${NAME_LINE}\n${DATA_LINE.replace('160', '16O')}`)).toMatchObject({
      kind: 'passport',
      issuer: { value: 'India' },
      owner: { value: 'Nitin Madhav Ranade' },
      idNumber: { value: 'R4827160', doubtful: false },
      expiry: { value: '2027-03-27', doubtful: false },
    });
  });

  test('give no expiry that fails its check digit', () => {
    expect(propose(`${NAME_LINE}\n${DATA_LINE.replace('270327', '270827')}`).expiry).toBeNull();
  });

  test('take the name’s spelling from the face where OCR spoilt the fillers', () => {
    const { owner } = propose(
      `RANADE\nNITIN MADHAV\nP<INDRANADE<K<KNITIN<KMADHAY<<<KKLKLCLCLC\n${DATA_LINE}`,
    );
    expect(owner).toMatchObject({ value: 'Nitin Madhav Ranade', doubtful: false });
  });
});
