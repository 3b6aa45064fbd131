import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { messageOf } from '../../utils/errors';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';

/** A screen that fails to draw keeps its way back, and leaves the others working. */
export function ScreenBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

function FailedScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Paperkin">
      <ErrorState
        title="This screen could not be shown"
        message={messageOf(error)}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
