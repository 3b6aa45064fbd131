// Bundles the app for both phones, which catches imports and syntax that only browsers accept.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertOnlyProductCode } from './bundles';
import { runExpo } from './expo';

const PHONES = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PHONES)[number], { assets: { ext: string }[] }>;
}

// React Native ships no Hermes compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
const output = mkdtempSync(join(tmpdir(), 'paperkin-bundles-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

runExpo([
  'export',
  ...PHONES.flatMap((phone) => ['--platform', phone]),
  ...['--output-dir', output, '--source-maps', 'external'],
  ...(canCompile ? [] : ['--no-bytecode', '--no-minify']),
  ...process.argv.slice(2),
]);

const metadata = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')) as ExportMetadata;
for (const phone of PHONES) {
  assertOnlyProductCode(join(output, '_expo/static/js', phone));
  const hasEngine = metadata.fileMetadata[phone].assets.some(({ ext }) => ext === 'html');
  assert(hasEngine, `The ${phone} bundle lacks the page engine.`);
  console.log(`✓ The ${phone} bundle holds the app and its page engine, and nothing from dev/`);
}
