import type { CopyJobs } from './copyJobs';
import type { Quad, Size } from './geometry';
import type { FileFormat, Framing, PageRecipe, PageText } from './page';
import type { Proposal } from './proposal';

/** One page of a file in the `MediaStore`. For a PDF with a password, its unlocked copy. */
export interface PageRef {
  mediaId: string;
  index: number;
}

export interface FileFacts {
  format: FileFormat;
  /** As a viewer shows them: pixels for images, points for PDFs. Empty under a `user` lock. */
  pages: Size[];
  /** `user` needs a password to open. `owner` opens freely but is still encrypted. */
  lock: 'none' | 'owner' | 'user';
}

export interface ImageRequest {
  /** The longest side in pixels. A photo is never enlarged to reach it. */
  maxSide: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
}

export interface JpegImage extends Size {
  bytes: Uint8Array;
}

/** Every job that the page engine does, as the function that it would be on one thread. */
export interface EngineJobs extends CopyJobs {
  /** Goes by content, not name. Refuses an empty, cut-off, unsupported or over-limit file. */
  inspectFile(input: { mediaId: string }): FileFacts;
  /** A copy with no encryption, or `null` when the password is wrong. */
  unlockPdf(input: { mediaId: string; password: string }): Uint8Array | null;
  /** A quick look with no OCR, at a stored page or a camera frame. `null` when unsure. */
  findOutline(input: { page: PageRef } | { jpeg: Uint8Array }): Quad | null;
  /** With no framing given, finds the outline of a photo and the turn that sets text upright. */
  readPage(input: { page: PageRef; framing: Framing | null }): { text: PageText; framing: Framing };
  /** One JPEG, with no metadata, for each request. */
  renderPage(input: { page: PageRef; recipe: PageRecipe; requests: ImageRequest[] }): JpegImage[];
  /** A hash of the source page's normalised pixels: the same whatever file they came in. */
  fingerprintPage(input: { page: PageRef }): string;
  /** `region` is an ISO country code, the last resort for telling day from month. */
  propose(input: { pages: PageText[]; region: string }): Proposal;
}

export type JobName = keyof EngineJobs;
export type JobInput<Name extends JobName> = Parameters<EngineJobs[Name]>[0];
export type JobOutput<Name extends JobName> = ReturnType<EngineJobs[Name]>;
