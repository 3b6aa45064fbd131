import type { FileFormat } from '../../types/page';
import { unsupportedFile } from './refusals';

/** PDF readers accept this much junk ahead of the signature, and some portals rely on that. */
export const SIGNATURE_BYTES = 1024;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['pdf', /%PDF-\d/],
];

export function sniffFormat(head: Uint8Array): FileFormat {
  const text = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  const match = SIGNATURES.find(([, signature]) => signature.test(text));
  if (!match) throw unsupportedFile();
  return match[0];
}
