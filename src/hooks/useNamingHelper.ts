import type { Draft, DraftReading } from '../types/draft';
import { useLoaded } from './useLoaded';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export function useHasNamingHelper() {
  const { filing } = useServices();
  return useLoaded('helper', filing.hasHelper);
}

/** Asked only where the rules left a blank, and only after them, so Review never waits. */
export function useNameHints({ purpose }: Draft, { proposal, leadingText, settled }: DraftReading) {
  const { filing } = useServices();
  const { aiNamingEnabled } = useSettings();
  const hasBlank = !proposal?.docType || !proposal.issuer || !proposal.owner;
  const isWanted = aiNamingEnabled && settled && hasBlank && purpose.type !== 'edit';

  const { value, error } = useLoaded((isWanted && leadingText) || null, (signal) =>
    filing.askHelper(leadingText, signal),
  );
  return { hints: value, error };
}
