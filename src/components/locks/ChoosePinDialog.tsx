import { useState } from 'react';

import { LockForm, type LockFormProps, PinField } from './LockForm';

export function ChoosePinDialog({ error, onAnswer, ...form }: LockFormProps) {
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [differs, setDiffers] = useState(false);

  const handleSubmit = () => {
    setDiffers(pin !== repeated);
    if (pin === repeated) onAnswer({ pin });
  };

  return (
    <LockForm
      {...form}
      title="Choose a PIN"
      message="It opens Paperkin’s locks in this browser."
      submitLabel="Set PIN"
      onSubmit={handleSubmit}
    >
      <PinField label="New PIN" autoFocus value={pin} error={error} onChangeText={setPin} />
      <PinField
        label="Type it again"
        value={repeated}
        error={differs ? 'The two are not the same.' : null}
        onChangeText={setRepeated}
        onSubmitEditing={handleSubmit}
      />
    </LockForm>
  );
}
