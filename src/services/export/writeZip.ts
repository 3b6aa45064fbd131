import type JSZip from 'jszip';

import type { Append } from '../../platform/Sharing';
import type { WorkOptions } from '../../types/work';
import { throwIfCancelled } from '../../utils/errors';
import { concatenate } from '../../utils/concatenate';

export interface ZipEntry {
  path: string;
  load: () => Promise<Uint8Array>;
}

// JSZip does not write ZIP64. The last 95 MB under 2^32 are left for the archive's directory.
const MAX_BYTES = 4_200_000_000;
const MAX_ENTRIES = 65_534;
const BYTES_PER_APPEND = 4_000_000;

export function assertFitsInZip(entryCount: number, byteSize: number): void {
  if (entryCount > MAX_ENTRIES || byteSize > MAX_BYTES) {
    throw new Error(
      'A ZIP holds up to 4 GB and 65,000 files. Export one person or folder at a time, or back up to a folder.',
    );
  }
}

/**
 * JSZip takes every entry before it starts, so each gets a promise that is kept when its turn
 * comes. Nothing holds on to the archive itself, which lets a written entry be collected.
 */
function openArchive(Zip: JSZip, paths: string[], date: Date) {
  const zip = new Zip();
  const suppliers: ((bytes: Uint8Array) => void)[] = [];
  for (const path of paths) {
    const content = new Promise<Uint8Array>((resolve) => suppliers.push(resolve));
    zip.file(path, content, { binary: true, createFolders: false, date });
  }
  // PDFs and JPEGs are compressed already. As UNIX, since unzip garbles the names of a DOS archive.
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'STORE',
    platform: 'UNIX',
  });

  const output: Uint8Array[] = [];
  let waiting: { resolve: () => void; reject: (error: Error) => void } | undefined;
  const ended = new Promise<void>((resolve) => stream.on('end', resolve));
  stream.on('error', (error) => waiting?.reject(error));
  stream.on('data', (chunk) => {
    output.push(chunk);
    waiting?.resolve();
  });
  stream.resume();

  return {
    /** An entry's header holds its checksum, so all of an entry comes out in one go. */
    add: (bytes: Uint8Array) =>
      new Promise<void>((resolve, reject) => {
        waiting = { resolve, reject };
        suppliers.shift()?.(bytes);
      }),
    take: () => concatenate(output.splice(0)),
    ended,
  };
}

/** Streams a ZIP, with one entry in memory at a time. */
export async function writeZip(
  entries: ZipEntry[],
  append: Append,
  { now, signal, onProgress }: WorkOptions & { now: number },
): Promise<void> {
  assertFitsInZip(entries.length, 0);
  const { default: Zip } = await import('jszip');
  // A ZIP's times have no zone, and JSZip writes them as UTC.
  const localTime = new Date(now - new Date(now).getTimezoneOffset() * 60_000);
  const archive = openArchive(
    Zip,
    entries.map(({ path }) => path),
    localTime,
  );

  let added = 0;
  let appended = 0;
  for (const [done, { load }] of entries.entries()) {
    throwIfCancelled(signal);
    onProgress?.({ done, total: entries.length });
    const bytes = await load();
    added += bytes.length;
    assertFitsInZip(entries.length, added);
    await archive.add(bytes);
    if (added - appended < BYTES_PER_APPEND) continue;
    await append(archive.take());
    appended = added;
  }
  await archive.ended;
  await append(archive.take());
}
