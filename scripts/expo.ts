import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

/** Expo's CLI then calls no server, opens no debugger window and announces nothing on the LAN. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's CLI to its end. It prints its own errors. */
export function runExpo(args: string[], { cwd = ROOT, env = {} } = {}): void {
  const { status, signal } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { cwd, stdio: 'inherit', env: { ...SELF_CONTAINED, ...process.env, ...env } },
  );
  if (status !== 0) throw new Error(`expo ${args[0]} failed (${signal ?? status}).`);
}
