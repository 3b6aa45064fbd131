import { kindFacts } from '../../reading/catalogue';
import type { Library, LibraryDocument } from '../../types/library';
import type { VehiclePapers } from '../../types/vehicles';
import { groupBy } from '../../utils/collections';
import { isReceiptKind } from '../../utils/documents';
import { memoize } from '../../utils/memoize';
import { compareEditions } from '../library/editions';

const byVehicle = memoize(({ documents }: Library) =>
  groupBy(documents, ({ vehicleId }) => vehicleId),
);

function placeOf({ status, conflictOf, kind }: LibraryDocument) {
  if (status === 'superseded') return 'old';
  return (!conflictOf && kindFacts(kind).vehicleSlot) || 'others';
}

export function vehiclePapers(library: Library, vehicleId: string): VehiclePapers {
  const documents = [...(byVehicle(library).get(vehicleId) ?? [])].sort((one, other) =>
    compareEditions(other, one),
  );
  const ids = new Set<string | null>(documents.map(({ id }) => id));
  const byPolicy = groupBy(documents, ({ kind, policyId }) =>
    isReceiptKind(kind) && ids.has(policyId) ? policyId : null,
  );
  const byPlace = groupBy(byPolicy.get(null) ?? [], placeOf);
  const papersIn = (place: ReturnType<typeof placeOf>) =>
    (byPlace.get(place) ?? []).map((document) => ({
      document,
      receipts: byPolicy.get(document.id) ?? [],
    }));

  return {
    slots: {
      registration: papersIn('registration'),
      emission: papersIn('emission'),
      policy: papersIn('policy'),
    },
    others: papersIn('others'),
    old: papersIn('old'),
    documents,
    isTwoWheeler: documents.some(({ kind }) => kind === 'two_wheeler_policy'),
  };
}
