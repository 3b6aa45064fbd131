/** A file's address, for an image view or a native module. Valid until it is released. */
export interface MediaHandle {
  uri: string;
  release: () => void;
}

/** Originals, rendered pages and word boxes. What is stored under an id never changes. */
export interface MediaStore {
  /** All or nothing: a write that is cut off leaves no file under the id. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  /** Like `read` and `open`, rejects with `MissingMedia` when there is no such file. */
  get(id: string): Promise<Uint8Array>;
  /** Gives fewer bytes at the end of the file. */
  read(id: string, offset: number, length: number): Promise<Uint8Array>;
  open(id: string): Promise<MediaHandle>;
  /** `null` when there is no such file. */
  size(id: string): Promise<number | null>;
  /** Does nothing when there is no such file. */
  delete(id: string): Promise<void>;
  list(): Promise<string[]>;
}

export class MissingMedia extends Error {
  override name = 'MissingMedia';

  constructor(readonly mediaId: string) {
    super('A file of this document is not on this device.');
  }
}
