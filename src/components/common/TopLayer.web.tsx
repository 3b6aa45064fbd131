import type { CSSProperties, ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  children: ReactNode;
}

// The level of react-native-web's modals, so that whichever came last is on top.
const LAYER: CSSProperties = {
  position: 'fixed',
  inset: 'auto 0 0',
  zIndex: 9999,
  display: 'flex',
  flexDirection: 'column',
};

/** Draws along the foot of the window, over any sheet or dialog that is already open. */
export function TopLayer({ children }: Props) {
  return createPortal(
    <section aria-label="Messages" style={LAYER}>
      {children}
    </section>,
    document.body,
  );
}
