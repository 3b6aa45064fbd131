import { createBirpc, type BirpcReturn } from 'birpc';
import type { JobInput, JobName, JobOutput } from '../../types/engine';
import type { Progress, WorkOptions } from '../../types/work';
import type { EngineCalls, HostCalls, MediaCalls } from '../protocol';
import { startWatchdog } from './watchdog';

export interface LinkEvents {
  onMessage: (message: unknown) => void;
  /** The engine could not start, or its process is gone. */
  onDeath: () => void;
}

/** A line to one running engine: a worker on the web, a web view on phones. */
export interface EngineLink {
  send(message: unknown): void;
  close(): void;
}

export interface EngineHost {
  connect: (events: LinkEvents) => EngineLink;
  calls: MediaCalls;
  /** The engine may be frozen while the app's own timers still run. */
  isSuspended?: () => boolean;
}

/** Between signs of life. A page takes a few seconds, but a busy old machine needs far longer. */
export const PATIENCE_SECONDS = 180;

const DIED = 'Paperkin’s page reader stopped unexpectedly. Close other apps or tabs and try again.';
const HUNG = 'This page was taking too long, so Paperkin stopped working on it. Try again.';

/** One life of the engine, from its start until it dies, hangs or is let go. */
export class EngineSession {
  private readonly link: EngineLink;
  private readonly engine: BirpcReturn<EngineCalls, HostCalls>;
  private readonly progressListeners = new Map<number, (progress: Progress) => void>();
  private lastJobId = 0;

  constructor(private readonly host: EngineHost) {
    let receive: LinkEvents['onMessage'];
    this.engine = createBirpc<EngineCalls, HostCalls>(
      {
        ...host.calls,
        reportProgress: (jobId, progress) => this.progressListeners.get(jobId)?.(progress),
      },
      {
        post: (message) => this.link.send(message),
        on: (listener) => void (receive = listener),
        eventNames: ['cancel'],
        timeout: -1,
      },
    );
    this.link = host.connect({
      onMessage: (message) => receive(message),
      onDeath: () => this.end(new Error(DIED)),
    });
  }

  get ended(): boolean {
    return this.engine.$closed;
  }

  /** Settles when the engine is done with the job, which after a cancel can be a little later. */
  async run<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    { signal, onProgress }: WorkOptions,
  ): Promise<JobOutput<Name>> {
    const jobId = ++this.lastJobId;
    const { isSuspended = () => false } = this.host;
    const watchdog = startWatchdog(PATIENCE_SECONDS, isSuspended, () => this.end(new Error(HUNG)));
    const cancel = () => void this.engine.cancel(jobId);
    signal?.addEventListener('abort', cancel);
    this.progressListeners.set(jobId, (progress) => {
      watchdog.feed();
      if (!signal?.aborted) onProgress?.(progress);
    });
    try {
      return (await this.engine.run(jobId, name, input)) as JobOutput<Name>;
    } finally {
      watchdog.stop();
      signal?.removeEventListener('abort', cancel);
      this.progressListeners.delete(jobId);
    }
  }

  /** Running jobs fail with `reason`. */
  end(reason?: Error): void {
    if (this.ended) return;
    this.engine.$close(reason);
    this.link.close();
  }
}
