import { createBirpc } from 'birpc';
import { range } from '../../utils/collections';
import { clamp } from '../../utils/numbers';
import { crash, lazy } from '../lazy';
import { createGrey } from '../ocr/grey';
import type { OcrModels } from '../ocr/OcrModels';
import { ENGINE_PATH } from './assets';
import { over } from './workerChannel';

/** Memory sets these: a thread takes about 40 MB, and 130 MB more once it runs PP-OCR. */
const MOST_THREADS = 4;
const MOST_PADDLE_THREADS = 2;
/** The time that a pixel takes each model, against Tesseract. */
const COST = { mapText: 0.4, readCharacters: 4 };

class OcrThread {
  backlog = 0;
  private models: OcrModels | undefined;

  async run<Result>(cost: number, work: (models: OcrModels) => Promise<Result>): Promise<Result> {
    this.backlog += cost;
    try {
      return await work((this.models ??= start()));
    } catch (error) {
      // A model fails only when it is missing or out of memory, and then it stays broken.
      crash(error);
      throw error;
    } finally {
      this.backlog -= cost;
    }
  }
}

function start(): OcrModels {
  const worker = new Worker(`${ENGINE_PATH}/ocrWorker.js`, { type: 'module' });
  worker.onerror = (event) => {
    event.preventDefault();
    crash(event.message);
  };
  return createBirpc<OcrModels>({}, over(worker));
}

const leastBusy = (threads: OcrThread[]) =>
  threads.reduce((a, b) => (b.backlog < a.backlog ? b : a));

/** The models, shared out between threads that start when they are first needed. */
export function createOcrThreads(): OcrModels {
  const all = range(clamp(navigator.hardwareConcurrency, 1, MOST_THREADS)).map(
    () => new OcrThread(),
  );
  const paddle = all.slice(-MOST_PADDLE_THREADS);
  const readers = { latin: all, devanagari: all.slice(0, 2) };
  // The other threads load Tesseract while the first page is being mapped.
  const wakeReaders = lazy(() =>
    Promise.all(
      all
        .slice(0, -MOST_PADDLE_THREADS)
        .map((thread) => thread.run(0, (models) => models.readWords(createGrey(48, 48), 'latin'))),
    ),
  );
  return {
    mapText(page) {
      void wakeReaders();
      const cost = Math.round(COST.mapText * page.data.length);
      return leastBusy(paddle).run(cost, (models) => models.mapText(page));
    },
    upsideDown: (strips) =>
      leastBusy(paddle).run(strips.length, (models) => models.upsideDown(strips)),
    readCharacters: (strip) =>
      leastBusy(paddle).run(COST.readCharacters * strip.data.length, (models) =>
        models.readCharacters(strip),
      ),
    readWords: (strip, script) =>
      leastBusy(readers[script]).run(strip.data.length, (models) =>
        models.readWords(strip, script),
      ),
  };
}
