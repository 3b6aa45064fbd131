// Generates the Android and iOS projects in a copy of the app, and checks what they declare.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT, runExpo } from './expo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/theme'];

const ASKED = [
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const BLOCKED = ['READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];
const UPLOADER = [
  'AlarmManagerSchedulerBroadcastReceiver',
  'JobInfoSchedulerService',
  'TransportBackendDiscovery',
];
const EXPLAINED = ['Camera', 'FaceID', 'PhotoLibraryAdd', 'PhotoLibrary'];

interface Declaration {
  $: { 'android:name': string; 'tools:node'?: string };
}

// A copy, because prebuild rewrites package.json.
const copy = mkdtempSync(join(tmpdir(), 'paperkin-prebuild-'));
process.on('exit', () => rmSync(copy, { recursive: true, force: true }));

const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const readPlist = (path: string) => ({ ...plist.parse(read(path)) }) as Record<string, unknown>;

const isRemoved = ({ $ }: Declaration) => $['tools:node'] === 'remove';
const shortNames = (declarations: Declaration[]) =>
  declarations.map(({ $ }) => $['android:name'].split('.').at(-1)).sort();

function check(claim: string, found: unknown, wanted: unknown = true): void {
  assert.deepEqual({ [claim]: found }, { [claim]: wanted });
  console.log(`✓ ${claim}`);
}

async function checkAndroid(): Promise<void> {
  const { Manifest } = AndroidConfig;
  const main = 'android/app/src/main';
  const manifest = await Manifest.readAndroidManifestAsync(join(copy, main, 'AndroidManifest.xml'));
  const { $, service = [], receiver = [] } = Manifest.getMainApplicationOrThrow(manifest);
  const permissions = manifest.manifest['uses-permission'] ?? [];
  const asked = permissions.filter((permission) => !isRemoved(permission));
  const removed = [...service, ...receiver].filter(isRemoved);

  check('Android asks for no new permission', shortNames(asked), ASKED);
  check('Android blocks unneeded permissions', shortNames(permissions.filter(isRemoved)), BLOCKED);
  check("Android's system backup is off", $['android:allowBackup'], 'false');
  check("ML Kit's metrics uploader is removed", shortNames(removed), UPLOADER);

  const filters = Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  for (const name of ['SEND', 'SEND_MULTIPLE']) {
    const filter = filters.find(({ action = [] }) => shortNames(action).includes(name));
    const types = filter?.data?.map((data) => data.$['android:mimeType']);
    check(`Android takes images and PDFs by ${name}`, types, ['image/*', 'application/pdf']);
  }

  const widget = read(`${main}/res/xml/widgetprovider_expiring.xml`);
  check('Android has the widget', shortNames(receiver).includes('Expiring'));
  check('It refreshes half-hourly', widget.includes('updatePeriodMillis="1800000"'));
}

function checkIos(): void {
  const info = readPlist('ios/Paperkin/Info.plist');
  const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const wanted = EXPLAINED.map((use) => `NS${use}UsageDescription`);
  const stock = usages.filter((key) => !String(info[key]).startsWith('Paperkin '));
  check('iOS asks for no new permission', usages.sort(), wanted);
  check("Each is explained in the app's own words", stock, []);
  check('iOS may back up in the background', String(info.UIBackgroundModes).includes('processing'));
  check('iOS reads with Apple Vision', /^ENV.*DISABLE_MLKIT'] = '1'/m.test(read('ios/Podfile')));

  const shareRules = read('ios/AddtoPaperkin/ShareExtension-Info.plist').match(/(?<=Supports)\w+/g);
  check('iOS takes shared images and files', shareRules, ['ImageWithMaxCount', 'FileWithMaxCount']);

  const sizes = read('ios/ExpoWidgetsTarget/Expiring.swift').match(/system[A-Z]\w+/g);
  check('iOS has the widget in two sizes', sizes, ['systemSmall', 'systemMedium']);

  for (const target of [
    'Paperkin/Paperkin',
    'AddtoPaperkin/ShareExtension',
    'ExpoWidgetsTarget/ExpoWidgetsTarget',
  ]) {
    check(`${target} has the app group and no push`, readPlist(`ios/${target}.entitlements`), {
      'com.apple.security.application-groups': [info.AppGroupIdentifier],
    });
  }
}

for (const input of PREBUILD_INPUTS) {
  cpSync(join(ROOT, input), join(copy, input), { recursive: true });
}
symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
runExpo(['prebuild', '--no-install'], { cwd: copy });
void checkAndroid().then(checkIos);
