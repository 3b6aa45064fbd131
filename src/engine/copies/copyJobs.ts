import type { CopyJobs } from '../../types/copyJobs';
import type { JobTable } from '../JobContext';
import type { EngineContext } from '../jobs/EngineContext';

/** Loaded on first use, so that reading a page never waits for the PDF writer. */
export const copyJobs: JobTable<keyof CopyJobs, EngineContext> = {
  photocopy: async (...job) => (await import('./photocopy')).photocopy(...job),
  compress: async (...job) => (await import('./compress')).compress(...job),
  combine: async (...job) => (await import('./combine')).combine(...job),
};
