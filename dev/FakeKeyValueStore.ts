import type { KeyValueStore } from '../src/platform/KeyValueStore';

/** AsyncStorage in memory. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  /** Awaited before each write: throw to refuse it, or wait to slow it. */
  beforeWrite: (entries: Record<string, string>) => void | Promise<void> = () => undefined;

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Promise.resolve(
      Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null])),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.beforeWrite(entries);
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }
}
