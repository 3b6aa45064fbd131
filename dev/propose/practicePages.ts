import { range } from '../../src/utils/collections';
import { typeset } from '../sample/typeset';

const LINES = range(12).map((line) => `Policy number AB${line}C0123456 of the insured`);

async function practiceScan(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1000, 1400);
  const surface = canvas.getContext('2d')!;
  surface.font = '24px sans-serif';
  [...LINES, 'भारत सरकार', 'बीमा पॉलिसी'].forEach((line, row) =>
    surface.fillText(line, 40, 60 + 90 * row),
  );
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** Reading these loads PDFium and every OCR model, so that no file's time includes the start. */
export const practicePages = () => Promise.all([typeset([LINES]), practiceScan()]);
