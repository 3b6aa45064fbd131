import { useState } from 'react';

import type { PromptOptions } from '../../types/feedback';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface Props extends PromptOptions {
  onAnswer: (text: string | null) => void;
}

export function PromptDialog({
  title,
  label,
  message,
  initial = '',
  confirmLabel,
  validate,
  secure = false,
  onAnswer,
}: Props) {
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const answer = secure ? text : text.trim();
  const problem = validate?.(answer);

  const handleCancel = () => onAnswer(null);
  const handleSubmit = () => (problem ? setSubmitted(true) : onAnswer(answer));

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={handleCancel}
      actions={
        <>
          <Button label="Cancel" variant="grey" onPress={handleCancel} />
          <Button label={confirmLabel} onPress={handleSubmit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        value={text}
        error={submitted ? problem : null}
        secureTextEntry={secure}
        autoCapitalize={secure ? 'none' : 'words'}
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
    </Dialog>
  );
}
