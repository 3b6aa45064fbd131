import { CARS, TWO_WHEELERS } from '../lexicon/vehicles';
import { nameOf } from './common';
import { family, type KindEntry } from './kind';
import { A_CONTRACT, POLICY, POLICY_WORDS, RECEIPT, SCHEDULE } from './policy';

const MOTOR_WORDS = `
  ${POLICY_WORDS}, idv, declared value, own damage, collision, comprehensive, third party,
  liability, bodily injury, chassis, vin, engine, make, model, motor, vehicle, veh, driver,
  no claim, ncb, registration, depreciation`;
const A_TWO_WHEELER = 'two wheelers?|2 wheeler|2w|motor (?:cycle|bike)|scooter|moped|bike';
const A_VEHICLE = `
  vehicles?|veh|motor|car|auto|automobile|vin|chassis|idv|${A_TWO_WHEELER}|${CARS}|${TWO_WHEELERS}`;
const COVER = '(?:insurance|assurance|policy|plan|cover|schedule|certificate)';

const MOTOR_POLICY = {
  ...POLICY,
  vehicleSlot: 'policy',
  holder: [...POLICY.holder, ...nameOf('driver|rider')],
  detail: 'vehicle',
  expiry: { ...POLICY.expiry, hasParts: true },
} satisfies Partial<KindEntry>;

export const MOTOR_INSURANCE_KINDS = family('insurance', [
  {
    ...MOTOR_POLICY,
    id: 'car_policy',
    label: 'Car Insurance',
    aliases: [
      'car insurance',
      'car policy',
      'motor insurance',
      'auto insurance',
      'vehicle insurance',
    ],
    evidence: {
      titles: `
        (?:private|pvt) car|(?:car|auto|automobile|motor|vehicle|four wheeler) (?:package |
        liability |secure )?(?:insurance|policy|schedule)|insurance (?:identification|id) card|
        liability insurance card|proof of (?:auto )?insurance`,
      proofs: [SCHEDULE, '(?:private|pvt|your) car|hatchback|sedan|saloon|suv', CARS],
      needs: [A_VEHICLE, A_CONTRACT],
      topic: 'car|motor|auto|4 ?w',
      signs: `${MOTOR_WORDS}, car, auto, windscreen, uninsured motorist`,
      against: [RECEIPT],
    },
  },
  {
    ...MOTOR_POLICY,
    id: 'two_wheeler_policy',
    label: 'Two-Wheeler Insurance',
    aliases: [
      'two-wheeler insurance',
      'two wheeler insurance',
      'bike insurance',
      'scooter insurance',
      'motor insurance',
      'vehicle insurance',
    ],
    evidence: {
      titles: `
        (?:${A_TWO_WHEELER})(?: [a-z]+){0,4}? ${COVER}|${COVER} (?:for )?(?:${A_TWO_WHEELER})|
        (?:motor|vehicle) (?:insurance|policy|schedule)`,
      proofs: [SCHEDULE, A_TWO_WHEELER, TWO_WHEELERS],
      needs: [A_VEHICLE, A_CONTRACT],
      topic: `motor|${A_TWO_WHEELER}`,
      signs: `${MOTOR_WORDS}, pillion, helmet, side car`,
      against: [RECEIPT],
    },
  },
]);
