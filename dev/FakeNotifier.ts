import type { Notifier } from '../src/platform/Notifier';
import type { Instant } from '../src/types/calendar';
import type { NoticePermission, TimedNotice } from '../src/types/reminders';
import type { FakeClock } from './FakeClock';

type Call =
  ({ type: 'schedule' } & TimedNotice) | { type: 'cancel'; id: string } | { type: 'cancelAll' };

/** A phone's notification centre. Like iOS, it silently drops what it has no room for. */
export class FakeNotifier implements Notifier {
  readonly calls: Call[] = [];
  /** Every notice that has sounded, in order. */
  readonly fired: TimedNotice[] = [];
  status: NoticePermission = 'granted';

  private readonly queue = new Map<string, TimedNotice>();
  private readonly tray = new Map<string, TimedNotice>();
  private handleTap: ((id: string) => void) | undefined;

  constructor(
    private readonly clock: FakeClock,
    readonly capacity = 64,
  ) {}

  schedule(id: string, fireAt: Instant, title: string, body: string) {
    const notice = { id, fireAt, title, body };
    this.calls.push({ type: 'schedule', ...notice });
    if (this.status !== 'granted') return Promise.resolve('denied' as const);
    this.queue.delete(id);
    if (fireAt <= this.clock.now()) this.fire(notice);
    else if (this.queue.size < this.capacity) this.queue.set(id, notice);
    return Promise.resolve('scheduled' as const);
  }

  cancel(id: string) {
    this.calls.push({ type: 'cancel', id });
    this.queue.delete(id);
    this.tray.delete(id);
    return Promise.resolve();
  }

  cancelAll() {
    this.calls.push({ type: 'cancelAll' });
    this.wipe();
    this.swipeAway();
    return Promise.resolve();
  }

  pending = () => Promise.resolve(this.queued());
  shown = () => Promise.resolve([...this.tray.values()]);
  permission = () => Promise.resolve(this.status);

  requestPermission() {
    if (this.status === 'undetermined') this.status = 'granted';
    return Promise.resolve();
  }

  onTap(listener: (id: string) => void): void {
    this.handleTap = listener;
  }

  /** Moves the clock and fires what falls due. A phone that is off loses those, as Android does. */
  advance(ms: number, { switchedOff = false } = {}): void {
    const until = this.clock.now() + ms;
    for (const notice of this.queued().filter(({ fireAt }) => fireAt <= until)) {
      this.queue.delete(notice.id);
      if (!switchedOff && this.status === 'granted') this.fire(notice);
    }
    this.clock.advance(ms);
  }

  /** Forgets the schedule, as after a move to a new phone. */
  wipe = () => this.queue.clear();
  swipeAway = () => this.tray.clear();
  tap = (id: string) => this.handleTap?.(id);

  private queued(): TimedNotice[] {
    return [...this.queue.values()].sort((one, other) => one.fireAt - other.fireAt);
  }

  private fire(notice: TimedNotice): void {
    this.fired.push(notice);
    this.tray.set(notice.id, notice);
  }
}
