import { useState } from 'react';

import { plateKey } from '../reading/plates';
import type { Vehicle } from '../types/library';
import type { VehicleForm } from '../types/vehicles';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useTask } from './useTask';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

function formOf(vehicle: Vehicle | undefined): VehicleForm {
  if (!vehicle) return { label: '', registrationNo: '', personId: null };
  const { label, registrationNo, personId } = vehicle;
  // One with no name goes by its plate, and should follow a corrected plate too.
  return {
    label: plateKey(label) === plateKey(registrationNo) ? '' : label,
    registrationNo,
    personId,
  };
}

/** Edits the vehicle, or adds one when there is none. Errors show from the first try to save. */
export function useVehicleForm(vehicle: Vehicle | undefined, onSaved: (vehicleId: string) => void) {
  const { vehicles } = useServices();
  const { run, busy, error } = useTask();
  const { attempt, confirm } = useFeedback();
  const [untouched] = useState(() => formOf(vehicle));
  const [form, setForm] = useState(untouched);
  const [hasTried, setTried] = useState(false);
  const errors = vehicles.check(form, vehicle?.id);

  function save() {
    if (busy) return;
    const isValid = !Object.values(errors).some(Boolean);
    setTried(!isValid);
    if (isValid) {
      run(async () =>
        onSaved(await (vehicle ? vehicles.change(vehicle.id, form) : vehicles.add(form))),
      );
    }
  }

  return {
    form,
    change: (changes: Partial<VehicleForm>) => setForm({ ...form, ...changes }),
    errors: hasTried ? errors : null,
    save,
    leave: (onLeft: () => void) =>
      attempt(async () => {
        if (form === untouched || (await confirm(DISCARD))) onLeft();
      }),
    busy,
    failure: error,
  };
}
