import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = 'app.notifee.core.ForegroundService';

/** Notifee declares its service as `shortService`, which Android ends after about three minutes. */
const withDataSyncService: ConfigPlugin = config =>
  withAndroidManifest(config, mod => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const attributes = {
      'android:name': SERVICE,
      'android:foregroundServiceType': 'dataSync',
      'tools:replace': 'android:foregroundServiceType'
    };
    application.service = [...others, { $: attributes }];
    return mod;
  });

export default withDataSyncService;
