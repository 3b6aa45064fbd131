import {
  AWARDED,
  CERTIFICATE_NUMBER,
  CERTIFIED,
  CHILD_OF,
  COMPANY,
  LETTERHEAD,
  NAME,
  nameOf,
  OWN_LINE,
  PAID_ON,
  RECEIPT_NUMBER,
  RECEIVED_FROM,
  REGISTRATION_NUMBER,
  SCHOOL,
  UNIVERSITY,
} from './common';
import { family, type Source } from './kind';

const STUDENT = [
  ...nameOf('student|candidate|pupil|scholar|learner|participant|child|ward'),
  NAME,
  CERTIFIED,
];
const ROLL_NUMBER = '(?:roll|seat|register|hall ticket|enrolment|enrollment) #|usn|prn';
const DEGREE =
  '(?:bachelor|master|doctor|associate)s? (?:of|in)|(?:post graduate |advanced )?diploma in';
const SHORT_DEGREE = `
  [bm] (?:tech|sc|com|arch|pharm|phil)|[bm]\\.(?:ed|e|a)|mbbs|bds|mba|bba|mca|bca|ll [bm]|ph d|
  pgdm`;
const BOARD: readonly Source[] = [
  { printed: '^central board of secondary education', means: 'CBSE' },
  { printed: '^council for the indian school', means: 'CISCE' },
  { named: 'board|council|parishad|assessment|examinations|baccalaureate' },
];

export const EDUCATION_KINDS = family('education', [
  {
    id: 'degree',
    label: 'Degree',
    aliases: ['degree', 'degree certificate', 'diploma', 'graduation', 'convocation'],
    numberLabel: 'Certificate number',
    evidence: {
      titles: `(?:degree|provisional|diploma) certificate|(?:${DEGREE})[a-z &]+$|^diploma$`,
      proofs: [
        'the (?:degree|diploma) of|(?:admitted to|awarded|qualified for) the degree',
        'conferred|confers?|convocation',
      ],
      topic: 'degree|diploma|baccalaureate',
      signs: `
        university, institute, college, chancellor, provost, dean, registrar, senate, trustees,
        regents, academic, syndicate, faculty, degree, bachelor, master of, doctor of, diploma,
        (?:first|second) (?:class|division), honou?rs, distinction, cum laude, privileges,
        testimony, seal, examined, admitted, requirements, graduate`,
      isProse: true,
    },
    issuer: [UNIVERSITY, SCHOOL, ...BOARD, LETTERHEAD],
    holder: [
      ...STUDENT,
      AWARDED,
      { after: 'whereas|admits?|admitted|upon|^(?:to|on)$' },
      { before: '(?:has|having) (?:this day|been|completed|passed|fulfilled)|was awarded' },
      CHILD_OF,
      OWN_LINE,
    ],
    detail: [
      { phrase: DEGREE },
      { after: `(?=(?:${SHORT_DEGREE})(?![a-z]))` },
      { after: 'degree of' },
      { label: 'degree|programme|program|course' },
    ],
    dated: ['issue', 'latest'],
    numberLabels: [CERTIFICATE_NUMBER, REGISTRATION_NUMBER, ROLL_NUMBER],
  },
  {
    id: 'marksheet',
    label: 'Marksheet',
    aliases: [
      'marksheet',
      'mark sheet',
      'marks',
      'grade card',
      'transcript',
      'report card',
      'result',
    ],
    numberLabel: 'Roll number',
    evidence: {
      titles: `
        marks? (?:sheet|statement|card|list|memo|certificate)|
        (?:statement|memorandum) of (?:marks|grades|results)|grade (?:card|sheet|report)|
        transcript|(?:report|score) card|progress report|academic record`,
      proofs: [
        'marks obtained|max(?:imum)? marks|total marks',
        'sgpa|grade points?|positional grade|gpa',
      ],
      topic: 'marks|grades|examination|results?',
      signs: `
        subject, course code, semester, examination, (?:roll|seat|register) #, usn, result,
        theory, practical, credit, grade, mark, cgpa, percentage, internal, external, pass,
        mathematics, english, physics, chemistry, science, hindi, board, candidate, controller,
        attendance, promoted`,
    },
    issuer: [UNIVERSITY, ...BOARD, SCHOOL, LETTERHEAD],
    holder: [...STUDENT, { after: '(?:obtained|secured) by' }, CHILD_OF, OWN_LINE],
    detail: [
      {
        printed:
          'class (?:xii|12)|senior school certificate|higher secondary (?:certificate|examination)',
        means: 'Class 12',
      },
      {
        printed: 'class (?:x|10)|secondary school (?:certificate|examination|leaving)|sslc',
        means: 'Class 10',
      },
      { phrase: 'semester (?:[ivx]{1,4}|\\d)|(?:[ivx]{1,4}|\\d(?:st|nd|rd|th)) semester' },
    ],
    dated: ['issue', { label: 'result|declared|declaration|published|publication' }, 'latest'],
    numberLabels: [ROLL_NUMBER, REGISTRATION_NUMBER],
  },
  {
    id: 'transfer_certificate',
    label: 'Transfer Certificate',
    aliases: ['transfer certificate', 'tc', 'leaving certificate', 'lc'],
    numberLabel: 'Certificate number',
    evidence: {
      titles: '(?:transfer|leaving|migration) certificate',
      proofs: [
        '(?:reasons? for|date of) leaving|left the (?:school|college)',
        'last studied|last school attended',
      ],
      topic: 't c|leaving',
      signs: `
        conduct, character, admission, admitted, promotion, pupil, student, scholar, principal,
        head master, head mistress, dues, school, class, leaving, studying, caste, working days,
        concession`,
    },
    issuer: [SCHOOL, UNIVERSITY, LETTERHEAD],
    holder: [...STUDENT, CHILD_OF],
    dated: ['issue', 'latest'],
    numberLabels: ['(?:t c|l c) #', CERTIFICATE_NUMBER, '(?:sl|serial) #'],
  },
  {
    id: 'school_fee_receipt',
    label: 'Fee Receipt',
    aliases: ['fee receipt', 'school fees', 'fees', 'tuition'],
    numberLabel: 'Receipt number',
    evidence: {
      titles: `
        (?:fees?|tuition) (?:payment )?(?:receipt|challan|voucher|acknowledgement|confirmation|
        invoice|bill)`,
      proofs: ['tuition|term fees?'],
      needs: ['fees?|tuition'],
      topic: '(?<!late |licence |license )fees?',
      signs: `
        receipt, fee, student, pupil, class, std, section, (?:admission|adm|roll) #, school,
        college, vidyalaya, academy, university, library, hostel, transport, semester,
        academic year, session, quarter, instalment, late fine, refundable, parent, institute,
        programme, campus, mess, tuition`,
    },
    issuer: [SCHOOL, UNIVERSITY, LETTERHEAD],
    holder: [
      ...STUDENT,
      { after: 'on (?:behalf|account) of|fees? (?:of|for)|ward|(?=master|kumari)' },
      RECEIVED_FROM,
      OWN_LINE,
    ],
    dated: [PAID_ON, 'issue'],
    numberLabels: [RECEIPT_NUMBER],
  },
  {
    id: 'course_certificate',
    label: 'Course Certificate',
    aliases: ['course certificate', 'course', 'training', 'certification'],
    numberLabel: 'Certificate number',
    evidence: {
      titles: `
        certificate of (?:course )?(?:completion|achievement|participation|training|attendance|
        proficiency|accomplishment)|(?:course|training|completion|professional) certificate|
        online certification`,
      proofs: [
        `
          (?:successfully|has|for|satisfactorily) (?:completed|completing|attended|participated)|
          successful completion`,
        'credential|validation number',
        'bestowed|grant date|continuing education',
      ],
      topic: 'course|training',
      signs: `
        course, training, workshop, bootcamp, programme, instructor, trainer, coordinator,
        certificate, certification, certified, online, hour, week, awarded to, presented to,
        competent, assessed, achievement, learning, academy, skill, participant, credential,
        score, recognition`,
      isProse: true,
      against: ['the degree of'],
    },
    issuer: [
      { after: '(?:authori[sz]ed|offered|conducted|organi[sz]ed|issued) by' },
      LETTERHEAD,
      UNIVERSITY,
      SCHOOL,
      COMPANY,
    ],
    holder: [
      ...STUDENT,
      AWARDED,
      { before: '(?:has|for) (?:successfully|completed|completing|attended|participated)' },
      OWN_LINE,
    ],
    detail: [
      { label: '(?:course|programme|program)(?: name| title)?' },
      {
        after: `
          achieved (?:their|the)|earned the|the (?:designation|title|(?:[a-z]+ )?credential)(?: of)?|
          recogni[sz]ed as(?: an?)?`,
      },
      {
        after: `
          (?:course|programme|program|training|workshop) (?:on|in|titled|entitled)|(?:the|hour|
          week|day|online|following) (?:course|programme|program|workshop)(?! (?:on|in|titled|
          entitled))`,
      },
      {
        after: `
          (?:completed|completing|completion of|attended|participated in|certified as|
          competent in|proficiency in|passed|recogni[sz]ed as|requirements (?:of|for))(?: the| an?)?`,
      },
    ],
    dated: ['issue', 'latest'],
    expiry: {
      not: `
        ^period(?! of valid)|^dates|course (?:period|duration|dates|end)|held|conducted|duration|
        training period`,
    },
    numberLabels: [CERTIFICATE_NUMBER, '(?:credential|validation) (?:#|id)'],
  },
]);
