import type { CSSProperties, ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  children: ReactNode;
}

// react-native-web puts its modals at 9999.
const ABOVE_MODALS: CSSProperties = {
  position: 'fixed',
  inset: 'auto 0 0',
  zIndex: 10000,
  display: 'flex',
  flexDirection: 'column',
};

/** Draws along the foot of the window, over any open sheet or dialog. */
export function TopLayer({ children }: Props) {
  return createPortal(
    <section aria-label="Messages" style={ABOVE_MODALS}>
      {children}
    </section>,
    document.body,
  );
}
