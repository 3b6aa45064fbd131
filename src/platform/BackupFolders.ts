import type { IncomingFile } from '../types/draft';

/** Paths are relative to the chosen folder, with `/` between their parts. */
export interface BackupSource {
  name: string;
  /** The names of the files and folders in a folder. Empty when there is no such folder. */
  list(path: string): Promise<string[]>;
  /** `null` when there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
}

export interface BackupFolder extends BackupSource {
  /** What `reopen` takes. */
  uri: string;
  /** Makes the folders on the way, and replaces a file of that name. It may be cut off half-way. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or an empty folder. Does nothing for anything else. */
  remove(path: string): Promise<void>;
}

/** Folders outside the app. Each `choose` gives `null` when the user closes the picker. */
export interface BackupFolders {
  /** False in a browser that cannot write to folders. */
  writable: boolean;
  choose(): Promise<BackupFolder | null>;
  /** `null` when access has lapsed. */
  reopen(uri: string): Promise<BackupFolder | null>;
  /** Asks for access to the same folder again, so it must follow a tap. */
  renew(uri: string): Promise<BackupFolder | null>;
  chooseToRead(): Promise<BackupSource | null>;
  chooseArchive(): Promise<IncomingFile | null>;
  /** A ZIP is opened in memory. */
  maxArchiveBytes: number;
  /** Has the system run the work now and then while the app is closed. `null` ends that. */
  runInBackground(work: (() => Promise<void>) | null): Promise<void>;
}
