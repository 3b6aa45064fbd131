import { useMemo } from 'react';

import type { LibraryDocument } from '../types/library';
import type { OutgoingFile, ShareOutcome, StagedFile } from '../types/sharing';
import { needsPassword } from '../utils/documents';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

type Outcome = ShareOutcome | 'saved';

/** A share sheet speaks for itself. */
const NOTICES: Partial<Record<Outcome, string>> = {
  saved: 'Saved to the folder you chose',
  downloaded: 'Saved to your downloads',
  copied: 'Copied, ready to paste',
  downloadedAndCopied: 'PDF downloaded and the number copied, ready to paste',
};

const PART_LEFT_OUT = 'A PDF that still needs its password was left out';

/** Every way out of the app. Each action reports its own success or failure. */
export function useShare() {
  const { exports: service } = useServices();
  const { attempt, notify } = useFeedback();

  return useMemo(() => {
    const report = (send: () => Promise<Outcome>, caveat?: string) =>
      attempt(async () => {
        const notice = [NOTICES[await send()], caveat].filter(Boolean).join('. ');
        if (notice) notify(notice);
      });

    return {
      shareDocument: ({ id, files }: LibraryDocument, { text }: { text?: string } = {}) =>
        report(
          () => service.shareDocument(id, text),
          files.some(needsPassword) && files.length > 1 ? PART_LEFT_OUT : undefined,
        ),
      /** The PDF as it came, with its password. */
      shareOriginal: ({ id }: LibraryDocument) => report(() => service.shareOriginal(id)),
      shareFile: (file: OutgoingFile) => report(() => service.shareFile(file)),
      shareText: (text: string) => report(() => service.shareText(text)),
      shareStaged: (file: StagedFile) => report(() => file.share()),
      saveStaged: (file: StagedFile) => report(file.save),
      /** `what` starts the notice: "Policy number copied". */
      copyText: (text: string, what: string) =>
        attempt(async () => {
          await service.copyText(text);
          notify(`${what} copied`);
        }),
    };
  }, [service, attempt, notify]);
}
