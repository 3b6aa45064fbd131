import { useDeferredValue, useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { Draft, DraftReading } from '../types/draft';
import { useFeedback } from './useFeedback';
import { useLeaveDraft } from './useLeaveDraft';
import { useLibrary } from './useLibrary';
import { useNameHints } from './useNamingHelper';
import { useServices } from './useServices';
import { useTask } from './useTask';

const STORE_EDITS_AFTER_MS = 200;

export type Review = ReturnType<typeof useReview>;

/** The form over a draft. Edits show at once and are stored with the draft a moment later. */
export function useReview(draft: Draft, reading: DraftReading) {
  const { filing: filingService, drafts } = useServices();
  const { attempt } = useFeedback();
  // Deferred, so that a save leaves the screen before the draft is weighed against its own result.
  const library = useDeferredValue(useLibrary());
  const { hints, error: helperError } = useNameHints(draft, reading);
  const { leaveSaved } = useLeaveDraft(draft);
  const saving = useTask();
  const [typed, setTyped] = useState<Draft['edits']>({});
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const storeEdits = useDebouncedCallback(
    (latest: Draft['edits']) => attempt(() => drafts.keepEdits(draft.id, latest)),
    STORE_EDITS_AFTER_MS,
    { leading: true, maxWait: STORE_EDITS_AFTER_MS },
  );
  useEffect(() => storeEdits.flush, [storeEdits]);

  const edits = { ...draft.edits, ...typed };
  const filing = filingService.suggest({ ...draft, edits }, reading.proposal, library, hints);

  function change(changes: Draft['edits']) {
    // A save that is still waiting for its pages would file the form without this change.
    if (saving.busy) saving.cancel();
    const next = { ...typed, ...changes };
    setTyped(next);
    storeEdits(next);
  }

  function save() {
    setHasTriedSaving(true);
    storeEdits.flush();
    if (Object.keys(filing.errors).length > 0) return;
    saving.run(async (options) => leaveSaved(await filingService.save(draft.id, filing, options)));
  }

  return { filing, errors: hasTriedSaving ? filing.errors : {}, helperError, change, save, saving };
}
