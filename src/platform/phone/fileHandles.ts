import type { FileHandle } from 'expo-file-system';
import { AppState } from 'react-native';

/** Writes are synchronous, so a large file goes in pieces and the screen answers in between. */
const PIECE_BYTES = 1024 * 1024;

const nextTick = () => new Promise((resolve) => setTimeout(resolve, 0));

export async function withHandle<Result>(
  handle: FileHandle,
  work: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

export async function writeInPieces(handle: FileHandle, bytes: Uint8Array): Promise<void> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    // Android stops timers in the background, where there is no screen to keep alive.
    if (start > 0 && AppState.currentState === 'active') await nextTick();
    handle.writeBytes(bytes.slice(start, start + PIECE_BYTES));
  }
}
