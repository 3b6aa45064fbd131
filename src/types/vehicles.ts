import type { KindFacts } from './kind';
import type { LibraryDocument } from './library';
import type { VehicleBody } from './records';

export type VehicleForm = Omit<VehicleBody, 'createdAt'>;

export type VehicleErrors = Record<'label' | 'registrationNo', string | null>;

export type VehicleSlot = NonNullable<KindFacts['vehicleSlot']>;

export interface VehiclePaper {
  document: LibraryDocument;
  receipts: LibraryDocument[];
}

/** Every document of one vehicle, each in exactly one place. */
export interface VehiclePapers {
  /** The latest expiry first. Own-damage and third-party policies can run side by side. */
  slots: Record<VehicleSlot, VehiclePaper[]>;
  others: VehiclePaper[];
  old: VehiclePaper[];
  documents: LibraryDocument[];
  isTwoWheeler: boolean;
}
