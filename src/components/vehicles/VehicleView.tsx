import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLayout } from '../../hooks/useLayout';
import { useVehiclePapers } from '../../hooks/useVehicles';
import { spacing } from '../../theme/spacing';
import type { Vehicle } from '../../types/library';
import { hasExpiry, isCurrent } from '../../utils/deadlines';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { TwoPane } from '../common/TwoPane';
import { ShutDrawersNotice } from '../locks/ShutDrawersNotice';
import { OldPolicies } from './OldPolicies';
import { PaperRows } from './PaperRows';
import { SLOTS } from './slots';
import { SlotSection } from './SlotSection';
import { VehicleIdentity } from './VehicleIdentity';

interface Props {
  vehicle: Vehicle;
}

/** Of the window, for the column of other and old papers. */
const SIDE_SHARE = 0.3;

export function VehicleView({ vehicle }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const { isWide, width } = useLayout();
  const papers = useVehiclePapers(vehicle);
  const { others, old } = papers;
  const handleAdd = () => captureSheet.open({ vehicleId: vehicle.id });

  const slots = SLOTS.map((slot) => (
    <SlotSection key={slot.id} slot={slot} papers={papers.slots[slot.id]} onAdd={handleAdd} />
  ));
  const rest = others.length + old.length > 0 && (
    <>
      {others.length > 0 && (
        <View role="region" aria-label="Other papers">
          <RowGroup label="Other papers">
            {others.map((paper) => (
              <PaperRows
                key={paper.document.id}
                paper={paper}
                watched={isCurrent(paper.document) && hasExpiry(paper.document)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      {old.length > 0 && <OldPolicies papers={old} />}
    </>
  );

  return (
    <>
      <Card contentStyle={[styles.summary, isWide && styles.across]}>
        <View style={isWide && styles.identity}>
          <VehicleIdentity vehicle={vehicle} papers={papers} named={false} />
        </View>
        <ButtonRow
          buttons={[
            { label: 'Add a paper', icon: 'add', variant: 'filled', onPress: handleAdd },
            papers.documents.length > 0 && {
              label: 'Export all',
              icon: 'download-outline',
              onPress: () => navigation.navigate('Export', { vehicleId: vehicle.id }),
            },
          ]}
        />
      </Card>
      <ShutDrawersNotice />
      {rest ? (
        <TwoPane primary={slots} secondary={rest} secondaryWidth={width * SIDE_SHARE} />
      ) : (
        slots
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  across: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1 },
});
