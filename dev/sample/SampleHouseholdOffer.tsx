import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { IconButton } from '../../src/components/common/IconButton';
import { ProgressCard } from '../../src/components/common/ProgressCard';
import { useDrafts } from '../../src/hooks/useDrafts';
import { useLibrary } from '../../src/hooks/useLibrary';
import { useServices } from '../../src/hooks/useServices';
import { useSettings } from '../../src/hooks/useSettings';
import { useTask } from '../../src/hooks/useTask';
import { useTheme } from '../../src/hooks/useTheme';
import { spacing } from '../../src/theme/spacing';
import { fileHousehold } from './fileHousehold';

/** A strip under the app that offers to fill an empty library with a made-up family's papers. */
export function SampleHouseholdOffer() {
  const services = useServices();
  const { onboarded } = useSettings();
  const { people, documents } = useLibrary();
  const drafts = useDrafts();
  const { bottom } = useSafeAreaInsets();
  const { tones } = useTheme();
  const task = useTask();
  const [isDismissed, setIsDismissed] = useState(false);

  const isEmpty = people.length + documents.length + drafts.length === 0;
  const isOffered = onboarded && isEmpty && !isDismissed && !task.busy;
  if (!isOffered && !task.busy && task.error === null) return null;

  const handleLoad = () => task.run((options) => fileHousehold(services, options));

  return (
    <View style={[styles.strip, { backgroundColor: tones.accent.tint, marginBottom: bottom }]}>
      {task.error !== null && <Banner tone="danger" message={task.error} onDismiss={task.cancel} />}
      {task.busy && (
        <ProgressCard label="Filing the samples" progress={task.progress} onCancel={task.cancel} />
      )}
      {isOffered && (
        <View style={styles.offer}>
          <Button
            label="Load sample household"
            icon="flask-outline"
            variant="text"
            onPress={handleLoad}
          />
          <IconButton icon="close" label="No samples" onPress={() => setIsDismissed(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.xs },
  offer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
