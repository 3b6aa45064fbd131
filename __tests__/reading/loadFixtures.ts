import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { PageText } from '../../src/types/page';
import { typeset } from './typeset';

type Accepted = string | number | null;

export interface Fixture {
  name: string;
  /** By field of a proposal. A list holds every right answer, and `null` means a blank. */
  expected: Record<string, Accepted | Accepted[]>;
  pages: PageText[];
}

function filesIn(folder: string) {
  const path = join(__dirname, 'fixtures', folder);
  return readdirSync(path).map((file) => ({
    file,
    source: readFileSync(join(path, file), 'utf8'),
  }));
}

/** Each paper in a file starts with `===` and what is expected of it, as JSON on one line. */
const typed: Fixture[] = filesIn('typed').flatMap(({ file, source }) =>
  source
    .split(/^=== /m)
    .slice(1)
    .map((paper, index) => {
      const [expected, ...lines] = paper.split('\n');
      return {
        name: `${file} ${index + 1}`,
        expected: JSON.parse(expected),
        pages: typeset(lines.join('\n')),
      };
    }),
);

/** Words as the page engine gave them, each as `[text, x, y, width, height, confidence]`. */
const recorded: Fixture[] = filesIn('recorded').map(({ file, source }) => {
  const { expected, pages } = JSON.parse(source);
  const toWord = ([text, x, y, width, height, confidence = 1]) => ({
    text,
    box: { x, y, width, height },
    confidence,
  });
  return {
    name: file,
    expected,
    pages: pages.map((page) => ({ ...page, words: page.words.map(toWord) })),
  };
});

export const FIXTURES = [...typed, ...recorded];
