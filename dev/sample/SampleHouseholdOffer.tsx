import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { IconButton } from '../../src/components/common/IconButton';
import { ProgressCard } from '../../src/components/common/ProgressCard';
import { useDrafts } from '../../src/hooks/useDrafts';
import { useLibrary } from '../../src/hooks/useLibrary';
import { useServices } from '../../src/hooks/useServices';
import { useSettings } from '../../src/hooks/useSettings';
import { useTask } from '../../src/hooks/useTask';
import { spacing } from '../../src/theme/spacing';
import { fileHousehold } from './fileHousehold';

const ABOVE_TAB_BAR = 104;
const WIDTH = 280;

/** Offers to fill an empty library with a made-up family's papers. */
export function SampleHouseholdOffer() {
  const services = useServices();
  const { onboarded } = useSettings();
  const { people, documents } = useLibrary();
  const drafts = useDrafts();
  const { bottom } = useSafeAreaInsets();
  const task = useTask();
  const [isDismissed, setIsDismissed] = useState(false);

  const isEmpty = people.length + documents.length + drafts.length === 0;
  const isOffered = onboarded && isEmpty && !isDismissed && !task.busy;
  const handleLoad = () => task.run((options) => fileHousehold(services, options));

  return (
    <View style={[styles.corner, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {task.error !== null && <Banner tone="danger" message={task.error} onDismiss={task.cancel} />}
      {task.busy && (
        <ProgressCard label="Filing the samples" progress={task.progress} onCancel={task.cancel} />
      )}
      {isOffered && (
        <Card padded={false} dashed contentStyle={styles.offer}>
          <Button
            label="Load sample household"
            icon="flask-outline"
            variant="text"
            onPress={handleLoad}
          />
          <IconButton icon="close" label="No samples" onPress={() => setIsDismissed(true)} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.lg, width: WIDTH, gap: spacing.sm },
  offer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
