import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

/**
 * Notifee ships its core in its own package and asks for it as `app.notifee:core:+`. Unbound, Gradle
 * would ask every repository, fail if one is down, and take a higher version from any of them.
 */
const withNotifeeRepository: ConfigPlugin = config =>
  withProjectBuildGradle(config, mod => {
    if (!mod.modResults.contents.includes(REPOSITORY)) mod.modResults.contents += REPOSITORY;
    return mod;
  });

export default withNotifeeRepository;
