import type { MediaStore } from '../../platform/MediaStore';
import type { Paper } from '../../types/copyJobs';
import { needsPassword } from '../../utils/documents';

/** The stored file that already is this document as a PDF, unless its pages were changed. */
export function uneditedPdfId({ files, pages }: Paper): string | null {
  const [file, ...others] = files;
  if (file?.format !== 'pdf' || others.length > 0 || pages.length !== file.pageCount) return null;
  const unedited = pages.every(
    ({ sourceIndex, framedByUser, recipe }, index) =>
      sourceIndex === index && !framedByUser && recipe.filter === 'original',
  );
  if (!unedited) return null;
  return (file.lock === 'user' && file.unlockedId) || file.mediaId;
}

/** A PDF whose password was never given cannot join other pages, so it stays a file of its own. */
export function separateFiles({ files, pages }: Paper): Paper[] {
  const unread = files.filter(needsPassword).map((file) => ({ files: [file], pages: [] }));
  const readable = { files: files.filter((file) => !needsPassword(file)), pages };
  return pages.length > 0 ? [readable, ...unread] : unread;
}

/** Any saved document as a PDF, with no engine. An unedited PDF comes byte for byte. */
export async function documentPdf(media: MediaStore, document: Paper): Promise<Uint8Array> {
  const [paper] = separateFiles(document);
  if (!paper) throw new Error('This document has no pages.');
  const storedId = uneditedPdfId(paper);
  if (storedId) return media.get(storedId);
  const { paperAsPdf } = await import('../pdfMakers');
  return paperAsPdf(paper, (mediaId) => media.get(mediaId));
}
