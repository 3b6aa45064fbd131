import { createBirpc, type BirpcReturn, type ChannelOptions } from 'birpc';
import type { JobInput, JobName } from '../types/engine';
import { messageOf, throwIfCancelled } from '../utils/errors';
import type { Device } from './Device';
import { SourceFiles } from './files/SourceFiles';
import type { EngineContext } from './jobs/EngineContext';
import { jobs } from './jobs/jobs';
import { crash } from './lazy';
import type { EngineCalls, HostCalls, PhoneCalls } from './protocol';

/** Only a phone answers `PhoneCalls`, and only a phone's `Device` makes them. */
export type Host = BirpcReturn<HostCalls & PhoneCalls, EngineCalls>;

/** Makes this thread the page engine. */
export function serveJobs(channel: ChannelOptions, createDevice: (host: Host) => Device): void {
  const running = new Map<number, AbortController>();
  const host: Host = createBirpc<HostCalls & PhoneCalls, EngineCalls>(
    { run, cancel: (jobId) => running.get(jobId)?.abort() },
    { ...channel, eventNames: ['reportProgress'], timeout: -1 },
  );
  const device = createDevice(host);
  const files = new SourceFiles(host, device);

  function createContext(jobId: number, signal: AbortSignal): EngineContext {
    const checkpoint = () => nextTask().then(() => throwIfCancelled(signal));
    return {
      device,
      files,
      signal,
      checkpoint,
      onProgress: (progress) => void host.reportProgress(jobId, progress),
      media: (mediaId) => files.bytes(mediaId),
      formatOf: (mediaId) => files.formatOf(mediaId),
      pageSize: (page) => files.pageSize(page),
      pagePixels: (...request) => checkpoint().then(() => files.pagePixels(...request)),
    };
  }

  async function run<Name extends JobName>(jobId: number, name: Name, input: JobInput<Name>) {
    const controller = new AbortController();
    running.set(jobId, controller);
    try {
      return await jobs[name](input, createContext(jobId, controller.signal));
    } catch (error) {
      if (error instanceof WebAssembly.RuntimeError) crash(error);
      throw fitToShow(error);
    } finally {
      running.delete(jobId);
    }
  }
}

/** Not a timer, because browsers slow those down in a hidden page. */
function nextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

function fitToShow(error: unknown): Error {
  const isTechnical = [TypeError, RangeError, DOMException].some((kind) => error instanceof kind);
  return error instanceof Error && !isTechnical
    ? new Error(error.message)
    : new Error(`Paperkin could not work on this page (${messageOf(error)}).`);
}
