import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme/spacing';

const WIDE_FROM = 900;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  return { width, height, isWide, gutter: isWide ? spacing.xl : spacing.lg };
}
