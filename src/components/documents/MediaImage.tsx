import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMediaUri } from '../../hooks/useMediaUri';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition'> {
  mediaId: string;
  /** Without one the picture is decorative. */
  label?: string;
  renderMissing?: (reason: string) => ReactNode;
}

export function MediaImage({ mediaId, label = '', renderMissing, ...look }: Props) {
  const { uri, error } = useMediaUri(mediaId);

  if (error !== undefined && renderMissing) return renderMissing(error);
  if (uri === undefined) return <View style={look.style} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      accessible={label !== ''}
      // A copy on disk would outlive a purge.
      cachePolicy="memory"
      contentFit="contain"
      recyclingKey={mediaId}
      {...look}
    />
  );
}
