// The script of the hidden page on phones: it relays between the app and the engine's worker.
import { createFrameReader, DEAD_FRAME, READY_FRAME, toFrames } from './frames';

/** The worker's bundle, put in by the build, because a file:// page cannot load a worker's file. */
declare const WORKER_SOURCE: string;
declare const ReactNativeWebView: { postMessage(frame: string): void };

const worker = new Worker(
  URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
);
worker.onmessage = ({ data }) => {
  for (const frame of toFrames(data)) ReactNativeWebView.postMessage(frame);
};
worker.onerror = (event) => {
  event.preventDefault();
  ReactNativeWebView.postMessage(DEAD_FRAME);
};

Object.assign(window, {
  receiveFrame: createFrameReader((message) => worker.postMessage(message)),
});
ReactNativeWebView.postMessage(READY_FRAME);
