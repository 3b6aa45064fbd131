import type { PropsWithChildren } from 'react';

import { useLockState } from '../../hooks/useLocks';
import { FeedbackProvider } from '../common/FeedbackProvider';
import { LockedApp } from './LockedApp';
import { LockRequestDialog } from './LockRequestDialog';

/** Shutting anything unmounts every screen, notice and dialog, so that none of it stays in view. */
export function LockGate({ children }: PropsWithChildren) {
  const { isAppLocked, timesShut, openRequest } = useLockState();
  return (
    <FeedbackProvider key={timesShut}>
      {isAppLocked ? <LockedApp /> : children}
      {openRequest && (
        <LockRequestDialog
          key={openRequest.request.type}
          request={openRequest.request}
          onAnswer={openRequest.answer}
          onDismiss={openRequest.dismiss}
        />
      )}
    </FeedbackProvider>
  );
}
