import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) {
    throw new Error('Paperkin is not allowed to use the clipboard, so nothing was copied.');
  }
}
