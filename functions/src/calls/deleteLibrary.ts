import { CloudError } from '../../../src/wire/refusals';
import { destroyLibrary } from '../cleanUp';
import type { Handler } from '../Handler';
import { requireMember } from '../membership';

export const deleteLibrary: Handler<'deleteLibrary'> = async (
  { libraryId },
  { store, deviceId },
) => {
  const { isKeeper } = await requireMember(store, libraryId, deviceId);
  if (!isKeeper) {
    throw new CloudError('forbidden', 'Only the keeper of the library can delete its cloud copy.');
  }
  await destroyLibrary(store, libraryId, deviceId);
  return null;
};
