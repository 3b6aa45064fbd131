import { Directory } from 'expo-file-system';

/** Android's code for a dismissed picker, and iOS's. */
const DISMISSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** `null` when the user closes the picker. */
export async function pickDirectory(initialUri?: string): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync(initialUri);
  } catch (error) {
    if (error instanceof Error && 'code' in error && DISMISSED.includes(String(error.code))) {
      return null;
    }
    throw error;
  }
}
