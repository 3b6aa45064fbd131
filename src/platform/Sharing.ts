import type { FileLabel, OutgoingFile, ShareOutcome, StagedFile } from '../types/sharing';

export type Append = (bytes: Uint8Array) => Promise<void>;

/** Long enough for the receiving app, or a slow download, to finish reading a copy. */
export const STAGED_COPY_LIFETIME_MS = 60 * 60 * 1000;

/** The ways out of the app. Staged copies are cleared away once their lifetime is over. */
export interface Sharing {
  stage(file: OutgoingFile): Promise<StagedFile>;
  /** For a file too large to hold in memory. */
  stageStream(label: FileLabel, write: (append: Append) => Promise<void>): Promise<StagedFile>;
  shareText(text: string): Promise<ShareOutcome>;
  copyText(text: string): Promise<void>;
}
