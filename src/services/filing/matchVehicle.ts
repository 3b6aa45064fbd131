import { distance } from 'fastest-levenshtein';

import { plateKey } from '../../reading/plates';
import type { Choice } from '../../types/draft';
import type { Vehicle } from '../../types/library';

/** A plate that was read with doubt may be one character off a known one. */
export function matchVehicle(plate: string, isDoubtful: boolean, vehicles: Vehicle[]): Choice {
  const key = plateKey(plate);
  if (!key) return 'none';
  const within = (edits: number) =>
    vehicles.find(({ registrationNo }) => distance(plateKey(registrationNo), key) <= edits);
  const known = within(0) ?? (isDoubtful ? within(1) : undefined);
  return known ? { id: known.id } : 'new';
}
