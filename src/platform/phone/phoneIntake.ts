import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

import { PHONE_MAX_FILE_BYTES } from '../../utils/sizeLimit';
import type { IncomingFile } from '../../types/draft';
import type { Intake } from '../Intake';

function toIncoming(uri: string, name?: string | null): IncomingFile {
  const file = new File(uri.startsWith('/') ? `file://${uri}` : uri);
  return {
    name: name ?? file.name,
    byteSize: file.size,
    read: () => file.bytes(),
    // Pickers hand over a copy in the cache, which would outlive "Delete forever".
    release() {
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}

export function createPhoneIntake() {
  let deliver: ((files: IncomingFile[]) => Promise<void>) | undefined;

  const intake: Intake = {
    maxFileBytes: PHONE_MAX_FILE_BYTES,
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true });
      return (assets ?? []).map(({ uri, name }) => toIncoming(uri, name));
    },
    async pickPhotos() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        quality: 1,
      });
      return (assets ?? []).map(({ uri, fileName }) => toIncoming(uri, fileName));
    },
    onArrival(listener) {
      deliver = listener;
    },
    onDrag: () => () => undefined,
  };

  /** Takes shares, from a cold start too: the library gives them only through a hook. */
  function ShareHost() {
    // By default a share is dropped when the app goes inactive, which a Face ID prompt causes.
    const { shareIntent, resetShareIntent, error } = useShareIntent({ resetOnBackground: false });
    const take = useEffectEvent((files: IncomingFile[]) => {
      resetShareIntent();
      void deliver?.(files);
    });

    useEffect(() => {
      const files = shareIntent.files ?? [];
      if (files.length > 0) take(files.map(({ path, fileName }) => toIncoming(path, fileName)));
    }, [shareIntent]);

    useEffect(() => {
      if (!error) return;
      take([{ name: 'Shared file', byteSize: 0, read: () => Promise.reject(new Error(error)) }]);
    }, [error]);

    return null;
  }

  return { intake, ShareHost };
}
