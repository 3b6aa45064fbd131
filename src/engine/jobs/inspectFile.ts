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
const USUAL_TAIL_BYTES = 4096;

export const inspectFile: Job<'inspectFile', EngineContext> = async ({ mediaId }, { files }) => {
  checkByteCount(await files.host.mediaSize(mediaId));
  const format = await files.formatOf(mediaId);
  if (format === 'pdf') return files.withPdf(mediaId, inspectPdf);
  if (format === 'jpeg' && !(await hasJpegEnd(mediaId, files))) throw damagedFile();
  const pages = await (format === 'tiff' ? tiffPages : photoPages)(mediaId, files);
  return { format, pages, lock: 'none' };
};

function inspectPdf(pdf: PdfFile | null): FileFacts {
  if (!pdf) return { format: 'pdf', pages: [], lock: 'user' };
  checkPageCount(pdf.pageCount);
  const pages = Array.from({ length: pdf.pageCount }, (_, index) => pdf.pageSize(index));
  return { format: 'pdf', pages, lock: pdf.isEncrypted ? 'owner' : 'none' };
}

/** Phones and some browsers draw half a JPEG without complaint. A video may follow a whole one. */
async function hasJpegEnd(mediaId: string, files: SourceFiles): Promise<boolean> {
  const hasEndMarker = (bytes: Uint8Array) =>
    bytes.some((byte, at) => byte === 0xff && bytes[at + 1] === 0xd9);
  const tailStart = Math.max(0, (await files.host.mediaSize(mediaId)) - USUAL_TAIL_BYTES);
  return (
    hasEndMarker(await files.host.readMedia(mediaId, tailStart, USUAL_TAIL_BYTES)) ||
    hasEndMarker(afterMetadata(await files.bytes(mediaId)))
  );
}

/** Skips a JPEG's APP segments, whose thumbnail has an end marker of its own. */
function afterMetadata(jpeg: Uint8Array): Uint8Array {
  let at = 2;
  while (at + 3 < jpeg.length && jpeg[at] === 0xff && jpeg[at + 1]! >= 0xe0) {
    at += 2 + 256 * jpeg[at + 2]! + jpeg[at + 3]!;
  }
  return jpeg.subarray(at);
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
