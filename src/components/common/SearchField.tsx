import { radius } from '../../theme/radius';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface Props extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText, ...rest }: Props) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      borderRadius={radius.lg}
      left={<Icon name="search-outline" color="secondary" />}
      right={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...rest}
    />
  );
}
