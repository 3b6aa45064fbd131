import type { CalendarDate, Instant } from './calendar';
import type { Size } from './geometry';
import type { FileFormat, PageRecipe } from './page';

/** An imported file, kept byte for byte. */
export interface SourceFile {
  mediaId: string;
  name: string;
  format: FileFormat;
  byteSize: number;
  sha256: string;
  /** 0 until a `user` lock is opened. */
  pageCount: number;
  /** `user` needs a password to open. `owner` opens freely but is still encrypted. */
  lock: 'none' | 'owner' | 'user';
  /** The copy without encryption. `null` under a `user` lock means that it was filed unread. */
  unlockedId: string | null;
}

/** A page drawn by its recipe, as JPEGs, so that viewing and backup need no engine. */
export interface Rendering extends Size {
  imageId: string;
  thumbnailId: string;
  /** Of both pictures. */
  byteSize: number;
  /** Of the source page, so no crop or filter changes it. */
  fingerprint: string;
}

export interface Page {
  id: string;
  /** The `mediaId` of the file that it comes from. */
  fileId: string;
  sourceIndex: number;
  recipe: PageRecipe;
  /** Until the user crops or turns a page, the engine chooses its framing. */
  framedByUser: boolean;
  /** Its `PageText` as JSON. `null` when it has not been read. */
  wordsId: string | null;
  rendering: Rendering;
}

export const FIELD_KINDS = [
  'id_number',
  'policy_number',
  'registration_no',
  'issue_date',
  'expiry_date',
  'name',
] as const;
export type FieldKind = (typeof FIELD_KINDS)[number];

/** A document has at most one of each kind. Dates are `CalendarDate`s. */
export interface ExtractedField {
  kind: FieldKind;
  value: string;
  /** 0 to 1. What the user typed has 1. */
  confidence: number;
}

export interface DocumentBody {
  /** A `KindFacts` id. */
  kind: string;
  docType: string;
  detail: string;
  issuer: string;
  year: number | null;
  personId: string | null;
  folderId: string;
  vehicleId: string | null;
  /** A receipt's policy, only when it was set by hand. */
  policyId: string | null;
  /** Other years of the same paper that existed when this one was linked, older or newer. */
  editionIds: string[];
  originalFilename: string;
  useOriginalName: boolean;
  expiryDate: CalendarDate | null;
  expirySource: 'ocr' | 'user' | 'none';
  fields: ExtractedField[];
  files: SourceFile[];
  pages: Page[];
  contentHash: string;
  createdAt: Instant;
  binnedAt: Instant | null;
}

export interface PersonBody {
  displayName: string;
  nameVariants: string[];
  createdAt: Instant;
}

/** A folder that a user made. Built-in folders have fixed ids and no record. */
export interface FolderBody {
  name: string;
  createdAt: Instant;
}

export interface VehicleBody {
  label: string;
  registrationNo: string;
  personId: string | null;
  createdAt: Instant;
}

/** Merges or removes a person, vehicle or folder without a write to its owner's record. */
export interface AliasBody {
  fromId: string;
  /** `null` removes it. */
  toId: string | null;
}

export interface RecordBodies {
  document: DocumentBody;
  person: PersonBody;
  folder: FolderBody;
  vehicle: VehicleBody;
  alias: AliasBody;
}

export type RecordType = keyof RecordBodies;

export interface RecordHeader {
  id: string;
  /** The member who added it, and the only one who may change it. Not the person on the paper. */
  ownerId: string;
  revision: number;
  updatedAt: Instant;
  /** On the losing side of a sync conflict: the id of the record that it lost to. */
  conflictOf: string | null;
}

/** The unit of storage, backup and sync. A `null` body marks a deletion. */
export type StoredRecord<Type extends RecordType = RecordType> = {
  [Each in Type]: RecordHeader & { type: Each; body: RecordBodies[Each] | null };
}[Type];

/** A record that is not deleted. */
export interface LiveRecord<Body> extends RecordHeader {
  body: Body;
}
