import type { Instant } from './calendar';
import type { Progress, WorkOptions } from './work';

/** `lapsed` needs a tap to open the folder again. `occupied` holds another install's backup. */
export interface BackupProblem {
  kind: 'lapsed' | 'occupied' | 'failed';
  message: string;
}

export interface BackupStatus {
  folderName: string | null;
  running: boolean;
  progress: Progress | null;
  problem: BackupProblem | null;
  /** Documents of which the last backup lacks a file, because this device lacks it too. */
  incomplete: number;
}

/** All four count documents. */
export interface RestoreReport {
  restored: number;
  /** Already here, but with a missing or damaged file that the backup put right. */
  repaired: number;
  alreadyHere: number;
  /** Not restored, because their files in the backup are missing or damaged. */
  damaged: number;
}

export type BackupKind = 'folder' | 'zip';

/** A backup that has been opened, and is waiting for the user's go-ahead. */
export interface FoundBackup {
  name: string;
  savedAt: Instant;
  documentCount: number;
  byteSize: number;
  /** Its latest list could not be read, so this is the one before. */
  fellBack: boolean;
  /** `null` when the user does not authenticate. */
  restore: (options?: WorkOptions) => Promise<RestoreReport | null>;
}

export type FileFault = 'missing' | 'damaged';

export interface LibraryReport {
  documentCount: number;
  faults: { documentId: string; fault: FileFault }[];
  /** Synced documents whose files have not all arrived. */
  waiting: number;
  damagedRecords: number;
  /** Files that no document or draft names. */
  strayIds: string[];
}
