import { radius } from '../../theme/radius';
import { RowContent, type RowProps } from './RowContent';
import { SwitchMark } from './SwitchMark';
import { Touchable } from './Touchable';

interface Props extends RowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...row }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      borderRadius={radius.md}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...row}>
        <SwitchMark on={value} />
      </RowContent>
    </Touchable>
  );
}
