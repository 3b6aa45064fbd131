import { fromByteArray, toByteArray } from 'base64-js';

/**
 * A web view's bridge carries only strings. A message crosses as one frame for each chunk of its
 * bytes, then a frame of JSON that says where those bytes belong.
 */
export const READY_FRAME = 'ready';
export const DEAD_FRAME = 'dead';
export const FRAME_BYTES = 384 * 1024;
const BYTES_MARK = '#';

type Stand = { $bytes?: number; $error?: string; $number?: string } | null;

export function toFrames(message: unknown): string[] {
  const frames: string[] = [];
  const json = JSON.stringify(message, (_, value: unknown) => {
    if (value instanceof Error) return { $error: value.message };
    if (typeof value === 'number' && !Number.isFinite(value)) return { $number: String(value) };
    if (!(value instanceof Uint8Array)) return value;
    for (let at = 0; at < value.length; at += FRAME_BYTES) {
      frames.push(BYTES_MARK + fromByteArray(value.subarray(at, at + FRAME_BYTES)));
    }
    return { $bytes: value.length };
  });
  return [...frames, json];
}

/** Takes frames in the order that they were sent, and gives each whole message. */
export function createFrameReader(onMessage: (message: unknown) => void) {
  const chunks: Uint8Array[] = [];

  function takeBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    for (let at = 0; at < length; at += FRAME_BYTES) bytes.set(chunks.shift() ?? [], at);
    return bytes;
  }

  function revive(_: string, value: Stand): unknown {
    if (value?.$bytes !== undefined) return takeBytes(value.$bytes);
    if (value?.$error !== undefined) return new Error(value.$error);
    return value?.$number === undefined ? value : Number(value.$number);
  }

  return (frame: string) => {
    if (frame.startsWith(BYTES_MARK)) chunks.push(toByteArray(frame.slice(1)));
    else onMessage(JSON.parse(frame, revive));
  };
}

/** What the app injects into the engine's page to hand it one frame. */
export const deliveryScript = (frame: string) => `receiveFrame(${JSON.stringify(frame)}); true;`;
