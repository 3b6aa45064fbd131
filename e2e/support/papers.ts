import { addDays } from 'date-fns/addDays';
import { subMonths } from 'date-fns/subMonths';

import { inDays, shownDate } from './dates';
import { textPdf } from './files';

const HOLDER = 'Meera Nair';
const PLATE = 'KA05MN4821';
const CAR_POLICY_NUMBER = '3001/204857391/00/000';
const CAR_INSURER = 'ICICI Lombard General Insurance Company Limited';

/** The first day of a term of so many months that ends on the given day. */
export const termStart = (expiry: Date, months = 12) => subMonths(addDays(expiry, 1), months);

export const panCard = ({ fileName = 'pan.pdf', name = HOLDER, number = 'BQRPN4821K' } = {}) =>
  textPdf(fileName, [
    'INCOME TAX DEPARTMENT',
    'GOVT. OF INDIA',
    'Permanent Account Number Card',
    number,
    'Name',
    name.toUpperCase(),
    "Father's Name",
    'GOPAL KRISHNAN',
    'Date of Birth',
    '14/08/1986',
  ]);

export const passport = ({
  fileName = 'passport.pdf',
  name = HOLDER,
  number = 'T4827193',
  expiry = inDays(1500),
} = {}) => {
  const names = name.toUpperCase().split(' ');
  return textPdf(fileName, [
    'REPUBLIC OF INDIA',
    'PASSPORT',
    `Passport No.\t${number}`,
    `Surname\t${names.at(-1)}`,
    `Given Name(s)\t${names.slice(0, -1).join(' ')}`,
    'Nationality\tINDIAN',
    'Date of Birth\t14/08/1986',
    'Place of Issue\tBENGALURU',
    `Date of Issue\t${shownDate(termStart(expiry, 120))}`,
    `Date of Expiry\t${shownDate(expiry)}`,
  ]);
};

export const carPolicy = ({
  fileName = 'car-policy.pdf',
  name = HOLDER,
  number = CAR_POLICY_NUMBER,
  insurer = CAR_INSURER,
  plate = PLATE,
  model = 'Maruti Suzuki Swift',
  expiry = inDays(200),
} = {}) =>
  textPdf(fileName, [
    insurer,
    'Private Car Package Policy',
    'Certificate of Insurance cum Policy Schedule',
    `Policy No.\t${number}`,
    `Name of Insured\t${name}`,
    `Period of Insurance\t${shownDate(termStart(expiry))} to ${shownDate(expiry)}`,
    `Registration No.\t${plate}`,
    `Make / Model\t${model}`,
    'Insured Declared Value (IDV)\tRs. 5,40,000',
    'Total Premium\tRs. 14,280',
  ]);

export const healthPolicy = ({
  fileName = 'health-policy.pdf',
  name = HOLDER,
  number = 'P/141113/01/007342',
  insurer = 'Star Health and Allied Insurance Company Limited',
  plan = 'Family Health Optima',
  expiry = inDays(200),
} = {}) =>
  textPdf(fileName, [
    insurer,
    'Health Insurance Policy Schedule',
    `Policy No.\t${number}`,
    `Plan Name\t${plan}`,
    `Policyholder Name\t${name}`,
    `Policy Period\t${shownDate(termStart(expiry))} to ${shownDate(expiry)}`,
    'Sum Insured\tRs. 10,00,000',
    'Cashless hospitalisation is available at network hospitals.',
  ]);

export const premiumReceipt = ({
  fileName = 'receipt.pdf',
  name = HOLDER,
  policyNumber = CAR_POLICY_NUMBER,
  insurer = CAR_INSURER,
  paidOn = inDays(-30),
} = {}) =>
  textPdf(fileName, [
    insurer,
    'Premium Receipt',
    'Receipt No.\t77120458',
    `Receipt Date\t${shownDate(paidOn)}`,
    `Policyholder Name\t${name}`,
    `Policy No.\t${policyNumber}`,
    'Received with thanks the premium of Rs. 14,280.',
  ]);

export const pucCertificate = ({
  fileName = 'puc.pdf',
  number = 'KA00500120004417',
  plate = PLATE,
  expiry = inDays(120),
} = {}) =>
  textPdf(fileName, [
    'Pollution Under Control Certificate',
    'Transport Department, Government of Karnataka',
    `Certificate No.\t${number}`,
    `Registration No.\t${plate}`,
    `Date of Test\t${shownDate(termStart(expiry, 6))}`,
    `Valid Upto\t${shownDate(expiry)}`,
    'Emission Norms\tBharat Stage VI',
    'Carbon Monoxide (CO)\t0.04',
  ]);

export const registrationCertificate = ({
  fileName = 'rc.pdf',
  name = HOLDER,
  plate = PLATE,
  model = 'Maruti Suzuki Swift',
  expiry = inDays(3000),
} = {}) =>
  textPdf(fileName, [
    'Certificate of Registration',
    'Transport Department, Government of Karnataka',
    `Registration No.\t${plate}`,
    `Owner Name\t${name}`,
    `Date of Registration\t${shownDate(termStart(expiry, 180))}`,
    `Registration Valid Upto\t${shownDate(expiry)}`,
    `Maker / Model\t${model}`,
    'Vehicle Class\tMotor Car (LMV)',
    'Chassis No.\tMA3EJKD1S00482193',
    'Engine No.\tK12MN7741206',
    'Fuel\tPetrol',
  ]);

/** A paper of no known kind, with no holder and no expiry. */
export const letter = ({
  fileName = 'letter.pdf',
  body = ['The terrace garden will be replanted with marigolds after the monsoon.'],
} = {}) => textPdf(fileName, ['A note for the neighbours', ...body, 'With warm wishes']);
