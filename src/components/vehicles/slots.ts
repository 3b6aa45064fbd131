import type { VehicleSlot } from '../../types/vehicles';
import type { IconName } from '../common/Icon';

export interface Slot {
  id: VehicleSlot;
  title: string;
  shortTitle: string;
  prompt: string;
  icon: IconName;
}

/** The three papers that every vehicle must have. */
export const SLOTS: readonly Slot[] = [
  {
    id: 'policy',
    title: 'Insurance',
    shortTitle: 'Insurance',
    prompt: 'Add its insurance policy',
    icon: 'shield-checkmark-outline',
  },
  {
    id: 'emission',
    title: 'Emission certificate',
    shortTitle: 'PUC',
    prompt: 'Add its PUC certificate',
    icon: 'leaf-outline',
  },
  {
    id: 'registration',
    title: 'Registration',
    shortTitle: 'RC',
    prompt: 'Add its registration certificate',
    icon: 'card-outline',
  },
];
