import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import app from '../app.config';

/** Only ever served: native projects are always made from the root's config. */
const config: ExpoConfig = {
  ...app,
  icon: `../${app.icon}`,
  android: { package: app.android?.package },
  web: { ...app.web, favicon: `../${app.web?.favicon}` },
  plugins: [],
};

export default config;
