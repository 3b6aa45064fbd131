import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Platform } from './platform/Platform';
import { launch } from './services/launch';

export function startApp(platform: Platform): void {
  const launched = launch(platform);
  registerRootComponent(() => <App launch={launched} hosts={platform.hosts} />);
}
