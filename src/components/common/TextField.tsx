import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { InputBox, type InputProps } from './InputBox';

interface Props extends InputProps {
  label: string;
  hint?: string | null;
  /** The value can be saved, but deserves a second look. */
  warning?: string | null;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({ label, hint, warning, error, containerStyle, ...rest }: Props) {
  const noteId = useId();
  const note = error || warning || hint || undefined;
  const problem = error ? 'danger' : warning ? 'warning' : undefined;

  return (
    <View style={containerStyle}>
      <FieldFrame label={label} note={note} noteId={noteId} problem={problem}>
        <InputBox
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note && noteId}
          accessibilityHint={note}
          problem={problem}
          {...rest}
        />
      </FieldFrame>
    </View>
  );
}
