import type { JobInput, JobName, JobOutput, PageRef } from '../types/engine';
import type { Size } from '../types/geometry';
import type { FileFormat, PageRecipe } from '../types/page';
import type { Progress } from '../types/work';
import type { Pixels } from './imaging/pixels';

/** What a job may ask of the engine. */
export interface JobContext {
  signal: AbortSignal;
  /** Also tells the watchdog that the job is alive, so a long job reports after every page. */
  onProgress: (progress: Progress) => void;
  /** Lets waiting messages in, then throws `Cancelled` if the job was stopped. */
  checkpoint: () => Promise<void>;
  /** A stored file's bytes. They are cached and shared, so never change them. */
  media: (mediaId: string) => Promise<Uint8Array>;
  formatOf: (mediaId: string) => Promise<FileFormat>;
  /** As a viewer shows the source: pixels for images, points for PDFs. */
  pageSize: (page: PageRef) => Promise<Size>;
  /** A PDF page is drawn to reach `maxSide`; a photo is never enlarged. Also a checkpoint. */
  pagePixels: (page: PageRef, recipe: PageRecipe, maxSide: number) => Promise<Pixels>;
}

export type Job<Name extends JobName, Context = JobContext> = (
  input: JobInput<Name>,
  context: Context,
) => JobOutput<Name> | Promise<JobOutput<Name>>;

export type JobTable<Names extends JobName, Context = JobContext> = {
  [Name in Names]: Job<Name, Context>;
};
