import { useEffect, useState } from 'react';
import { Modal } from 'react-native';

import type { ModalLayerProps } from './ModalLayer';

/** In a browser, Modal traps the focus and closes on Escape. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  // Modal notes where the focus was too late when a field inside it has autoFocus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
