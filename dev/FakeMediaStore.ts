import { fromByteArray } from 'base64-js';

import { type MediaHandle, type MediaStore, MissingMedia } from '../src/platform/MediaStore';

/** Files in memory. */
export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();

  /** Awaited before each write or delete: throw to refuse it, or wait to slow it. */
  beforeWrite: () => void | Promise<void> = () => undefined;

  async put(id: string, bytes: Uint8Array): Promise<void> {
    await this.beforeWrite();
    this.files.set(id, Uint8Array.from(bytes));
  }

  get(id: string): Promise<Uint8Array> {
    const bytes = this.files.get(id);
    return bytes ? Promise.resolve(bytes.slice()) : Promise.reject(new MissingMedia(id));
  }

  async read(id: string, offset: number, length: number): Promise<Uint8Array> {
    return (await this.get(id)).slice(offset, offset + length);
  }

  async open(id: string): Promise<MediaHandle> {
    const uri = `data:image/jpeg;base64,${fromByteArray(await this.get(id))}`;
    return { uri, release: () => undefined };
  }

  size(id: string): Promise<number | null> {
    return Promise.resolve(this.files.get(id)?.length ?? null);
  }

  async delete(id: string): Promise<void> {
    await this.beforeWrite();
    this.files.delete(id);
  }

  list(): Promise<string[]> {
    return Promise.resolve([...this.files.keys()]);
  }
}
