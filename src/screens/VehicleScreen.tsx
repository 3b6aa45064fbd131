import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { VehicleMenu } from '../components/vehicles/VehicleMenu';
import { VehicleView } from '../components/vehicles/VehicleView';
import { useLibrary } from '../hooks/useLibrary';
import type { ScreenProps } from '../types/navigation';

export function VehicleScreen({ navigation, route }: ScreenProps<'Vehicle'>) {
  const vehicle = useLibrary().vehicle(route.params.vehicleId);

  if (!vehicle) {
    return (
      <Screen title="Vehicle">
        <EmptyState
          icon="car-outline"
          tone="neutral"
          title="This vehicle is not available"
          message="It may have been removed, or its papers may be in a locked drawer."
          action={{ label: 'See all vehicles', onPress: () => navigation.popTo('Vehicles') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={vehicle.label}
      pageTitle="Vehicle"
      width="wide"
      actions={<VehicleMenu vehicle={vehicle} />}
    >
      <VehicleView vehicle={vehicle} />
    </Screen>
  );
}
