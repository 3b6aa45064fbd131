import type { MediaStore } from '../../platform/MediaStore';
import type { Paper } from '../../types/copyJobs';
import type { Library, LibraryDocument } from '../../types/library';
import { sum } from '../../utils/collections';
import { mediaIdsOf } from '../../utils/documents';
import { cleanFileName, cleanFolderName, pathKey } from '../../utils/fileNames';
import { documentPdf, separateFiles, uneditedPdfId } from './documentPdf';

/** Stands in the place of a person, for papers that have none. */
const HOUSEHOLD = 'Household';

/** A document as an ordinary file, in the Person/Folder tree of a ZIP or a backup. */
export interface PlainFile {
  folder: string;
  title: string;
  extension: 'pdf' | 'jpg';
  paper: Paper;
  /** The same for as long as the file's bytes would be. */
  source: string;
  load: () => Promise<Uint8Array>;
}

/** Oldest first, so that of two equal names the same one always gets " (2)". */
export function plainFilesOf(
  media: MediaStore,
  library: Library,
  documents: LibraryDocument[],
  singlePhotos: PlainFile['extension'],
): PlainFile[] {
  const folderNames = new Map<string, string>();
  const folderName = (name: string) => {
    const clean = folderNames.get(name) ?? cleanFolderName(name);
    folderNames.set(name, clean);
    return clean;
  };

  function contentOf(paper: Paper): Pick<PlainFile, 'extension' | 'source' | 'load'> {
    const [page, secondPage] = paper.pages;
    const isPhoto = paper.files.every(({ format }) => format !== 'pdf');
    if (singlePhotos === 'jpg' && isPhoto && page && !secondPage) {
      const { imageId } = page.rendering;
      return { extension: 'jpg', source: imageId, load: () => media.get(imageId) };
    }
    const source = uneditedPdfId(paper) ?? mediaIdsOf({ files: [], pages: paper.pages }).join();
    return { extension: 'pdf', source, load: () => documentPdf(media, paper) };
  }

  return [...documents]
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1))
    .flatMap((document) => {
      const person = library.person(document.personId)?.displayName ?? HOUSEHOLD;
      const folder = [person, library.folder(document.folderId)?.name ?? '']
        .map(folderName)
        .join('/');
      return separateFiles(document).map((paper) => ({
        folder,
        title: document.displayName,
        paper,
        ...contentOf(paper),
      }));
    });
}

/** Gives each file a path that no other has, whatever the case. `taken` holds `pathKey`s. */
export function withPaths(files: PlainFile[], taken: Iterable<string> = []) {
  const used = new Set(taken);
  const lastNumbers = new Map<string, number>();
  return files.map((file) => {
    const pathAt = (number: number) =>
      `${file.folder}/${cleanFileName(file.title, file.extension, number)}`;
    let path = pathAt(1);
    const firstChoice = pathKey(path);
    let number = lastNumbers.get(firstChoice) ?? 1;
    while (used.has(pathKey(path))) path = pathAt(++number);
    lastNumbers.set(firstChoice, number);
    used.add(pathKey(path));
    return { ...file, path };
  });
}

/** Close to the size of the document as a PDF, without reading a file. */
export function estimatedBytes({ files, pages }: Paper): number {
  const pdfs = files.filter(({ format }) => format === 'pdf');
  const photos = pages.filter(({ fileId }) => !pdfs.some(({ mediaId }) => mediaId === fileId));
  return sum(
    [...pdfs, ...photos.map(({ rendering }) => rendering)].map(({ byteSize }) => byteSize),
  );
}

/** False while a synced document's files are still on their way, or when one is lost. */
export async function isOnDevice(media: MediaStore, paper: Paper): Promise<boolean> {
  const storedId = uneditedPdfId(paper);
  const sizes = await Promise.all(
    (storedId ? [storedId] : mediaIdsOf(paper)).map((id) => media.size(id)),
  );
  return !sizes.includes(null);
}
