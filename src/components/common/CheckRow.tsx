import { radius } from '../../theme/radius';
import { Icon } from './Icon';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of a set in which only one can be chosen. */
  radio?: boolean;
  disabled?: boolean;
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

export function CheckRow({ checked, onChange, radio = false, disabled, ...row }: Props) {
  const role = radio ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      borderRadius={radius.md}
      disabled={disabled}
      onPress={() => onChange(radio || !checked)}
    >
      <RowContent {...row}>
        <Icon
          name={MARKS[role][checked ? 'on' : 'off']}
          size={24}
          color={checked ? 'accent' : 'secondary'}
        />
      </RowContent>
    </Touchable>
  );
}
