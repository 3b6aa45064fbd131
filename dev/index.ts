import '../src/configureZod';

import { createPlatform } from '../src/platform/createPlatform';
import { startApp } from '../src/startApp';
import { createEmulatorSyncPlatform } from './emulatorSync';

const device = createPlatform();

startApp({ ...device, sync: createEmulatorSyncPlatform(device.sync) });
