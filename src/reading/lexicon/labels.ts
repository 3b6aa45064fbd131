import type { Wording } from '../kinds/kind';

/** People on a paper who are not its holder. */
export const OTHER_PEOPLE: Wording = `
  (?:father|mother|parent|guardian|spouse|husband|wife|nominee|appointee|beneficiary|agent|broker|
  intermediary|advis[eo]r|doctor|physician|consultant|officer|signatory|dealer|producer|sponsor|
  informant|representative|pcp|provider|attendant|dependant|dependent)s?|nomination|beneficiaries|
  witness(?:es)?|posp|sales channel|emergency|next of kin|co (?:applicant|borrower)|^co-|master policy|joint|
  second|additional|[sdwc]/o|s/[dw]/[dw]`;

/** What else a paper gives the name of. */
export const NAMED_THINGS: Wording = `
  bank|branch|plan|product|scheme|company|insurer|employer|school|college|institution|hospital|
  centre|center|course|test|vaccine|model|makers?|make|vehicle|trade|shop|village|street|office|
  post|authority|partner|seller|vendor|landlord|contact|manager|cashier|server|sales|inspector|
  operator|tpa|financier|user|file|fund|rider|drug|item|exam[a-z]*|address|city|place|district|
  state|location|rto|destination|description|particulars|brand|norms|fuel|class|category`;

/** An earlier paper, or another that this one quotes. */
export const EARLIER: Wording = `
  previous|prev|prior|preceding|expiring (?:policy|insurer|insurance|cover|year)|old|earlier|
  existing|former|formerly|last (?:year|policy|pucc?|certificate|licence|license|test)|ported|
  porting|replaces|renewal of|renewed from|in lieu of`;

/** Organisations on a paper that did not issue it. */
export const OTHER_BODIES: Wording = `
  ${EARLIER}|brokers?|broking|agent|agency name|intermediary|producer|affiliated|affiliation|
  accredited|recogni[sz]ed|regulated|regulatory|ombudsman|hypothecat[a-z]+|financier|financed|
  mortgagee|lien holder|drawn on|(?:paid|payment|sourced) (?:by|through|via)|payer|tpa|referred|
  qualifications?|insured with|nationality|birth|employer|corporate(?! office| identity)|sponsor|
  (?:bill|billed|ship|sold|deliver|invoice) to|(?:customer|client) name`;

export const ADDRESS: Wording = `
  address|road|rd|street|lane|ln|avenue|ave|drive|marg|nagar|colony|sector|plot|flat|floor|apt|
  apartments?|suite|house #|h no|p o box|box \\d+|village|dist|near|opp|layout|enclave|vihar|
  salai|(?<=[a-z][ ,-]{1,3})\\d{3}[ ]?\\d{2,3}(?:-\\d{4})?(?![\\d/-])|
  [a-z]{1,2}\\d[a-z\\d]?[ ]\\d[a-z]{2}$|(?:nsw|vic|qld|tas|act|wa|sa)[ ]\\d{4}$|
  ^#?[a-z]?-?\\d{1,5}[a-z]?(?:[/-]\\d+)*,?[ ]+[a-z]{3,}[ ,]+[a-z]{2,}`;

export const ADVERTISES: Wording = `
  (?:from|just|starting at) (?:rs|₹|£|\\$)|offer (?:valid|ends|expires)|
  limited (?:time|period) offer|(?:apply|buy|call|renew|book|enrol) (?:now|today)|save up to|
  \\d+% off|hurry|get a (?:free )?quote`;

export const LEGAL_FORM: Wording = `
  (?:company|co|private|pvt|pty|pte|public|\\(p\\)) (?:limited|ltd)|limited|ltd|company|co(?=\\.)|
  llp|l l c|inc|corp|incorporated|plc|gmbh|p j s c|p s c|n\\.a|s\\.a|b\\.v|fze|fzco|berhad|
  sarl|srl`;

export const SURNAME: Wording = `
  surnames?|primary identifier|(?:last|family) names?|nom|apellidos?|apelidos?|cognome|nachname|
  familienname|naam|nazwisko|efternamn|etternavn|efternavn|sukunimi|prijmeni`;

export const GIVEN_NAMES: Wording = `
  (?:given|first|fore|other|christian) (?:(?:and|&) middle )?names?|secondary identifier|
  prenoms?|nombres?|nomes?|
  vornamen?|voornamen|imiona|fornamn|fornavne?|etunimet|jmeno`;

/** Titles of papers that share a known kind's words and are not one. */
export const LOOKALIKE_TITLES: Wording = `
  (?:application|proposal|claim|request|enrolment|admission|nomination|consent) form|
  application for|quotation|quotes?$|estimate$|brochure|prospectus|check list|documents required|
  renewal (?:notice|reminder|invitation)|appointment (?:confirmation|receipt|slip)|
  how to(?! read| pay| reach| contact)|admit card|hall ticket$|boarding pass|e ticket|
  reservation slip|itinerary|certificate of death|
  (?:death|bonafide|domicile|income|caste|share) certificate|power of attorney|last will|
  ^(?:notice|circular|menu|affidavit|curriculum vitae|resume|purchase order)$|minutes of|
  (?:rent|donation) receipt|(?:library|gift|loyalty) card|(?:price|rate) (?:list|card)`;
