import fc from 'fast-check';

import { day, HOUR, launchPhone, nineOn, passport, policy } from './phone';

const CAPACITY = 4;

const expiry = fc.integer({ min: -20, max: 300 });
const step = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), pick: fc.nat(), ...fields });
const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: step('save', { expiry, isPolicy: fc.boolean() }) },
    step('edit', { expiry }),
    step('renew', { expiry }),
    step('bin'),
    step('restore'),
    step('mute'),
    step('lead', {
      setting: fc.constantFrom('policyLeadDays', 'otherLeadDays'),
      days: fc.integer({ min: 0, max: 90 }),
    }),
    { weight: 2, arbitrary: step('wait', { hours: fc.nat(24 * 40), shut: fc.boolean() }) },
    step('wipe'),
  ),
  { minLength: 8, maxLength: 30 },
);

/** The rules, kept apart from the app's code and counted in whole days from the first. */
class Model {
  papers = [];
  leads = { policyLeadDays: 30, otherLeadDays: 60 };

  add(paper) {
    const order = this.papers.length;
    this.papers.push({ id: `paper-${order}`, series: order, order, ...paper });
    return { id: `paper-${order}`, createdAt: order };
  }

  isReplaced = (paper) =>
    this.papers.some(
      (other) =>
        other.series === paper.series &&
        !other.binned &&
        (other.expiry - paper.expiry || other.order - paper.order) > 0,
    );

  reminders = () =>
    this.papers
      .filter((paper) => !paper.binned && !paper.muted && !this.isReplaced(paper))
      .map(({ id, expiry, isPolicy }) => ({
        id,
        fireAt: nineOn(expiry - (isPolicy ? this.leads.policyLeadDays : this.leads.otherLeadDays)),
      }))
      .sort((one, other) => one.fireAt - other.fireAt);
}

async function take({ type, pick, expiry, ...action }, phone, model) {
  const paper = model.papers[pick % model.papers.length];
  const file = (facts, more = {}) =>
    phone.add(
      (facts.isPolicy ? policy : passport)(expiry, { ...model.add({ expiry, ...facts }), ...more }),
    );

  if (type === 'save') return file({ isPolicy: action.isPolicy });
  if (type === 'lead')
    return phone.set(Object.assign(model.leads, { [action.setting]: action.days }));
  if (type === 'wipe') {
    phone.notifier.wipe();
    return phone.foreground();
  }
  if (type === 'wait') {
    if (action.shut) phone.kill();
    await phone.wait(action.hours * HOUR);
    return action.shut && phone.launch();
  }
  if (!paper) return;
  if (type === 'renew')
    return file({ isPolicy: paper.isPolicy, series: paper.series }, { editionIds: [paper.id] });
  if (type === 'edit') {
    paper.expiry = expiry;
    return phone.change(paper.id, { expiryDate: day(expiry) });
  }
  if (type === 'mute') {
    paper.muted = !paper.muted;
    return phone.reminders.setMuted(paper.id, paper.muted);
  }
  paper.binned = type === 'bin';
  return phone.change(paper.id, { binnedAt: paper.binned ? 1 : null });
}

it('holds exactly the reminders that the rules give, after any sequence of steps', () =>
  fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const phone = await launchPhone({ capacity: CAPACITY });
      const model = new Model();
      const isAhead = ({ fireAt }) => fireAt > phone.platform.clock.now();

      for (const each of sequence) {
        await take(each, phone, model);
        const ahead = model.reminders().filter(isAhead);
        const pending = (await phone.notifier.pending()).map(({ id, fireAt }) => ({ id, fireAt }));
        // Of several on one morning, any may take the last place.
        expect(pending.map(({ fireAt }) => fireAt)).toEqual(
          ahead.slice(0, CAPACITY).map(({ fireAt }) => fireAt),
        );
        expect(ahead).toEqual(expect.arrayContaining(pending));
      }

      await phone.launch();
      const past = model.reminders().filter((reminder) => !isAhead(reminder));
      expect(past.filter(({ id }) => phone.reminderOf(id).state !== 'delivered')).toEqual([]);

      const firedCount = phone.notifier.fired.length;
      await phone.launch();
      expect(phone.notifier.fired).toHaveLength(firedCount);
    }),
    { seed: 20270107, numRuns: 60 },
  ));
