import {
  ADDRESSED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  GOVERNMENT,
  LETTERHEAD,
  NAME,
  nameOf,
  SMALL_PRINT,
} from './common';
import { family } from './kind';

const PATIENT = [
  ...nameOf('patient|pt'),
  NAME,
  { label: 'for|prescribed (?:for|to)' },
  { before: '\\(?\\d\\d? (?:years|yrs|y(?= ?[/,])|/ [mf])|dob|mrn|uhid' },
  ...ADDRESSED,
];
const HOSPITAL = {
  named: `
    hospitals?|clinics?|polyclinic|nursing home|
    (?:medical|health|care) (?:centre|center|college|group|practice|organi[sz]ation|system)|
    dental|health care|institute|infirmary|dispensary`,
};

export const MEDICAL_KINDS = family('medical', [
  {
    id: 'prescription',
    label: 'Prescription',
    aliases: ['prescription', 'rx', 'medicines', 'doctor'],
    evidence: {
      titles: '(?:e |medical )?prescription|^rx',
      proofs: [
        '(?:tab|cap|syp|syr|inj)\\.? [a-z]{4,}|tablets?|capsules?',
        `
          [01]-[01]-[01]|(?:once|twice|thrice|times) (?:a day|daily)|
          (?:after|before) (?:food|meals?)|tds|bd|bid|tid|qid|x \\d+ days`,
      ],
      topic: 'clinic|medicines?',
      signs: `
        m b b s, bds, bams, m d, dr, (?<=\\d[ ]?)mg, follow up, review, refill, clinic, patient,
        pt, advice, diagnosis, complaint, sig, dispense, dose, dosage, medicine, medication,
        syrup, ointment, drops, pharmacy, prescriber, prescribed, consultation, bp, age`,
      against: ['discharged?', 'invoice|mrp'],
    },
    issuer: [HOSPITAL, LETTERHEAD, { named: 'pharmacy|chemists?' }],
    holder: PATIENT,
    dated: ['issue', { label: 'visit|consultation|prescribed|prescription' }],
  },
  {
    id: 'lab_report',
    label: 'Lab Report',
    aliases: ['lab report', 'blood test', 'test report', 'pathology', 'lab'],
    evidence: {
      titles: `
        (?:lab|laboratory|pathology|test|diagnostic|investigation|radiology|imaging|e[ck]g|
        echocardiogra[a-z]+|mri|x ray|ultrasound|patient) (?:test )?(?:report|results?)|
        complete blood count|ha?ematology|biochemistry`,
      proofs: [
        '(?:reference|ref|normal) (?:range|interval|values?)',
        'pathologist|radiologist|end of report',
      ],
      topic: 'labs?|laboratory|laboratories|pathology|diagnostics?',
      signs: `
        sample, specimen (?:type|id|information), collected, collection, reported,
        (?:referred|ref) by, ordering physician, ha?emoglobin, cholesterol, glucose, creatinine,
        tsh, platelet, bilirubin, vitamin, m?g/dl, mmol/l, ng/ml, serum, plasma, urine, test,
        result, unit, lab, laboratory, diagnostic, radiology, ultrasound, x ray, mri, ct scan,
        ecg, finding, investigation, interpretation, impression, patient, examination, albumin,
        cells, count, culture, blood, profile, negative`,
      against: ['discharge summary', 'vehicle'],
    },
    issuer: [
      {
        named:
          'labs?|laboratory|laboratories|diagnostics?|path labs?|labcorp|pathology|imaging|scans',
      },
      HOSPITAL,
      SMALL_PRINT,
      LETTERHEAD,
    ],
    holder: PATIENT,
    detail: [
      {
        phrase: `
          complete blood count|
          (?:lipid|thyroid|liver|kidney|renal) (?:profile|panel|function test)|hba1c`,
      },
    ],
    dated: [
      { label: 'reported|(?:report|reporting) date|date of report|released' },
      { label: 'collected|collection|received|registered' },
      'issue',
      'latest',
    ],
  },
  {
    id: 'discharge_summary',
    label: 'Discharge Summary',
    aliases: ['discharge summary', 'discharge', 'hospital'],
    evidence: {
      titles: `
        discharge (?:summary|card|note|report|letter|certificate|instructions|ticket|slip)|
        after visit summary`,
      proofs: [
        'date of discharge|discharge date|discharged|d o d',
        'hospital course|course in (?:the )?hospital|(?:on|at) discharge',
      ],
      topic: 'discharge',
      signs: `
        admission, admitted, d o a, diagnosis, uhid, ipd?, mrn, consultant, attending, ward, bed,
        hospital, patient, history, procedure, surgery, treatment, stable, medication, follow up,
        discharge, complaint`,
    },
    issuer: [HOSPITAL, LETTERHEAD],
    holder: PATIENT,
    dated: [{ label: 'discharged?|d o d' }, 'issue', 'latest'],
  },
  {
    id: 'vaccination_certificate',
    label: 'Vaccination Certificate',
    aliases: ['vaccination certificate', 'vaccination', 'vaccine', 'immunisation', 'cowin'],
    numberLabel: 'Certificate number',
    evidence: {
      titles: `
        (?:vaccination|immuni[sz]ation|vaccine|covid) (?:certificate|record|card|history)|
        (?:certificate|record) (?:of|for) (?:covid 19 )?(?:vaccination|immuni[sz]ation)`,
      proofs: ['vaccinated|vaccine'],
      topic: 'vaccinations?|immuni[sz]ations?',
      signs: `
        dose, batch, lot, beneficiary, covid, covishield, covaxin, pfizer, moderna, bcg, polio,
        opv, mmr, dpt, dtap, hepatitis, yellow fever, booster, vaccination, immuni[sz]ation`,
    },
    issuer: [
      { printed: 'ministry of health', means: 'Ministry of Health' },
      { listed: 'agencies' },
      HOSPITAL,
      ...GOVERNMENT,
      LETTERHEAD,
    ],
    holder: [...nameOf('beneficiary|child|recipient|traveller'), CERTIFIED, ...PATIENT],
    detail: [
      { printed: 'covid', means: 'COVID-19' },
      { printed: 'yellow fever', means: 'Yellow Fever' },
      { label: 'vaccine(?: name|(?=:))|name of (?:the )?vaccine' },
    ],
    dated: [{ label: 'issued?' }, 'latest'],
    expiry: { not: 'batch|lot|vial|expiry|exp|due|next|booster' },
    numberLabels: [CERTIFICATE_NUMBER],
  },
]);
