import type { EngineLink, LinkEvents } from '../../engine/client/EngineSession';
import { ENGINE_PATH } from '../../engine/web/assets';
import { EngineClient, mediaCalls, type MediaSource } from '../shared/EngineClient';
import type { PageEngine } from '../PageEngine';

function startWorker({ onMessage, onDeath }: LinkEvents): EngineLink {
  const worker = new Worker(`${ENGINE_PATH}/engineWorker.js`, { type: 'module' });
  worker.onmessage = ({ data }) => onMessage(data);
  worker.onmessageerror = onDeath;
  worker.onerror = (event) => {
    event.preventDefault();
    onDeath();
  };
  return { send: (message) => worker.postMessage(message), close: () => worker.terminate() };
}

export const createWebPageEngine = (media: MediaSource): PageEngine =>
  new EngineClient({ connect: startWorker, calls: mediaCalls(media) });
