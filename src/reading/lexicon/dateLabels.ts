import type { Wording } from '../kinds/kind';
import { US_STATES } from './names';

const UNTIL = 'to|till|til|until|up to|thru|through';

/** Says by itself that something ends on the date. A licence's "END NONE" is its endorsements. */
export const ENDS: Wording = `
  expiry|expires?|expired|expiring|expiration|exp|vali[a-z]{1,4} (?:${UNTIL})|valid date|validity|(?:valid|
  in force|in effect|effective|good|covered|cover|coverage|insured|protected|active|renewed|
  warranted|guaranteed|runs)(?: [a-z]+){0,7}? (?:till|until|up to|thru|through)|
  (?:cover|coverage|effective|insured|period|policy|insurance) to|
  (?:not valid|invalid|void) after|(?<!9a[ ])ends?(?! none)|ending|
  last day (?:of )?(?:cover|insurance|validity)|
  ceases?|ceasing|cessation|terminates?|termination|lapses on|d[ .]+o[ .]+e|gultig bis|ablaufdatum|
  valable jusqu|validite|geldig tot|scadenza|caducidad|vencimiento|valid[oa] (?:hasta|ate)|
  validez|validade|expiracion|waznosci|platnost do|giltigt? (?:till|t o m)|gyldig til`;

/** Says that a period is one of validity, where "period ending" may be a statement's. */
export const VALIDITY: Wording = `
  exp|expir[a-z]+|vali[a-z]+|valable|good (?:${UNTIL})|in force|cover|coverage|membership|gultig|
  geldig|scadenza|caducidad|d o e`;

/** An end only where a start goes with it. */
export const CLOSES: Wording = `${UNTIL}|au|bis|hasta`;

export const STARTS: Wording = `
  from|first day (?:of )?(?:cover|insurance|validity)|starts?|starting|begins?|beginning|
  commence[a-z]*|commencing|inception|takes effect|effective|eff|w e f|d o c|gultig ab|
  resident since`;

export const ISSUED: Wording = `
  issued?|issuance|issuing|iss|d o i|granted|awarded|conferred|given|(?<!digitally )signed|
  delivrance|delivre|ausstellungsdatum|ausgestellt|afgifte|rilascio|emissione|expedicion|emision|
  emissao|wydania`;

export const DATED: Wording = `
  ^[^a-z]*(?:dated?|dt|datum|fecha)(?: (?:and|&|/)? time)?[^a-z]*$|dated$|
  (?:[\\d/&]|\\b[mf]|male|yrs|years) (?:date|dt)$|(?:place|#) and date|
  date (?:[a-z]+ )?(?:certificate|letter)$|(?:certificate|letter|document) date`;

export const PRINTED: Wording = 'printed|print|generated|downloaded|download|digitally signed';

export const PERIOD: Wording = `
  period|term|tenure|tenancy|duration|valid|validity|cover|coverage|covered|effective|in force|
  insurance|policy|risk|(?:travel|trip) dates|own damage|od|third party|tp|liability|warranty|
  lease|plan year`;

/** Dates that are neither a paper's issue nor its end, however the rest of the label reads. */
export const OTHER_DATES: Wording = `
  birth|born|bom|d o b|yob|age(?! \\d)|naiss(?:ance)?|geburtsdatum|geburtstag|nacimiento|due|
  payable|pay by|maturity|matures|vesting|next|follow up|review|founded|established|estd|mfg|
  manufactur[a-z]+|(?<!resident )since`;

/** Things that end while the paper itself goes on, or never was in force. */
export const OTHER_ENDS: Wording = `
  lock in|free look|cooling off|grace (?:period|days|ends?|expir[a-z]+|${UNTIL})|of grace|
  waiting|revival|moratorium|conversion|payout|life certificate|
  (?:premium|payment) (?:paying|payment|term|end|ceas[a-z]+|cessation)|
  paid (?:to|up to|till|until|through)(?! ?/ valid)|last premium|riders?|road side|rsa|break down|
  add on|accredit[a-z]+|nabl|nabh|iso|(?:credit|debit|payment) card|card ending|mandate|
  (?:agent|broker|agency|intermediary|irdai?|posp) (?:licence|license|registration|regn)|
  stamp (?:duty|paper)|quote|quotation|idv|year \\d(?!\\d)|first (?:policy|inception|enrol[a-z]+)|
  original inception`;

export const OFFERS: Wording = `
  offers?|vouchers?|coupons?|discounts?|promo[a-z]*|cash back|complimentary|\\d+%? off|
  scheme valid|refer a|friend|earn|rewards?|gift|use code|save up to|
  (?:get|enjoy|your|a|^) free(?! look| zone)|campaign|redeem`;

/** How a sentence speaks of the paper that it is on. */
export const ITSELF: Wording = `
  policy|cover|covered|coverage|insurance|insure[ds]|protection|indemnify|certificate|
  certification|licence|license|licensed|registration|permit|permission|visa|passport|agreement|
  lease|tenancy|term|period|months|warranty|warranted|guarantee|membership|card|plan|credential|
  contract|^valid|(?:valid|effective) from|in force|(?:is|be|remains?) valid`;

/** All that the label of any paper's own period may say about whose period it is. */
export const OWN_SUBJECTS: Wording = `
  policy|cover|coverage|certificate|certification|licence|license|registration|regn|reg|permit|
  term|plan|membership|member|card|contract|credential|document|schedule|note|id|insured|
  assurance|protection|risk|own|damage|od|third|party|tp|liability|act|pa|cpa|package|
  comprehensive|section|non|transport|nt|tr|trip|travel|journey|rental|rent|test|authori[sz]ation|
  enlistment|standard|extended|product|base|basic|main|benefit|current|new|renewed|renewal|
  original|final|fixed|total|date|dt|time|hrs|period|effective|operative|validity|valid|start|
  issue|inception|end|expiry|exp|pass|good|entry|covered|force|active|runs|effect|live|annual|
  year|dates|long|indemnity|scheme|enroll?ment|licen[cs]ing|authori[sz]ed`;

/** Signs of a country that writes the day first. The last is an Indian postcode. */
export const DAY_FIRST_SIGNS: Wording = `
  india|indian|₹|rs|inr|rupees|gstin|irdai?|£|€|aed|dd ?[/-] ?mm|licence|uk|united kingdom|
  australia|abn|new zealand|singapore|emirates|(?<=[a-z][ ,-]{1,3})[1-8]\\d{5}$`;

/** Signs of the United States. */
export const MONTH_FIRST_SIGNS: Wording = [
  'mm ?[/-] ?dd|united states|usa|american(?! express)|uscis|fdic|naic|dmv|cdc|drivers? license',
  ...US_STATES.map(({ wording }) => wording),
].join('|');
