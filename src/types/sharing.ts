export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface OutgoingFile extends FileLabel {
  bytes: Uint8Array;
}

/** A browser with no share sheet downloads a file and copies a text. */
export type ShareOutcome = 'shared' | 'dismissed' | 'downloaded' | 'copied' | 'downloadedAndCopied';

/** A finished copy, waiting to leave the app. */
export interface StagedFile extends FileLabel {
  byteSize: number;
  /** False in a browser that has no share sheet for such a file. */
  shareable: boolean;
  share: (text?: string) => Promise<ShareOutcome>;
  /** A download in a browser; on a phone, a copy in a folder that the user picks. */
  save: () => Promise<'downloaded' | 'saved' | 'dismissed'>;
}
