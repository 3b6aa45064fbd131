// npm run -s propose -- [--password P]... [--words] FILE...
// Prints, as one JSON line for each file, what Review would show in an empty library in India.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { messageOf } from '../../src/utils/errors';
import { openEngineBrowser } from './engineBrowser';

const { values: options, positionals: files } = parseArgs({
  allowPositionals: true,
  options: {
    password: { type: 'string', multiple: true, default: [] },
    words: { type: 'boolean', default: false },
  },
});

async function main(): Promise<void> {
  if (files.length === 0) throw new Error('Usage: propose [--password P]... [--words] FILE...');
  const { page, addFile, close } = await openEngineBrowser();
  try {
    await page.evaluate(() => harness.warmUp());
    for (const file of files) {
      try {
        const mediaId = await addFile(await readFile(file));
        const json = await page.evaluate(
          async ([id, passwords]) => JSON.stringify(await harness.proposeFile(id, passwords)),
          [mediaId, options.password] as const,
        );
        const { words, ...answer } = JSON.parse(json) as { words: unknown };
        console.log(JSON.stringify({ file, ...answer, ...(options.words && { words }) }));
      } catch (error) {
        console.log(JSON.stringify({ file, error: messageOf(error) }));
      }
    }
  } finally {
    await close();
  }
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
