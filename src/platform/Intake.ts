import type { IncomingFile } from '../types/draft';
import type { Unsubscribe } from '../types/work';

/** The ways that files come in, the camera aside. */
export interface Intake {
  maxFileBytes: number;
  /** Empty when the user backs out. */
  pickFiles(): Promise<IncomingFile[]>;
  pickPhotos(): Promise<IncomingFile[]>;
  /** Drops, shares and "Open with". The listener settles once the files are stored. */
  onArrival(listener: (files: IncomingFile[]) => Promise<void>): void;
  /** Whether files are being dragged over the window. */
  onDrag(listener: (isOver: boolean) => void): Unsubscribe;
}
