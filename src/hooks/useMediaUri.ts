import { useEffect, useState } from 'react';

import { messageOf } from '../utils/errors';
import { nextChange } from '../utils/store';
import { useServices } from './useServices';

interface Opened {
  mediaId: string;
  uri?: string;
  error?: string;
}

/** A stored picture's address while this is mounted. A missing one is tried again as files sync. */
export function useMediaUri(mediaId: string): Omit<Opened, 'mediaId'> {
  const { pages, sync } = useServices();
  const [opened, setOpened] = useState<Opened & { signal: AbortSignal }>();

  useEffect(() => {
    const stop = new AbortController();
    const { signal } = stop;

    async function open(): Promise<void> {
      try {
        const { uri, release } = await pages.openImage(mediaId);
        if (signal.aborted) return release();
        signal.addEventListener('abort', release);
        setOpened({ mediaId, signal, uri });
      } catch (error) {
        if (signal.aborted) return;
        setOpened({ mediaId, signal, error: messageOf(error) });
        await nextChange(sync.arrivals, signal);
        if (!signal.aborted) await open();
      }
    }

    void open();
    return () => stop.abort();
  }, [mediaId, pages, sync]);

  // A recycled row can come back to a picture whose address has since been released.
  return opened?.mediaId === mediaId && !opened.signal.aborted ? opened : {};
}
