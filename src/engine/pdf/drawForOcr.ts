import type { Box } from '../../types/geometry';
import { clamp } from '../../utils/numbers';
import { canvasSize } from '../files/canvas';
import type { Pixels } from '../imaging/pixels';
import { FPDF_PAGEOBJ, objectsOf } from './pageObjects';
import type { PdfPage } from './PdfPage';

const PIXELS_PER_POINT = 220 / 72;
/** Scanner apps give a page any size in points, from a card's to a poster's. */
const PAGE_SIDE = { least: 1400, most: 3200 };
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;

/** With `hasLayer`, what has been read already is left out, which also lifts a watermark. */
export function drawForOcr(page: PdfPage, area: Box, hasLayer: boolean): Pixels {
  const known = hasLayer ? objectsOf(page).filter(({ type }) => type === FPDF_PAGEOBJ.text) : [];
  // This lasts only until the page is closed.
  for (const { handle } of known)
    page.lib.FPDFTextObj_SetTextRenderMode(handle, FPDF_TEXTRENDERMODE_INVISIBLE);

  const points = Math.max(page.size.width, page.size.height);
  const side = clamp(points * PIXELS_PER_POINT, PAGE_SIDE.least, PAGE_SIDE.most);
  return page.render(canvasSize(page.size, side / points), { area, annotations: !hasLayer });
}
