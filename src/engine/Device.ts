import type { Size } from '../types/geometry';
import type { FileFormat } from '../types/page';
import type { Pixels } from './imaging/pixels';
import type { JobContext } from './JobContext';
import type { PlacedLine } from './text/placedWords';

export interface Picture {
  /** Upright, and perhaps smaller than the original. */
  bitmap: ImageBitmap;
  /** The original's upright size. */
  size: Size;
}

export interface Photo {
  mediaId: string;
  format: Exclude<FileFormat, 'pdf' | 'tiff'>;
  bytes: () => Promise<Uint8Array>;
}

export type ReadingWork = Pick<JobContext, 'signal' | 'onProgress'>;

/** The parts of the engine that a browser and a phone do differently. */
export interface Device {
  pdfiumWasm: () => Promise<ArrayBuffer>;
  decodePhoto: (photo: Photo) => Promise<Picture>;
  /** OCR, of text that may face any way. It may use the pixels up. */
  readText: (pixels: Pixels, work: ReadingWork) => Promise<PlacedLine[]>;
}
