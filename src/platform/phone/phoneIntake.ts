import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ShareIntentModule, useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import type { IncomingFile } from '../../types/draft';
import { PHONE_MAX_FILE_BYTES } from '../../utils/sizeLimit';
import type { Intake } from '../Intake';

/** With a single file, Android's list has a second entry that is not one. */
const androidShare = z
  .object({ files: z.array(z.object({ contentUri: z.string() }).nullable().catch(null)) })
  .catch({ files: [] });

/** Pickers and shares leave a copy in the cache or the app group, which would outlive its document. */
function removeCopy(file: File): void {
  const isCopy =
    file.uri.startsWith(Paths.cache.uri) ||
    Object.values(Paths.appleSharedContainers).some(
      ({ name }) => name === file.parentDirectory.name,
    );
  if (isCopy && file.exists) file.delete();
}

function toIncoming(uri: string, name?: string | null): IncomingFile {
  const file = new File(uri.startsWith('/') ? `file://${uri}` : uri);
  return {
    name: name ?? file.name,
    byteSize: file.size,
    read: () => file.bytes(),
    release: () =>
      removeCopy(name && uri.startsWith('content:') ? new File(Paths.cache, name) : file),
  };
}

/**
 * The senders' own addresses for the latest Android share. The library's paths will not do: two
 * files with one name share a copy, and a file in device storage gets a path that cannot be read.
 */
function useContentUris() {
  const uris = useRef<string[]>([]);
  useEffect(() => {
    const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
      uris.current = androidShare.parse(value).files.flatMap((file) => file?.contentUri ?? []);
    });
    return () => subscription?.remove();
  }, []);
  return uris;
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
    const contentUris = useContentUris();
    const take = useEffectEvent((files: IncomingFile[]) => {
      resetShareIntent();
      void deliver?.(files);
    });

    useEffect(() => {
      const files = (shareIntent.files ?? []).map(({ path, fileName }, index) =>
        toIncoming(contentUris.current[index] ?? path, fileName),
      );
      if (files.length > 0) take(files);
    }, [shareIntent, contentUris]);

    useEffect(() => {
      if (!error) return;
      take([{ name: 'Shared file', byteSize: 0, read: () => Promise.reject(new Error(error)) }]);
    }, [error]);

    return null;
  }

  return { intake, ShareHost };
}
