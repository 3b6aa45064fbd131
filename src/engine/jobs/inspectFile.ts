import { imageDimensionsFromData } from 'image-dimensions';
import type { FileFacts } from '../../types/engine';
import type { Size } from '../../types/geometry';
import { checkByteCount, checkPageCount, checkPixelCount, damagedFile } from '../files/refusals';
import type { SourceFiles } from '../files/SourceFiles';
import { tiffPageSizes } from '../files/tiff';
import type { Job } from '../JobContext';
import type { PdfFile } from '../pdf/PdfFile';
import type { EngineContext } from './EngineContext';

/** Nearly every photo states its size within this, after its EXIF thumbnail. */
const USUAL_HEADER_BYTES = 128 * 1024;

export const inspectFile: Job<'inspectFile', EngineContext> = async ({ mediaId }, { files }) => {
  checkByteCount(await files.host.mediaSize(mediaId));
  const format = await files.formatOf(mediaId);
  if (format === 'pdf') return files.withPdf(mediaId, inspectPdf);
  const pages = await (format === 'tiff' ? tiffPages : photoPages)(mediaId, files);
  return { format, pages, lock: 'none' };
};

function inspectPdf(pdf: PdfFile | null): FileFacts {
  if (!pdf) return { format: 'pdf', pages: [], lock: 'user' };
  checkPageCount(pdf.pageCount);
  const pages = Array.from({ length: pdf.pageCount }, (_, index) => pdf.pageSize(index));
  return { format: 'pdf', pages, lock: pdf.isEncrypted ? 'owner' : 'none' };
}

async function tiffPages(mediaId: string, files: SourceFiles): Promise<Size[]> {
  const pages = tiffPageSizes((await files.bytes(mediaId)).buffer);
  checkPageCount(pages.length);
  pages.forEach(checkPixelCount);
  return pages;
}

async function photoPages(mediaId: string, files: SourceFiles): Promise<Size[]> {
  const stated =
    imageDimensionsFromData(await files.read(mediaId, USUAL_HEADER_BYTES)) ??
    imageDimensionsFromData(await files.bytes(mediaId));
  if (!stated) throw damagedFile();
  checkPixelCount(stated);
  // Only decoding proves that a photo is whole, and the next job finds it decoded.
  return [await files.pageSize({ mediaId, index: 0 })];
}
