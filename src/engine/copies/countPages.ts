import type { Paper } from '../../types/copyJobs';
import { sum } from '../../utils/collections';
import type { JobContext } from '../JobContext';

/** Gives the step to take after each page: it reports progress and lets a cancel in. */
export function countPages(papers: Paper[], { onProgress, checkpoint }: JobContext) {
  const total = sum(papers.map(({ pages }) => pages.length));
  let done = 0;
  return () => {
    done += 1;
    onProgress({ done, total });
    return checkpoint();
  };
}
