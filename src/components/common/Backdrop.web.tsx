import type { BackdropProps } from './Backdrop';

/** Not a Pressable, on which the modal's focus trap would stop. */
export function Backdrop({ onPress }: BackdropProps) {
  return <div onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
