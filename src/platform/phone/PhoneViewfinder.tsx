import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from '../../types/camera';

const SHOT_QUALITY = 0.9;

/** expo-camera gives no frames, so on a phone the outline is found after each shot. */
export function PhoneViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!camera.current) throw new Error('The camera is not ready yet.');
      const { uri } = await camera.current.takePictureAsync({ quality: SHOT_QUALITY });
      const file = new File(uri);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={({ message }) => onError(message)}
      style={StyleSheet.absoluteFill}
    />
  );
}
