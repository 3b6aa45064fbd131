import type { Sharing } from '../../platform/Sharing';
import type { CopyRequest } from '../../types/export';
import type { OutgoingFile } from '../../types/sharing';
import type { WorkOptions } from '../../types/work';
import { cleanFileName } from '../../utils/fileNames';
import type { Core } from '../core';
import { documentPdf } from './documentPdf';
import { makeCopy } from './makeCopy';

export function createExportService(core: Core, sharing: Sharing) {
  const { library, media } = core;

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
    makeCopy: (request: CopyRequest, options: WorkOptions = {}) =>
      makeCopy(core, sharing, request, options),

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
