import { Cancelled } from '../../utils/errors';

interface Waiting {
  background: boolean;
  begin: () => void;
}

/** Hands out one turn at a time: to watched jobs first, and otherwise in order of arrival. */
export class JobQueue {
  private waiting: Waiting[] = [];
  private busy = false;

  /** Resolves when it is the caller's turn, which it must end with `leave`. */
  enter(background: boolean, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const giveUp = () => {
        this.waiting = this.waiting.filter((other) => other !== entry);
        reject(new Cancelled());
      };
      const begin = () => {
        signal?.removeEventListener('abort', giveUp);
        resolve();
      };
      const entry = { background, begin };
      signal?.addEventListener('abort', giveUp);
      this.waiting.push(entry);
      if (!this.busy) this.leave();
    });
  }

  leave(): void {
    const next = this.waiting.find(({ background }) => !background) ?? this.waiting[0];
    this.waiting = this.waiting.filter((other) => other !== next);
    this.busy = next !== undefined;
    next?.begin();
  }
}
