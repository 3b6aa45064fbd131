import { Avatar as PaperAvatar } from 'react-native-paper';

import { useTheme } from '../../hooks/useTheme';
import { hueFor } from '../../theme/colors';
import { IconTile } from './IconTile';

interface Props {
  name: string;
  /** Keeps the colour the same when the person is renamed. */
  id?: string;
  size?: number;
  locked?: boolean;
}

const LETTER_SHARE = 0.38;

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter = '']) => letter);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, id = name, size = 44, locked = false }: Props) {
  const hue = hueFor(id);
  const { ink, tint } = useTheme().tones[hue];

  if (locked) return <IconTile round icon="lock-closed" tone={hue} size={size} />;
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name)}
      size={size}
      color={ink}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: Math.round(size * LETTER_SHARE), fontWeight: '700' }}
      style={{ backgroundColor: tint }}
    />
  );
}
