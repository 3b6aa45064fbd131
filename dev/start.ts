// Serves the app from the dev entry point. Arguments go on to `expo start`.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo } from '../scripts/expo';

// A copy, because Expo serves no folder outside its project, which here is dev/.
const served = join(__dirname, '.expo/public');
rmSync(served, { recursive: true, force: true });
cpSync(join(ROOT, 'public'), served, { recursive: true });

runExpo(['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_FOLDER: served },
});
