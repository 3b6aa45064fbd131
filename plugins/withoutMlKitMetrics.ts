import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT = 'com.google.android.datatransport.runtime';

const UPLOADER = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/**
 * ML Kit reports usage to Google, and has no switch for it. This takes the parts that would send the
 * reports out of the merged manifest. Google does not support doing so.
 */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const tag of ['service', 'receiver'] as const) {
      const names = UPLOADER[tag];
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });

export default withoutMlKitMetrics;
