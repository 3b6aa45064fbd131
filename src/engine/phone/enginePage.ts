// The script of the hidden page on phones. A web view is a process of its own, so it needs no
// worker; and in WebKit, a worker of a file:// page cannot read the Blobs that images come in.
import { toByteArray } from 'base64-js';
import type { Device } from '../Device';
import { decodeBitmap, encodeJpeg } from '../files/canvas';
import { serveJobs, type Host } from '../serveJobs';
import { createFrameReader, DEAD_FRAME, READY_FRAME, toFrames } from './frames';
import { readEveryWay } from './readEveryWay';

/** Put in by the build, because a file:// page cannot fetch a second file. */
declare const PDFIUM_BASE64: string;
declare const ReactNativeWebView: { postMessage(frame: string): void };

const OCR_QUALITY = 0.88;

const createDevice = (host: Host): Device => ({
  pdfiumWasm: () => Promise.resolve(new Uint8Array(toByteArray(PDFIUM_BASE64)).buffer),

  async decodePhoto({ mediaId, format }) {
    const { bytes, size } = await host.shrinkPhoto(mediaId, format === 'png' || format === 'webp');
    return { bitmap: await decodeBitmap(bytes), size };
  },

  readText: (pixels, work) =>
    readEveryWay(pixels, work, async (turned) =>
      host.recognizeText((await encodeJpeg(turned, OCR_QUALITY)).bytes),
    ),
});

serveJobs(
  {
    post: (message) => toFrames(message).forEach((frame) => ReactNativeWebView.postMessage(frame)),
    on: (listener) => void Object.assign(window, { receiveFrame: createFrameReader(listener) }),
  },
  createDevice,
);

window.addEventListener('error', (event) => {
  event.preventDefault();
  ReactNativeWebView.postMessage(DEAD_FRAME);
});
ReactNativeWebView.postMessage(READY_FRAME);
