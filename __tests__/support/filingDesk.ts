import { createCaptureService } from '../../src/services/capture/captureService';
import { DraftReader } from '../../src/services/drafts/DraftReader';
import { createDraftService } from '../../src/services/drafts/draftService';
import { createFilingService } from '../../src/services/filing/filingService';
import { createInboxService } from '../../src/services/filing/inboxService';
import { createIntakeService } from '../../src/services/intake/intakeService';
import { bytesToJson, jsonToBytes } from '../../src/utils/bytes';
import { openTestCore, settle, testPlatform } from './testCore';

const BOX = { x: 0, y: 0, width: 1, height: 1 };
const finding = (value, doubtful = false) => ({ value, doubtful, span: { page: 0, box: BOX } });

/** A file that is JSON: its pages' text, and what the reader is to find in it. */
export function paper({ name = 'paper.pdf', pages = 1, ...content }) {
  const bytes = jsonToBytes({ pages, ...content });
  return { name, byteSize: bytes.length, read: async () => bytes };
}

function scriptedEngine(media) {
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

/** The services from intake to a saved document, over an engine that reads `paper` files. */
export async function openFilingDesk(device = testPlatform(), model = null) {
  const core = await openTestCore({ ...device, engine: scriptedEngine(device.media) });
  const drafts = createDraftService(core);
  const reader = new DraftReader(core);
  const filing = createFilingService(core, model, reader);
  const inbox = createInboxService(core, drafts, reader, filing);
  let arrive;
  const intake = createIntakeService(
    core,
    { maxFileBytes: 1_000_000, onArrival: (listener) => (arrive = listener) },
    drafts,
  );

  /** Gives the ids of the new drafts, once they are read. */
  async function drop(...contents) {
    core.clock.advance(1);
    await arrive(contents.map(paper));
    await settle();
    return intake.state.getState().arrivals.at(-1).draftIds;
  }
  const review = (draftId) => inbox.items.getState().find(({ draft }) => draft.id === draftId);
  const suggest = async (content) => review((await drop(content))[0]).filing;
  async function save(draftId, edits = {}) {
    await drafts.keepEdits(draftId, edits);
    const id = await filing.save(draftId, review(draftId).filing);
    return core.library.whole.getState().document(id);
  }
  const file = async (content, edits) => save((await drop(content))[0], edits);

  return {
    core,
    drafts,
    reader,
    filing,
    inbox,
    intake,
    capture: createCaptureService(core, drafts),
    drop,
    review,
    suggest,
    save,
    file,
  };
}
