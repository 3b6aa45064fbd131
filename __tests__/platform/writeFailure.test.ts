import { explainWriteFailure } from '../../src/platform/shared/writeFailure';

it.each([
  'The current transaction exceeded its quota limitations.',
  'Error code: 13, message: database or disk is full',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “page” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('knows "%s" for a full device', (message) => {
  expect(() => explainWriteFailure(new Error(message))).toThrow(
    'This device is out of storage space. Free some up, then try again.',
  );
});

it('passes on any other cause', () => {
  expect(() => explainWriteFailure(new Error('Read-only file system.'))).toThrow(
    'This device refused to save (Read-only file system). Try again.',
  );
});
