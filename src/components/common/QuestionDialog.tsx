import type { ConfirmOptions } from '../../types/feedback';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props extends ConfirmOptions {
  onAnswer: (confirmed: boolean) => void;
}

export function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onAnswer,
}: Props) {
  const handleCancel = () => onAnswer(false);
  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={handleCancel}
      actions={
        <>
          <Button label={cancelLabel} variant="grey" onPress={handleCancel} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'filled'}
            onPress={() => onAnswer(true)}
          />
        </>
      }
    />
  );
}
