import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Permissions } from '@/store/ports';
import { answerOf } from './systemScreen';

const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';
const ANDROID_10 = 29;

/** Before Android 10 the permission does not exist, and files are always read as they are. */
const hidesLocation = () => Number(Platform.Version) >= ANDROID_10;

let askedForNotifications = false;
let seemedBlocked = false;

export const permissions: Permissions = {
  hasMediaLocation: async () => !hidesLocation() || PermissionsAndroid.check(MEDIA_LOCATION),

  async requestMediaLocation() {
    if (!hidesLocation()) return true;
    const answer = await answerOf(PermissionsAndroid.request(MEDIA_LOCATION));
    // Once Android stops showing its dialog, the app's settings are the only way left. A dialog that
    // was dismissed, or refused for the last time, gives the same answer, so one is no proof.
    const seemsBlocked = answer === 'never_ask_again';
    if (seemsBlocked && seemedBlocked) await Linking.openSettings();
    seemedBlocked = seemsBlocked;
    return answer === 'granted';
  },

  async requestNotifications() {
    if ((await getPermissionsAsync()).status === 'granted') return true;
    // The status is `denied` before the first question too, so it cannot say whether to ask.
    if (askedForNotifications || AppState.currentState !== 'active') return false;
    askedForNotifications = true;
    return (await answerOf(requestPermissionsAsync()))?.status === 'granted';
  }
};
