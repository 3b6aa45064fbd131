import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { ViewfinderProps } from '../../types/camera';
import { messageOf } from '../../utils/errors';

const BEST_CAMERA = {
  video: { facingMode: 'environment', width: { ideal: 4096 }, height: { ideal: 3072 } },
};
const SHOT = { maxSide: Infinity, quality: 0.92 };
const FRAME = { maxSide: 640, quality: 0.8 };
const FRAME_GAP_MS = 150;

async function grab(video: HTMLVideoElement | null, { maxSide, quality }: typeof SHOT) {
  if (!video?.videoWidth) throw new Error('The camera is not ready yet.');
  const scale = Math.min(1, maxSide / Math.max(video.videoWidth, video.videoHeight));
  const size = {
    width: Math.round(video.videoWidth * scale),
    height: Math.round(video.videoHeight * scale),
  };
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { jpeg: new Uint8Array(await blob.arrayBuffer()), size };
}

function explain(error: unknown): string {
  const name = error instanceof DOMException && error.name;
  if (name === 'NotFoundError') return 'No camera was found on this device.';
  return name === 'NotReadableError' ? 'Another app is using the camera.' : messageOf(error);
}

/** Not expo-camera's view, which in a browser is mirrored and only 640 by 480: too small to read. */
export function WebViewfinder({ ref, isTorchOn, onReady, onError, onFrame }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const handleReady = useEffectEvent(onReady);
  const handleFrame = useEffectEvent(onFrame);
  const handleError = useEffectEvent((error: unknown) => onError(explain(error)));

  useImperativeHandle(ref, () => ({ shoot: async () => (await grab(video.current, SHOT)).jpeg }));

  useEffect(() => {
    const player = video.current;
    let isOpen = true;
    let track: MediaStreamTrack | undefined;

    async function run() {
      const stream = await navigator.mediaDevices.getUserMedia(BEST_CAMERA);
      [track] = stream.getVideoTracks();
      if (!isOpen || !player || !track) return track?.stop();
      player.srcObject = stream;
      await player.play();
      const hasTorch = 'torch' in track.getCapabilities();
      if (hasTorch) setTorchTrack(track);
      handleReady({ hasTorch });
      while (isOpen) {
        const { jpeg, size } = await grab(player, FRAME);
        await handleFrame(jpeg, size);
        await new Promise((resume) => setTimeout(resume, FRAME_GAP_MS));
      }
    }

    run().catch((error: unknown) => isOpen && handleError(error));
    return () => {
      isOpen = false;
      track?.stop();
    };
  }, []);

  useEffect(() => {
    const torch = { torch: isTorchOn } as MediaTrackConstraintSet;
    torchTrack
      ?.applyConstraints({ advanced: [torch] })
      .catch((error: unknown) => handleError(error));
  }, [torchTrack, isTorchOn]);

  return <video ref={video} muted playsInline aria-label="Camera" style={VIDEO_STYLE} />;
}

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;
