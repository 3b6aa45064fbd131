import {
  arrayAsString,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFName,
  type PDFPage,
  PDFRawStream,
} from 'pdf-lib/cjs';

import { isPresent } from '../collections';

const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** The segment that holds EXIF and XMP, and with them where a photo was taken. */
const APP1 = 0xe1;

function blankCameraData(jpeg: Uint8Array): void {
  if (jpeg[0] !== 0xff || jpeg[1] !== START_OF_IMAGE) return;
  for (let at = 2; jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN;) {
    const end = at + 2 + (jpeg[at + 2] ?? 0) * 256 + (jpeg[at + 3] ?? 0);
    if (jpeg[at + 1] === APP1) jpeg.fill(0, at + 4, end);
    at = end;
  }
}

/** Scanner apps put photos into a PDF whole. */
function removeCameraData({ context }: PDFDocument): void {
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream)) continue;
    const filter = object.dict.lookup(PDFName.of('Filter'));
    if (filter?.toString().includes('DCTDecode')) blankCameraData(object.contents);
  }
}

/** An unlocked copy keeps the old cross-reference stream, garbled and unused. */
const isFullyParsed = ({ context }: PDFDocument) =>
  context.enumerateIndirectObjects().every(([, object]) => {
    if (!(object instanceof PDFInvalidObject)) return true;
    const bytes = new Uint8Array(object.sizeInBytes());
    object.copyBytesInto(bytes, 0);
    return arrayAsString(bytes).includes('/XRef');
  });

/** Such a field is drawn by the reader from the file's form, which a copied page leaves behind. */
function hasUndrawnField({ node, doc }: PDFPage): boolean {
  const redrawsAll = doc.catalog.AcroForm()?.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  return (node.Annots()?.asArray() ?? [])
    .map((annotation) => doc.context.lookup(annotation))
    .some(
      (annotation) =>
        annotation instanceof PDFDict &&
        annotation.get(PDFName.of('Subtype')) === PDFName.of('Widget') &&
        annotation.get(PDFName.of('FT')) !== PDFName.of('Sig') &&
        (redrawsAll || !annotation.has(PDFName.of('AP'))),
    );
}

/** A link to a page that was left out would otherwise bring that page along, unseen. */
function emptyPage({ node }: PDFPage): void {
  for (const key of ['Contents', 'Resources', 'Annots', 'Thumb']) node.delete(PDFName.of(key));
}

/**
 * Takes pages of a PDF into another, by their index. A page that cannot go over faithfully is left
 * out of the result, so that its picture can stand in.
 */
export async function copyPdfPages(
  target: PDFDocument,
  file: { bytes: Uint8Array; pageCount: number },
  indices: number[],
): Promise<Map<number, PDFPage>> {
  try {
    const source = await PDFDocument.load(file.bytes, {
      updateMetadata: false,
    });
    if (!isFullyParsed(source) || source.getPageCount() !== file.pageCount) return new Map();
    const taken = indices.filter((index) => !hasUndrawnField(source.getPage(index)));
    source.getPages().forEach((page, index) => taken.includes(index) || emptyPage(page));
    removeCameraData(source);
    const pages = await target.copyPages(source, taken);
    return new Map(
      taken.map((index, at) => pages[at] && ([index, pages[at]] as const)).filter(isPresent),
    );
  } catch {
    // PDFium, which drew the pictures, opens many flawed files that pdf-lib does not.
    return new Map();
  }
}
