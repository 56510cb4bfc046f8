import path from 'node:path';
import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes permissions from release builds alone. `android.blockedPermissions` would also take them
 * from debug builds, which need the network to reach Metro.
 */
const withDebugOnlyPermissions: ConfigPlugin<string[]> = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async mod => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools'
            },
            'uses-permission': permissions.map(name => ({
              $: { 'android:name': name, 'tools:node': 'remove' }
            }))
          }
        }
      });
      return mod;
    }
  ]);

export default withDebugOnlyPermissions;
