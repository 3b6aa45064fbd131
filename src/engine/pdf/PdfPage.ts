import type { Point, Quad, Size } from '../../types/geometry';
import { WHOLE_PAGE } from '../../utils/boxes';
import { createPixels, type Pixels } from '../imaging/pixels';
import { readFloats, withMemory, type Pdfium } from './pdfium';

const FPDFBitmap_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
/** PDFium maps points only to whole pixels, so it is asked about a very large screen. */
const FINE_GRID = 1_000_000;
const PROBE_POINTS = 100;

/** In the page's own coordinates, where y grows upwards. */
export interface PdfRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A loaded page, valid only inside `PdfFile.withPage`. */
export class PdfPage {
  /** In points, as a viewer shows it. */
  readonly size: Size;
  private readonly axes: Record<'origin' | 'alongX' | 'alongY', Point>;

  constructor(
    readonly lib: Pdfium,
    readonly handle: number,
    readonly form: number,
  ) {
    this.size = { width: lib.FPDF_GetPageWidthF(handle), height: lib.FPDF_GetPageHeightF(handle) };
    this.axes = {
      origin: this.probe(0, 0),
      alongX: this.probe(PROBE_POINTS, 0),
      alongY: this.probe(0, PROBE_POINTS),
    };
  }

  /** From the page's own coordinates to fractions of the page as shown, cropped and rotated. */
  toShown(x: number, y: number): Point {
    const { origin, alongX, alongY } = this.axes;
    const [u, v] = [x / PROBE_POINTS, y / PROBE_POINTS];
    return {
      x: origin.x + u * (alongX.x - origin.x) + v * (alongY.x - origin.x),
      y: origin.y + u * (alongX.y - origin.y) + v * (alongY.y - origin.y),
    };
  }

  shownQuad({ left, top, right, bottom }: PdfRect): Quad {
    return [
      this.toShown(left, top),
      this.toShown(right, top),
      this.toShown(right, bottom),
      this.toShown(left, bottom),
    ];
  }

  readRect(write: (address: number) => unknown): PdfRect {
    const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(this.lib, 4, write);
    return {
      left: Math.min(left, right),
      right: Math.max(left, right),
      top: Math.max(top, bottom),
      bottom: Math.min(top, bottom),
    };
  }

  /** The page at this size, or only an `area` of it, given in fractions. */
  render(size: Size, { area = WHOLE_PAGE, annotations = true } = {}): Pixels {
    const { lib, handle, form } = this;
    const width = Math.ceil(area.width * size.width);
    const height = Math.ceil(area.height * size.height);
    const [left, top] = [Math.round(area.x * size.width), Math.round(area.y * size.height)];
    const flags = FPDF_REVERSE_BYTE_ORDER | (annotations ? FPDF_ANNOT : 0);
    const placement = [-left, -top, size.width, size.height, 0, flags] as const;

    const pixels = createPixels({ width, height });
    const byteCount = pixels.data.length;
    withMemory(lib, byteCount, (address) => {
      lib.pdfium.HEAPU8.fill(255, address, address + byteCount);
      const bitmap = lib.FPDFBitmap_CreateEx(width, height, FPDFBitmap_BGRA, address, width * 4);
      lib.FPDF_RenderPageBitmap(bitmap, handle, ...placement);
      if (annotations) lib.FPDF_FFLDraw(form, bitmap, handle, ...placement);
      lib.FPDFBitmap_Destroy(bitmap);
      pixels.data.set(lib.pdfium.HEAPU8.subarray(address, address + byteCount));
    });
    return pixels;
  }

  private probe(x: number, y: number): Point {
    const { FPDF_PageToDevice, pdfium, scratch } = this.lib;
    FPDF_PageToDevice(this.handle, 0, 0, FINE_GRID, FINE_GRID, 0, x, y, scratch, scratch + 4);
    return {
      x: pdfium.getValue(scratch, 'i32') / FINE_GRID,
      y: pdfium.getValue(scratch + 4, 'i32') / FINE_GRID,
    };
  }
}
