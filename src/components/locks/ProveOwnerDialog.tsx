import { useState } from 'react';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { LockForm, type LockFormProps, PinField } from './LockForm';

interface Props extends LockFormProps {
  reason: string;
  by: 'pin' | 'device';
}

export function ProveOwnerDialog({ reason, by, error, onAnswer, ...form }: Props) {
  const [way, setWay] = useState<Props['by'] | 'resetCode'>(by);
  const [triedWay, setTriedWay] = useState(way);
  const [text, setText] = useState('');

  const handleSubmit = () => {
    setTriedWay(way);
    if (way === 'pin') setText('');
    onAnswer(
      { pin: { pin: text }, resetCode: { resetCode: text }, device: 'continue' as const }[way],
    );
  };
  const handleUseResetCode = () => {
    setText('');
    setWay('resetCode');
  };
  const field = {
    autoFocus: true,
    value: text,
    error: way === triedWay ? error : null,
    onChangeText: setText,
    onSubmitEditing: handleSubmit,
  };

  return (
    <LockForm
      {...form}
      title={reason}
      submitLabel={way === 'device' ? 'Try again' : 'Continue'}
      onSubmit={handleSubmit}
    >
      {way === 'pin' && <PinField {...field} label="PIN" submitBehavior="submit" />}
      {way === 'device' && (
        <Banner tone="warning" message={error ?? 'This device did not confirm that it is you.'} />
      )}
      {way === 'resetCode' ? (
        <TextField {...field} label="Reset code" autoCapitalize="characters" autoComplete="off" />
      ) : (
        <Button label="Use the reset code" variant="text" onPress={handleUseResetCode} />
      )}
    </LockForm>
  );
}
