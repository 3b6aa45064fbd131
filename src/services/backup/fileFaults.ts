import { pageTextSchema } from '../../database/schemas/page';
import { MissingMedia } from '../../platform/MediaStore';
import type { FileFault } from '../../types/backup';
import type { Paper } from '../../types/copyJobs';
import { bytesToJson } from '../../utils/bytes';
import type { Core } from '../core';

export async function unlessMissing(reading: Promise<Uint8Array>): Promise<Uint8Array | null> {
  try {
    return await reading;
  } catch (error) {
    if (error instanceof MissingMedia) return null;
    throw error;
  }
}

const latin1 = (bytes: Uint8Array) => String.fromCharCode(...bytes);

const runsFrom = (start: string, end: string) => (bytes: Uint8Array) =>
  latin1(bytes.subarray(0, start.length)) === start && latin1(bytes.subarray(-16)).includes(end);

const isWholeJpeg = runsFrom('\xff\xd8', '\xff\xd9');
const isWholePdf = runsFrom('%PDF', '%%EOF');

function isPageText(bytes: Uint8Array): boolean {
  try {
    return pageTextSchema.safeParse(bytesToJson(bytes)).success;
  } catch {
    return false;
  }
}

/** By media id. An original must match its checksum, and what was made from it must be whole. */
export async function findFileFaults(
  { media, crypto }: Core,
  { files, pages }: Paper,
  covers: (mediaId: string) => boolean = () => true,
) {
  const faults = new Map<string, FileFault>();

  async function check(
    id: string | null,
    isSound: (bytes: Uint8Array) => boolean | Promise<boolean>,
  ) {
    if (!id || !covers(id)) return;
    const bytes = await unlessMissing(media.get(id));
    if (!bytes) faults.set(id, 'missing');
    else if (!(await isSound(bytes))) faults.set(id, 'damaged');
  }

  for (const { mediaId, sha256, unlockedId } of files) {
    await check(mediaId, async (bytes) => (await crypto.sha256(bytes)) === sha256);
    await check(unlockedId, isWholePdf);
  }
  for (const { rendering, wordsId } of pages) {
    await check(rendering.imageId, isWholeJpeg);
    await check(rendering.thumbnailId, isWholeJpeg);
    await check(wordsId, isPageText);
  }
  return faults;
}
