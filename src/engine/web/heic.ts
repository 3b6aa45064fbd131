import { damagedFile } from '../files/refusals';
import { lazy } from '../lazy';

const libheif = lazy(() => import('libheif-js/libheif-wasm/libheif-bundle.mjs'));

/** libheif applies the container's turn, which an iPhone's EXIF only repeats. */
export async function decodeHeic(bytes: Uint8Array): Promise<ImageBitmap> {
  // A new instance each time, so that its memory goes when the photo is decoded.
  const { HeifDecoder } = (await libheif()).default();
  const [image] = new HeifDecoder().decode(bytes);
  if (!image) throw damagedFile();
  const filled = await new Promise<ImageData | null>((resolve) =>
    image.display(new ImageData(image.get_width(), image.get_height()), resolve),
  );
  if (!filled) throw damagedFile();
  return createImageBitmap(filled);
}
