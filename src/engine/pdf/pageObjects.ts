import type { Point } from '../../types/geometry';
import { range } from '../../utils/collections';
import { readFloats } from './pdfium';
import type { PdfPage } from './PdfPage';

export const FPDF_PAGEOBJ = { text: 1, path: 2, image: 3, group: 5 };

export interface PageObject {
  handle: number;
  type: number;
  /** From the coordinates of the group that holds it to fractions of the page as shown. */
  toShown: (x: number, y: number) => Point;
}

/** Everything that is drawn on the page, with groups opened up. */
export function objectsOf(page: PdfPage): PageObject[] {
  const { lib } = page;

  function open(handle: number, toShown: PageObject['toShown']): PageObject[] {
    const type = lib.FPDFPageObj_GetType(handle);
    if (type !== FPDF_PAGEOBJ.group) return [{ handle, type, toShown }];
    const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readFloats(lib, 6, (matrix) =>
      lib.FPDFPageObj_GetMatrix(handle, matrix),
    );
    const fromGroup = (x: number, y: number) => toShown(a * x + c * y + e, b * x + d * y + f);
    return range(lib.FPDFFormObj_CountObjects(handle)).flatMap((index) =>
      open(lib.FPDFFormObj_GetObject(handle, index), fromGroup),
    );
  }

  const fromPage = (x: number, y: number) => page.toShown(x, y);
  return range(lib.FPDFPage_CountObjects(page.handle)).flatMap((index) =>
    open(lib.FPDFPage_GetObject(page.handle, index), fromPage),
  );
}
