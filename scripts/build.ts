// Builds the desktop app into dist/.
import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { loadProjectEnv } from '@expo/env';

import { firebaseOrigins, readFirebaseSettings } from '../src/platform/shared/firebaseSettings';
import { assertOnlyProductCode, largestParts, sourceMapsUnder } from './bundles';
import { contentSecurityPolicy } from './contentSecurityPolicy';
import { ROOT, runExpo } from './expo';
import { SERVICE_WORKER, writeServiceWorker } from './serviceWorker';

const DIST = join(ROOT, 'dist');
const HOME_SCRIPT_BUDGET = 1_200_000;

const kilobytes = (bytes: number) => `${Math.round(bytes / 1000)} kB`;

function checkScriptBudget(page: string): void {
  const scripts = [...page.matchAll(/(?<=<script src=")[^"]+/g)].map(([src]) => join(DIST, src));
  const size = scripts.reduce((sum, path) => sum + gzipSync(readFileSync(path)).length, 0);
  console.log(`\nHome loads ${kilobytes(size)} of gzipped script. Its largest parts, unzipped:`);
  for (const [name, bytes] of largestParts(scripts.map((path) => `${path}.map`)).slice(0, 12)) {
    console.log(`${kilobytes(bytes).padStart(9)}  ${name}`);
  }
  assert(size <= HOME_SCRIPT_BUDGET, `Home may load ${kilobytes(HOME_SCRIPT_BUDGET)} at most.`);
}

/** Adds what would break the development server: the policy, and the offline cache. */
function writePages(page: string): void {
  const firebase = readFirebaseSettings();
  const policy = contentSecurityPolicy(firebase ? firebaseOrigins(firebase) : []);
  const released = page.replace(
    '<title>',
    `<meta http-equiv="Content-Security-Policy" content="${policy}" />
    <meta name="service-worker" content="/${SERVICE_WORKER}" />
    <title>`,
  );
  // Hosts with no rewrite rule answer a link to an inner screen with 404.html.
  for (const name of ['index.html', '404.html']) writeFileSync(join(DIST, name), released);
}

async function build(): Promise<void> {
  // The policy must be made from the same .env files as the bundle.
  loadProjectEnv(ROOT, { mode: 'production' });
  runExpo(['export', '--platform', 'web', '--source-maps', 'external', ...process.argv.slice(2)]);
  const page = readFileSync(join(DIST, 'index.html'), 'utf8');
  assertOnlyProductCode(DIST);
  checkScriptBudget(page);
  for (const path of [...sourceMapsUnder(DIST), join(DIST, 'metadata.json')]) rmSync(path);
  writePages(page);
  console.log(`\n${kilobytes(await writeServiceWorker(DIST))} is kept for use offline.`);
}

void build();
