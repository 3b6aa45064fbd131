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

  return {
    suggest: (draft: Draft, proposal: Proposal | null, library: Library, hints?: NameHints) =>
      suggestFiling({ draft, proposal, hints, library, region: core.region }),

    /** Files the draft exactly as `filing` shows it, and gives the document's id. */
    async save(draftId: string, filing: Filing, options?: WorkOptions): Promise<string> {
      await reader.finish(draftId, options);
      return fileDraft(core, draftId, filing);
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
