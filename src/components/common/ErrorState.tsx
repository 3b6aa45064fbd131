import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title = 'That did not work', onRetry }: Props) {
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
      {onRetry && <Button label="Retry" icon="refresh" variant="outlined" onPress={onRetry} />}
    </EmptyState>
  );
}
