import type { MadeCopy } from '../../types/copyJobs';
import type { JpegImage } from '../../types/engine';
import { range } from '../../utils/collections';
import { canvasSize, encodeJpeg } from '../files/canvas';
import type { EngineContext } from '../jobs/EngineContext';
import { longSideOf } from './paperSizes';

const PREVIEW = { pages: 3, side: 1500, quality: 0.85 };

/** Opens a finished PDF as its reader will, so that the preview shows the file itself. */
export async function withPreviews(bytes: Uint8Array, { files }: EngineContext): Promise<MadeCopy> {
  const pdf = await files.openPdfBytes(bytes);
  if (!pdf) throw new Error('The finished PDF could not be opened.');
  try {
    const previews: JpegImage[] = [];
    for (const index of range(Math.min(PREVIEW.pages, pdf.pageCount))) {
      const pixels = pdf.withPage(index, (page) =>
        page.render(canvasSize(page.size, PREVIEW.side / longSideOf(page.size))),
      );
      previews.push(await encodeJpeg(pixels, PREVIEW.quality));
    }
    return { bytes, pageCount: pdf.pageCount, previews };
  } finally {
    pdf.close();
  }
}
