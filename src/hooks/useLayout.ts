import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme/spacing';

const WIDE_FROM = 900;

/** From here the space beside the rail holds a main column and a side one. */
const ROOMY_FROM = 1100;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  const isRoomy = width >= ROOMY_FROM;
  return { width, height, isWide, isRoomy, gutter: isWide ? spacing.xl : spacing.lg };
}
