import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Permissions } from '@/store/ports';

const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';
const ANDROID_10 = 29;

/** Before Android 10 the permission does not exist, and files are always read as they are. */
const hidesLocation = () => Number(Platform.Version) >= ANDROID_10;

let askedForNotifications = false;

export const permissions: Permissions = {
  hasMediaLocation: async () => !hidesLocation() || PermissionsAndroid.check(MEDIA_LOCATION),

  async requestMediaLocation() {
    if (!hidesLocation()) return true;
    const answer = await PermissionsAndroid.request(MEDIA_LOCATION);
    // Android has stopped showing its dialog, so the app's settings are the only way left.
    if (answer === 'never_ask_again') await Linking.openSettings();
    return answer === 'granted';
  },

  async requestNotifications() {
    // The status is `denied` before the first question too, so it cannot say whether to ask.
    const ask = askedForNotifications ? getPermissionsAsync : requestPermissionsAsync;
    askedForNotifications = true;
    return (await ask()).status === 'granted';
  }
};
