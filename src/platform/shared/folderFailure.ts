import { messageOf } from '../../utils/errors';

/** Throws a backup folder's failure again, in words for the user. */
export function explainFolderFailure(cause: unknown): never {
  const detail = messageOf(cause).replace(/\.$/, '') || 'no space left';
  throw new Error(
    `The backup folder could not be used. Check that its drive is connected and has space. (${detail})`,
    { cause },
  );
}
