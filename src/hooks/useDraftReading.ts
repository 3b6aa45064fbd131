import { useEffect } from 'react';

import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

/** How far a draft has been read. It goes to the head of the queue while this is mounted. */
export function useDraftReading(draftId: string) {
  const { reader } = useServices();
  useEffect(() => reader.watch(draftId), [reader, draftId]);

  return {
    reading: useStoreValue(reader.readings).get(draftId),
    stop: () => reader.stop([draftId]),
    retry: () => reader.retry([draftId]),
  };
}
