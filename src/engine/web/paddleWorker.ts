// PP-OCR's models, on a thread of their own so that the engine can draw previews meanwhile.
import { createBirpc } from 'birpc';
import { env } from 'onnxruntime-web/wasm';
import { createPaddleModels } from '../ocr/paddle';
import { ENGINE_PATH, fetchAsset } from './assets';

env.logLevel = 'error';
env.wasm.wasmPaths = { wasm: `${ENGINE_PATH}/onnxruntime.wasm` };
// More would need headers that a plain static server does not send.
env.wasm.numThreads = 1;

createBirpc(createPaddleModels(fetchAsset), {
  post: (message) => self.postMessage(message),
  on: (listener) => self.addEventListener('message', ({ data }) => listener(data)),
});
