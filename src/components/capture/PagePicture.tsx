import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePagePreview } from '../../hooks/usePagePreview';
import { stage } from '../../theme/colors';
import type { Draft, DraftPage } from '../../types/draft';
import type { Size } from '../../types/geometry';
import type { PageRecipe } from '../../types/page';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';

interface Props {
  draft: Draft;
  page: DraftPage;
  /** The page's own unless given. */
  recipe?: PageRecipe;
  maxSide: number;
  /** Without one the picture is decorative, and a failure shows only as an icon. */
  label?: string;
  /** Drawn over the picture, at the size that it is shown. */
  children?: (picture: { uri: string; size: Size }) => ReactNode;
}

/** A draft's page as the engine draws it now, fitted whole into its parent. */
export function PagePicture({ draft, page, recipe, maxSide, label = '', children }: Props) {
  const { value, latest, error, retry } = usePagePreview(draft, page, maxSide, recipe);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const scale = latest ? Math.min(room.width / latest.width, room.height / latest.height) : 0;
  const size = { width: (latest?.width ?? 0) * scale, height: (latest?.height ?? 0) * scale };

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
      {latest && scale > 0 && error === null && (
        <View style={[styles.over, size]}>
          <Image
            source={{ uri: latest.uri }}
            accessibilityLabel={label}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {children?.({ uri: latest.uri, size })}
        </View>
      )}
      {!value && error === null && (
        <ActivityIndicator
          aria-label="Drawing the page"
          aria-hidden={!label}
          color={stage.accent}
          style={styles.over}
        />
      )}
      {error !== null &&
        (label ? (
          <Banner tone="danger" message={error} action={{ label: 'Retry', onPress: retry }} />
        ) : (
          <Icon name="alert-circle-outline" color="danger" />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  over: { position: 'absolute' },
});
