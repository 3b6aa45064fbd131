import type { DraftPage } from '../types/draft';
import type { PageRef } from '../types/engine';
import type { DocumentBody, FieldKind, SourceFile } from '../types/records';
import { isPresent } from './collections';

/** What a draft and a saved document have in common. */
export interface Paged {
  files: SourceFile[];
  pages: DraftPage[];
}

type NameParts = Pick<DocumentBody, 'docType' | 'detail' | 'issuer'> & {
  year: number | string | null;
};

export function generateName({ docType, detail, issuer, year }: NameParts, owner = ''): string {
  return [docType, detail, issuer, String(year ?? ''), owner]
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' – ');
}

/** The file's own name stands in when there is nothing to make one from. */
export const shownName = (
  { useOriginalName, originalFilename }: Pick<DocumentBody, 'useOriginalName' | 'originalFilename'>,
  generatedName: string,
) => (useOriginalName || !generatedName ? originalFilename : generatedName);

export const fieldValue = ({ fields }: Pick<DocumentBody, 'fields'>, kind: FieldKind) =>
  fields.find((field) => field.kind === kind)?.value;

/** A number as it is compared: without case, spaces or punctuation. */
export const numberKey = (number = '') => number.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');

export const isReceiptKind = (kind: string) => kind === 'premium_receipt';

export const needsPassword = (file: SourceFile) => file.lock === 'user' && !file.unlockedId;

export function pageRefOf({ files }: Paged, page: DraftPage): PageRef {
  const unlockedId = files.find((file) => file.mediaId === page.fileId)?.unlockedId;
  return { mediaId: unlockedId ?? page.fileId, index: page.sourceIndex };
}

/** Every file in the `MediaStore` that a document or draft names. */
export function mediaIdsOf({ files, pages }: Paged): string[] {
  return [
    ...files.flatMap((file) => [file.mediaId, file.unlockedId]),
    ...pages.flatMap(({ wordsId, rendering }) => [
      wordsId,
      rendering?.imageId,
      rendering?.thumbnailId,
    ]),
  ].filter(isPresent);
}
