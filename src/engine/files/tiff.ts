import { decode, decodeImage, toRGBA8, type IFD } from 'utif2';
import type { QuarterTurn, Size } from '../../types/geometry';
import type { Picture } from '../Device';
import { applyRecipe } from '../imaging/applyRecipe';
import { framedSize } from '../imaging/framing';
import { toImageData, toPicture } from './canvas';
import { damagedFile } from './refusals';

const TAGS = {
  subfileType: 't254',
  width: 't256',
  height: 't257',
  stripOffsets: 't273',
  orientation: 't274',
  stripByteCounts: 't279',
};
const BYTES_PER_TAG = 12;
const THUMBNAIL = 1;
const TURN_BY_ORIENTATION: Record<number, QuarterTurn> = { 3: 180, 6: 90, 8: 270 };

const numbers = (page: IFD, tag: keyof typeof TAGS) => (page[TAGS[tag]] ?? []) as number[];
const number = (page: IFD, tag: keyof typeof TAGS) => numbers(page, tag)[0] ?? 0;

const storedSize = (page: IFD) => ({
  width: number(page, 'width'),
  height: number(page, 'height'),
});
const framingOf = (page: IFD) => ({
  crop: null,
  rotation: TURN_BY_ORIENTATION[number(page, 'orientation')] ?? 0,
});

/** Each page points to the next. The decoder would follow a loop until memory ran out. */
function checkPageChain(file: ArrayBuffer): void {
  const view = new DataView(file);
  const isLittleEndian = view.getUint8(0) === 0x49;
  const visited = new Set<number>();
  for (let link = 4; link + 4 <= file.byteLength && !visited.has(link);) {
    visited.add(link);
    const page = view.getUint32(link, isLittleEndian);
    if (page === 0) return;
    if (page + 2 > file.byteLength) break;
    link = page + 2 + BYTES_PER_TAG * view.getUint16(page, isLittleEndian);
  }
  throw damagedFile();
}

function pagesOf(file: ArrayBuffer): IFD[] {
  checkPageChain(file);
  const pages = decode(file).filter((page) => number(page, 'subfileType') !== THUMBNAIL);
  const isWhole = (page: IFD) =>
    number(page, 'width') * number(page, 'height') > 0 &&
    numbers(page, 'stripOffsets').every(
      (offset, strip) => offset + (numbers(page, 'stripByteCounts')[strip] ?? 0) <= file.byteLength,
    );
  if (!pages.every(isWhole)) throw damagedFile();
  return pages;
}

export const tiffPageSizes = (file: ArrayBuffer): Size[] =>
  pagesOf(file).map((page) => framedSize(storedSize(page), framingOf(page)));

export async function decodeTiffPage(file: ArrayBuffer, index: number): Promise<Picture> {
  const page = pagesOf(file)[index];
  if (!page) throw damagedFile();
  decodeImage(file, page);
  const stored = { ...storedSize(page), data: new Uint8ClampedArray(toRGBA8(page)) };
  const framing = framingOf(page);
  const upright = framing.rotation
    ? applyRecipe(stored, { ...framing, filter: 'original' }, Infinity)
    : stored;
  return toPicture(await createImageBitmap(toImageData(upright)));
}
