import type { JpegImage } from '../../types/engine';
import type { Size } from '../../types/geometry';
import type { Picture } from '../Device';
import type { Pixels } from '../imaging/pixels';
import { damagedFile } from './refusals';

/** The largest canvas that Safari on an iPhone will make. */
const MAX_CANVAS_PIXELS = 4096 * 4096;
const MAX_CANVAS_SIDE = 16_384;

/** Whole pixels, and no more of them than a canvas holds. */
export function canvasSize({ width, height }: Size, wantedScale: number): Size {
  const scale = Math.min(
    wantedScale,
    0.999 * Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function createSurface({ width, height }: Size) {
  const surface = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!surface) throw new Error('There is not enough free memory to open this page.');
  return surface;
}

/** A canvas otherwise keeps its pixels until it is garbage collected. */
function release({ canvas }: OffscreenCanvasRenderingContext2D) {
  canvas.width = 0;
  canvas.height = 0;
}

export const toImageData = ({ data, width, height }: Pixels) => new ImageData(data, width, height);

/** See-through parts come out white, as they would on paper. */
export function drawBitmap(bitmap: ImageBitmap, { width, height }: Size): Pixels {
  const surface = createSurface({ width, height });
  surface.fillStyle = 'white';
  surface.fillRect(0, 0, width, height);
  surface.imageSmoothingQuality = width * 1.5 < bitmap.width ? 'medium' : 'low';
  surface.drawImage(bitmap, 0, 0, width, height);
  const { data } = surface.getImageData(0, 0, width, height);
  release(surface);
  return { data, width, height };
}

/** `quality` is 0 to 1. */
export async function encodeJpeg(pixels: Pixels, quality: number): Promise<JpegImage> {
  const surface = createSurface(pixels);
  surface.putImageData(toImageData(pixels), 0, 0);
  const blob = await surface.canvas.convertToBlob({ type: 'image/jpeg', quality });
  release(surface);
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return { bytes, width: pixels.width, height: pixels.height };
}

/** The browser's own JPEG, PNG and WebP decoders, which apply EXIF orientation. */
export async function decodeBitmap(bytes: Uint8Array): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  } catch (error) {
    throw damagedFile(error);
  }
}

/** Keeps no more of a very large photo than a canvas could ever show. */
export async function toPicture(original: ImageBitmap): Promise<Picture> {
  const size = { width: original.width, height: original.height };
  const { width: resizeWidth, height: resizeHeight } = canvasSize(size, 1);
  if (resizeWidth === size.width) return { bitmap: original, size };
  const bitmap = await createImageBitmap(original, {
    resizeWidth,
    resizeHeight,
    resizeQuality: 'medium',
  });
  original.close();
  return { bitmap, size };
}
