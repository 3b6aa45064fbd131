import type { LibraryDocument } from '../../types/library';
import type { IconName } from '../common/Icon';
import { folderLook } from '../documents/folderLook';

/** The kinds that expire most often. Their folders' icons would not tell them apart. */
const KIND_ICONS: Partial<Record<string, IconName>> = {
  car_policy: 'car',
  two_wheeler_policy: 'bicycle',
  health_policy: 'medkit',
  emission_certificate: 'leaf',
  vehicle_registration: 'card',
  driving_licence: 'speedometer',
  passport: 'earth',
  visa: 'airplane',
  premium_receipt: 'receipt',
};

export const deadlineIcon = ({ kind, folderId }: LibraryDocument) =>
  KIND_ICONS[kind] ?? folderLook(folderId).icon;
