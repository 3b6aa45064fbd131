import {
  AWARDED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  CHILD_OF,
  COUNCIL,
  GOVERNMENT,
  LETTERHEAD,
  LICENCE_NUMBER,
  NAME,
  nameOf,
  NUMBERED_NAME,
  OWN_LINE,
  REGISTRATION_NUMBER,
} from './common';
import { family, type KindEntry } from './kind';

const LICENSEE = [
  ...nameOf(
    `
      licensee|licencee|(?:licence|license) holder|proprietor|(?:trade |business |shop )?owner|
      applicant|trader|holder`,
  ),
  { label: '(?:issued|granted) to' },
  NAME,
  { after: 'owner|proprietor|prop' },
  AWARDED,
  CERTIFIED,
  { before: 'proprietor|proprietress' },
  CHILD_OF,
];

const LICENCE = {
  numberLabel: 'Licence number',
  renewable: true,
  dated: ['issue', 'start'],
  expiry: { subjects: 'practi[cs](?:e|ing)|sanction' },
} satisfies Partial<KindEntry>;

export const REGISTRATION_KINDS = family('registration', [
  {
    ...LICENCE,
    id: 'driving_licence',
    label: 'Driving Licence',
    aliases: ['driving licence', 'driving license', 'dl', 'licence', 'license', "driver's license"],
    paperSize: 'card',
    evidence: {
      titles: `
        (?:driving|drivers?|learners?|operator) (?:licence|license|permit)|fuhrerschein|
        fuhrerausweis|permis de (?:conduire|conducere)|rijbewijs|patente di guida|
        (?:permiso|licencia) de (?:conduccion|conducir)|carta de conducao|prawo jazdy|korkort|
        korekort|forerkort|ajokortti|ridicsky prukaz|vodicsky preukaz|vezetoi engedely|
        vozacka dozvola|juhiluba`,
      proofs: [
        'd l #|dln',
        'mcwg|mcwog|(?:authori[sz]ation|authori[sz]ed|licen[cs]ed) to drive',
        '^4 ?a',
        '(?<![\\d/])4 ?b(?=[ .)]+(?:\\d|exp))',
      ],
      topic: 'driving|driver',
      signs: `
        lmv, cov, dvla, dmv, rto, 4 ?[cd], dob, date of birth, blood, bg, donor, non transport,
        nt, class, restriction, endorsement, rstr, hgt, eyes, licence, license, driver, driving,
        drive, dl, doi, form 7, (?:licensing|licencing) authority, motor cycle, conditions`,
      against: [
        'premium',
        '^(?:[a-z]+ )?(?:identification|id) card$|^identification$|not a (?:driver )?licen[cs]e',
      ],
    },
    issuer: [...GOVERNMENT, LETTERHEAD],
    holder: [
      NUMBERED_NAME,
      NAME,
      ...nameOf('(?:licence |license )?holder|driver'),
      { label: '^1(?:[ ,.]+2)?(?!\\d)' },
      { place: 'twoLines' },
      OWN_LINE,
    ],
    expiry: {
      hasParts: true,
      labels: '^(?:nt|tr|non transport|transport)',
      not: 'hazardous|hill|badge',
    },
    numberLabels: [
      `d l #|dln|${LICENCE_NUMBER}|driver #|customer (?:identifier|#)`,
      // The number is field 5 in Europe, and 4d in America.
      '^5(?=[. ]|$)(?! dd)',
      'dl|lic',
      '4 ?d(?: [a-z]{1,3}(?=[ ]))?',
      '#|id',
    ],
    numberFormats: [
      { mask: 'AA99 99999999999', where: 'india|indian|lmv|mcwg' },
      { mask: 'A9999999', where: '^california' },
      { mask: 'A99999999', where: '^massachusetts' },
      { mask: 'AA999999', where: '^(?:ohio|new zealand)' },
    ],
  },
  {
    ...LICENCE,
    id: 'gst_registration',
    label: 'GST Registration',
    aliases: ['gst', 'gstin', 'gst registration', 'gst certificate'],
    numberLabel: 'GSTIN',
    renewable: false,
    evidence: {
      titles: `
        gst reg 06|(?:gst|vat) (?:registration )?certificate|registration certificate|
        certificate of registration`,
      needs: ['gst|gstin|vat|goods and services tax'],
      proofs: ['constitution of business', 'principal place of business', 'reg 06'],
      signs: `
        legal name, trade name, date of liability, goods and services tax, type of registration,
        gstin, gst, proprietorship, partnership, jurisdictional, approving authority,
        taxable person`,
    },
    issuer: [
      { printed: '(?:government|govt) of india', means: 'Government of India' },
      { printed: 'gst|goods and services tax', means: 'GST Department' },
      ...GOVERNMENT,
    ],
    holder: [{ label: 'legal name(?: of (?:the )?business)?' }, ...LICENSEE],
    detail: [{ label: 'trade name(?:, if any)?' }],
    numberLabels: [`gstin|${REGISTRATION_NUMBER}`],
    numberFormats: [{ mask: '99AAAAA9999AXAX', check: 'gstin', where: 'india|gstin|reg 06' }],
  },
  {
    ...LICENCE,
    id: 'trade_licence',
    label: 'Trade Licence',
    aliases: ['trade licence', 'trade license', 'shop act', 'business licence', 'gumasta'],
    evidence: {
      titles: `
        (?:trade|business|commercial|shop|trading) (?:licence|license|permit)|
        certificate of enlistment|udyam registration|udyog aadhaar|
        business (?:registration|tax receipt)|shops? (?:and|&) (?:commercial )?establishments?`,
      proofs: [
        `
          (?:nature|type|name|description) of (?:the )?(?:trade|establishment)|
          carry(?:ing)? on the (?:trade|business)|(?:permitted|licensed) to (?:run|operate|trade)|
          establishments? act`,
      ],
      topic: 'trade',
      signs: `
        municipal, corporation, nagar, city of, licence, license, trade, business, proprietor,
        licensee, ward, premises, establishment, shop, activity, activities, commercial, economic,
        labour, employer, displayed, conspicuous`,
    },
    issuer: [COUNCIL, ...GOVERNMENT, LETTERHEAD],
    holder: [
      ...LICENSEE,
      ...nameOf('employer'),
      ...nameOf('establishment|enterprise|business|firm|company|trade|shop'),
    ],
    numberLabels: [
      LICENCE_NUMBER,
      `${CERTIFICATE_NUMBER}|${REGISTRATION_NUMBER}|(?:c e|t l|permit|enlistment) #`,
      '#',
    ],
  },
  {
    ...LICENCE,
    id: 'food_licence',
    label: 'Food Licence',
    aliases: ['food licence', 'food license', 'fssai'],
    evidence: {
      titles: `
        food safety and standards|(?:fssai|food(?: business| establishment| service)?) (?:licence|
        license|registration|permit)|under fss act|food (?:service )?establishment`,
      proofs: ['food business', 'fss act|food safety and standards act'],
      topic: 'food|fssai',
      signs: `
        fssai, kind of business, designated officer, registering authority, premises, food, fbo,
        foscos, restaurant, caterer, hygiene, licensee`,
    },
    issuer: [
      { printed: 'fssai|food safety and standards|fss act', means: 'FSSAI' },
      COUNCIL,
      ...GOVERNMENT,
      LETTERHEAD,
    ],
    holder: [
      {
        label: `
          name (?:and|&) [a-z ]{0,24}address(?: of)?(?: the)?(?: licensee| food(?: business)?(?: operator)?)?`,
      },
      ...nameOf('(?:food business )?operator|fbo'),
      ...LICENSEE,
    ],
    numberLabels: [`${LICENCE_NUMBER}|${REGISTRATION_NUMBER}|(?:fssai|permit) #`],
    numberFormats: [{ mask: '99999999999999', where: 'fssai|india' }],
  },
  {
    ...LICENCE,
    id: 'professional_registration',
    shortestNumber: 3,
    label: 'Professional Registration',
    aliases: ['professional registration', 'council registration', 'certificate of practice'],
    numberLabel: 'Registration number',
    evidence: {
      titles: `
        certificate of (?:[a-z]+ )?(?:registration|practice|enrolment|enrollment|membership)|
        (?:registration|practising|enrolment|membership) certificate|
        (?:licence|license)d? to practi[cs]e|(?:professional|nursing|medical) (?:licence|license)|
        registered (?:nurse|pharmacist)|professional engineer`,
      needs: ['council|institute|institution|board|college'],
      proofs: [
        `
          (?:medical|bar|nursing|pharmacy|dental|veterinary|midwives|midwifery|engineering|
          teaching) council|council of|institute of (?:chartered|company|cost)|
          institution of engineers|board of (?:nursing|pharmacy|accountancy|medicine|professional|
          registration|dentistry|architect[a-z]+)`,
        '(?:authori[sz]ed|entitled|admitted) to practi[cs]e|licen[cs]ed as an?',
      ],
      topic: 'council',
      signs: `
        qualification, practi[cs]e, practitioner, advocate, nurse, midwife, pharmacist, architect,
        accountant, engineer, dentist, physician, mbbs, registrar, register, registered,
        registration, roll, enrolled, council, member, profession, good standing`,
    },
    issuer: [{ named: 'council|institute|institution|board' }, LETTERHEAD],
    holder: [
      NAME,
      ...nameOf('practitioner|member|registrant|advocate|doctor|nurse|pharmacist'),
      ...LICENSEE,
      OWN_LINE,
    ],
    dated: ['issue', { label: 'registration|registered|enrolment|enrolled' }, 'start', 'latest'],
    numberLabels: [
      `
        ${REGISTRATION_NUMBER}|(?:enrolment|enrollment|membership|roll|reference) #|
        # (?:on|in) the (?:roll|register)|${LICENCE_NUMBER}`,
      CERTIFICATE_NUMBER,
      'pin|(?:under|at|bearing) #|#',
    ],
  },
]);
