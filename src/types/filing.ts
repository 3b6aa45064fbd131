import type { Choice, Draft, DraftReading, FilingForm } from './draft';
import type { LibraryDocument, Person } from './library';
import type { Proposal } from './proposal';

/** The text fields of the form, each of which the reader may find in print. */
export const PRINTED_FIELDS = [
  'docType',
  'detail',
  'issuer',
  'year',
  'owner',
  'expiry',
  'idNumber',
  'policyNumber',
  'registrationNo',
] as const satisfies (keyof FilingForm & keyof Proposal)[];
export type PrintedField = (typeof PRINTED_FIELDS)[number];

/** What the naming helper found for fields that the rules left blank. */
export type NameHints = Partial<Pick<FilingForm, 'docType' | 'detail' | 'issuer' | 'owner'>>;

export type FormErrors = Partial<Record<keyof FilingForm, string>>;

export interface Duplicate {
  document: LibraryDocument;
  sameBy: 'file' | 'pages' | 'number' | 'details';
}

/** "Riya, or someone new?" */
export interface PersonQuestion {
  candidates: Person[];
  /** The likeness is too weak to file by without an answer. */
  mustAnswer: boolean;
}

/** How a draft would be filed now: what was read, then what the user set, then what follows. */
export interface Filing {
  form: FilingForm;
  proposal: Proposal | null;
  /** The name that it would be saved under. */
  name: string;
  /** Values that were read with doubt, and that the user has not touched. */
  doubtful: PrintedField[];
  /** The printed name or number is certainly that of somebody in the library. */
  isOwnerKnown: boolean;
  personQuestion: PersonQuestion | null;
  duplicate: Duplicate | null;
  /** The policy that a receipt goes with. */
  policy: LibraryDocument | null;
  /** Another year of the same paper, and whether this one is the newer. */
  edition: { document: LibraryDocument; isReplaced: boolean } | null;
  /** What the user could link it to as another year. */
  editionChoices: LibraryDocument[];
  errors: FormErrors;
}

export interface InboxItem {
  draft: Draft;
  reading: DraftReading;
  filing: Filing;
  /** Why it should be opened before it is saved. `null` when it is sure. */
  concern: string | null;
}

/** Somebody whom papers in the inbox name, and who is not settled yet. */
export interface PilePerson {
  /** The fullest of the spellings. */
  name: string;
  /** Set when the names fit a person who is already in the library. */
  personId: string | null;
  spellings: string[];
  draftIds: string[];
}

/** The user's word on a `PilePerson`: as for any paper, or the same as another of the pile. */
export type PileChoice = Choice | { sameAs: string };
