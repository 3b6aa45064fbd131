import { useNavigation } from '@react-navigation/native';

import { useLibrary } from '../../hooks/useLibrary';
import { useVehicleForm } from '../../hooks/useVehicleForm';
import type { Vehicle } from '../../types/library';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface Props {
  /** With none, it adds one and opens it. */
  vehicle?: Vehicle;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose }: Props) {
  const navigation = useNavigation();
  const people = useLibrary().people.filter(({ concealed }) => !concealed);
  const { form, change, errors, save, leave, busy, failure } = useVehicleForm(
    vehicle,
    (vehicleId) => {
      onClose();
      if (!vehicle) navigation.navigate('Vehicle', { vehicleId });
    },
  );

  return (
    <Sheet
      visible
      title={vehicle ? 'Edit vehicle' : 'Add a vehicle'}
      onClose={() => leave(onClose)}
      footer={<Button label="Save" size="large" busy={busy} onPress={save} />}
    >
      {failure !== null && <Banner tone="danger" message={failure} />}
      <TextField
        label="Registration number"
        hint="Papers that print this number come to this vehicle."
        value={form.registrationNo}
        error={errors?.registrationNo}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(registrationNo) => change({ registrationNo })}
        onSubmitEditing={save}
      />
      <TextField
        label="Name"
        hint="Optional. Its model, or what you call it at home."
        value={form.label}
        error={errors?.label}
        autoCapitalize="words"
        onChangeText={(label) => change({ label })}
        onSubmitEditing={save}
      />
      {people.length > 0 && (
        <ChipRow
          wrap
          showLabel
          label="Belongs to"
          options={[
            { value: null, label: 'The family' },
            ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          value={form.personId}
          onChange={(personId) => change({ personId })}
        />
      )}
    </Sheet>
  );
}
