import { expect, test } from '../support/test';
import { paperBytes, SLIP_TEXT, slipOnPaper } from './specimens';
import { openWebEngine } from './webEngine';

test.use({ expectedErrors: /status of 404/ });

test('a preview does not wait for OCR, and a worker that dies is replaced', async ({
  page,
  context,
}) => {
  const { read, inspect } = await openWebEngine(page);
  const slip = await slipOnPaper().png().toBuffer();

  // A model that never arrives keeps the reading under way.
  const held = new Promise((resolve) => context.route('**/detector.onnx', resolve, { times: 1 }));
  const failure = expect(read(slip)).rejects.toThrow('stopped unexpectedly');
  await held;
  expect((await inspect(await paperBytes('t120.pdf'))).pages).toHaveLength(3);

  const worker = page.workers().find((each) => each.url().endsWith('engineWorker.js'))!;
  await worker.evaluate(() => setTimeout(() => reportError(new Error('Out of memory')), 100));
  await failure;
  await expect.poll(() => page.workers().length).toBe(0);

  expect((await read(slip)).plain).toBe(SLIP_TEXT);
});

test('a part that fails to load ends in a message, and loads on the next try', async ({
  page,
  context,
}) => {
  const { inspect } = await openWebEngine(page);
  const policy = await paperBytes('t120.pdf');
  await context.route('**/pdfium.wasm', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await expect(inspect(policy)).rejects.toThrow(/stopped unexpectedly|could not be loaded/);
  await expect.poll(() => page.workers().length).toBe(0);
  expect((await inspect(policy)).pages).toHaveLength(3);
});
