import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { FakeNotifier } from '../../dev/FakeNotifier';
import {
  createReminderService,
  FIRST_RUN_DELAY_MS,
} from '../../src/services/reminders/reminderService';
import { addDocument, changeDocument } from '../support/records';
import { DAY, openTestCore, settle, testPlatform } from '../support/testCore';

export const HOUR = DAY / 24;

/** The date so many days after the test device's first day. */
export const day = (offset) => format(addDays(new Date(2027, 0, 7), offset), 'yyyy-MM-dd');
export const nineOn = (offset) => new Date(2027, 0, 7 + offset, 9).getTime();

export const policy = (offset, more = {}) => ({
  kind: 'car_policy',
  docType: 'Car Insurance',
  expiryDate: day(offset),
  ...more,
});
export const passport = (offset, more = {}) =>
  policy(offset, { kind: 'passport', docType: 'Passport', ...more });

/** A device on which the app can be launched and killed. Each step waits for the app to settle. */
export class Phone {
  platform = testPlatform();
  widgetContents = [];
  isRunning = false;
  launchCount = 0;

  constructor({ capacity = 64, status = 'granted' } = {}) {
    this.notifier = new FakeNotifier(this.platform.clock, capacity);
    this.notifier.status = status;
  }

  async launch() {
    const { clock } = this.platform;
    const launch = ++this.launchCount;
    this.isRunning = true;
    const isAlive = () => this.isRunning && launch === this.launchCount;
    this.core = await openTestCore({
      ...this.platform,
      lifecycle: testPlatform().lifecycle,
      clock: {
        now: () => clock.now(),
        after: (delay, callback) => clock.after(delay, () => isAlive() && callback()),
      },
    });
    const widget = { show: async (content) => void this.widgetContents.push(content) };
    this.reminders = await createReminderService(this.core, { notifier: this.notifier, widget });
    await this.settled(clock.advance(FIRST_RUN_DELAY_MS));
    return this;
  }

  kill() {
    this.isRunning = false;
  }

  async settled(work?) {
    const result = await work;
    await settle();
    expect(this.core.problems.getState().message).toBeNull();
    return result;
  }

  add = (body) => this.settled(addDocument(this.core, body));
  change = (id, changes) => this.settled(changeDocument(this.core, id, changes));
  set = (settings) => this.settled(this.core.settings.update(settings));
  foreground = () => this.settled(this.core.lifecycle.become('active'));
  wait = (ms, options?) => this.settled(this.notifier.advance(ms, options));

  pendingTimes = async () =>
    Object.fromEntries((await this.notifier.pending()).map(({ id, fireAt }) => [id, fireAt]));
  firedTitles = () => this.notifier.fired.map(({ title }) => title);
  reminderOf = (id) =>
    this.reminders.reminderOf.getState()(this.core.library.whole.getState().document(id));
}

export const launchPhone = (options?) => new Phone(options).launch();
