import { EngineSession, type EngineHost } from '../../engine/client/EngineSession';
import { JobQueue } from '../../engine/client/JobQueue';
import type { MediaCalls } from '../../engine/protocol';
import type { JobInput, JobName, JobOutput } from '../../types/engine';
import { Cancelled, throwIfCancelled } from '../../utils/errors';
import { MissingMedia, type MediaStore } from '../MediaStore';
import type { JobOptions, PageEngine } from '../PageEngine';

/** WebAssembly memory never shrinks, so the only way to give it back is to end the engine. */
export const IDLE_MS = 30_000;

export type MediaSource = Pick<MediaStore, 'size' | 'read'>;

export const mediaCalls = (media: MediaSource): MediaCalls => ({
  async mediaSize(mediaId) {
    const size = await media.size(mediaId);
    if (size === null) throw new MissingMedia(mediaId);
    return size;
  },
  readMedia: (mediaId, offset, length) => media.read(mediaId, offset, length),
});

/** Starts the engine on first use, queues its jobs, replaces it when it dies, ends it when idle. */
export class EngineClient implements PageEngine {
  // OCR mostly waits on other threads, so it has its own queue and previews never stand behind it.
  private readonly readingQueue = new JobQueue();
  private readonly generalQueue = new JobQueue();
  private session: EngineSession | undefined;
  private unfinishedJobs = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly host: EngineHost) {}

  run<Name extends JobName>(name: Name, input: JobInput<Name>, options: JobOptions = {}) {
    const { signal } = options;
    return new Promise<JobOutput<Name>>((resolve, reject) => {
      throwIfCancelled(signal);
      // The caller hears of a cancel at once; the job keeps its turn until the engine lets go.
      const cancel = () => reject(new Cancelled());
      signal?.addEventListener('abort', cancel);
      void this.runInTurn(name, input, options)
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', cancel));
    });
  }

  private async runInTurn<Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options: JobOptions,
  ): Promise<JobOutput<Name>> {
    const queue = name === 'readPage' ? this.readingQueue : this.generalQueue;
    await queue.enter(options.background ?? false, options.signal);
    clearTimeout(this.idleTimer);
    this.unfinishedJobs += 1;
    try {
      throwIfCancelled(options.signal);
      if (!this.session || this.session.ended) this.session = new EngineSession(this.host);
      return await this.session.run(name, input, options);
    } finally {
      this.unfinishedJobs -= 1;
      if (this.unfinishedJobs === 0)
        this.idleTimer = setTimeout(() => this.session?.end(), IDLE_MS);
      queue.leave();
    }
  }
}
