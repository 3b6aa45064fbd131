import { useEffect, useEffectEvent, useState } from 'react';

import type { CopyChoices, CopyOutcome } from '../types/export';
import type { ExportSource } from './useExportSource';
import { useServices } from './useServices';
import { useTask } from './useTask';

/** A copy this short is made as soon as a choice changes. A longer one waits to be asked for. */
const PAGES_MADE_AT_ONCE = 12;

/** The copy for the current choices. It is dropped when they change, or a drawer shuts. */
export function useCopy({ scope, documents, pages }: ExportSource, choices: CopyChoices | null) {
  const { exports: service } = useServices();
  const { run, cancel, ...task } = useTask();
  const [made, setMade] = useState<{ key: string; outcome: CopyOutcome }>();
  const key = JSON.stringify([
    choices,
    documents.map(({ id, revision, displayName }) => [id, revision, displayName]),
  ]);

  function make() {
    if (!choices) return;
    run(async (options) => {
      const outcome = await service.makeCopy({ ...choices, scope }, options);
      if (!options.signal.aborted) setMade({ key, outcome });
    });
  }

  const makeIfShort = useEffectEvent(() => {
    const chosen = choices && 'pageIds' in choices ? choices.pageIds : null;
    if ((chosen ?? pages).length <= PAGES_MADE_AT_ONCE) make();
  });

  useEffect(() => {
    makeIfShort();
    return cancel;
  }, [key, cancel]);

  return { ...task, outcome: made?.key === key ? made.outcome : null, make, cancel };
}
