import type { NamingModel } from '../../platform/NamingModel';
import type { Draft } from '../../types/draft';
import type { Filing, NameHints } from '../../types/filing';
import type { Library } from '../../types/library';
import type { Proposal } from '../../types/proposal';
import type { WorkOptions } from '../../types/work';
import { messageOf } from '../../utils/errors';
import type { Core } from '../core';
import type { DraftReader } from '../drafts/DraftReader';
import { fileDraft } from './fileDraft';
import { askNamingHelper } from './namingHelper';
import { suggestFiling } from './suggestFiling';

export type FilingService = ReturnType<typeof createFilingService>;

export function createFilingService(core: Core, model: NamingModel | null, reader: DraftReader) {
  const hasHelper = async () => (await model?.isAvailable()) ?? false;

  const suggest = (draft: Draft, proposal: Proposal | null, library: Library, hints?: NameHints) =>
    suggestFiling({ draft, proposal, hints, library, region: core.region });

  /** Pages that were still being read at Save may print an expiry that the user has not seen. */
  function isOvertaken(draftId: string, seen: Proposal | null): boolean {
    const draft = core.drafts.getState().get(draftId);
    const latest = reader.readings.getState().get(draftId)?.proposal;
    if (!draft || !latest || latest === seen) return false;
    const formOf = (proposal: Proposal | null) =>
      JSON.stringify(suggest(draft, proposal, core.library.visible.getState()).form);
    return formOf(latest) !== formOf(seen);
  }

  return {
    suggest,

    /** Files the draft exactly as `filing` shows it, and gives the document's id. */
    async save(draftId: string, filing: Filing, options?: WorkOptions): Promise<string> {
      await reader.finish(draftId, options);
      if (isOvertaken(draftId, filing.proposal)) {
        throw new Error('More of this document has been read. Check it, then save again.');
      }
      return fileDraft(core, draftId, filing, options?.signal);
    },

    hasHelper,

    async askHelper(text: string, signal: AbortSignal): Promise<NameHints> {
      if (!model || !(await hasHelper())) return {};
      return askNamingHelper(model, text, signal).catch((error: unknown) => {
        throw new Error(`The naming helper gave no answer. ${messageOf(error)}`);
      });
    },
  };
}
