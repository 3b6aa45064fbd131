import type { BackupFolder, BackupFolders } from '../src/platform/BackupFolders';
import type { IncomingFile } from '../src/types/draft';
import { pathKey, splitPath } from '../src/utils/fileNames';

/** A folder in memory that, like a memory card, ignores case and can be left with half a file. */
export class FakeBackupFolder implements BackupFolder {
  readonly uri: string;
  private readonly files = new Map<string, { path: string; bytes: Uint8Array }>();
  private readonly folders = new Map<string, Map<string, string>>();

  /** Awaited half-way through each write and before each removal: throw to cut it off. */
  duringWrite: (path: string) => void | Promise<void> = () => undefined;

  constructor(readonly name = 'Backups') {
    this.uri = `memory://${name}`;
  }

  get paths(): string[] {
    return [...this.files.values()].map(({ path }) => path).sort();
  }

  list(path: string): Promise<string[]> {
    return Promise.resolve([...(this.folders.get(pathKey(path))?.values() ?? [])]);
  }

  read(path: string): Promise<Uint8Array | null> {
    return Promise.resolve(this.files.get(pathKey(path))?.bytes.slice() ?? null);
  }

  async write(path: string, bytes: Uint8Array): Promise<void> {
    this.enter(path);
    this.files.set(pathKey(path), { path, bytes: bytes.slice(0, bytes.length / 2) });
    await this.duringWrite(path);
    this.files.set(pathKey(path), { path, bytes: new Uint8Array(bytes) });
  }

  async remove(path: string): Promise<void> {
    if (this.folders.get(pathKey(path))?.size) return;
    await this.duringWrite(path);
    const [folder, name] = splitPath(pathKey(path));
    this.files.delete(pathKey(path));
    this.folders.get(folder)?.delete(name);
  }

  private enter(path: string): void {
    const [folder, name] = splitPath(path);
    const names = this.folders.get(pathKey(folder)) ?? new Map<string, string>();
    this.folders.set(pathKey(folder), names.set(pathKey(name), name));
    if (folder) this.enter(folder);
  }
}

/** Every picker answers with `folder`, or with `archive`. */
export class FakeBackupFolders implements BackupFolders {
  writable = true;
  maxArchiveBytes = 100_000_000;
  lapsed = false;
  archive: IncomingFile | null = null;
  backgroundWork: (() => Promise<void>) | null = null;

  constructor(public folder = new FakeBackupFolder()) {}

  choose = () => Promise.resolve(this.folder);

  chooseToRead = this.choose;

  chooseArchive = () => Promise.resolve(this.archive);

  reopen = (uri: string) =>
    Promise.resolve(!this.lapsed && uri === this.folder.uri ? this.folder : null);

  renew(uri: string) {
    this.lapsed = false;
    return this.reopen(uri);
  }

  runInBackground(work: (() => Promise<void>) | null) {
    this.backgroundWork = work;
    return Promise.resolve();
  }
}
