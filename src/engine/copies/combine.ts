import { addPaper } from '../../utils/pdf/addPaper';
import { PdfWriter } from '../../utils/pdf/PdfWriter';
import type { Job } from '../JobContext';
import type { EngineContext } from '../jobs/EngineContext';
import { countPages } from './countPages';
import { addBookmarks, type Chapter, insertIndex } from './indexPages';
import { withPreviews } from './withPreviews';

export const combine: Job<'combine', EngineContext> = async ({ papers }, context) => {
  const writer = await PdfWriter.create();
  const { document } = writer;
  const afterPage = countPages(papers, context);

  const chapters: Chapter[] = [];
  for (const paper of papers) {
    const start = document.getPageCount();
    await addPaper(writer, paper, context.media, afterPage);
    chapters.push({ title: paper.title, start, firstPage: document.getPage(start) });
  }

  await insertIndex(writer, chapters);
  addBookmarks(document, [
    { title: 'Index', start: 0, firstPage: document.getPage(0) },
    ...chapters,
  ]);
  return withPreviews(await writer.save(), context);
};
