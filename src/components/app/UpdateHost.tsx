import { useEffect } from 'react';

import { useAppUpdate } from '../../hooks/useAppUpdate';
import { useFeedback } from '../../hooks/useFeedback';

const OFFER_MS = 30_000;

/** Offers a new version. The app never restarts unasked. */
export function UpdateHost() {
  const update = useAppUpdate();
  const { notify, attempt } = useFeedback();

  useEffect(() => {
    if (!update) return;
    notify('A new version of Paperkin is ready.', {
      action: { label: 'Update', onPress: () => attempt(update) },
      durationMs: OFFER_MS,
    });
  }, [update, notify, attempt]);

  return null;
}
