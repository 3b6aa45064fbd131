import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';

interface LaunchViewProps {
  error: string | null;
  onRetry: () => void;
}

/** All that there is to show until the library has opened, or when the app cannot be drawn. */
export function LaunchView({ error, onRetry }: LaunchViewProps) {
  const { colors } = useTheme();
  return (
    <View role="main" style={[styles.page, { backgroundColor: colors.page }]}>
      {error === null ? (
        <LoadingState label="Opening your library" />
      ) : (
        <ErrorState title="Your library did not open" message={error} onRetry={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
