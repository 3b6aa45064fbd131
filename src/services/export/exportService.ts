import type { Sharing } from '../../platform/Sharing';
import type { OutgoingFile } from '../../types/sharing';
import { cleanFileName } from '../../utils/fileNames';
import type { Core } from '../core';
import { documentPdf } from './documentPdf';

export function createExportService({ library, media }: Core, sharing: Sharing) {
  function visibleDocument(id: string) {
    const document = library.visible.getState().document(id);
    if (!document) throw new Error('This document is no longer in your library.');
    return document;
  }

  const shareFile = async (file: OutgoingFile, text?: string) =>
    (await sharing.stage(file)).share(text);

  const pdfFile = (title: string, bytes: Uint8Array) => ({
    name: cleanFileName(title, 'pdf'),
    mimeType: 'application/pdf',
    bytes,
  });

  return {
    shareFile,
    shareText: (text: string) => sharing.shareText(text),
    copyText: (text: string) => sharing.copyText(text),

    async shareDocument(id: string, text?: string) {
      const document = visibleDocument(id);
      return shareFile(pdfFile(document.displayName, await documentPdf(media, document)), text);
    },

    async shareOriginal(id: string) {
      const { displayName, files } = visibleDocument(id);
      const original = files.find(({ lock }) => lock !== 'none');
      if (!original) throw new Error('This document has no file with a password.');
      return shareFile(pdfFile(displayName, await media.get(original.mediaId)));
    },
  };
}
