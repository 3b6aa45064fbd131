import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const APP_GROUPS = 'com.apple.security.application-groups';

/**
 * The share extension and the widget each add their one app group, and two plugins ask for remote
 * push, which local reminders do not need. List this plugin first: the first one's edits run last.
 */
const withTidyEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    const groups = mod.modResults[APP_GROUPS];
    if (Array.isArray(groups)) mod.modResults[APP_GROUPS] = [...new Set(groups)];
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withTidyEntitlements;
