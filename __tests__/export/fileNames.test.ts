import fc from 'fast-check';

import { withPaths } from '../../src/services/export/plainFiles';
import { cleanFileName, cleanFolderName, pathKey } from '../../src/utils/fileNames';

const awkwardText = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...'./\\: \t\0~ßK', '..', 'CON', '.pdf', '\ud800', 'क'.repeat(60)),
    ),
  )
  .map((pieces) => pieces.join(''));

test.each([
  ['Tax Return – 2026/27', 'Tax Return – 2026-27.pdf'],
  ['..', 'Untitled.pdf'],
  ['../../etc/passwd', '-..-etc-passwd.pdf'],
  ['Re: what?', 'Re- what.pdf'],
  ['scan.pdf', 'scan.pdf'],
  ['scan.PDF.pdf', 'scan.pdf'],
  ['IMG_0042.HEIC', 'IMG_0042.pdf'],
  ['B.Com', 'B.Com.pdf'],
  ['nul', 'nul_.pdf'],
  ['two\nlines ', 'two lines.pdf'],
  ['bill\u202Efdp.exe', 'billfdp.exe.pdf'],
  ['₹500 रसीद', '₹500 रसीद.pdf'],
  ['क'.repeat(120), `${'क'.repeat(80)}.pdf`],
])('%j is saved as %j', (title, name) => {
  expect(cleanFileName(title, 'pdf')).toBe(name);
});

test('any text gives one visible name that every file system takes', () => {
  fc.assert(
    fc.property(awkwardText, (text) => {
      for (const name of [cleanFolderName(text), cleanFileName(text, 'pdf', 1000)]) {
        expect(name).toMatch(/^[^.\s]/);
        expect(name).not.toMatch(/[\\/:*?"<>|\p{Cc}\p{Cs}]|[.\s]$|^(con|nul)(\.|$)/iu);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});

const pathsFor = (titles, taken?) =>
  withPaths(
    titles.map((title) => ({ folder: 'A/B', title, extension: 'pdf' })),
    taken,
  ).map(({ path }) => path);

test('names that differ only in case are numbered', () => {
  expect(pathsFor(['PAN', 'pan', 'Pan (2)', 'pAn'])).toEqual([
    'A/B/PAN.pdf',
    'A/B/pan (2).pdf',
    'A/B/Pan (2) (2).pdf',
    'A/B/pAn (3).pdf',
  ]);
  expect(pathsFor(['PAN'], [pathKey('a/b/pan.pdf')])).toEqual(['A/B/PAN (2).pdf']);
});

test('no two files ever share a path', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'A', 'a (2)', 'a (3)', 'a.pdf', 'é', 'e\u0301', '')),
      (titles) => {
        expect(new Set(pathsFor(titles).map(pathKey)).size).toBe(titles.length);
      },
    ),
    { seed: 7 },
  );
});
