import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useHasShutDrawers } from '../../hooks/useLocks';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useVehiclePapers } from '../../hooks/useVehicles';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Vehicle } from '../../types/library';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { standingOf } from '../reminders/standingOf';
import { SLOTS } from './slots';
import { VehicleIdentity } from './VehicleIdentity';

interface Props {
  vehicle: Vehicle;
}

/** A vehicle with the state of its three papers. Of two in one slot, the first to expire speaks. */
export function VehicleCard({ vehicle }: Props) {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const today = useToday();
  const papers = useVehiclePapers(vehicle);
  const missing = {
    label: useHasShutDrawers() ? 'None shown' : 'Not added',
    tone: 'neutral',
  } as const;

  return (
    <Card
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
      style={styles.card}
      contentStyle={styles.content}
    >
      <VehicleIdentity vehicle={vehicle} papers={papers} />
      <View style={styles.slots}>
        {SLOTS.map(({ id, shortTitle }) => {
          const paper = papers.slots[id].at(-1);
          const { label, tone } = paper ? standingOf(paper.document, today) : missing;
          return (
            <View key={id} style={[styles.slot, { backgroundColor: tones[tone].tint }]}>
              <AppText variant="caption">{shortTitle}</AppText>
              <AppText variant="captionStrong" color={tone}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { justifyContent: 'space-between', gap: spacing.md },
  slots: { flexDirection: 'row', gap: spacing.xs },
  slot: { flex: 1, padding: spacing.sm, borderRadius: radius.sm },
});
