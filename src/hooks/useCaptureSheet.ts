// SEED
import type { CaptureTarget } from '../types/navigation';

export const useCaptureSheet = () => ({
  open: (_target?: CaptureTarget) => {},
  openForDraft: (_draftId: string) => {},
});
