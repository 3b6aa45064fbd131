import type { Unsubscribe } from '../../types/work';
import { keepShare, takeShares } from './waitingShares';

declare global {
  interface Window {
    /** The File Handling API, in Chromium on desktops. */
    launchQueue?: {
      setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => Promise<void>): void;
    };
  }
}

type Listener = (files: File[]) => Promise<void>;

function sendOpenedFilesTo(listener: Listener): void {
  window.launchQueue?.setConsumer(async ({ files }) => {
    if (files.length > 0) await listener(await Promise.all(files.map((file) => file.getFile())));
  });
}

/**
 * Hears of files shared to the installed app or opened with it. The listener shows its own failures,
 * and settles once the files are stored: a share that is cut off comes again at the next launch.
 */
export function onLaunchFiles(listener: Listener): Unsubscribe {
  void takeShares(listener);
  sendOpenedFilesTo(listener);
  // A consumer cannot be removed, only replaced.
  return () => sendOpenedFilesTo(keepShare);
}
