import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { FakeClock } from '../../dev/FakeClock';
import { FakeKeyValueStore } from '../../dev/FakeKeyValueStore';
import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { createSoleTab } from '../../src/platform/phone/soleTab';
import { openCore } from '../../src/services/core';
import { startPurgingFiles } from '../../src/services/library/purgeFiles';

export const DAY = 24 * 60 * 60 * 1000;

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Lets work that is waiting only on the stand-ins run to its end. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

function testLifecycle() {
  const listeners = new Set();
  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    become: (presence) => listeners.forEach((listener) => listener(presence)),
  };
}

/** A device at noon on 7 January 2027. */
export const testPlatform = (overrides = {}) => ({
  storage: new FakeKeyValueStore(),
  media: new FakeMediaStore(),
  tabs: createSoleTab(),
  clock: new FakeClock(new Date(2027, 0, 7, 12).getTime()),
  lifecycle: testLifecycle(),
  crypto: {
    newId: () => randomUUID(),
    randomBytes: (count) => Uint8Array.from(randomBytes(count)),
    sha256: async (bytes) => sha256(bytes),
  },
  engine: { run: (name) => Promise.reject(new Error(`This test has no engine for ${name}.`)) },
  region: 'IN',
  ...overrides,
});

/** Launches the app's core. The same platform a second time is a restart, or another tab. */
export async function openTestCore(platform = testPlatform()) {
  const core = await openCore(platform);
  await startPurgingFiles(core);
  return core;
}
