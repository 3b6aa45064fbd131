import fc from 'fast-check';

import { encodeManifest, parseManifest } from '../../src/services/backup/manifest';
import { bytesToText, textToBytes } from '../../src/utils/bytes';
import { cleanFileName, cleanFolderName } from '../../src/utils/fileNames';
import { documentBody } from '../support/records';
import { sha256, testPlatform } from '../support/testCore';

const { crypto } = testPlatform();
const pace = async () => {};
const encode = (manifest) => encodeManifest(manifest, crypto, pace);
const parse = (bytes) => parseManifest(bytes, crypto, pace);
const check = (...property) => fc.assert(fc.asyncProperty(...property), { seed: 7, numRuns: 300 });

function manifestOf(
  name = 'Letter',
  path = `${cleanFolderName(name)}/Other/${cleanFileName(name, 'pdf')}`,
) {
  const header = {
    id: 'a',
    type: 'document',
    ownerId: 'me',
    revision: 1,
    updatedAt: 0,
    conflictOf: null,
  };
  const record = { ...header, body: documentBody('a', { docType: name }) };
  const packs = [{ sha256: sha256('pack'), parts: [{ id: 'a-file', size: 4 }] }];
  return {
    savedAt: 0,
    memberId: 'me',
    entries: [{ record, textId: null, packs }],
    copies: [{ path, source: 'a-image', sha256: null }],
  };
}

test('any name survives being written and read', () =>
  check(
    fc.string({
      unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'\n"./\\')),
    }),
    async (name) => {
      expect(await parse(await encode(manifestOf(name)))).toEqual(manifestOf(name));
    },
  ));

test('a manifest cut off anywhere is not taken for a whole one', async () => {
  const bytes = await encode(manifestOf());
  for (let length = 0; length < bytes.length; length++)
    expect(await parse(bytes.slice(0, length))).toBeNull();
});

test('a changed byte never gives a different manifest', async () => {
  const bytes = await encode(manifestOf());
  await check(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), async (at, flip) => {
    const outcome = await parse(bytes.with(at, bytes[at] ^ flip)).catch(({ message }) => message);
    expect([null, expect.stringContaining('newer version')]).toContainEqual(outcome);
  });
});

test('noise is refused, even under a correct checksum', () =>
  check(fc.array(fc.oneof(fc.json(), fc.string())), fc.uint8Array(), async (lines, noise) => {
    const body = lines.join('\n');
    expect(await parse(textToBytes(`{"format":1,"sha256":"${sha256(body)}"}\n${body}`))).toBeNull();
    expect(await parse(noise)).toBeNull();
  }));

test.each(['../../x.pdf', 'A/../x.pdf', '/A/x.pdf', 'A/B/..\\x.pdf', 'A/B/x.docx'])(
  'a manifest that claims %s is refused',
  async (path) => {
    expect(await parse(await encode(manifestOf('Letter', path)))).toBeNull();
  },
);

test('a newer format asks for an update', async () => {
  const newer = bytesToText(await encode(manifestOf())).replace('"format":1', '"format":2');
  await expect(parse(textToBytes(newer))).rejects.toThrow('newer version of Paperkin');
});
