import { ADDRESSED, GOVERNMENT, LETTERHEAD, NAME, nameOf, NUMBERED_NAME, OWN_LINE } from './common';
import { family, type Source } from './kind';

const PERSONAL_DETAILS = `
  surname, given name, nationality, date of birth, place of birth, sex, date of issue, expiry,
  signature, republic, kingdom`;
const NAMES_A_STATE = '^(?:[a-z]+ ){0,2}(?:republic|kingdom) of';
const DOCUMENT_NUMBER = '(?:document|doc|card) #|# (?:du|de|del|of) (?:document|documento|carte)';
const HOLDER = [...nameOf('holder|bearer|card holder|applicant'), NAME];
const NATION: readonly Source[] = [
  { place: 'machineZone' },
  { listed: 'countries' },
  ...GOVERNMENT,
  LETTERHEAD,
];
const IMMIGRATION: readonly Source[] = [{ listed: 'agencies' }, ...NATION];

export const IDENTITY_KINDS = family('identity', [
  {
    id: 'aadhaar',
    label: 'Aadhaar',
    aliases: ['aadhaar', 'aadhar', 'adhaar', 'adhar', 'aadhaar card', 'uid', 'uidai', 'आधार'],
    numberLabel: 'Aadhaar number',
    paperSize: 'card',
    evidence: {
      titles: 'unique identification authority|your aadhaar #|e aadhaar|mera aadhaar',
      needs: ['aadhaar|uidai|unique identification|male|female|\\d{4} \\d{4} \\d{4}'],
      proofs: [
        'aadhaar is (?:a )?proof',
        'uidai|^government of india$',
        '(?:मेरा|माझे) आधार|मेरी पहचान|माझी ओळख|आदमी का अधिकार|माणसाचा अधिकार',
        '^\\d{4} \\d{4} \\d{4}$|^x{4} x{4} \\d{4}$',
      ],
      topic: 'aadhaar',
      signs: `
        aadhaar, आधार, government of india, भारत सरकार, dob, year of birth, yob, male, female,
        vid, enrolment, 1947, offline xml, authentication, qr code, download date, vtc,
        sub district`,
    },
    issuer: [
      { printed: 'unique identification|uidai|government of india|aadhaar', means: 'UIDAI' },
    ],
    holder: [NAME, OWN_LINE, ...ADDRESSED],
    numberLabels: ['aadhaar(?: #)?'],
    numberFormats: [{ mask: '9999 9999 9999', check: 'verhoeff' }],
  },
  {
    id: 'pan',
    label: 'PAN Card',
    aliases: ['pan', 'pan card', 'pancard', 'permanent account number', 'पैन'],
    numberLabel: 'PAN',
    paperSize: 'card',
    evidence: {
      titles: 'permanent account number(?: card)?|e pan(?: card)?',
      proofs: ['income tax department|आयकर विभाग|income tax pan services'],
      topic: 'permanent account',
      signs: `
        govt of india, भारत सरकार, father name, date of birth, signature, ^[a-z]{5}\\d{4}[a-z]$,
        income tax, pan, nsdl, utiitsl, protean, स्थायी लेखा`,
      against: ['assessment year', 'total|amount'],
    },
    issuer: [{ printed: 'income tax|govt of india', means: 'Income Tax Department' }],
    holder: [NAME, OWN_LINE],
    numberLabels: ['permanent account number(?: card)?|pan'],
    numberFormats: [{ mask: 'AAAAA9999A' }],
  },
  {
    id: 'passport',
    label: 'Passport',
    aliases: ['passport', 'पासपोर्ट'],
    numberLabel: 'Passport number',
    paperSize: 'passport',
    renewable: true,
    evidence: {
      titles: `
        passport(?: card)?|passeport|pasaporte|reisepass|paspoort|passaporto|passaporte|paszport|
        pasaport|cestovni pas|utlevel|putovnica`,
      signs: `
        ${PERSONAL_DETAILS}, passport, passeport, type, code, issuing state, authority,
        place of issue, republic of india, old passport, legal guardian, name of spouse, file #,
        bearer, emigration, foreign affairs`,
      needs: ['passport|passeport|pasaporte|republic of india|^p[<a-z][a-z<]{3}[a-z]*<'],
      proofs: [NAMES_A_STATE],
      against: ['visa (?:#|type)|entries', 'permit'],
      machineCodes: 'P',
    },
    issuer: NATION,
    holder: HOLDER,
    expiry: {},
    numberLabels: [
      '(?:passport|passeport|pass|pasaporte) (?:card )?#|# (?:du|de) (?:passeport|pasaporte)',
      DOCUMENT_NUMBER,
    ],
    numberFormats: [{ mask: 'A9999999', where: 'republic of india' }],
  },
  {
    id: 'voter_id',
    label: 'Voter ID',
    aliases: ['voter id', 'voter card', 'voter', 'epic', 'election card'],
    numberLabel: 'EPIC number',
    paperSize: 'card',
    evidence: {
      titles: `
        ^election commission of india$|electors? photo identity card|
        voter (?:id|identity|identification|registration) card|e epic`,
      proofs: [
        '(?:election|electoral) commission|निर्वाचन आयोग|निवडणूक आयोग',
        'electoral registration officer',
      ],
      topic: 'electors?|voters?',
      signs: `
        elector, voter, epic, constituency, assembly, part #, polling, electoral roll,
        identity card, age as on, sex, gender, मतदाता, मतदार`,
    },
    issuer: [{ printed: 'election commission', means: 'Election Commission' }, LETTERHEAD],
    holder: [...nameOf('elector|voter'), NAME, OWN_LINE],
    numberLabels: ['epic(?: #)?|(?:voter id|card) #'],
    numberFormats: [
      { mask: 'AAA9999999', where: 'india|elector|epic' },
      { mask: 'AA/99/999/999999', where: 'india' },
      { mask: 'AA/99/999/9999999', where: 'india' },
    ],
  },
  {
    id: 'national_id',
    label: 'ID Card',
    aliases: ['national id', 'id card', 'identity card', 'emirates id', 'oci'],
    numberLabel: 'ID number',
    paperSize: 'card',
    renewable: true,
    evidence: {
      titles: `
        (?:national |resident )?(?:identity|identification|id) card|national (?:id|identity)|
        citizen(?:ship)? card|personalausweis|identitatskarte|carte (?:nationale )?d identite|
        identiteitskaart|carta d[i ] identita|documento nacional de identidad|
        cedula de (?:identidad|ciudadania)|cartao de cidadao|dowod osobisty|obcansky prukaz|
        carte de identitate|osobna iskaznica|kad pengenalan|overseas citizen of india|
        social security(?: card)?$|karta ta l identita|identitetskort|henkilokortti|
        official travel document`,
      topic: 'identity|identification',
      signs: `
        ${PERSONAL_DETAILS}, identity, identification, id #, personal #, document #, citizen,
        citizenship, national, federal, interior, nin, nid, nric, cnic, dni, race, height,
        country of stay`,
      proofs: [NAMES_A_STATE],
      against: [
        `
          employee|emp|designation|desig|rank|staff|limited|ltd|student|member|membership|
          customer|elector|election`,
        'policy #|benefits?',
      ],
      machineCodes: 'IAC',
    },
    localNames: [{ printed: '^social security$', means: 'Social Security Card' }],
    issuer: [
      { place: 'machineZone' },
      { listed: 'americanStates' },
      { printed: '^social security$', means: 'United States' },
      ...NATION,
    ],
    holder: [...HOLDER, NUMBERED_NAME, { place: 'twoLines' }, OWN_LINE],
    expiry: {},
    numberLabels: [
      '(?:id|identity(?: card)?|nric) #|dni|idn',
      DOCUMENT_NUMBER,
      '(?:national|personal|identification|citizen) #|nin|id|#',
    ],
    numberFormats: [{ mask: '999-9999-9999999-9', check: 'luhn', where: 'emirates' }],
  },
  {
    id: 'residence_permit',
    label: 'Residence Permit',
    aliases: ['residence permit', 'brp', 'green card', 'pr card', 'work permit', 'iqama'],
    numberLabel: 'Permit number',
    paperSize: 'card',
    renewable: true,
    evidence: {
      titles: `
        (?:residence|residency|resident|work|study|stay) (?:permit|card|document)|^residence$|
        permanent resident(?: card)?|employment (?:authorization|pass)|
        aufenthalts(?:titel|karte|erlaubnis)|(?:titre|carte) de sejour|
        verblijfs(?:titel|document|vergunning)|permesso di soggiorno|
        (?:permiso|titulo|tarjeta) de residencia|karta pobytu|uppehallstillstand|oleskelulupa|
        opholds(?:kort|tilladelse)|oppholdskort|povoleni k pobytu|elamisluba`,
      proofs: [
        NAMES_A_STATE,
        'type of permit|permit type|leave to (?:remain|enter)|resident since|iqama',
        '^(?:[iac][rt]|c[12])[a-z<]{3}[a-z\\d]{8,}<',
        'residence permit',
      ],
      topic: 'residence|residency',
      signs: `
        ${PERSONAL_DETAILS}, residence, resident, residency, permit, remarks, uscis, home office,
        immigration, migration, sponsor, category, profession, worker, employment, foreigner,
        public funds, u i d, iqama, fin`,
      machineCodes: 'IAC',
    },
    issuer: IMMIGRATION,
    holder: HOLDER,
    dated: ['issue', 'start'],
    expiry: { not: 'passport' },
    numberLabels: [
      'permit #',
      DOCUMENT_NUMBER,
      'uscis(?: #)?|(?:ins a|alien|a) #|(?:file|id|registration) #|^file|fin|residence permit',
    ],
  },
  {
    id: 'visa',
    label: 'Visa',
    aliases: ['visa', 'evisa', 'e-visa', 'eta'],
    numberLabel: 'Visa number',
    paperSize: 'passport',
    renewable: true,
    evidence: {
      titles: `
        (?:e |tourist |visitor |visit |business |student |schengen )?visa(?: grant notice)?|visum|
        visado|entry (?:permit|clearance)|electronic travel authori[sz]ation|
        border crossing card`,
      proofs: [
        NAMES_A_STATE,
        '(?:visa|eta) (?:grant )?(?:#|type|class|category|conditions)|type of visa',
        '(?:#|multiple|single) (?:of )?(?:entries|entry)|^entries',
        '(?:duration|length|period) of stay',
      ],
      // A receipt may say no more than that it was paid by Visa.
      needs: ['passport|nationality|entry|entries|valid|expiry|stay|immigration|schengen|<<'],
      topic: 'visa',
      signs: `
        visa, passport, nationality, issuing post, embassy, consulate, consular, immigration,
        annotation, remarks, entry, entries, stay, tourist, visitor, visit, arrival, arrive, port,
        schengen, valid for, subclass, granted, control #, sponsor`,
      against: ['credit limit|minimum (?:payment|amount)|debit|valid thru', 'premium|sum insured'],
      machineCodes: 'V',
    },
    issuer: IMMIGRATION,
    holder: [...HOLDER, ...nameOf('visa holder|traveller|visitor'), ...ADDRESSED],
    dated: [{ label: 'date of grant|grant date' }, 'issue', 'start'],
    expiry: {
      labels: `
        must not arrive after|must (?:be used|leave [a-z]+) by|(?:enter|entry) (?:before|by)|
        last date (?:to|of) (?:arrive|entry)|^until`,
      not: 'passport',
    },
    numberLabels: [
      '(?:e )?visa (?:grant )?#|(?:eta|entry permit|permit|grant) #',
      DOCUMENT_NUMBER,
      'visa',
      'control #',
    ],
    // An American visa prints its number in red, with no label.
    numberFormats: ['A9999999', '99999999'].map((mask) => ({ mask, where: 'issuing post' })),
  },
]);
