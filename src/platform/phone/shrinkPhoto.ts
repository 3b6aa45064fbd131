import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { MediaStore } from '../MediaStore';

/** An A4 sheet at 300 dpi. A limit on area, not on a side, leaves long screenshots readable. */
const MAX_PIXELS = 9_000_000;
const QUALITY = 0.92;

/** Decodes natively, which also opens HEIC and applies EXIF, so that less crosses the bridge. */
export async function shrinkPhoto(media: MediaStore, mediaId: string, seeThrough: boolean) {
  const original = await media.open(mediaId);
  const held: { release(): void }[] = [original];
  const hold = <Item extends { release(): void }>(item: Item) => {
    held.push(item);
    return item;
  };
  try {
    const editor = hold(ImageManipulator.manipulate(original.uri));
    let image = hold(await editor.renderAsync());
    const size = { width: image.width, height: image.height };
    const scale = Math.sqrt(MAX_PIXELS / (size.width * size.height));
    if (scale < 1) {
      image = hold(await editor.resize({ width: Math.round(size.width * scale) }).renderAsync());
    }
    // JPEG would turn see-through pixels black.
    const format = seeThrough ? SaveFormat.PNG : SaveFormat.JPEG;
    const copy = new File((await image.saveAsync({ format, compress: QUALITY })).uri);
    hold({ release: () => copy.delete() });
    return { bytes: await copy.bytes(), size };
  } catch (error) {
    throw new Error('This phone could not open the picture. It may be damaged, or too large.', {
      cause: error,
    });
  } finally {
    for (const item of held) item.release();
  }
}
