import type { MediaStore } from '../../platform/MediaStore';
import type { ExportTool } from '../../types/export';
import type { LibraryDocument } from '../../types/library';
import { needsPassword } from '../../utils/documents';
import { throwIfCancelled } from '../../utils/errors';
import { countOf } from '../../utils/format';
import { isOnDevice } from './plainFiles';

function leftOut([first, ...others]: LibraryDocument[], reason: string): string[] {
  if (!first) return [];
  const more = others.length > 0 ? ` and ${countOf(others.length, 'other')}` : '';
  return [`${reason}: “${first.displayName}”${more}.`];
}

/** Sets aside what a tool cannot copy, and says so. It is an error when nothing is left. */
export async function usableDocuments(
  media: MediaStore,
  inScope: LibraryDocument[],
  tool: ExportTool,
  signal?: AbortSignal,
) {
  const documents: LibraryDocument[] = [];
  const absent: LibraryDocument[] = [];
  for (const document of inScope) {
    throwIfCancelled(signal);
    if (!(await isOnDevice(media, document))) absent.push(document);
    else if (tool === 'zip' || document.pages.length > 0) documents.push(document);
  }

  const unread = tool === 'zip' ? [] : inScope.filter(({ files }) => files.some(needsPassword));
  const warnings = [
    ...leftOut(absent, 'Files that are not on this device cannot be copied'),
    ...leftOut(unread, 'A PDF that still needs its password cannot be copied'),
  ];
  if (documents.length === 0) throw new Error(warnings[0] ?? 'There are no documents to export.');
  return { documents, warnings };
}
