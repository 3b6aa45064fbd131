import type { Box, Quad, QuarterTurn, Size } from './geometry';

export const FILE_FORMATS = ['pdf', 'jpeg', 'png', 'webp', 'heic', 'tiff'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const PAGE_FILTERS = ['original', 'grey', 'bw'] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

/** Which part of a source page is shown, and which way up. The crop comes first, then the turn. */
export interface Framing {
  /** On the source as a viewer shows it, after EXIF or a PDF's /Rotate. `null` keeps all of it. */
  crop: Quad | null;
  rotation: QuarterTurn;
}

/** Imported bytes are never altered: every edit is a recipe over them. */
export interface PageRecipe extends Framing {
  filter: PageFilter;
}

export interface Word {
  text: string;
  /** In the units of the page's `width` and `height`. */
  box: Box;
  /** 0 to 1. A text layer, and an OCR engine that reports none, give 1. */
  confidence: number;
}

/** What PDF text layers, web OCR and phone OCR all give: words on a page whose text is upright. */
export interface PageText extends Size {
  /** In the order that the source gave them, which need not be reading order. */
  words: Word[];
  source: 'pdf' | 'ocr';
  /** The turn from the page as shown to this upright frame. 0 unless the user left it sideways. */
  turn: QuarterTurn;
  /** Degrees clockwise by which the rows slope after that turn. The boxes have it taken out. */
  skew?: number;
}
