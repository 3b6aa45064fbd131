// The lines of some made-up papers, for `typeset`.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

const HOLDER = 'Meera Nair';
const PLATE = 'KA05MN4821';
const CAR_POLICY_NUMBER = '3001/204857391/00/000';
const CAR_INSURER = 'ICICI Lombard General Insurance Company Limited';

const printed = (date: Date) => format(date, 'd MMM yyyy');

export const fromToday = (days: number) => addDays(new Date(), days);

/** The first day of a term of so many months that ends on the given day. */
export const termStart = (expiry: Date, months = 12) => subMonths(addDays(expiry, 1), months);

export const panCard = ({ name = HOLDER, number = 'BQRPN4821K' } = {}) => [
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
];

export const passport = ({ name = HOLDER, number = 'T4827193', expiry = fromToday(1500) } = {}) => {
  const names = name.toUpperCase().split(' ');
  return [
    'REPUBLIC OF INDIA',
    'PASSPORT',
    `Passport No.\t${number}`,
    `Surname\t${names.at(-1)}`,
    `Given Name(s)\t${names.slice(0, -1).join(' ')}`,
    'Nationality\tINDIAN',
    'Date of Birth\t14/08/1986',
    'Place of Issue\tBENGALURU',
    `Date of Issue\t${printed(termStart(expiry, 120))}`,
    `Date of Expiry\t${printed(expiry)}`,
  ];
};

export const carPolicy = ({
  name = HOLDER,
  number = CAR_POLICY_NUMBER,
  insurer = CAR_INSURER,
  plate = PLATE,
  model = 'Maruti Suzuki Swift',
  expiry = fromToday(200),
} = {}) => [
  insurer,
  'Private Car Package Policy',
  'Certificate of Insurance cum Policy Schedule',
  `Policy No.\t${number}`,
  `Name of Insured\t${name}`,
  `Period of Insurance\t${printed(termStart(expiry))} to ${printed(expiry)}`,
  `Registration No.\t${plate}`,
  `Make / Model\t${model}`,
  'Insured Declared Value (IDV)\tRs. 5,40,000',
  'Total Premium\tRs. 14,280',
];

export const healthPolicy = ({
  name = HOLDER,
  number = 'P/141113/01/007342',
  insurer = 'Star Health and Allied Insurance Company Limited',
  plan = 'Family Health Optima',
  expiry = fromToday(200),
} = {}) => [
  insurer,
  'Health Insurance Policy Schedule',
  `Policy No.\t${number}`,
  `Plan Name\t${plan}`,
  `Policyholder Name\t${name}`,
  `Policy Period\t${printed(termStart(expiry))} to ${printed(expiry)}`,
  'Sum Insured\tRs. 10,00,000',
  'Cashless hospitalisation is available at network hospitals.',
];

export const premiumReceipt = ({
  name = HOLDER,
  policyNumber = CAR_POLICY_NUMBER,
  insurer = CAR_INSURER,
  paidOn = fromToday(-30),
} = {}) => [
  insurer,
  'Premium Receipt',
  'Receipt No.\t77120458',
  `Receipt Date\t${printed(paidOn)}`,
  `Policyholder Name\t${name}`,
  `Policy No.\t${policyNumber}`,
  'Received with thanks the premium of Rs. 14,280.',
];

export const pucCertificate = ({
  number = 'KA00500120004417',
  plate = PLATE,
  expiry = fromToday(120),
} = {}) => [
  'Pollution Under Control Certificate',
  'Transport Department, Government of Karnataka',
  `Certificate No.\t${number}`,
  `Registration No.\t${plate}`,
  `Date of Test\t${printed(termStart(expiry, 6))}`,
  `Valid Upto\t${printed(expiry)}`,
  'Emission Norms\tBharat Stage VI',
  'Carbon Monoxide (CO)\t0.04',
];

export const registrationCertificate = ({
  name = HOLDER,
  plate = PLATE,
  model = 'Maruti Suzuki Swift',
  expiry = fromToday(3000),
} = {}) => [
  'Certificate of Registration',
  'Transport Department, Government of Karnataka',
  `Registration No.\t${plate}`,
  `Owner Name\t${name}`,
  `Date of Registration\t${printed(termStart(expiry, 180))}`,
  `Registration Valid Upto\t${printed(expiry)}`,
  `Maker / Model\t${model}`,
  'Vehicle Class\tMotor Car (LMV)',
  'Chassis No.\tMA3EJKD1S00482193',
  'Engine No.\tK12MN7741206',
  'Fuel\tPetrol',
];

/** A paper of no known kind, with no holder and no expiry. */
export const letter = ({
  body = ['The terrace garden will be replanted with marigolds after the monsoon.'],
} = {}) => ['A note for the neighbours', ...body, 'With warm wishes'];
