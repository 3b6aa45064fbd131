import type { CopyFormat, PaperSize } from './copyJobs';
import type { Size } from './geometry';
import type { ExportScope } from './navigation';
import type { StagedFile } from './sharing';

/** `pageIds` is `null` for all pages, and `paperSize` for each document's own. */
export type CopyChoices =
  | { tool: 'photocopy'; pageIds: string[] | null; paperSize: PaperSize | null }
  | { tool: 'compress'; pageIds: string[] | null; format: CopyFormat; maxBytes: number }
  | { tool: 'combine' }
  | { tool: 'zip' };

export type ExportTool = CopyChoices['tool'];

export type CopyRequest = CopyChoices & { scope: ExportScope };

export interface FinishedCopy {
  file: StagedFile;
  /** "2 pages · quality 64%". */
  summary: string;
  /** What was left out, or will not be as the user expects. */
  warnings: string[];
  preview: { pages: (Size & { uri: string })[]; pageCount: number } | { paths: string[] };
}

/** Asking for too small a file is an answer, not a failure. */
export type CopyOutcome = FinishedCopy | { smallestBytes: number; maxBytes: number };
