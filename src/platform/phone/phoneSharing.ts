import { randomUUID } from 'expo-crypto';
import { Directory, type File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share as TextShare } from 'react-native';
import FileAndTextShare from 'react-native-share';

import type { FileLabel, StagedFile } from '../../types/sharing';
import { copyText } from '../shared/copyText';
import { explainWriteFailure } from '../shared/writeFailure';
import { type Sharing, STAGED_COPY_LIFETIME_MS } from '../Sharing';
import { withHandle, writeInPieces } from './fileHandles';
import { pickDirectory } from './pickDirectory';

// In the cache, because Android's share provider serves no other folder of the app.
const outgoing = () => new Directory(Paths.cache, 'outgoing');

/** Each copy has a folder of its own, whose name starts with the time that it was made. */
function clearOldCopies(): void {
  if (!outgoing().exists) return;
  const cutOff = Date.now() - STAGED_COPY_LIFETIME_MS;
  for (const folder of outgoing().list()) if (parseInt(folder.name, 10) <= cutOff) folder.delete();
}

function staged({ name, mimeType }: FileLabel, file: File): StagedFile {
  return {
    name,
    mimeType,
    byteSize: file.size,
    shareable: true,
    async share(text) {
      // expo-sharing sends no text beside a file.
      await (text
        ? FileAndTextShare.open({
            url: file.uri,
            type: mimeType,
            message: text,
            failOnCancel: false,
          })
        : shareAsync(file.uri, { mimeType }));
      return 'shared';
    },
    async save() {
      const folder = await pickDirectory();
      if (!folder) return 'dismissed';
      try {
        await file.copy(folder);
      } catch (cause) {
        throw new Error(
          'The copy was not saved. That folder may be full, or already hold a file of this name.',
          { cause },
        );
      }
      return 'saved';
    },
  };
}

const stageStream: Sharing['stageStream'] = async (label, write) => {
  clearOldCopies();
  const folder = new Directory(outgoing(), `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  try {
    const file = folder.createFile(label.name, label.mimeType);
    // Not `write` with `append`: on a full iPhone, that raises an exception which Swift cannot catch.
    await withHandle(file.open(FileMode.WriteOnly), (handle) =>
      write((bytes) => writeInPieces(handle, bytes).catch(explainWriteFailure)),
    );
    return staged(label, file);
  } catch (error) {
    folder.delete();
    throw error;
  }
};

export function createPhoneSharing(): Sharing {
  // What this clearing cannot delete, the next one will; it must not stop the app from opening.
  void Promise.allSettled([Promise.resolve().then(clearOldCopies)]);

  return {
    stage: ({ bytes, ...label }) => stageStream(label, (append) => append(bytes)),
    stageStream,
    async shareText(message) {
      const { action } = await TextShare.share({ message });
      return action === TextShare.dismissedAction ? 'dismissed' : 'shared';
    },
    copyText,
  };
}
