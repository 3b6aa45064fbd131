import { messageOf } from '../../utils/errors';

/** How browsers, SQLite, Android and iOS each say it. */
const OUT_OF_SPACE =
  /quota|disk is full|full disk|SQLITE_FULL|ENOSPC|no.space|(enough|out of) space/i;

// Chromium's QuotaExceededError has no message, and AsyncStorage passes on nothing else.
const isOutOfSpace = (error: unknown) =>
  messageOf(error) === '' || OUT_OF_SPACE.test(String(error));

/** Throws a store's failure again, in words for the user. */
export function explainWriteFailure(cause: unknown): never {
  const message = isOutOfSpace(cause)
    ? 'This device is out of storage space. Free some up, then try again.'
    : `This device refused to save (${messageOf(cause).replace(/\.$/, '')}). Try again.`;
  throw new Error(message, { cause });
}
