import { useState } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { NewItemButton } from '../components/common/NewItemButton';
import { Screen } from '../components/common/Screen';
import { Grid } from '../components/home/Grid';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { VehicleCard } from '../components/vehicles/VehicleCard';
import { VehicleSheet } from '../components/vehicles/VehicleSheet';
import { useLayout } from '../hooks/useLayout';
import { useLibrary } from '../hooks/useLibrary';

export function VehiclesScreen() {
  const { isWide } = useLayout();
  const { vehicles } = useLibrary();
  const [isAdding, setAdding] = useState(false);
  const add = { label: 'Add vehicle', icon: 'add', onPress: () => setAdding(true) } as const;

  return (
    <Screen
      title="Vehicles"
      width="wide"
      actions={vehicles.length > 0 && <NewItemButton {...add} />}
    >
      <ShutDrawersNotice />
      {vehicles.length > 0 ? (
        <Grid columns={isWide ? 2 : 1}>
          {vehicles.map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </Grid>
      ) : (
        <EmptyState
          icon="car-outline"
          title="No vehicles yet"
          message="Add one here, or add its RC, PUC certificate or policy. Paperkin groups them by the number plate."
          action={add}
        />
      )}
      {isAdding && <VehicleSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
