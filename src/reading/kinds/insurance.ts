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

const POLICY_SIGNS = [
  'policy (?:#|id|ref)',
  'premium',
  'policy holder|insured|assured|proposer',
  'schedule|certificate of insurance|declarations',
];
const MOTOR_SIGNS = [
  ...POLICY_SIGNS,
  'idv|declared value',
  'own damage|collision|comprehensive',
  'third party|bodily injury',
  'chassis|vin|engine #',
  'make|model',
  'motor|vehicle',
];
const LIFE_SIGNS = [
  ...POLICY_SIGNS,
  'sum assured|face amount|death benefit',
  'life (?:assured|insured)',
  'nominee|beneficiary',
  'life (?:insurance|assurance)',
  'premium (?:paying|payment) term|policy term',
];
const TWO_WHEELERS = 'two wheelers?|2 wheeler|motor (?:cycle|bike)|scooter|moped|bike';
const COVER = '(?:insurance|assurance|policy|plan|cover|schedule|certificate)';

const INSURER: readonly Source[] = [
  {
    named:
      'insurance|assurance|takaful|life|mutual|casualty|indemnity|underwriters|provident|insurers',
  },
  { listed: 'insurers' },
  { label: 'insurer(?: name)?|name of (?:the )?insurer|insurance company|company' },
  LETTERHEAD,
  { after: '(?:underwritten|issued|insured) by' },
  COMPANY,
];
const POLICYHOLDER: readonly Source[] = [
  ...nameOf(
    'policy holder(?: (?:and|&) (?:life )?(?:assured|insured))?|proposer|(?:policy|plan|contract) owner',
  ),
  ...nameOf(
    '(?:named |primary |main |the |life )?(?:insured|assured)(?: person| member)?|(?:registered |vehicle )?owner|customer',
  ),
  NAME,
  ...nameOf(
    '(?:primary |principal )?member|(?:person|life) (?:covered|insured)|(?:lead )?travell?er|subscriber|certificate holder|applicant|issued to|prepared for|l a',
  ),
  { after: 'whereas|issued to|insures|in favou?r of|on the life of|covers' },
  CERTIFIED,
  ...ADDRESSED,
];
const POLICY_NUMBER = [
  '(?:policy|pol)(?: (?:/|cum|or|&|and) (?:certificate|cert))? (?:#|id|ref|reference)',
  `(?:contract|plan|schedule|cover note) (?:#|id)|${CERTIFICATE_NUMBER}`,
  'policy',
  'membership #|(?:our |your )?reference(?: #)?',
];
const PLAN: readonly Source[] = [
  {
    label:
      '(?:plan|product|policy|scheme) (?:name|title)(?: (?:and|&) uin)?|name of (?:the )?(?:plan|product|policy)',
  },
  { label: '(?:your |base |basic |insurance )?(?:plan|product)' },
  { place: 'headings' },
  {
    label:
      'plan (?:opted|type|option|chosen)|(?:level|type) of cover|cover (?:level|type)|policy type|scheme',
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
  dated: ['start', { label: 'policy date|date of policy' }, 'issue'],
  expiry: { not: 'licence|license|passport|puc|pucc|mot|fitness|permit|visa|registration valid' },
  numberField: 'policyNumber',
  numberLabels: POLICY_NUMBER,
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
    vehicleSlot: 'policy',
    detail: 'vehicle',
    evidence: {
      titles: `(?:private|pvt) car|(?:car|auto|automobile|motor|vehicle|four wheeler) (?:package |liability |secure )?(?:insurance|policy|schedule)|insurance (?:identification|id) card`,
      proofs: ['(?:private|pvt|your) car|hatchback|sedan|saloon|suv'],
      signs: MOTOR_SIGNS,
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
    vehicleSlot: 'policy',
    detail: 'vehicle',
    evidence: {
      titles: `(?:${TWO_WHEELERS})(?: [a-z]+){0,4}? ${COVER}|${COVER} (?:for )?(?:${TWO_WHEELERS})|(?:motor|vehicle) (?:insurance|policy|schedule)`,
      proofs: [
        TWO_WHEELERS,
        'activa|splendor|pulsar|jupiter|royal enfield|tvs|yamaha|vespa|ather|ktm|hero|harley|kawasaki|ducati|ola s1|chetak',
      ],
      signs: MOTOR_SIGNS,
    },
  },
  {
    ...POLICY,
    id: 'health_policy',
    label: 'Health Insurance',
    aliases: ['health insurance', 'health policy', 'mediclaim', 'medical insurance'],
    evidence: {
      titles: `(?:health|medical|hospitali[sz]ation|critical illness|top up)(?: [a-z]+)?? (?:insurance|policy|plan|cover)|mediclaim|family floater|arogya sanjeevani|health (?:e )?card`,
      proofs: ['floater|mediclaim|room rent|cumulative bonus|ayush'],
      signs: [
        ...POLICY_SIGNS,
        'sum insured',
        'pre existing',
        'hospitali[sz]ation|in patient',
        'tpa|cashless',
        'co pay|co payment|day care',
        'health',
        'waiting period|maternity|out patient',
        'self|spouse',
      ],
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
        'life (?:insurance|assurance) (?:savings )?(?:policy|plan)|policy (?:bond|document)|endowment|(?:whole|universal) life|money back|unit linked|(?:savings|pension|annuity|child|income) plan',
      proofs: [
        'endowment|(?:whole|universal) life|money back|unit linked|ulip|with profits?|savings (?:insurance )?plan|survival benefit|guaranteed (?:additions|maturity|income)|reversionary bonus|sum assured on maturity',
      ],
      signs: LIFE_SIGNS,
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
        '(?<!long |short )term (?:life|insurance|assurance|plan|policy|cover)|(?:level|decreasing|tech|smart) term|pure (?:risk|protection)|policy (?:bond|document)',
      proofs: [
        'pure (?:risk|term|protection)|(?<!long |short |policy |and |& )term (?:life|insurance|assurance|plan)|level term|i protect|click 2 protect|e shield|jeevan amar|saral jeevan bima',
        'no (?:maturity|survival) benefit|no benefit is payable on (?:maturity|survival)|no cash (?:in )?value',
      ],
      signs: LIFE_SIGNS,
    },
  },
  {
    ...POLICY,
    id: 'home_policy',
    label: 'Home Insurance',
    aliases: ['home insurance', 'home policy', 'house insurance', 'property insurance'],
    evidence: {
      titles: `(?:home|house|householders?|household|home owners?|renters?|contents|buildings?|dwelling|property|landlords?|flood)(?: [a-z]+)?? (?:insurance|policy|declarations)|griha raksha|fire (?:and|&) special perils`,
      proofs: ['dwelling|home (?:building|contents)|buildings? (?:and|&) contents|griha'],
      signs: [
        ...POLICY_SIGNS,
        'contents|personal property',
        'buildings?|structure',
        'burglary|earthquake|flood',
        'risk (?:location|address)|(?:insured|residence) (?:premises|property)',
        'sum insured',
      ],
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
        'baggage|luggage',
        'loss of passport|trip (?:delay|cancellation|interruption|duration)|(?:single|multi) trip',
      ],
      signs: [
        ...POLICY_SIGNS,
        'passport',
        'destination|worldwide|schengen',
        'repatriation|evacuation',
        'trip|travel|journey',
      ],
      against: ['pnr|boarding|e ticket'],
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
        'premium (?:paid |payment |collection |deposit )?(?:receipt|certificate|acknowledgement|statement|slip|confirmation)|(?:renewal|payment|official|collection|money) (?:receipt|acknowledgement|confirmation)|(?:80 d|tax benefit|tax) certificate|^(?:e )?receipt$|(?:receipt|certificate|acknowledgement) (?:for|of) (?:[a-z]+ )?(?:premium|payment)|payment received',
      proofs: [
        'received (?:with thanks|from|your|a sum|the sum)|(?:amount|premium) received|has paid|thank you for (?:your payment|paying)|acknowledge (?:the )?receipt',
      ],
      signs: [
        '(?:policy|pol) #',
        'premium',
        '(?:receipt|rcpt)',
        'next (?:premium )?due',
        'payment mode|mode of payment|paid (?:on|by|via)',
        '80 [cd]',
        'insurance|assurance',
      ],
      needs: 'premium|policy|insurance',
    },
    issuer: INSURER,
    holder: [
      ...POLICYHOLDER.slice(0, 2),
      RECEIVED_FROM,
      ...POLICYHOLDER.slice(2),
      ...nameOf('payer|payor'),
      { after: 'from|paid by' },
    ],
    dated: [PAID_ON, 'issue', 'start', 'latest'],
    numberField: 'policyNumber',
    numberLabels: [...POLICY_NUMBER.slice(0, 1), 'contract #|policy'],
  },
]);
