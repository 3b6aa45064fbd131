import { Pressable, StyleSheet } from 'react-native';

export interface BackdropProps {
  onPress?: () => void;
}

/** Catches presses outside a sheet or dialog. */
export function Backdrop({ onPress }: BackdropProps) {
  return <Pressable aria-hidden onPress={onPress} style={StyleSheet.absoluteFill} />;
}
