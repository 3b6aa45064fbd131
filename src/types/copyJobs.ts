import type { JpegImage } from './engine';
import type { KindFacts } from './kind';
import type { DocumentBody } from './records';

export type PaperSize = KindFacts['paperSize'];
export type CopyFormat = 'pdf' | 'jpeg';

/** As much of a document as a copy is made from. */
export type Paper = Pick<DocumentBody, 'files' | 'pages'>;

export interface NamedPaper extends Paper {
  title: string;
  paperSize: PaperSize;
}

export interface MadeCopy {
  bytes: Uint8Array;
  pageCount: number;
  /** The first few pages, drawn from the finished file. */
  previews: JpegImage[];
}

/** How far the pictures were reduced: JPEG quality, and the share of their full width. */
export interface Reduction {
  quality: number;
  scale: number;
}

export interface CopyJobs {
  /** `uncropped` counts the pages that do not have their paper's shape, and so not its size. */
  photocopy(input: { papers: NamedPaper[] }): MadeCopy & { uncropped: number };
  /** The best copy that fits. `reduction` is `null` when PDF pages fit as they are. */
  compress(input: {
    papers: NamedPaper[];
    format: CopyFormat;
    maxBytes: number;
  }): (MadeCopy & { reduction: Reduction | null }) | { smallestBytes: number };
  /** One PDF with a linked index and bookmarks. */
  combine(input: { papers: NamedPaper[] }): MadeCopy;
}
