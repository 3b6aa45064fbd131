import type { DocumentBody } from './records';

/** As much of a document as a copy is made from. */
export type Paper = Pick<DocumentBody, 'files' | 'pages'>;

export interface CopyJobs {}
