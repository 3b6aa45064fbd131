import type { Grey } from './grey';

/** The detector works on whole multiples of this many pixels. */
export const DETECTOR_STRIDE = 32;

/** A word or a character, between two columns of its strip. */
export interface Piece {
  text: string;
  left: number;
  right: number;
  confidence: number;
}

export interface ReadStrip {
  strip: Grey;
  words: Piece[];
}

export type Script = 'latin' | 'devanagari';

export type LoadAsset = (name: string) => Promise<ArrayBuffer>;

/** The trained models behind the browser's OCR. */
export interface OcrModels {
  /** The belief, 0 to 255, that each pixel lies on the core of a line of print. */
  mapText(page: Grey): Promise<Grey>;
  /** For each strip, the chance that it is upside down. */
  upsideDown(strips: Grey[]): Promise<number[]>;
  /** Tesseract: quick, and good at words and the spaces between them. */
  readWords(strip: Grey, script: Script): Promise<Piece[]>;
  /** PP-OCR: slower, and better at codes and at print on patterned paper. */
  readCharacters(strip: Grey): Promise<Piece[]>;
}
