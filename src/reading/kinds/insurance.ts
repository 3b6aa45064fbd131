import { nameOf, PAID_ON, RECEIVED_FROM } from './common';
import { family } from './kind';
import {
  A_CONTRACT,
  INSURED_PERSON,
  INSURER,
  POLICY,
  POLICY_NUMBER,
  POLICY_OWNER,
  POLICY_WORDS,
  RECEIPT,
  SCHEDULE,
} from './policy';

const LIFE_WORDS = `
  ${POLICY_WORDS}, sum assured, face amount, death, life (?:assured|insured), life, assurance,
  beneficiary, appointee, premium (?:paying|payment) term, policy term, maturity, rider,
  commencement, age at entry`;
const LIFE_POLICY =
  'life (?:insurance|assurance) (?:savings )?(?:policy|plan)|policy (?:bond|document)';
const INSURES = `${A_CONTRACT}|insurance|assurance|mediclaim|health plan|rx bin|ppo|hmo`;
const MEMBER_NUMBER = `
  (?:member|mbr|subscriber|enrollee|identification|medicare(?: claim)?|medicaid|
  medical record) (?:#|id)|^id(?: #)?`;

export const INSURANCE_KINDS = family('insurance', [
  {
    ...POLICY,
    id: 'health_policy',
    label: 'Health Insurance',
    aliases: ['health insurance', 'health policy', 'mediclaim', 'medical insurance'],
    evidence: {
      titles: `
        (?:health|medical|hospitali[sz]ation|critical illness|top up)(?: [a-z]+)?? (?:insurance|
        policy|plan|cover)|mediclaim|family floater|arogya sanjeevani|health (?:e )?card|
        (?:dental|vision) (?:insurance|plan|ppo)|^medica(?:re|id)$`,
      proofs: [
        SCHEDULE,
        'floater|mediclaim|room rent|cumulative bonus|ayush|tpa|rx bin|copays?|network hospitals?',
        // 80840 starts the issuer's number on every American health card.
        '(?:subscriber|enrollee) id|rx (?:pcn|grp|group)|ppo|hmo|\\(80840\\)',
      ],
      needs: [INSURES],
      topic: 'health',
      signs: `
        ${POLICY_WORDS}, sum insured, pre existing, hospital, hospitali[sz]ation, in patient,
        out patient, cashless, co pay, co payment, co insurance, day care, health, medical,
        waiting period, maternity, ambulance, dental, self, spouse, member, dependant, group #,
        subscriber, portability, ppo, hmo, 80 d, pcp, grp, specialist, urgent care, office visit,
        payer id`,
      against: [RECEIPT],
    },
    holder: [
      ...POLICY.holder,
      ...nameOf('beneficiary|employee|enrollee|card holder'),
      { before: MEMBER_NUMBER },
    ],
    numberLabels: [...POLICY.numberLabels, MEMBER_NUMBER],
    isPersonal: true,
  },
  {
    ...POLICY,
    id: 'life_policy',
    label: 'Life Insurance',
    aliases: ['life insurance', 'life policy', 'lic', 'endowment', 'ulip'],
    renewable: false,
    evidence: {
      titles: `
        ${LIFE_POLICY}|endowment|(?:whole|universal) life|money back|unit linked|
        (?:savings|pension|annuity|child|income) plan`,
      proofs: [
        SCHEDULE,
        `
          endowment|(?:whole|universal) life|money back|unit linked|ulip|with profits?|
          savings (?:insurance )?plan|survival benefit|guaranteed (?:additions|maturity|income)|
          reversionary bonus|sum assured on maturity`,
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
      titles: `
        (?<!long |short )term (?:life|insurance|assurance|plan|policy|cover)|
        (?:level|decreasing|tech|smart) term|(?:level|decreasing) life cover|
        pure (?:risk|protection)|${LIFE_POLICY}`,
      proofs: [
        SCHEDULE,
        `
          pure (?:risk|term|protection)|
          (?<!long |short |policy |and |& )term (?:life|insurance|assurance|plan)|level term|
          i protect|click 2 protect|e shield|jeevan amar|saral jeevan bima|sampoorna raksha|
          (?<=\\()term(?=\\))|(?:e|tech|smart|digi) term`,
        `
          no (?:maturity|survival) benefit|no benefit is payable on (?:maturity|survival)|
          no (?:cash (?:in )?|surrender (?:or maturity )?)value|
          maturity benefit\\W+(?:nil|none|not)`,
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
      titles: `
        (?:home|house|householders?|household|home owners?|renters?|contents|buildings?|dwelling|
        property|landlords?|flood|condo|condominium|tenants?)(?: [a-z]+)?? (?:insurance|policy|
        declarations)|griha raksha|fire (?:and|&) special perils`,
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
      titles: `
        (?:travel|trip|overseas)(?: [a-z]+){0,2}? (?:insurance|policy|protection|cover|
        certificate)`,
      proofs: [
        SCHEDULE,
        'baggage|luggage',
        `
          loss of passport|trip (?:delay|cancellation|interruption|duration|type|start|end)|
          (?:single|multi) trip`,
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
      titles: `
        premium (?:paid |payment |collection |deposit )?(?:receipt|certificate|acknowledgement|
        statement|slip|confirmation)|(?:renewal|official|collection|money) receipt|
        payment (?:receipt|acknowledgement|confirmation)|(?:80 d|tax benefit|tax) certificate|
        ^(?:e |tax invoice (?:/|cum|and) )?receipt$|
        (?:receipt|certificate|acknowledgement) (?:for|of) (?:[a-z]+ )?(?:premium|payment)|
        payment received`,
      proofs: [
        `
          received (?:with thanks|from|your|a sum|the sum)|(?:amount|premium) received|
          ^premium paid$|^(?:receipt|rcpt) #|has paid|thank you for (?:your payment|paying)|
          acknowledge (?:the )?receipt`,
        'receipt of (?:[a-z]+ )?(?:payment|premium)|towards (?:the )?(?:renewal )?premium',
      ],
      topic: 'receipt|payment|acknowledge?ment',
      signs: `
        (?:policy|pol) #, premium, receipt, rcpt, next (?:premium )?due, mode, paid, payment,
        received, 80 [cd], insurance, assurance, life assured, policy holder, instalment,
        late fee, cash, prem, renewal, transaction, cheque, reali[sz]ation, deduction, towards`,
      // A policy kit opens with a welcome and a receipt, and is named for its schedule.
      against: [SCHEDULE, 'policy (?:kit|pack)|pleased to (?:issue|enclose)|^welcome to'],
      needs: ['premium|policy|insurance'],
    },
    issuer: INSURER,
    holder: [
      ...POLICY_OWNER,
      RECEIVED_FROM,
      ...INSURED_PERSON,
      ...nameOf('payer|payor|paid by'),
      { after: 'from|paid by' },
    ],
    dated: [PAID_ON, 'issue', 'start', 'latest'],
    numberField: 'policyNumber',
    numberLabels: [POLICY_NUMBER, 'contract #|policy|pol'],
  },
]);
