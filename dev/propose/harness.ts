// Runs in the browser: the production engine and client, over files held in memory.
import { PAGES_FOR_PROPOSAL } from '../../src/constants/pages';
import { createWebPageEngine } from '../../src/platform/web/webPageEngine';
import { textToBytes } from '../../src/utils/bytes';
import { range } from '../../src/utils/collections';
import { messageOf } from '../../src/utils/errors';
import { answerFor } from './answer';

const files = new Map<string, Uint8Array>();
const engine = createWebPageEngine({
  size: (id) => Promise.resolve(files.get(id)?.length ?? null),
  read: (id, offset, length) => Promise.resolve(files.get(id)!.slice(offset, offset + length)),
});

const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF`;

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

/** Clear lines, codes and a smudge, so that reading it starts every model. */
async function drawPracticePage(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1000, 1400);
  const surface = canvas.getContext('2d')!;
  surface.font = '24px sans-serif';
  for (const line of range(12))
    surface.fillText(`Policy number AB${line}O0123456 of the insured`, 40, 60 + 100 * line);
  surface.filter = 'blur(2px)';
  surface.fillText('ʭʬʮ ʯʩʫʪ ʥʤʧ ʨʦʣʢ', 40, 1300);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

const api = {
  engine,
  store,

  async download(mediaId: string): Promise<void> {
    files.set(mediaId, new Uint8Array(await (await fetch(`/${mediaId}`)).arrayBuffer()));
  },

  async warmUp(): Promise<void> {
    await Promise.all([
      engine.run('inspectFile', { mediaId: store(textToBytes(BLANK_PDF)) }),
      readFile(store(await drawPracticePage()), []),
    ]);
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
