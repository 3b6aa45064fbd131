import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';
import { inkOf, type Ink } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
  /** For a ground that is not the page or a card, such as a filled button. */
  rawColor?: string;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color, rawColor }: Props) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={rawColor ?? inkOf(theme, color)} />;
}
