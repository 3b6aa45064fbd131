import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';

/** In a browser, Modal traps the focus, gives it back afterwards and closes on Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
