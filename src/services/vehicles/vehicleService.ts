import { singleSpaced } from '../../reading/letters';
import { formatPlate, isPlate, plateKey } from '../../reading/plates';
import type { Vehicle } from '../../types/library';
import type { VehicleErrors, VehicleForm } from '../../types/vehicles';
import type { Core } from '../core';
import { requireDocument } from '../library/documentService';
import { createMergedEdits } from '../library/mergedEdits';
import { nameProblem, refuse } from '../library/nameRules';

export function createVehicleService(core: Core) {
  const { database, records, library, crypto, clock } = core;
  const edits = createMergedEdits(core, 'vehicle');

  function requireVehicle(vehicleId: string): Vehicle {
    const vehicle = library.visible.getState().vehicle(vehicleId);
    if (!vehicle) throw new Error('This vehicle has been removed.');
    return vehicle;
  }

  /** Vehicles with one plate show as one, so taking a plate would be a merge that nobody asked for. */
  function plateProblem(plate: string, vehicleId = ''): string | null {
    if (!isPlate(plate)) return 'Type the number on its plate, such as MH 12 AB 1234.';
    const isSame = (other: VehicleForm) => plateKey(other.registrationNo) === plateKey(plate);
    const holder = library.whole
      .getState()
      .vehicles.find(
        (each) => !each.recordIds.includes(vehicleId) && edits.bodiesOf(each).some(isSame),
      );
    if (!holder) return null;
    return library.visible.getState().vehicle(holder.id)
      ? `${formatPlate(plate)} is already among your vehicles.`
      : 'Unlock the locked drawers first.';
  }

  /** A vehicle with no name goes by its plate. */
  const check = ({ label, registrationNo }: VehicleForm, vehicleId?: string): VehicleErrors => ({
    label: singleSpaced(label) ? nameProblem(label) : null,
    registrationNo: plateProblem(registrationNo, vehicleId),
  });

  function accept(form: VehicleForm, vehicleId?: string): VehicleForm {
    Object.values(check(form, vehicleId)).forEach(refuse);
    const { label, registrationNo, personId } = form;
    return {
      label: singleSpaced(label),
      registrationNo: formatPlate(plateKey(registrationNo)),
      personId,
    };
  }

  return {
    check,

    add: (form: VehicleForm) =>
      database.write((transaction) => {
        const id = crypto.newId();
        records.save(transaction, 'vehicle', id, { ...accept(form), createdAt: clock.now() });
        return id;
      }),

    change: (vehicleId: string, form: VehicleForm) =>
      database.write((transaction) =>
        edits.change(transaction, requireVehicle(vehicleId), accept(form, vehicleId)),
      ),

    /** Its documents stay, with no vehicle. */
    remove: (vehicleId: string) =>
      database.write((transaction) => edits.remove(transaction, requireVehicle(vehicleId))),

    /** `null` unlinks it. */
    link: (documentId: string, vehicleId: string | null) =>
      database.write((transaction) => {
        requireDocument(library.visible.getState(), documentId);
        if (vehicleId) requireVehicle(vehicleId);
        records.update(transaction, 'document', documentId, { vehicleId });
      }),
  };
}
