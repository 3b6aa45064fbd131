// One OCR thread. Each model loads on first use, so a thread pays only for those that it is given.
import { createBirpc } from 'birpc';
import { env } from 'onnxruntime-web/wasm';
import type { OcrModels } from '../ocr/OcrModels';
import { createPaddleModels } from '../ocr/paddle';
import { createWordReader } from '../ocr/tesseract';
import { over } from '../workerChannel';
import { ENGINE_PATH, fetchAsset } from './assets';

env.logLevel = 'error';
env.wasm.wasmPaths = { wasm: `${ENGINE_PATH}/onnxruntime.wasm` };
// More would need headers that a plain static server does not send.
env.wasm.numThreads = 1;

createBirpc<object, OcrModels>(
  { ...createPaddleModels(fetchAsset), readWords: createWordReader(fetchAsset) },
  over(self),
);
