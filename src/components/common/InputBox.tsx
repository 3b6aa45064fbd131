import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { FIELD_HEIGHT, spacing } from '../../theme/spacing';
import { typography } from '../../theme/typography';

export interface InputProps extends TextInputProps {
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

interface Props extends InputProps {
  left?: ReactNode;
  problem?: 'danger' | 'warning';
  borderRadius?: number;
}

/** The bordered input inside TextField and SearchField. */
export function InputBox({
  left,
  right,
  problem,
  borderRadius = radius.md,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...rest
}: Props) {
  const { dark, colors, tones } = useTheme();
  const [focused, setFocused] = useState(false);
  const [justTyped, setJustTyped] = useState<string>();
  const borderColor = problem || focused ? tones[problem ?? 'accent'].ink : colors.borderStrong;

  // Through a portal the new value arrives one render late, and a phone would move the caret.
  const handleChangeText = (text: string) => {
    setJustTyped(text);
    onChangeText?.(text);
    setTimeout(() => setJustTyped(undefined));
  };

  return (
    <View
      style={[
        styles.box,
        {
          borderRadius,
          borderColor,
          backgroundColor: rest.editable === false ? colors.inset : colors.card,
        },
        focused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
      ]}
    >
      {left}
      <TextInput
        value={justTyped ?? value}
        onChangeText={handleChangeText}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }, style]}
        {...rest}
      />
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: FIELD_HEIGHT,
    paddingStart: spacing.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingStart: 0,
    paddingEnd: spacing.sm,
    paddingVertical: spacing.sm,
    fontSize: typography.bodyLarge.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
