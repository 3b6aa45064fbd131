import { Semaphore } from 'async-mutex';
import { createBirpc } from 'birpc';
import { clamp } from '../imaging/numbers';
import { crash, lazy } from '../lazy';
import type { OcrModels, Script } from '../ocr/OcrModels';
import type { PaddleModels } from '../ocr/paddle';
import { readStrip, startTesseract } from '../ocr/tesseract';
import { ENGINE_PATH } from './assets';

const MOST_LATIN_THREADS = 4;

/** Lends out up to `size` threads, each started when it is first needed. */
function pool<Thread>(size: number, start: () => Promise<Thread>) {
  const idle = Array.from({ length: size }, () => lazy(start));
  const turns = new Semaphore(size);
  return <Result>(work: (thread: Thread) => Promise<Result>) =>
    turns.runExclusive(async () => {
      const thread = idle.pop()!;
      try {
        return await work(await thread());
      } finally {
        idle.push(thread);
      }
    });
}

function startPaddle() {
  const worker = new Worker(`${ENGINE_PATH}/paddleWorker.js`, { type: 'module' });
  worker.onerror = crash;
  const models = createBirpc<PaddleModels>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.addEventListener('message', ({ data }) => listener(data)),
      timeout: -1,
    },
  );
  return Promise.resolve(models);
}

const startReader = (script: Script) => {
  const folder = `${self.location.origin}${ENGINE_PATH}/tesseract`;
  return startTesseract(script, {
    workerPath: `${folder}/worker.min.js`,
    corePath: folder,
    langPath: folder,
    workerBlobURL: false,
    errorHandler: crash,
  });
};

export function createOcrThreads(): OcrModels {
  const paddle = pool(2, startPaddle);
  const readers = {
    latin: pool(clamp(navigator.hardwareConcurrency, 1, MOST_LATIN_THREADS), () =>
      startReader('latin'),
    ),
    devanagari: pool(1, () => startReader('devanagari')),
  };
  return {
    mapText: (pixels) => paddle((models) => models.mapText(pixels)),
    upsideDown: (strips) => paddle((models) => models.upsideDown(strips)),
    readCharacters: (strip) => paddle((models) => models.readCharacters(strip)),
    readWords: (strip, script) => readers[script]((worker) => readStrip(worker, strip)),
  };
}
