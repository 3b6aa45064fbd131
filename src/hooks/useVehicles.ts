import { useMemo } from 'react';

import { vehiclePapers } from '../services/vehicles/vehiclePapers';
import type { LibraryDocument, Vehicle } from '../types/library';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';

export function useVehiclePapers({ id }: Vehicle) {
  const library = useLibrary();
  return useMemo(() => vehiclePapers(library, id), [library, id]);
}

export function useVehicleActions() {
  const { vehicles } = useServices();
  const { attempt, confirm, notify } = useFeedback();

  return {
    link: ({ id }: LibraryDocument, vehicle: Vehicle | null) =>
      attempt(() => vehicles.link(id, vehicle?.id ?? null)),

    remove: ({ id, label }: Vehicle, onRemoved: () => void) =>
      attempt(async () => {
        const agreed = await confirm({
          title: `Remove ${label}?`,
          message: 'Its documents stay in your library, with their reminders.',
          confirmLabel: 'Remove',
          destructive: true,
        });
        if (!agreed) return;
        await vehicles.remove(id);
        onRemoved();
        notify('Vehicle removed');
      }),
  };
}
