import { useTask } from '../../hooks/useTask';
import type { LockAnswer, LockRequest } from '../../types/locks';
import { ChoosePinDialog } from './ChoosePinDialog';
import { ProveOwnerDialog } from './ProveOwnerDialog';
import { ResetCodeDialog } from './ResetCodeDialog';

interface Props {
  request: LockRequest;
  onAnswer: (answer: LockAnswer) => Promise<void>;
  onDismiss: () => void;
}

export function LockRequestDialog({ request, onAnswer, onDismiss }: Props) {
  const { run, busy, error } = useTask();
  const form = {
    busy,
    error,
    onDismiss,
    onAnswer: (answer: LockAnswer) => run(() => onAnswer(answer)),
  };

  switch (request.type) {
    case 'choosePin':
      return <ChoosePinDialog {...form} />;
    case 'keepResetCode':
      return <ResetCodeDialog {...form} code={request.code} />;
    case 'prove':
      return <ProveOwnerDialog {...form} reason={request.reason} by={request.by} />;
  }
}
