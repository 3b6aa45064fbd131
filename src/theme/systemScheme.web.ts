/** Makes what the browser draws (scroll bars, autofill) follow the app's theme. */
export function setSystemScheme(preference: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
}
