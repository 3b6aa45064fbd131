import type { JobInput, JobName, JobOutput } from '../types/engine';
import type { WorkOptions } from '../types/work';

export interface JobOptions extends WorkOptions {
  /** Nobody is watching this job, so others go first. */
  background?: boolean;
}

/** Decoding, OCR, imaging and PDF work, off the UI thread. */
export interface PageEngine {
  /** Rejects with a message fit to show, or with `Cancelled`. */
  run<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options?: JobOptions,
  ): Promise<JobOutput<Name>>;
}
