// Runs in the browser: the production engine and client, over files held in memory.
import { PAGES_FOR_PROPOSAL } from '../../src/constants/pages';
import { createWebPageEngine } from '../../src/platform/web/webPageEngine';
import { messageOf } from '../../src/utils/errors';
import { answerFor } from './answer';
import { practicePages } from './practicePages';

const files = new Map<string, Uint8Array>();
const engine = createWebPageEngine({
  size: (id) => Promise.resolve(files.get(id)?.length ?? null),
  read: (id, offset, length) => Promise.resolve(files.get(id)!.slice(offset, offset + length)),
});

function store(bytes: Uint8Array): string {
  const mediaId = crypto.randomUUID();
  files.set(mediaId, bytes);
  return mediaId;
}

async function unlock(mediaId: string, passwords: readonly string[]): Promise<string> {
  for (const password of passwords) {
    const copy = await engine.run('unlockPdf', { mediaId, password });
    if (copy) return store(copy);
  }
  throw new Error('This PDF needs a password.');
}

async function readFile(originalId: string, passwords: readonly string[]) {
  let mediaId = originalId;
  let facts = await engine.run('inspectFile', { mediaId });
  if (facts.lock === 'user') {
    mediaId = await unlock(mediaId, passwords);
    facts = await engine.run('inspectFile', { mediaId });
  }
  const pages = await Promise.all(
    facts.pages.map((_, index) =>
      engine.run('readPage', { page: { mediaId, index }, framing: null }),
    ),
  );
  const proposal = await engine.run('propose', {
    pages: pages.slice(0, PAGES_FOR_PROPOSAL).map(({ text }) => text),
    region: 'IN',
  });
  return answerFor(facts, pages, proposal);
}

const api = {
  engine,
  store,

  async download(mediaId: string): Promise<void> {
    files.set(mediaId, new Uint8Array(await (await fetch(`/${mediaId}`)).arrayBuffer()));
  },

  async warmUp(): Promise<void> {
    for (const bytes of await practicePages()) await readFile(store(bytes), []);
  },

  async proposeFile(mediaId: string, passwords: readonly string[]) {
    const start = performance.now();
    try {
      return { ...(await readFile(mediaId, passwords)), ms: Math.round(performance.now() - start) };
    } catch (error) {
      return { error: messageOf(error) };
    } finally {
      files.clear();
    }
  },
};

declare global {
  const harness: typeof api;
}

Object.assign(window, { harness: api });
