import {
  carPolicy,
  fromToday,
  healthPolicy,
  panCard,
  passport,
  premiumReceipt,
  pucCertificate,
  registrationCertificate,
} from './papers';

const ARJUN = 'Arjun Nair';
const SECOND_CAR = { name: ARJUN, plate: 'KA03NB7310', model: 'Hyundai Creta' };

/** Four people and two cars, with something overdue, something due soon and a renewed policy. */
export const householdPapers = (): Record<string, string[]> => ({
  'meera-pan.pdf': panCard(),
  'meera-passport.pdf': passport(),
  'arjun-pan.pdf': panCard({ name: ARJUN, number: 'AKZPN7710D' }),
  'arjun-passport.pdf': passport({ name: ARJUN, number: 'P9031746', expiry: fromToday(700) }),
  'diya-passport.pdf': passport({ name: 'Diya Nair', number: 'V1650382', expiry: fromToday(54) }),
  'lakshmi-pan.pdf': panCard({ name: 'Lakshmi Menon', number: 'CFTPM2958H' }),
  'health-policy.pdf': healthPolicy({ expiry: fromToday(81) }),
  'swift-rc.pdf': registrationCertificate(),
  'swift-puc.pdf': pucCertificate({ expiry: fromToday(-6) }),
  'swift-old-policy.pdf': carPolicy({ number: '3001/188204417/00/000', expiry: fromToday(-347) }),
  'swift-policy.pdf': carPolicy({ expiry: fromToday(18) }),
  'swift-receipt.pdf': premiumReceipt({ paidOn: fromToday(-345) }),
  'creta-rc.pdf': registrationCertificate({ ...SECOND_CAR, expiry: fromToday(4600) }),
  'creta-policy.pdf': carPolicy({
    ...SECOND_CAR,
    number: '2311204917730500',
    insurer: 'HDFC ERGO General Insurance Company Limited',
  }),
});
