import { useState } from 'react';

import { Chip } from '../common/Chip';
import { PickerSheet, type PickerOption } from '../common/PickerSheet';

interface Props {
  label: string;
  /** The choice that filters nothing out. */
  anyLabel: string;
  options: PickerOption<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({ label, anyLabel, options, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  if (options.length === 0) return null;
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        accessibilityLabel={`${label}: ${chosen?.label ?? anyLabel}`}
        selected={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <PickerSheet<string | undefined>
        visible={open}
        onClose={() => setOpen(false)}
        title={label}
        options={[{ value: undefined, label: anyLabel, icon: 'apps', tone: 'neutral' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
