// SEED
import type { Person } from '../../types/library';

export function DrawerLock(_: { person: Person }) {
  return null;
}
