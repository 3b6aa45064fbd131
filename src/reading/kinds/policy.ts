import {
  ADDRESSED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  COMPANY,
  LETTERHEAD,
  NAME,
  nameOf,
} from './common';
import type { KindEntry, Source } from './kind';

export const POLICY_WORDS = `
  policy, premium, policy holder, insured, insurer, proposer, schedule, declarations, insurance,
  cover, coverage, excess, deductible, underwritten, irdai?, uin, nominee, pol #, prem`;

export const SCHEDULE = `
  (?:policy|insurance|your) schedule|renewal endorsement|
  ^(?:certificate of (?:[a-z]+ )?insurance|policy certificate|schedule$)`;
export const RECEIPT =
  '^(?:(?:renewal |first )?(?:premium|payment) )?(?:receipt|acknowledge?ment)$';
export const A_CONTRACT = `
  policy|premium|insured|assured|cover|coverage|insurance (?:card|certificate|period|#)|excess|
  deductible|member id|copays?`;

export const INSURER: readonly Source[] = [
  {
    named: `
      insurance|assurance|takaful|life|mutual|casualty|indemnity|underwriters|provident|insurers|
      bima company`,
  },
  { listed: 'insurers' },
  { label: 'insurer(?: name)?|name of (?:the )?insurer|insurance company|company' },
  LETTERHEAD,
  { after: '(?:underwritten|issued|insured) by' },
  COMPANY,
];

export const POLICY_OWNER = nameOf(
  `
    (?<!master )policy holder(?: (?:and|&) (?:life )?(?:assured|insured))?|proposer|
    (?:policy|plan|contract) owner`,
);
export const INSURED_PERSON: readonly Source[] = [
  ...nameOf(
    `
      (?:named |primary |main |the |life )?(?:insured|assured|insurant)(?: person| member)?|
      (?:registered |vehicle )?owner(?: driver)?|customer`,
  ),
  NAME,
  ...nameOf(
    `
      (?:primary |principal )?member|(?:person|life) (?:covered|insured)|(?:lead )?travell?er|
      subscriber|(?:main|principal|regular) (?:driver|rider)|certificate holder|transferee|
      annuitant|applicant|issued to|prepared for|l a`,
  ),
  { party: '(?:life )?(?:insured|assured)|policy holder|proposer' },
  { after: 'whereas|issued to|insures|in favou?r of|on the life of|covers' },
  CERTIFIED,
  ...ADDRESSED,
];

export const POLICY_NUMBER =
  '(?:policy|pol)(?: (?:/|cum|or|&|and) (?:certificate|cert))? (?:(?:ref|reference)(?: #)?|#|id)';

/** What every kind of policy shares. */
export const POLICY = {
  numberLabel: 'Policy number',
  isPolicy: true,
  renewable: true,
  issuer: INSURER,
  holder: [...POLICY_OWNER, ...INSURED_PERSON],
  detail: [
    {
      label: `
        (?:plan|product|policy|scheme) (?:name|title)(?: (?:and|&) uin)?|
        name of (?:the )?(?:plan|product|policy)`,
    },
    { label: '(?:your |base |basic |insurance )?(?:plan|product)(?: chosen| selected)?' },
    { place: 'headings' },
    {
      label: `
        your cover|plan (?:opted|type|option|chosen)|(?:level|type) of cover|cover (?:level|type)|
        policy type|scheme`,
    },
    { after: 'choosing|purchasing|buying|opting for|under (?:the|our)|your|our' },
  ],
  dated: ['start', { label: 'policy date|date of (?:policy|acceptance|risk)|risk date' }, 'issue'],
  expiry: {
    subjects: 'floater|death|fire|dwelling|contents|stay|holiday',
    not: 'licence|license|passport|puc|pucc|mot|fitness|permit|visa|registration valid',
  },
  numberField: 'policyNumber',
  numberLabels: [
    '(?:renewal|renewed|new|current) (?:endorsement|policy) #',
    POLICY_NUMBER,
    `(?:contract|plan|schedule|cover note|(?<!national )insurance) (?:#|id)|${CERTIFICATE_NUMBER}`,
    'policy(?:, #)?|pol',
    `
      (?:membership|agreement|cover|document) (?:#|ref|reference)|
      (?:our |your )?(?:reference|ref)(?: #)?`,
    '(?:member|subscriber) (?:id #|#|id)',
    'master policy #',
  ],
} satisfies Partial<KindEntry>;
