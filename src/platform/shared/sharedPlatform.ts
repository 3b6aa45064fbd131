import { getLocales } from 'expo-localization';

import { systemClock } from '../Clock';
import { appStateLifecycle } from './appStateLifecycle';
import { createKeyValueStore } from './asyncKeyValueStore';
import { expoCryptography } from './expoCryptography';

const HOME_REGION = 'IN';

function deviceRegion(): string {
  // Many devices in India are left on US English, so the clock is the better witness.
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const inIndia = timeZone === 'Asia/Kolkata' || timeZone === 'Asia/Calcutta';
  return inIndia ? HOME_REGION : (getLocales()[0].regionCode ?? HOME_REGION);
}

/** The parts whose libraries serve phones and browsers alike. */
export const createSharedPlatform = () => ({
  storage: createKeyValueStore(),
  clock: systemClock,
  crypto: expoCryptography,
  lifecycle: appStateLifecycle,
  region: deviceRegion(),
});
