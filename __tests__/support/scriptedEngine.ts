import { bytesToJson, jsonToBytes } from '../../src/utils/bytes';

const BOX = { x: 0, y: 0, width: 1, height: 1 };
const finding = (value, doubtful = false) => ({ value, doubtful, span: { page: 0, box: BOX } });

/** A file that is JSON: its pages' text, and what the reader is to find in it. */
export function paper({ name = 'paper.pdf', pages = 1, ...content }) {
  const bytes = jsonToBytes({ pages, ...content });
  return { name, byteSize: bytes.length, read: async () => bytes };
}

export function scriptedEngine(media) {
  const contentOf = async (mediaId) => bytesToJson(await media.get(mediaId));
  const jobs = {
    async inspectFile({ mediaId }) {
      const { pages, password, refusal } = await contentOf(mediaId);
      if (refusal) throw new Error(refusal);
      return {
        format: 'pdf',
        lock: password ? 'user' : 'none',
        pages: Array(password ? 0 : pages).fill(BOX),
      };
    },
    async unlockPdf({ mediaId, password: typed }) {
      const { password, ...content } = await contentOf(mediaId);
      return typed === password ? jsonToBytes(content) : null;
    },
    async readPage({ page, framing }) {
      const words = [
        { text: JSON.stringify(await contentOf(page.mediaId)), box: BOX, confidence: 1 },
      ];
      return {
        text: { width: 1, height: 1, words, source: 'pdf', turn: 0 },
        framing: framing ?? { crop: null, rotation: 0 },
      };
    },
    renderPage: ({ recipe, requests }) =>
      requests.map(() => ({ width: 1, height: 1, bytes: jsonToBytes(recipe) })),
    fingerprintPage: ({ page }) => `${page.mediaId}/${page.index}`,
    propose({ pages }) {
      const {
        kind = 'unknown',
        doubtful = [],
        ...values
      } = JSON.parse(pages[0].words[0]?.text ?? '{}');
      const findings = Object.entries(values).map(([key, value]) => [
        key,
        finding(value, doubtful.includes(key)),
      ]);
      return { ...Object.fromEntries(findings), kind, otherExpiries: [] };
    },
  };
  const engine = {
    /** Awaited before each job: throw to fail it, or wait to hold it. */
    beforeJob: () => undefined,
    async run(name, input) {
      await engine.beforeJob(name, input);
      return jobs[name](input);
    },
  };
  return engine;
}
