import type { ComponentProps, ReactNode } from 'react';

import { type LockAnswer, PIN_LENGTH } from '../../types/locks';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

export interface LockFormProps {
  busy: boolean;
  error: string | null;
  onAnswer: (answer: LockAnswer) => void;
  onDismiss: () => void;
}

interface Props extends Pick<LockFormProps, 'busy' | 'onDismiss'> {
  title: string;
  message?: string;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function LockForm({ submitLabel, busy, onSubmit, onDismiss, ...dialog }: Props) {
  return (
    <Dialog
      {...dialog}
      visible
      onClose={onDismiss}
      actions={
        <>
          <Button label="Cancel" variant="text" onPress={onDismiss} />
          <Button label={submitLabel} busy={busy} onPress={onSubmit} />
        </>
      }
    />
  );
}

export function PinField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      maxLength={PIN_LENGTH.max}
      {...props}
    />
  );
}
