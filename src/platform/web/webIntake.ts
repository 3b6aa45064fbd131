import { getDocumentAsync } from 'expo-document-picker';
import { fromEvent } from 'file-selector';

import { MAX_FILE_BYTES } from '../../utils/sizeLimit';
import type { IncomingFile } from '../../types/draft';
import type { Intake } from '../Intake';
import { onLaunchFiles } from './launchFiles';

const toIncoming = (file: File): IncomingFile => ({
  name: file.name,
  byteSize: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

const carriesFiles = (event: DragEvent) => event.dataTransfer?.types.includes('Files') ?? false;

async function pick(type: string[]): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) => (file ? toIncoming(file) : []));
}

/** The files of a drop, those inside dropped folders too. A drop that cannot be listed is one bad file. */
function droppedFiles(event: DragEvent): Promise<IncomingFile[]> {
  return fromEvent(event).then(
    (items) => items.filter((item) => item instanceof File).map(toIncoming),
    (error: Error) => [{ name: 'Dropped folder', byteSize: 0, read: () => Promise.reject(error) }],
  );
}

export function createWebIntake(): Intake {
  return {
    maxFileBytes: MAX_FILE_BYTES,
    // Any type, since a wrong or missing extension must not hide a file.
    pickFiles: () => pick(['*/*']),
    // Not expo-image-picker, which in a browser decodes each photo first and fails on HEIC.
    pickPhotos: () => pick(['image/*', '.heic', '.heif']),

    onArrival(listener) {
      onLaunchFiles((files) => listener(files.map(toIncoming)));
      window.addEventListener('dragover', (event) => {
        if (carriesFiles(event)) event.preventDefault();
      });
      window.addEventListener('drop', (event) => {
        if (!carriesFiles(event)) return;
        event.preventDefault();
        void droppedFiles(event).then(listener);
      });
    },

    onDrag(listener) {
      const stop = new AbortController();
      // Each element that the pointer crosses fires its own enter and leave.
      let depth = 0;
      const follow = (type: 'dragenter' | 'dragleave' | 'drop', nextDepth: () => number) =>
        window.addEventListener(
          type,
          (event) => {
            if (carriesFiles(event)) depth = nextDepth();
            listener(depth > 0);
          },
          { signal: stop.signal },
        );
      follow('dragenter', () => depth + 1);
      follow('dragleave', () => Math.max(0, depth - 1));
      follow('drop', () => 0);
      return () => stop.abort();
    },
  };
}
