import { createBirpc } from 'birpc';

import { PATIENCE_SECONDS } from '../../src/engine/client/EngineSession';
import { EngineClient, IDLE_MS } from '../../src/platform/shared/EngineClient';
import { Cancelled } from '../../src/utils/errors';

/** A client whose engine does nothing until the test finishes a job. */
function setUp() {
  const state = { lives: [], started: [], cancelled: [], suspended: false };
  const jobs = new Map();
  const client = new EngineClient({
    calls: {},
    isSuspended: () => state.suspended,
    connect(events) {
      const life = { die: events.onDeath, closed: false };
      let send;
      const host = createBirpc(
        {
          run: (jobId, _name, { label }) =>
            new Promise((finish, fail) => {
              state.started.push(label);
              jobs.set(label, {
                finish,
                fail,
                report: (progress) => host.reportProgress(jobId, progress),
              });
            }),
          cancel: (jobId) => state.cancelled.push(jobId),
        },
        { post: events.onMessage, on: (listener) => void (send = listener), timeout: -1 },
      );
      state.lives.push(life);
      return { send: (message) => void send(message), close: () => (life.closed = true) };
    },
  });
  const run = (name, label, options?) =>
    client.run(name, { label }, options).catch((error) => error);
  return { state, jobs, run };
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts the engine on first use, and ends it when idle', async () => {
  const { state, jobs, run } = setUp();
  expect(state.lives).toEqual([]);

  const result = run('propose', 'a');
  await pass(IDLE_MS * 2);
  expect(state.lives).toMatchObject([{ closed: false }]);
  jobs.get('a').finish('proposal');
  expect(await result).toBe('proposal');

  await pass(IDLE_MS);
  run('propose', 'b');
  await pass();
  expect(state.lives).toMatchObject([{ closed: true }, { closed: false }]);
});

it('runs a preview beside OCR, and a watched page before the rest of a pile', async () => {
  const { state, jobs, run } = setUp();
  for (const label of ['pile 1', 'pile 2']) run('readPage', label, { background: true });
  run('readPage', 'watched');
  run('renderPage', 'preview');
  await pass();
  expect(state.started).toEqual(['pile 1', 'preview']);

  jobs.get('pile 1').fail(new Error('Damaged.'));
  await pass();
  jobs.get('watched').finish();
  await pass();
  expect(state.started.slice(2)).toEqual(['watched', 'pile 2']);
});

it('answers a cancel at once, and never starts a job that was cancelled while waiting', async () => {
  const { state, jobs, run } = setUp();
  const controller = new AbortController();
  const results = ['running', 'waiting'].map((label) => run('readPage', label, controller));
  run('readPage', 'next');
  await pass();

  controller.abort();
  expect(await Promise.all([...results, run('readPage', 'late', controller)])).toEqual(
    Array(3).fill(expect.any(Cancelled)),
  );
  await pass();
  expect(state).toMatchObject({ started: ['running'], cancelled: [1] });

  jobs.get('running').fail(new Cancelled());
  await pass();
  expect(state.started).toEqual(['running', 'next']);
});

it('fails the running job when the engine dies, and gives the waiting ones a new engine', async () => {
  const { state, jobs, run } = setUp();
  const [first, second] = [run('readPage', 'a'), run('readPage', 'b')];
  await pass();
  state.lives[0].die();
  expect((await first).message).toMatch('stopped unexpectedly');

  await pass();
  jobs.get('b').finish('text');
  expect(await second).toBe('text');
  expect(state.lives).toMatchObject([{ closed: true }, { closed: false }]);
});

it('ends a silent job, but counts neither progress nor suspension against it', async () => {
  const { state, jobs, run } = setUp();
  const onProgress = jest.fn();
  const result = run('readPage', 'slow', { onProgress });
  const nearlyAll = (PATIENCE_SECONDS - 1) * 1000;

  await pass(nearlyAll);
  await jobs.get('slow').report({ done: 1, total: 2 });
  state.suspended = true;
  await pass(nearlyAll * 2);
  state.suspended = false;
  await pass(nearlyAll);
  expect(state.lives[0].closed).toBe(false);
  expect(onProgress).toHaveBeenCalledWith({ done: 1, total: 2 });

  await pass(1000);
  expect((await result).message).toMatch('taking too long');
  expect(state.lives[0].closed).toBe(true);
});
