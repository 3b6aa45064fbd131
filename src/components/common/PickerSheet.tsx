import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckRow } from './CheckRow';
import type { RowProps } from './RowContent';
import { Sheet, type SheetProps } from './Sheet';

export interface PickerOption<T> extends Omit<RowProps, 'title' | 'destructive'> {
  value: T;
  label: string;
}

interface Props<T> extends SheetProps {
  options: readonly PickerOption<T>[];
  value?: T | null;
  onChange: (value: T) => void;
  footer?: ReactNode;
}

export function PickerSheet<T>({ options, value: chosen, onChange, ...sheet }: Props<T>) {
  const handleChoose = (value: T) => {
    sheet.onClose();
    onChange(value);
  };

  return (
    <Sheet {...sheet} padded={false}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value, label, ...row }, index) => (
          <CheckRow
            key={index}
            {...row}
            radio
            title={label}
            checked={value === chosen}
            onChange={() => handleChoose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
