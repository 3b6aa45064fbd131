import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { inkOf, type Ink } from '../../theme/theme';
import { typography, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Ink;
  align?: TextStyle['textAlign'];
  /** Its level in the outline that a screen reader offers. */
  heading?: 1 | 2 | 3;
}

export function AppText({ variant = 'body', color, align, heading, style, ...rest }: Props) {
  const theme = useTheme();
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[typography[variant], { color: inkOf(theme, color), textAlign: align }, style]}
      {...rest}
    />
  );
}
