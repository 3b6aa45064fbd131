import type { BuiltInFolderKind, KindFacts } from '../../types/kind';

/**
 * Printed words, as the source of a regular expression over lower-case text with no accents.
 * It matches whole words. A space stands for any small gap or none, and `#` for "No." or "Number".
 * Line breaks, and the indents after them, are ignored.
 */
export type Wording = string;

/** The lists of names in `lexicon/`. */
export type NameList =
  'agencies' | 'americanStates' | 'banks' | 'countries' | 'insurers' | 'states' | 'utilities';

/** A fixed spelling for these printed words. */
export interface FixedSpelling {
  printed: Wording;
  means: string;
}

/** A place where a value may be printed. A field tries its sources in order. */
export type Source =
  /** Beside or under this label. */
  | { label: Wording }
  /** A person's name in two labelled parts. */
  | { surname: Wording; given: Wording }
  /** Where a sentence goes on after these words. */
  | { after: Wording }
  /** The party to a deed who is "hereinafter called" this. */
  | { party: Wording }
  /** The person named just before these words. */
  | { before: Wording }
  /** These words themselves. */
  | { phrase: Wording }
  /** A proper name that has one of these words in it, the most prominent first. */
  | { named: Wording }
  /** A name from a list, given in the list's spelling. */
  | { listed: NameList }
  | FixedSpelling
  | { place: Place };

/** Where a value is known by its position alone. */
export type Place =
  'letterhead' | 'headings' | 'addressee' | 'ownLine' | 'twoLines' | 'anywhere' | 'machineZone';

/** A date: the start or end of the paper's period, its issue, its latest, or one with this label. */
export type DateSource = 'start' | 'end' | 'issue' | 'latest' | { label: Wording };

export interface NumberFormat {
  /** `A` is a letter, `9` a digit and `X` either. Other characters are put in when it is shown. */
  mask: string;
  check?: 'verhoeff' | 'luhn' | 'gstin';
  /** The format holds only on papers that print these words. With none, no other number will do. */
  where?: Wording;
}

export interface Evidence {
  /** What the paper calls itself. It counts most as a heading, and little in a sentence. */
  titles: Wording;
  /** Wording that hardly any other paper has. */
  proofs?: readonly Wording[];
  /** The word for its subject, which stands in for a title that is worded in a new way. */
  topic?: Wording;
  /** Its everyday vocabulary, as wordings with commas between. Each one found counts a little. */
  signs: string;
  /** It is written in sentences, so these are not its small print. */
  isProse?: boolean;
  /** Wording without which it is not this kind. */
  needs?: readonly Wording[];
  /** Wording that points to another kind. */
  against?: readonly Wording[];
  /** The first letter of its machine-readable lines. */
  machineCodes?: string;
}

export interface ExpiryRule {
  /** Labels that mean the end of validity on this kind alone. */
  labels?: Wording;
  /** Labels of a due date that is its end, where no end is printed. */
  dueLabels?: Wording;
  /** Its parts may end on different days, as own-damage and third-party cover do. */
  hasParts?: boolean;
  /** A sentence that gives an end is not enough, nor is a period that is not called valid. */
  needsLabel?: boolean;
  /** What else its own period is called, beyond the kind's label and aliases. */
  subjects?: Wording;
  /** Other things whose end this kind of paper quotes. */
  not?: Wording;
}

export interface Kind extends KindFacts {
  evidence: Evidence;
  /** What another country calls it, which goes in the name in place of its label. */
  localNames: readonly FixedSpelling[];
  issuer: readonly Source[];
  holder: readonly Source[];
  /** It is a person's paper, even where a business is printed as its holder. */
  isPersonal?: boolean;
  detail: 'vehicle' | 'month' | readonly Source[];
  /** The date that gives the year in its name. */
  dated: readonly DateSource[];
  /** `null` for a kind that never expires, whatever dates it prints. */
  expiry: ExpiryRule | null;
  numberField: 'idNumber' | 'policyNumber';
  /** Labels of its own number, the surest first. */
  numberLabels: readonly Wording[];
  numberFormats: readonly NumberFormat[];
  shortestNumber: number;
  /** It may be about one vehicle, so a plate is looked for. */
  hasPlate: boolean;
}

type Essentials = 'id' | 'label' | 'aliases' | 'evidence' | 'issuer' | 'holder';
export type KindEntry = Pick<Kind, Essentials> & Partial<Omit<Kind, 'folder'>>;

/** Files a family's entries in its folder, and fills in what they leave unsaid. */
export function family(folder: BuiltInFolderKind, entries: readonly KindEntry[]): Kind[] {
  return entries.map((entry) => defineKind(folder, entry));
}

export function defineKind(folder: BuiltInFolderKind, entry: KindEntry): Kind {
  return {
    folder,
    numberLabel: 'Number',
    isPolicy: false,
    renewable: false,
    vehicleSlot: null,
    paperSize: 'sheet',
    localNames: [],
    detail: [],
    dated: ['issue'],
    expiry: null,
    numberField: 'idNumber',
    numberLabels: [],
    numberFormats: [],
    shortestNumber: entry.expiry ? 5 : 3,
    hasPlate: Boolean(entry.vehicleSlot),
    ...entry,
  };
}
