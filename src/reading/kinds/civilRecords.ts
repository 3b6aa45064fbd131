import {
  CERTIFICATE_NUMBER,
  CERTIFIED,
  CHILD_OF,
  COUNCIL,
  GOVERNMENT,
  LETTERHEAD,
  NAME,
  nameOf,
  REGISTRATION_NUMBER,
} from './common';
import { family } from './kind';

export const CIVIL_RECORD_KINDS = family('identity', [
  {
    id: 'ration_card',
    label: 'Ration Card',
    aliases: ['ration card', 'ration', 'pds'],
    numberLabel: 'Card number',
    evidence: {
      titles: 'ration card|(?:smart )?family card|food security card|household (?:supply )?card',
      proofs: [
        'fair price shop|fps',
        'civil supplies|public distribution|food (?:and|&) supplies',
        'राशन कार्ड|शिधापत्रिका',
      ],
      topic: 'ration',
      signs: `
        ration, head of (?:the )?(?:family|household), food security, nfsa, priority, phh, aay,
        apl, bpl, antyodaya, family members, kerosene, lpg, rice, wheat, food grains,
        consumer affairs, pds`,
    },
    issuer: GOVERNMENT,
    holder: [
      ...nameOf('head of (?:the )?(?:family|household)|family head|hof|card (?:holder|owner)'),
      NAME,
    ],
    expiry: {},
    numberLabels: ['(?:ration card|card|rc|fsc|ufc|nfsa)(?: id| ref)? (?:#|id)'],
  },
  {
    id: 'birth_certificate',
    label: 'Birth Certificate',
    aliases: ['birth certificate', 'birth'],
    numberLabel: 'Registration number',
    evidence: {
      titles: `
        birth certificate|(?:certificate|certification|record|extract) of (?:live )?birth|
        entry of birth`,
      proofs: [
        'births? (?:and|&) deaths?|vital (?:records|statistics)',
        'record of birth|register of births',
      ],
      topic: '(?<!of )births?',
      signs: `
        place of birth, birth, born, mother, father, parent, registrar, date of registration,
        informant, child, maiden, time of birth, sex, जन्म`,
      against: ['date of death|deceased'],
    },
    issuer: [COUNCIL, ...GOVERNMENT, LETTERHEAD],
    holder: [
      ...nameOf('child|baby'),
      NAME,
      { after: '(?:child|boy|girl|son|daughter) (?:named|called)|birth of' },
      CERTIFIED,
      CHILD_OF,
      { before: 'was born' },
    ],
    dated: [{ label: 'date (?:and (?:place|time) )?of birth|birth date|dob|born' }, 'issue'],
    numberLabels: [REGISTRATION_NUMBER, CERTIFICATE_NUMBER],
  },
  {
    id: 'marriage_certificate',
    label: 'Marriage Certificate',
    aliases: ['marriage certificate', 'marriage', 'wedding', 'nikahnama'],
    numberLabel: 'Registration number',
    evidence: {
      titles: `
        marriage (?:registration )?certificate|certificate of (?:registration of )?marriage|
        entry of marriage|nikah nama`,
      proofs: [
        `
          marriages? (?:registration )?(?:act|officer|registrar)|
          (?:registrar|register|registration) of marriages?`,
        `
          solemni[sz]ed|the marriage (?:of|between) (?!their)|(?:date|place) of marriage|
          (?:joined|united) in (?:marriage|matrimony)`,
      ],
      topic: 'marriages?',
      signs: `
        marriage, married, husband, wife, groom, bridegroom, bride, spouse, witness, witnesses,
        wedding, matrimony, bachelor, spinster, ceremony, officiant, parties, rites, registrar,
        विवाह`,
      isProse: true,
    },
    issuer: [COUNCIL, ...GOVERNMENT, LETTERHEAD],
    holder: [
      ...nameOf('husband|groom|bridegroom|wife|bride'),
      {
        after:
          'marriage (?:of|between)|between|in (?:lawful |holy )?(?:wedlock|marriage|matrimony)',
      },
      NAME,
      CERTIFIED,
      CHILD_OF,
    ],
    dated: ['issue', { label: 'date of registration|registered on' }, 'latest'],
    numberLabels: [REGISTRATION_NUMBER, CERTIFICATE_NUMBER, 'serial #'],
  },
]);
