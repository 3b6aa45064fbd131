import fc from 'fast-check';

import {
  createFrameReader,
  deliveryScript,
  FRAME_BYTES,
  READY_FRAME,
  toFrames,
} from '../../src/engine/phone/frames';
import { PageLink } from '../../src/engine/phone/PageLink';

const runInPage = (script, receiveFrame) => new Function('receiveFrame', script)(receiveFrame);

function across(messages) {
  const received = [];
  const readFrame = createFrameReader((message) => received.push(message));
  for (const frame of messages.flatMap(toFrames)) runInPage(deliveryScript(frame), readFrame);
  return received;
}

it('carries any text, number, bytes and error unchanged', () => {
  const part = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(null, true, Infinity, 0.25, READY_FRAME, '"); alert(1); ("', new Error('No.')),
    fc.uint8Array(),
  );
  const message = fc.record({ first: part, rest: fc.array(fc.record({ part })) });
  fc.assert(
    fc.property(fc.array(message), (messages) => void expect(across(messages)).toEqual(messages)),
    { seed: 1, numRuns: 50 },
  );
});

it.each([FRAME_BYTES, FRAME_BYTES + 1, 2.5 * FRAME_BYTES])(
  'sends %d bytes in bounded frames',
  (length) => {
    const bytes = new Uint8Array(Buffer.alloc(length, 'abcdefg'));
    const message = [bytes, Uint8Array.of(7)];
    expect(toFrames(message)).toHaveLength(Math.ceil(length / FRAME_BYTES) + 2);
    const [[large, small]] = across([message]);
    expect([Buffer.compare(large, bytes), small]).toEqual([0, Uint8Array.of(7)]);
  },
);

it('holds messages until the page is ready, and takes a reload for a death', () => {
  const [inject, onDeath] = [jest.fn(), jest.fn()];
  const link = new PageLink({ onMessage: jest.fn(), onDeath }, { inject, close: jest.fn() });
  link.send({ job: 1 });
  expect(inject).not.toHaveBeenCalled();

  link.receive(READY_FRAME);
  expect(inject.mock.calls).toEqual([[deliveryScript('{"job":1}')]]);
  expect(onDeath).not.toHaveBeenCalled();

  link.receive(READY_FRAME);
  expect(onDeath).toHaveBeenCalledTimes(1);
});
