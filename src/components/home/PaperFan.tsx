import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

/** A certificate, a policy and an identity card, spread on a table. */
export function PaperFan() {
  const { colors, tones } = useTheme();
  const sheet = { width: 64, height: 84, rx: 8, stroke: colors.borderStrong };
  const print = { strokeWidth: 3, strokeLinecap: 'round', stroke: colors.borderStrong } as const;

  return (
    <Svg aria-hidden width={200} height={116} viewBox="0 0 200 116">
      <G transform="translate(22 22) rotate(-12)">
        <Rect {...sheet} fill={tones.amber.tint} />
        <Circle cx={20} cy={20} r={8} fill={tones.amber.ink} />
        <Path {...print} d="M13 42h36M13 52h36M13 62h20" />
      </G>
      <G transform="translate(116 6) rotate(12)">
        <Rect {...sheet} fill={tones.green.tint} />
        <Path d="M44 11l9 3v7c0 5-4 9-9 11-5-2-9-6-9-11v-7z" fill={tones.green.ink} />
        <Path {...print} d="M14 44h37M14 54h37M31 64h20" />
      </G>
      <G transform="translate(50 46)">
        <Rect width={100} height={64} rx={10} fill={colors.accent} />
        <Circle cx={27} cy={24} r={8} fill={colors.onAccent} />
        <Path d="M13 49a14 14 0 0 1 28 0z" fill={colors.onAccent} />
        <Path {...print} stroke={colors.onAccent} d="M54 22h32M54 33h32M54 44h18" />
      </G>
    </Svg>
  );
}
