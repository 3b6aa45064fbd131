import type { Page } from '@playwright/test';

import { harnessScript } from '../../dev/propose/engineBrowser';
import type { JobInput, JobName, JobOutput } from '../../src/types/engine';
import { plainText } from '../../src/utils/plainText';

/** The app's own worker and client, on an empty page of the app's origin. */
export async function openWebEngine(page: Page) {
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/empty');
  await page.addScriptTag({ content: harnessScript() });

  const run = <Name extends JobName>(name: Name, input: JobInput<Name>) =>
    page.evaluate(([job, given]) => harness.engine.run(job, given), [name, input]) as Promise<
      JobOutput<Name>
    >;

  const add = (bytes: Uint8Array) =>
    page.evaluate((sent) => harness.store(sent), new Uint8Array(bytes));

  async function read(bytes: Uint8Array) {
    const mediaId = await add(bytes);
    const reading = await run('readPage', { page: { mediaId, index: 0 }, framing: null });
    return { ...reading, mediaId, plain: plainText(reading.text) };
  }

  const inspect = async (bytes: Uint8Array) => run('inspectFile', { mediaId: await add(bytes) });

  return { run, add, read, inspect };
}
