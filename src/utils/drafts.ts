import type { Draft, DraftPurpose } from '../types/draft';
import type { CaptureTarget } from '../types/navigation';

export const purposeOf = ({
  renewsId,
  personId,
  folderId,
  vehicleId,
}: CaptureTarget): DraftPurpose =>
  renewsId
    ? { type: 'renew', documentId: renewsId }
    : { type: 'new', personId, folderId, vehicleId };

/** Photos stop at the Page Editor, where their crop can be seen. A PDF goes straight to Review. */
export const screenFor = ({ stage, files }: Draft) =>
  stage === 'pages' && files.some(({ format }) => format !== 'pdf') ? 'PageEditor' : 'Review';
