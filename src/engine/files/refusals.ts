import type { Size } from '../../types/geometry';
import { assertWithinSizeLimit, MAX_FILE_BYTES } from '../../utils/sizeLimit';

const MAX_PAGES = 1000;
const MAX_MEGAPIXELS = 120;

export const unsupportedFile = () =>
  new Error(
    'Paperkin cannot open this kind of file. It takes PDF, JPEG, PNG, HEIC, WebP and TIFF.',
  );

export const damagedFile = (cause?: unknown) =>
  new Error('This file is damaged or was cut off. Download or copy it again.', { cause });

export function checkByteCount(count: number): void {
  if (count === 0) throw new Error('This file is empty. Download or copy it again.');
  assertWithinSizeLimit(count, MAX_FILE_BYTES);
}

export function checkPageCount(count: number): void {
  if (count === 0) throw damagedFile();
  if (count > MAX_PAGES) {
    const [pages, limit] = [count, MAX_PAGES].map((number) => number.toLocaleString('en'));
    throw new Error(`This file has ${pages} pages, and the limit is ${limit} pages.`);
  }
}

export function checkPixelCount({ width, height }: Size): void {
  const megapixels = Math.ceil((width * height) / 1e6);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new Error(
      `This picture is ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
}
