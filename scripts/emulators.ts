/**
 * Starts the Auth, Firestore and Functions emulators on 127.0.0.1.
 * With a command as its argument, runs that under them and then stops them.
 */
import { spawn, spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_PROJECT, EMULATORS, originOf } from '../dev/demoProject';

const CLI_HOME = path.resolve('node_modules/.cache/firebase-cli');

const env = {
  ...process.env,
  // Without these, the tools probe for a metadata server, listen on every interface and look
  // for updates.
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  XDG_CONFIG_HOME: CLI_HOME,
};

/** Settings of its own keep the CLI from a developer's login, and from fetching its daily news. */
function isolateCli(): void {
  const folder = path.join(CLI_HOME, 'configstore');
  mkdirSync(folder, { recursive: true });
  const settings = { motd: { fetched: Date.now() }, usage: false };
  writeFileSync(path.join(folder, 'firebase-tools.json'), JSON.stringify(settings));
}

function requireTool(command: string, advice: string): void {
  if (spawnSync(command, ['--version'], { env }).status === 0) return;
  console.error(`The sync emulators need ${advice}, and \`${command}\` does not run here.`);
  process.exit(1);
}

function runToEnd(command: string, args: string[], shell = false): void {
  const child = spawn(command, args, { env, shell, stdio: 'inherit' });
  child.on('exit', (code) => process.exit(code ?? 1));
  // A terminal sends Ctrl+C to the child as well, and a second one would cut its clean-up short.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => child.kill('SIGTERM'));
}

const alreadyRunning = () =>
  fetch(`${originOf(EMULATORS.hub)}/emulators`).then(
    ({ ok }) => ok,
    () => false,
  );

async function main(command: string | undefined): Promise<void> {
  if (await alreadyRunning()) {
    if (command) runToEnd(command, [], true);
    else console.log('The sync emulators are already running.');
    return;
  }

  isolateCli();
  requireTool('java', 'Java 17 or later');
  requireTool('firebase', 'the Firebase CLI (npm install --global firebase-tools@14)');
  const build = spawnSync('npm run build --workspace functions', { shell: true, stdio: 'inherit' });
  if (build.status !== 0) process.exit(1);

  const options = ['--only', 'auth,firestore,functions', '--project', DEMO_PROJECT.projectId];
  // After a failure, what the functions logged is in firebase-debug.log.
  const action = command
    ? ['emulators:exec', command, '--log-verbosity', 'SILENT']
    : ['emulators:start'];
  runToEnd('firebase', [...action, ...options]);
}

void main(process.argv[2]);
