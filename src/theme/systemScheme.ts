import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, scroll bars) follow the app's theme. */
export function setSystemScheme(preference: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
