import type { Library, LibraryDocument } from './library';

export interface FoundNumber {
  label: string;
  value: string;
}

/** A few printed words around a match. */
export interface Snippet {
  pageIndex: number;
  parts: { text: string; isMatch: boolean }[];
}

export interface Searcher {
  find: (library: Library, query: string) => LibraryDocument[];
  /** When the query asks for one of its numbers, or for its type. */
  numberFor: (document: LibraryDocument, query: string) => FoundNumber | null;
  snippetFor: (document: LibraryDocument, query: string) => Promise<Snippet | null>;
}
