import type { Point, Quad } from '../../types/geometry';
import { readFloats } from './pdfium';
import type { PdfPage } from './PdfPage';

const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
/** Rules and rounded boxes have fewer segments than this; most letters have more. */
const SEGMENTS_IN_A_LETTER = 20;

/** Something drawn that may show words which the text layer lacks. */
export interface Artwork {
  quad: Quad;
  /** 0 for a picture. */
  segments: number;
}

/** The page's pictures, and its shapes that are intricate enough to be outlined letters. */
export function findArtwork(page: PdfPage): Artwork[] {
  const { lib, handle } = page;

  function inspect(object: number, toShown: (x: number, y: number) => Point): Artwork[] {
    const type = lib.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_FORM) {
      const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readFloats(lib, 6, (matrix) =>
        lib.FPDFPageObj_GetMatrix(object, matrix),
      );
      const fromGroup = (x: number, y: number) => toShown(a * x + c * y + e, b * x + d * y + f);
      return Array.from({ length: lib.FPDFFormObj_CountObjects(object) }).flatMap((_, index) =>
        inspect(lib.FPDFFormObj_GetObject(object, index), fromGroup),
      );
    }
    const segments = type === FPDF_PAGEOBJ_PATH ? lib.FPDFPath_CountSegments(object) : 0;
    if (type !== FPDF_PAGEOBJ_IMAGE && segments < SEGMENTS_IN_A_LETTER) return [];
    const [left = 0, bottom = 0, right = 0, top = 0] = readFloats(lib, 4, (at) =>
      lib.FPDFPageObj_GetBounds(object, at, at + 4, at + 8, at + 12),
    );
    const quad: Quad = [
      toShown(left, top),
      toShown(right, top),
      toShown(right, bottom),
      toShown(left, bottom),
    ];
    return [{ quad, segments }];
  }

  return Array.from({ length: lib.FPDFPage_CountObjects(handle) }).flatMap((_, index) =>
    inspect(lib.FPDFPage_GetObject(handle, index), (x, y) => page.toShown(x, y)),
  );
}
