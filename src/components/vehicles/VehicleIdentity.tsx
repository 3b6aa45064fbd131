import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { useTheme } from '../../hooks/useTheme';
import { formatPlate } from '../../reading/plates';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Vehicle } from '../../types/library';
import type { VehiclePapers } from '../../types/vehicles';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

interface Props {
  vehicle: Vehicle;
  papers: VehiclePapers;
  /** Off where the screen's title names it already. */
  named?: boolean;
}

export function VehicleIdentity({ vehicle, papers, named = true }: Props) {
  const { colors } = useTheme();
  const owner = useLibrary().person(vehicle.personId);
  const plate = formatPlate(vehicle.registrationNo);
  const facts = [owner?.displayName, countOf(papers.documents.length, 'document')];

  return (
    <View style={styles.identity}>
      <IconTile icon={papers.isTwoWheeler ? 'bicycle' : 'car'} tone="cyan" size={44} />
      <View style={styles.words}>
        <View style={styles.names}>
          {named && vehicle.label !== plate && (
            <AppText variant="subtitle" numberOfLines={2} style={styles.label}>
              {vehicle.label}
            </AppText>
          )}
          <View style={[styles.plate, { borderColor: colors.text }]}>
            <AppText variant={named ? 'captionStrong' : 'subtitle'}>{plate}</AppText>
          </View>
        </View>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  label: { flexShrink: 1 },
  plate: { paddingHorizontal: spacing.xs, borderWidth: 1.5, borderRadius: radius.xs },
});
