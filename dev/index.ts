import '../src/configureZod';

import { createPlatform } from '../src/platform/createPlatform';
import { startApp } from '../src/startApp';
import { createEmulatorSyncPlatform } from './emulatorSync';
import { SampleHouseholdOffer } from './sample/SampleHouseholdOffer';

const device = createPlatform();

startApp({
  ...device,
  sync: createEmulatorSyncPlatform(device.sync),
  hosts: [...device.hosts, SampleHouseholdOffer],
});
