import type { Cipher } from '../../platform/SyncPlatform';
import { bytesToText, jsonToBytes, textToBytes } from '../../utils/bytes';
import { KEY_EPOCH } from '../../wire/limits';
import type { Chunk, Version } from '../../wire/values';

export type VersionHeader = Omit<Version, 'data'>;
export type ChunkHeader = Omit<Chunk, 'data'>;

/** What a ciphertext is bound to. Moved to any other place, it does not open. */
type Place = (string | number | boolean)[];

const placeOfVersion = (ownerId: string, header: VersionHeader): Place => {
  const { epoch, recordId, revision, writerId, edit, updatedAt, deleted } = header;
  return ['record', epoch, ownerId, recordId, revision, writerId, edit, updatedAt, deleted];
};

// With the file's size in it, a chunk also tells when later chunks have been cut off.
const placeOfChunk = (ownerId: string, { epoch, fileId, byteSize, index }: ChunkHeader): Place => {
  return ['chunk', epoch, ownerId, fileId, byteSize, index];
};

/** Data from the cloud that is altered, cut short, out of place or of a shape unknown here. */
export class Unreadable extends Error {
  override name = 'Unreadable';

  constructor(cause: unknown) {
    super('What came from the cloud failed its check, and was not used.', { cause });
  }
}

/** Gives `null` for what is unreadable, and lets every other failure through. */
export const unlessUnreadable = <Value>(work: Promise<Value>) =>
  work.catch((error: unknown) => {
    if (error instanceof Unreadable) return null;
    throw error;
  });

/** Seals and opens what belongs to one library. */
export class Vault {
  constructor(
    private readonly cipher: Cipher,
    private readonly libraryId: string,
  ) {}

  async sealVersion(ownerId: string, header: VersionHeader, plain: Uint8Array): Promise<Version> {
    return { ...header, data: await this.seal(placeOfVersion(ownerId, header), plain) };
  }

  openVersion(ownerId: string, version: Version): Promise<Uint8Array> {
    return this.open(placeOfVersion(ownerId, version), version.data);
  }

  async sealChunk(ownerId: string, header: ChunkHeader, plain: Uint8Array): Promise<Chunk> {
    return { ...header, data: await this.seal(placeOfChunk(ownerId, header), plain) };
  }

  openChunk(ownerId: string, chunk: Chunk): Promise<Uint8Array> {
    return this.open(placeOfChunk(ownerId, chunk), chunk.data);
  }

  /** A short text, such as a member's name. `subject` says whose or what it is. */
  sealNote(subject: string, text: string): Promise<string> {
    return this.seal(['note', KEY_EPOCH, subject], textToBytes(text));
  }

  async openNote(subject: string, sealed: string): Promise<string> {
    return bytesToText(await this.open(['note', KEY_EPOCH, subject], sealed));
  }

  private bindingOf(place: Place): Uint8Array {
    return jsonToBytes(['paperkin', this.libraryId, ...place]);
  }

  private seal(place: Place, plain: Uint8Array): Promise<string> {
    return this.cipher.seal(plain, this.bindingOf(place));
  }

  private async open(place: Place, sealed: string): Promise<Uint8Array> {
    try {
      return await this.cipher.open(sealed, this.bindingOf(place));
    } catch (error) {
      throw new Unreadable(error);
    }
  }
}
