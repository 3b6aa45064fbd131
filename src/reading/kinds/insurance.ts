import {
  ADDRESSED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  COMPANY,
  LETTERHEAD,
  NAME,
  nameOf,
  PAID_ON,
  RECEIVED_FROM,
} from './common';
import { family, type KindEntry, type Source } from './kind';

const POLICY_WORDS = `
  policy, premium, policy holder, insured, insurer, proposer, schedule, declarations, insurance,
  cover, coverage, excess, deductible, underwritten, irdai?, uin, nominee`;
const MOTOR_WORDS = `
  ${POLICY_WORDS}, idv, declared value, own damage, collision, comprehensive, third party,
  liability, bodily injury, chassis, vin, engine, make, model, motor, vehicle, driver, no claim,
  ncb, registration, depreciation`;
const LIFE_WORDS = `
  ${POLICY_WORDS}, sum assured, face amount, death, life (?:assured|insured), life, assurance,
  beneficiary, appointee, premium (?:paying|payment) term, policy term, maturity, rider,
  commencement, age at entry`;
const TWO_WHEELERS = 'two wheelers?|2 wheeler|2w|motor (?:cycle|bike)|scooter|moped|bike';
const SCHEDULE =
  '(?:policy|insurance|your) schedule|^(?:certificate of (?:[a-z]+ )?insurance|policy certificate|schedule$)';
const LIFE_POLICY =
  'life (?:insurance|assurance) (?:savings )?(?:policy|plan)|policy (?:bond|document)';
const RECEIPT = '^(?:(?:renewal |first )?(?:premium|payment) )?(?:receipt|acknowledgement)$';
const A_VEHICLE = `vehicles?|veh|motor|car|auto|automobile|vin|chassis|${TWO_WHEELERS}`;
const A_CONTRACT =
  'policy|premium|insured|assured|cover|coverage|insurance (?:card|certificate|period|#)|excess|deductible|member id|copays?';
const INSURES = `${A_CONTRACT}|insurance|assurance|mediclaim`;
const COVER = '(?:insurance|assurance|policy|plan|cover|schedule|certificate)';

const INSURER: readonly Source[] = [
  {
    named:
      'insurance|assurance|takaful|life|mutual|casualty|indemnity|underwriters|provident|insurers|bima company',
  },
  { listed: 'insurers' },
  { label: 'insurer(?: name)?|name of (?:the )?insurer|insurance company|company' },
  LETTERHEAD,
  { after: '(?:underwritten|issued|insured) by' },
  COMPANY,
];
const POLICYHOLDER: readonly Source[] = [
  ...nameOf(
    '(?<!master )policy holder(?: (?:and|&) (?:life )?(?:assured|insured))?|proposer|(?:policy|plan|contract) owner',
  ),
  ...nameOf(
    '(?:named |primary |main |the |life )?(?:insured|assured|insurant)(?: person| member)?|(?:registered |vehicle )?owner(?: driver)?|customer',
  ),
  NAME,
  ...nameOf(
    '(?:primary |principal )?member|(?:person|life) (?:covered|insured)|(?:lead )?travell?er|subscriber|(?:main|principal|regular) (?:driver|rider)|certificate holder|transferee|annuitant|applicant|issued to|prepared for|l a',
  ),
  { after: 'whereas|issued to|insures|in favou?r of|on the life of|covers' },
  CERTIFIED,
  ...ADDRESSED,
];
const POLICY_NUMBER = [
  '(?:policy|pol)(?: (?:/|cum|or|&|and) (?:certificate|cert))? (?:(?:ref|reference)(?: #)?|#|id)',
  `(?:contract|plan|schedule|cover note|(?<!national )insurance) (?:#|id)|${CERTIFICATE_NUMBER}`,
  'policy(?:, #)?',
  '(?:membership|agreement|cover|document) (?:#|ref|reference)|(?:our |your )?(?:reference|ref)(?: #)?',
  '(?:member|subscriber) (?:#|id)',
  'master policy #',
];
const PLAN: readonly Source[] = [
  {
    label:
      '(?:plan|product|policy|scheme) (?:name|title)(?: (?:and|&) uin)?|name of (?:the )?(?:plan|product|policy)',
  },
  { label: '(?:your |base |basic |insurance )?(?:plan|product)(?: chosen| selected)?' },
  { place: 'headings' },
  {
    label:
      'your cover|plan (?:opted|type|option|chosen)|(?:level|type) of cover|cover (?:level|type)|policy type|scheme',
  },
  { after: 'choosing|purchasing|buying|opting for|under (?:the|our)|your|our' },
];

const POLICY = {
  numberLabel: 'Policy number',
  isPolicy: true,
  renewable: true,
  issuer: INSURER,
  holder: POLICYHOLDER,
  detail: PLAN,
  dated: ['start', { label: 'policy date|date of (?:policy|acceptance|risk)|risk date' }, 'issue'],
  expiry: { not: 'licence|license|passport|puc|pucc|mot|fitness|permit|visa|registration valid' },
  numberField: 'policyNumber',
  numberLabels: ['(?:renewal|renewed|new|current) (?:endorsement|policy) #', ...POLICY_NUMBER],
} satisfies Partial<KindEntry>;

export const INSURANCE_KINDS = family('insurance', [
  {
    ...POLICY,
    id: 'car_policy',
    label: 'Car Insurance',
    aliases: [
      'car insurance',
      'car policy',
      'motor insurance',
      'auto insurance',
      'vehicle insurance',
    ],
    expiry: { ...POLICY.expiry, hasParts: true },
    vehicleSlot: 'policy',
    detail: 'vehicle',
    evidence: {
      titles: `(?:private|pvt) car|(?:car|auto|automobile|motor|vehicle|four wheeler) (?:package |liability |secure )?(?:insurance|policy|schedule)|insurance (?:identification|id) card|liability insurance card|proof of (?:auto )?insurance`,
      proofs: [
        SCHEDULE,
        '(?:private|pvt|your) car|hatchback|sedan|saloon|suv',
        'maruti|hyundai|toyota|mahindra (?:&|and)|kia|skoda|volkswagen|renault|nissan|ford|chevrolet|tata motors|honda (?:cars|city|amaze|civic|accord|jazz)',
      ],
      needs: [A_VEHICLE, A_CONTRACT],
      topic: 'car|motor|auto|4 ?w',
      signs: `
        ${MOTOR_WORDS}, car, auto, windscreen, uninsured motorist`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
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
    expiry: { ...POLICY.expiry, hasParts: true },
    vehicleSlot: 'policy',
    detail: 'vehicle',
    evidence: {
      titles: `(?:${TWO_WHEELERS})(?: [a-z]+){0,4}? ${COVER}|${COVER} (?:for )?(?:${TWO_WHEELERS})|(?:motor|vehicle) (?:insurance|policy|schedule)`,
      proofs: [
        SCHEDULE,
        TWO_WHEELERS,
        'activa|splendor|pulsar|jupiter|royal enfield|tvs|yamaha|vespa|ather|ktm|hero|harley|kawasaki|ducati|ola s1|chetak',
      ],
      needs: [A_VEHICLE, A_CONTRACT],
      topic: `motor|${TWO_WHEELERS}`,
      signs: `
        ${MOTOR_WORDS}, pillion, helmet, side car,
        pol #, veh, prem`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
    id: 'health_policy',
    holder: [...POLICYHOLDER, ...nameOf('beneficiary|employee')],
    label: 'Health Insurance',
    aliases: ['health insurance', 'health policy', 'mediclaim', 'medical insurance'],
    evidence: {
      titles: `(?:health|medical|hospitali[sz]ation|critical illness|top up)(?: [a-z]+)?? (?:insurance|policy|plan|cover)|mediclaim|family floater|arogya sanjeevani|health (?:e )?card`,
      proofs: [
        SCHEDULE,
        'floater|mediclaim|room rent|cumulative bonus|ayush|tpa|rx bin|copays?|network hospitals?',
      ],
      needs: [INSURES],
      topic: 'health',
      signs: `
        ${POLICY_WORDS}, sum insured, pre existing, hospital, hospitali[sz]ation, in patient,
        out patient, cashless, co pay, co payment, co insurance, day care, health, medical,
        waiting period, maternity, ambulance, dental, self, spouse, member, dependant, group #,
        subscriber, portability, ppo, hmo`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
    id: 'life_policy',
    label: 'Life Insurance',
    aliases: ['life insurance', 'life policy', 'lic', 'endowment', 'ulip'],
    renewable: false,
    evidence: {
      titles:
        LIFE_POLICY +
        '|endowment|(?:whole|universal) life|money back|unit linked|(?:savings|pension|annuity|child|income) plan',
      proofs: [
        SCHEDULE,
        'endowment|(?:whole|universal) life|money back|unit linked|ulip|with profits?|savings (?:insurance )?plan|survival benefit|guaranteed (?:additions|maturity|income)|reversionary bonus|sum assured on maturity',
      ],
      needs: [INSURES],
      topic: 'life',
      signs: `
        ${LIFE_WORDS}, bonus, surrender, paid up, cash value, fund, vesting, annuity, guaranteed,
        savings`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
    id: 'term_policy',
    label: 'Term Insurance',
    aliases: ['term insurance', 'term plan', 'term policy', 'term life'],
    renewable: false,
    evidence: {
      titles:
        '(?<!long |short )term (?:life|insurance|assurance|plan|policy|cover)|(?:level|decreasing|tech|smart) term|(?:level|decreasing) life cover|pure (?:risk|protection)|' +
        LIFE_POLICY,
      proofs: [
        SCHEDULE,
        'pure (?:risk|term|protection)|(?<!long |short |policy |and |& )term (?:life|insurance|assurance|plan)|level term|i protect|click 2 protect|e shield|jeevan amar|saral jeevan bima|sampoorna raksha|(?<=\\()term(?=\\))|(?:e|tech|smart|digi) term',
        'no (?:maturity|survival) benefit|no benefit is payable on (?:maturity|survival)|no cash (?:in )?value|maturity benefit\\W+(?:nil|none|not)',
      ],
      needs: [INSURES],
      topic: 'life',
      signs: `
        ${LIFE_WORDS}, terminal illness, life cover, smoker, tobacco, convertible, protect,
        protection`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
    id: 'home_policy',
    label: 'Home Insurance',
    aliases: ['home insurance', 'home policy', 'house insurance', 'property insurance'],
    evidence: {
      titles: `(?:home|house|householders?|household|home owners?|renters?|contents|buildings?|dwelling|property|landlords?|flood)(?: [a-z]+)?? (?:insurance|policy|declarations)|griha raksha|fire (?:and|&) special perils`,
      proofs: [SCHEDULE, 'dwelling|home (?:building|contents)|buildings? (?:and|&) contents|griha'],
      needs: [INSURES],
      topic: 'home|house|buildings',
      signs: `
        ${POLICY_WORDS}, contents, personal property, building, structure, burglary, earthquake,
        flood, fire, storm, subsidence, escape of water, risk (?:location|address), premises,
        sum insured, home, house, loss of use, mortgagee, jewellery, valuables, carpet area,
        construction, peril`,
      against: [RECEIPT],
    },
  },
  {
    ...POLICY,
    id: 'travel_policy',
    label: 'Travel Insurance',
    aliases: ['travel insurance', 'travel policy', 'trip insurance', 'overseas insurance'],
    renewable: false,
    evidence: {
      titles: `(?:travel|trip|overseas)(?: [a-z]+){0,2}? (?:insurance|policy|protection|cover|certificate)`,
      proofs: [
        SCHEDULE,
        'baggage|luggage',
        'loss of passport|trip (?:delay|cancellation|interruption|duration|type|start|end)|(?:single|multi) trip',
      ],
      needs: [INSURES],
      topic: 'travel|overseas',
      signs: `
        ${POLICY_WORDS}, passport, destination, worldwide, schengen, repatriation, evacuation,
        trip, travel, travell?er, journey, overseas, departure, hijack, flight, geographical`,
      against: [RECEIPT, 'pnr|boarding|e ticket'],
    },
    dated: ['start', { label: 'departure|depart|leaving' }, 'issue'],
    expiry: { ...POLICY.expiry, labels: 'return(?:ing)?(?: date| on)?|date of return' },
  },
  {
    id: 'premium_receipt',
    label: 'Premium Receipt',
    aliases: ['premium receipt', 'premium', '80d', '80c', 'insurance receipt'],
    numberLabel: 'Policy number',
    hasPlate: true,
    evidence: {
      titles:
        'premium (?:paid |payment |collection |deposit )?(?:receipt|certificate|acknowledgement|statement|slip|confirmation)|(?:renewal|official|collection|money) receipt|payment (?:receipt|acknowledgement|confirmation)|(?:80 d|tax benefit|tax) certificate|^(?:e |tax invoice (?:/|cum|and) )?receipt$|(?:receipt|certificate|acknowledgement) (?:for|of) (?:[a-z]+ )?(?:premium|payment)|payment received',
      proofs: [
        'received (?:with thanks|from|your|a sum|the sum)|(?:amount|premium) received|^premium paid$|^(?:receipt|rcpt) #|has paid|thank you for (?:your payment|paying)|acknowledge (?:the )?receipt',
        'receipt of (?:[a-z]+ )?(?:payment|premium)|towards (?:the )?(?:renewal )?premium',
      ],
      topic: 'receipt|payment',
      signs: `
        (?:policy|pol) #, premium, receipt, rcpt, next (?:premium )?due, mode, paid, payment,
        received, 80 [cd], insurance, assurance, life assured, policy holder, instalment,
        late fee, transaction, cheque, reali[sz]ation, deduction, towards`,
      against: [SCHEDULE],
      needs: ['premium|policy|insurance'],
    },
    issuer: INSURER,
    holder: [
      ...POLICYHOLDER.slice(0, 2),
      RECEIVED_FROM,
      ...POLICYHOLDER.slice(2),
      ...nameOf('payer|payor|paid by'),
      { after: 'from|paid by' },
    ],
    dated: [PAID_ON, 'issue', 'start', 'latest'],
    numberField: 'policyNumber',
    numberLabels: [...POLICY_NUMBER.slice(0, 1), 'contract #|policy'],
  },
]);
