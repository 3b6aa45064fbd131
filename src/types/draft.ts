import type { Instant } from './calendar';
import type { Proposal } from './proposal';
import type { Page, Rendering, SourceFile } from './records';
import type { Progress } from './work';

/** A file on its way in, from any source. */
export interface IncomingFile {
  name: string;
  byteSize: number;
  read: () => Promise<Uint8Array>;
  /** Called once the file is stored, to remove any temporary copy. */
  release?: () => void;
}

/** How a batch of incoming files ended. */
export interface Arrival {
  /** The new drafts. None when the files went into a draft that is already open. */
  draftIds: string[];
  refusals: { name: string; reason: string }[];
  /** Takes in the refused files again. */
  retry: () => Promise<void>;
}

export type DraftPurpose =
  | { type: 'new'; personId?: string; folderId?: string; vehicleId?: string }
  | { type: 'renew' | 'edit'; documentId: string };

export interface DraftPage extends Omit<Page, 'rendering'> {
  rendering: Rendering | null;
}

/** An existing person or vehicle, a new one made from the form, or neither. */
export type Choice = { id: string } | 'new' | 'none';

/** Everything that Review lets the user set. Text stays as typed until it is saved. */
export interface FilingForm {
  /** A `KindFacts` id. */
  kind: string;
  docType: string;
  detail: string;
  issuer: string;
  year: string;
  owner: string;
  expiry: string;
  idNumber: string;
  policyNumber: string;
  registrationNo: string;
  folderId: string;
  person: Choice;
  vehicle: Choice;
  /** `null` leaves a receipt to find its policy by number. */
  policyId: string | null;
  /** Another year of the same paper. */
  editionId: string | null;
  useOriginalName: boolean;
}

/** A capture that is not filed yet. It is stored from its first page. */
export interface Draft {
  id: string;
  createdAt: Instant;
  purpose: DraftPurpose;
  /** Where it resumes. */
  stage: 'pages' | 'review' | 'inbox';
  files: SourceFile[];
  pages: DraftPage[];
  /** Only what the user set, which no later reading overwrites. */
  edits: Partial<FilingForm>;
}

/** How far the background reading of a draft has come. */
export interface DraftReading {
  /** Pages read or given up on, of all pages. */
  progress: Progress;
  /** From the first pages, while the rest may still be read. */
  proposal: Proposal | null;
  /** The words of the pages that the proposal came from. */
  leadingText: string;
  /** No later proposal will come. */
  settled: boolean;
  /** Why some page has no words. The draft can still be filed. */
  readProblem: string | null;
  /** Why its pages cannot be drawn or stored. Filing needs a retry. */
  storeProblem: string | null;
}
