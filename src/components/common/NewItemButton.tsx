import { useLayout } from '../../hooks/useLayout';
import type { Action } from '../../types/feedback';
import { Button } from './Button';

/** Adds to what a screen lists. Beside the side rail's own button it is the quieter. */
export function NewItemButton(action: Action) {
  const { isWide } = useLayout();
  return <Button {...action} icon="add" size="small" variant={isWide ? 'outlined' : 'filled'} />;
}
