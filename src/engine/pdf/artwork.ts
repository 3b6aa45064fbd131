import type { Quad } from '../../types/geometry';
import { FPDF_PAGEOBJ, objectsOf } from './pageObjects';
import { readFloats } from './pdfium';
import type { PdfPage } from './PdfPage';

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
  const { lib } = page;
  return objectsOf(page).flatMap(({ handle, type, toShown }) => {
    const segments = type === FPDF_PAGEOBJ.path ? lib.FPDFPath_CountSegments(handle) : 0;
    if (type !== FPDF_PAGEOBJ.image && segments < SEGMENTS_IN_A_LETTER) return [];
    const [left = 0, bottom = 0, right = 0, top = 0] = readFloats(lib, 4, (at) =>
      lib.FPDFPageObj_GetBounds(handle, at, at + 4, at + 8, at + 12),
    );
    const quad: Quad = [
      toShown(left, top),
      toShown(right, top),
      toShown(right, bottom),
      toShown(left, bottom),
    ];
    return { quad, segments };
  });
}
