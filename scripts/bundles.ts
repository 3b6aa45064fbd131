import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodedMappings, TraceMap } from '@jridgewell/trace-mapping';

const NEVER_SHIPPED = /^\/?(dev|__tests__|e2e|bench)\//;

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

export const sourceMapsUnder = (folder: string) =>
  filesUnder(folder).filter((path) => path.endsWith('.map'));

const readMap = (path: string) => new TraceMap(readFileSync(path, 'utf8'));

/** Fails when an export, made with source maps, holds a stand-in, a sample or a test. */
export function assertOnlyProductCode(folder: string): void {
  const sources = sourceMapsUnder(folder).flatMap((path) => readMap(path).sources.map(String));
  assert(sources.includes('/src/App.tsx'), `The source maps in ${folder} do not list the app.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  assert(strays.length === 0, `These files must not ship: ${strays.join(', ')}`);
}

const packageOrFolderOf = (source: string) =>
  /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source.split('/', 3).join('/');

/** Bytes of minified code for each package or source folder, largest first. */
export function largestParts(mapPaths: string[]): [name: string, bytes: number][] {
  const sizes = new Map<string, number>();
  for (const map of mapPaths.map(readMap)) {
    const names = map.sources.map(String).map(packageOrFolderOf);
    for (const line of decodedMappings(map)) {
      line.forEach(([column, source], index) => {
        const name = names[source ?? -1] ?? 'other';
        sizes.set(name, (sizes.get(name) ?? 0) + (line[index + 1]?.[0] ?? column) - column);
      });
    }
  }
  return [...sizes].sort(([, a], [, b]) => b - a);
}
