import { useState } from 'react';

import { PickerField } from '../common/PickerField';
import { type PickerOption, PickerSheet } from '../common/PickerSheet';

interface Props<Value> {
  label: string;
  hint?: string;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({ label, hint, ...choice }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        value={chosen?.label ?? ''}
        icon={chosen?.icon}
        onPress={() => setOpen(true)}
      />
      <PickerSheet {...choice} visible={isOpen} title={label} onClose={() => setOpen(false)} />
    </>
  );
}
