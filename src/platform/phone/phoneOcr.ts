import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { recognizeText } from 'expo-mlkit-ocr';
import type { NativeWord } from '../../engine/protocol';
import { messageOf } from '../../utils/errors';

/** ML Kit on Android and Apple Vision on iOS. Both take only a file, and give no confidence. */
export async function recognizeJpeg(jpeg: Uint8Array): Promise<NativeWord[][]> {
  const file = new File(Paths.cache, `reading-${randomUUID()}.jpg`);
  try {
    file.write(jpeg);
    const { blocks } = await recognizeText(file.uri);
    return blocks
      .flatMap(({ lines }) => lines)
      .map((line) =>
        line.elements
          // Android gives {} for a box that it lacks.
          .map(({ text, boundingBox }) => ({ text, box: { ...line.boundingBox, ...boundingBox } }))
          .filter(({ box }) => box.width > 0),
      );
  } catch (error) {
    throw new Error(`This phone could not read the page (${messageOf(error)}).`, { cause: error });
  } finally {
    if (file.exists) file.delete();
  }
}
