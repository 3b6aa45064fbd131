import type { BuiltInFolderKind } from './kind';
import type { DocumentBody, PersonBody, RecordHeader, VehicleBody } from './records';

/** A person, vehicle or folder as users see it: one, however many records stand for it. */
export interface Merged {
  id: string;
  /** Every record id that leads here, its own included. */
  recordIds: string[];
}

export interface Person extends Merged, PersonBody {
  /** This device has a lock on their drawer. */
  locked: boolean;
  /** Locked and not opened yet, so their documents are nowhere in the visible library. */
  concealed: boolean;
}

export interface Folder extends Merged {
  name: string;
  builtIn: boolean;
  kind: BuiltInFolderKind | 'custom';
  sortIndex: number;
}

export interface Vehicle extends Merged, VehicleBody {}

export type DocumentStatus = 'active' | 'superseded' | 'binned';

/** A document with its links resolved: each id names something that exists, or is `null`. */
export interface LibraryDocument extends RecordHeader, DocumentBody {
  generatedName: string;
  displayName: string;
  status: DocumentStatus;
  supersededById: string | null;
  /** Shared by all years of one paper, linked by renewal. */
  seriesId: string;
  isPolicy: boolean;
  /** This member added it, and so may change it. */
  editable: boolean;
  /** Its person's drawer has a lock on this device, open or not. */
  locked: boolean;
  concealed: boolean;
}

export interface Library {
  /** In the order that they were added. */
  people: Person[];
  folders: Folder[];
  vehicles: Vehicle[];
  /** Active and superseded, newest first. */
  documents: LibraryDocument[];
  binned: LibraryDocument[];
  /** These accept the id of any merged record. */
  person: (id: string | null | undefined) => Person | undefined;
  folder: (id: string | null | undefined) => Folder | undefined;
  vehicle: (id: string | null | undefined) => Vehicle | undefined;
  /** Finds binned documents too. */
  document: (id: string | null | undefined) => LibraryDocument | undefined;
}
