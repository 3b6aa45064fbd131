import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';
import { Grid } from '../home/Grid';
import { HomeSection } from '../home/HomeSection';
import { VehicleCard } from './VehicleCard';
import { VehicleSheet } from './VehicleSheet';

const SHOWN = 4;

export function VehicleStrip() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { vehicles } = useLibrary();
  const [isAdding, setAdding] = useState(false);
  const seeAll = {
    label: 'See all',
    accessibilityLabel: 'See all vehicles',
    onPress: () => navigation.navigate('Vehicles'),
  };

  return (
    <HomeSection title="Vehicles" action={vehicles.length > 0 ? seeAll : undefined}>
      {vehicles.length > 0 ? (
        <Grid columns={isWide ? 2 : 1}>
          {vehicles.slice(0, SHOWN).map((vehicle) => (
            <VehicleCard key={vehicle.id} vehicle={vehicle} />
          ))}
        </Grid>
      ) : (
        <Card dashed padded={false} onPress={() => setAdding(true)}>
          <RowContent
            icon="car-outline"
            tone="cyan"
            title="Add a vehicle"
            caption="Keep its RC, PUC and policy together"
          />
        </Card>
      )}
      {isAdding && <VehicleSheet onClose={() => setAdding(false)} />}
    </HomeSection>
  );
}
