import { create } from 'zustand';

import type { CaptureTarget } from '../types/navigation';

export type CaptureRequest = CaptureTarget & { draftId?: string };

/** What the one capture sheet is open for, if it is open. */
export const useCaptureRequest = create<CaptureRequest | null>(() => null);

const controls = {
  open: (target: CaptureTarget = {}) => useCaptureRequest.setState(target, true),
  /** To add pages. */
  openForDraft: (draftId: string) => useCaptureRequest.setState({ draftId }, true),
  close: () => useCaptureRequest.setState(null, true),
};

/** The sheet that offers Camera, Photos and Files. */
export const useCaptureSheet = () => controls;
