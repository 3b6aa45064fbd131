import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';

import { FakeMediaStore } from '../../dev/FakeMediaStore';
import { PAGE_IMAGE, THUMBNAIL, UNTOUCHED } from '../../src/constants/pages';
import { PageLink } from '../../src/engine/phone/PageLink';
import { EngineClient, mediaCalls } from '../../src/platform/shared/EngineClient';
import { plainText } from '../../src/utils/plainText';
import { expect, test } from '../support/test';
import { paperBytes, SLIP_TEXT, slipOnPaper } from './specimens';

const ROOT = path.join(__dirname, '../..');
const ENGINE_PAGE = pathToFileURL(path.join(ROOT, 'assets/engine/engine.html')).href;

test.use({ baseURL: ENGINE_PAGE });

/** Stands in for expo-image-manipulator. */
async function shrink(original: Uint8Array) {
  const { data, info } = await sharp(original)
    .rotate()
    .jpeg({ quality: 98 })
    .toBuffer({ resolveWithObject: true });
  return { bytes: new Uint8Array(data), size: { width: info.width, height: info.height } };
}

/** Stands in for the phone's OCR, at its weakest: it reads upright print only. */
async function recognizeText(jpeg: Uint8Array) {
  const langPath = path.join(ROOT, 'public/engine');
  const reader = await createWorker('eng', undefined, {
    langPath,
    gzip: false,
    cacheMethod: 'none',
  });
  const { data } = await reader.recognize(Buffer.from(jpeg), {}, { blocks: true });
  await reader.terminate();
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((each) => each.lines);
  return lines.map(({ words }) =>
    words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    })),
  );
}

/** Loads the page from its file and talks to it only as react-native-webview can: in strings. */
async function openPhoneEngine(page: Page) {
  const media = new FakeMediaStore();
  const traffic = { bytesRead: 0, longestFrame: 0 };
  const measured = (frame: string) => {
    traffic.longestFrame = Math.max(traffic.longestFrame, frame.length);
    return frame;
  };

  let link: PageLink;
  await page.exposeFunction('postToApp', (frame: string) => link.receive(measured(frame)));
  await page.addInitScript(
    'window.ReactNativeWebView = { postMessage: (frame) => postToApp(frame) }',
  );

  const calls = {
    ...mediaCalls({
      size: (id) => media.size(id),
      read: (id, offset, length) => {
        traffic.bytesRead += length;
        return media.read(id, offset, length);
      },
    }),
    shrinkPhoto: (id: string) => media.get(id).then(shrink),
    recognizeText,
  };
  const engine = new EngineClient({
    calls,
    connect(events) {
      link = new PageLink(events, {
        inject: (script) => void page.evaluate(measured(script)),
        close: () => {},
      });
      void page.goto(ENGINE_PAGE);
      return link;
    },
  });
  const put = (id: string, bytes: Uint8Array) => media.put(id, new Uint8Array(bytes));
  return { engine, put, traffic };
}

test('the phones’ page reads and draws a PDF that crosses the bridge once', async ({ page }) => {
  const { engine, put, traffic } = await openPhoneEngine(page);
  const policy = await paperBytes('t120.pdf');
  await put('policy', policy);

  const facts = await engine.run('inspectFile', { mediaId: 'policy' });
  const sheets = facts.pages.map((_, index) => ({ mediaId: 'policy', index }));
  const readings = await Promise.all(
    sheets.map((sheet) => engine.run('readPage', { page: sheet, framing: null })),
  );
  const proposal = await engine.run('propose', {
    pages: readings.map(({ text }) => text),
    region: 'IN',
  });
  expect(proposal).toMatchObject({ kind: 'car_policy', expiry: { value: '2027-01-27' } });

  const requests = [PAGE_IMAGE, THUMBNAIL];
  const images = await engine.run('renderPage', { page: sheets[0], recipe: UNTOUCHED, requests });
  const heights = await Promise.all(
    images.map(async ({ bytes }) => (await sharp(bytes).metadata()).height),
  );
  expect(heights).toEqual([PAGE_IMAGE.maxSide, THUMBNAIL.maxSide]);
  expect(traffic.bytesRead).toBeLessThan(policy.length * 1.1);
});

test('the phones’ page takes photos in chunks, and turns them until they read', async ({
  page,
}) => {
  const { engine, put, traffic } = await openPhoneEngine(page);
  await put('degree', await paperBytes('t061.jpg'));
  expect(await engine.run('findOutline', { page: { mediaId: 'degree', index: 0 } })).toHaveLength(
    4,
  );
  expect(traffic.longestFrame).toBeLessThan(530_000);

  for (const angle of [90, 180]) {
    const mediaId = `slip-${angle}`;
    await put(mediaId, await slipOnPaper().rotate(angle).jpeg().toBuffer());
    const { text, framing } = await engine.run('readPage', {
      page: { mediaId, index: 0 },
      framing: null,
    });
    expect([plainText(text), framing.rotation]).toEqual([SLIP_TEXT, 360 - angle]);
  }
});

test('the phones’ page passes on refusals, and comes back after a crash', async ({ page }) => {
  const { engine, put } = await openPhoneEngine(page);
  await put('locked', await paperBytes('t129.pdf'));
  await expect(engine.run('inspectFile', { mediaId: 'gone' })).rejects.toThrow(
    'not on this device',
  );

  await page.evaluate("void (receiveFrame = () => reportError(new Error('Out of memory')))");
  await expect(engine.run('inspectFile', { mediaId: 'locked' })).rejects.toThrow(
    'stopped unexpectedly',
  );

  await put('copy', (await engine.run('unlockPdf', { mediaId: 'locked', password: 'NITI1982' }))!);
  expect((await engine.run('inspectFile', { mediaId: 'copy' })).lock).toBe('none');
});
