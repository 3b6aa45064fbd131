import { type MediaStore, MissingMedia } from '../../src/platform/MediaStore';

const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];

const fetchBytes = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** What every MediaStore must do. `createStore` gives an empty one. */
export function itBehavesAsMediaStore(
  createStore: () => MediaStore,
  bytesAt: (uri: string) => Promise<Uint8Array> = fetchBytes,
) {
  let store: MediaStore;

  beforeEach(async () => {
    store = createStore();
    expect(await store.list()).toEqual([]);
    await store.put('digits', Uint8Array.from(DIGITS));
  });

  it('gives back what was put, with its size', async () => {
    expect([...(await store.get('digits'))]).toEqual(DIGITS);
    expect(await store.size('digits')).toBe(10);
  });

  it('keeps a file of several megabytes byte for byte', async () => {
    const large = new Uint8Array(Buffer.alloc(2_500_001, 'thirteen long'));
    await store.put('large', large);
    expect(Buffer.compare(await store.get('large'), large)).toBe(0);
  });

  it('stores only the part of a buffer that a view covers', async () => {
    await store.put('view', Uint8Array.from(DIGITS).subarray(3, 6));
    expect([...(await store.get('view'))]).toEqual([3, 4, 5]);
  });

  it('tells an empty file from a missing one', async () => {
    await store.put('empty', new Uint8Array());
    expect(await store.size('empty')).toBe(0);
    expect(await store.size('missing')).toBeNull();
  });

  it('is not changed through the bytes that it took or gave', async () => {
    const given = Uint8Array.from(DIGITS);
    await store.put('copy', given);
    given.fill(0);
    (await store.get('copy')).fill(0);
    expect([...(await store.get('copy'))]).toEqual(DIGITS);
  });

  it('takes the same file twice, as a retried download does', async () => {
    await Promise.all([1, 2].map(() => store.put('digits', Uint8Array.from(DIGITS))));
    expect([...(await store.get('digits'))]).toEqual(DIGITS);
    expect(await store.list()).toEqual(['digits']);
  });

  it.each([
    [2, 3, [2, 3, 4]],
    [8, 5, [8, 9]],
    [10, 5, []],
  ])('reads from %i for %i bytes', async (offset, length, expected) => {
    expect([...(await store.read('digits', offset, length))]).toEqual(expected);
  });

  it('opens a file at an address that holds its bytes', async () => {
    const { uri, release } = await store.open('digits');
    expect([...(await bytesAt(uri))]).toEqual(DIGITS);
    release();
    expect(await store.size('digits')).toBe(10);
  });

  it('says that a file is missing', async () => {
    await expect(store.get('missing')).rejects.toBeInstanceOf(MissingMedia);
    await expect(store.read('missing', 0, 1)).rejects.toBeInstanceOf(MissingMedia);
    await expect(store.open('missing')).rejects.toBeInstanceOf(MissingMedia);
  });

  it('deletes the one file, and lets that be done twice', async () => {
    await store.put('other', Uint8Array.of(1));
    await store.delete('digits');
    await store.delete('digits');
    expect(await store.list()).toEqual(['other']);
  });
}
