import type { Source, Wording } from './kind';

/** "Patient's Name", "Name and address of the Patient", then plain "Patient". */
export function nameOf(roles: Wording): Source[] {
  const and = '(?: (?:and|&|/) (?:[a-z]+ )?address|, (?:street )?address[a-z ,]*)?';
  return [
    {
      label: `(?:${roles})s? (?:full )?names?${and}|name${and} (?:of|for) (?:the )?(?:${roles})s?`,
    },
    { label: `(?:${roles})s?(?: details| information)?` },
  ];
}

export const NAME: Source = {
  label: '(?:full names?|(?:your )?name)(?: in full| (?:and|&) (?:[a-z]+ )?address)?',
};
export const CERTIFIED: Source = {
  after:
    '(?:certify|certified|certifies|confirms?|known|state|verify|attests?) that|certifies|confirms',
};
export const AWARDED: Source = {
  after: '(?:awarded|presented|granted|issued|given) to|(?:confers?|conferred|bestowed) (?:up)?on',
};
export const RECEIVED_FROM: Source = { after: 'received(?:[^\\r]{0,80}?)\\sfrom' };
export const ADDRESSED: readonly Source[] = [{ place: 'addressee' }, { after: 'dear|hi|hello' }];
export const OWN_LINE: Source = { place: 'ownLine' };
/** "Asha Rao, daughter of …" */
export const CHILD_OF: Source = { before: '(?:son|daughter|wife) of|[sdw]/o' };
/** Licences the world over number their fields, as do the ID cards of the same offices. */
export const NUMBERED_NAME: Source = {
  surname: '^1(?!\\d)(?: ln)?|ln',
  given: '^2(?!\\d)(?: fn)?|fn',
};

export const LETTERHEAD: Source = { place: 'letterhead' };
/** Where the logo is a picture, the small print or the payment slip may still give the name. */
export const SMALL_PRINT: Source = {
  after: `
    (?:copyright ©?|©)(?: \\d{4}(?:-\\d{4})?)?|(?:checks?|cheques?|made) payable to|
    thanks? (?:you )?for (?:choosing|(?:banking|shopping|dining) (?:with|at))`,
};
export const COMPANY: Source = {
  named: 'limited|ltd|llp|l l c|inc|plc|gmbh|pvt|pty|corp|corporation|fze|fzco',
};
export const BANK: readonly Source[] = [
  {
    named: `
      bank|finance|financial|finserv|credit union|building society|capital|mortgages?|patsanstha|
      nidhi|credit society`,
  },
  { listed: 'banks' },
  SMALL_PRINT,
  LETTERHEAD,
];
export const SCHOOL: Source = {
  named:
    'school|vidyalaya|vidyalayam|vidya mandir|academy|college|convent|niketan|gurukul|institute',
};
export const UNIVERSITY: Source = {
  named: `
    university|universitat|universite|universidad|vishwavidyalaya|vishwavidyalay|vidyapeeth|
    vidyapith|vidyapeetham`,
};
export const COUNCIL: Source = {
  named: `
    municipal|municipality|corporation|nagar nigam|mahanagara? palik[ae]|nagar palika|
    nagar parishad|panchayath?|council|cantonment board|county(?! of)|city of|borough`,
};
export const GOVERNMENT: readonly Source[] = [
  { listed: 'agencies' },
  { listed: 'states' },
  { printed: '^(?:government|govt) of india', means: 'Government of India' },
  { listed: 'countries' },
  { label: 'issued by|(?:issuing|licensing|registering) authority|authority|4 ?c' },
  { named: 'government|republic|kingdom|ministry|department|authority|agency|state of' },
];

export const CERTIFICATE_NUMBER = '(?:certificate|cert) (?:sl |serial )?(?:#|id)';
export const REGISTRATION_NUMBER = '(?:registration|regn|regd|reg) #';
export const LICENCE_NUMBER = '(?:licence|license|lic) #';
export const RECEIPT_NUMBER = '(?:receipt|rcpt) #';
export const ACCOUNT_NUMBER = '(?:account|acct|a/c) (?:#|id)';

export const PAID_ON = {
  label: `
    (?:receipt|payment|collection|transaction) date|date of (?:receipt|payment|collection)|
    (?:paid|received) on|date paid`,
};
export const STATEMENT_DATE = {
  label: '(?:statement|closing|close) date|date of statement|as (?:on|of|at)|statement for',
};
