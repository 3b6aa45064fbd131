import type { EngineLink, LinkEvents } from '../client/EngineSession';
import { createFrameReader, DEAD_FRAME, deliveryScript, READY_FRAME, toFrames } from './frames';

/** The web view that shows the engine's page. */
export interface PageView {
  inject(script: string): void;
  close(): void;
}

/** The app's end of the bridge. Messages wait until the page has said that it is ready. */
export class PageLink implements EngineLink {
  private waiting: unknown[] | null = [];
  private readonly readFrame: (frame: string) => void;

  constructor(
    readonly events: LinkEvents,
    private readonly view: PageView,
  ) {
    this.readFrame = createFrameReader(events.onMessage);
  }

  send(message: unknown): void {
    if (this.waiting) this.waiting.push(message);
    else for (const frame of toFrames(message)) this.view.inject(deliveryScript(frame));
  }

  receive(frame: string): void {
    if (frame === READY_FRAME && this.waiting) {
      const messages = this.waiting;
      this.waiting = null;
      for (const message of messages) this.send(message);
    } else if (frame === READY_FRAME || frame === DEAD_FRAME) {
      // A page that is ready twice has been reloaded, and has forgotten its jobs.
      this.events.onDeath();
    } else {
      this.readFrame(frame);
    }
  }

  close(): void {
    this.view.close();
  }
}
