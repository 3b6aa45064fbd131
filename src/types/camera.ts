import type { Ref } from 'react';

import type { Size } from './geometry';

export interface Shutter {
  /** A JPEG at the camera's full size. */
  shoot: () => Promise<Uint8Array>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: (camera: { hasTorch: boolean }) => void;
  onError: (message: string) => void;
  /** Small JPEGs of the live picture, where the platform gives them. Each waits for the last. */
  onFrame: (jpeg: Uint8Array, size: Size) => Promise<void>;
}
