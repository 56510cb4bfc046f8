import { phone, platform, withPhone } from './harness';

withPhone();

const refused = { granted: false, userAllows: false };

test('media location is checked afresh, and can be granted', async () => {
  phone.launch();
  expect(await platform.permissions.hasMediaLocation()).toBe(true);
  phone.mediaLocation.granted = false;
  expect(await platform.permissions.hasMediaLocation()).toBe(false);
  expect(await platform.permissions.requestMediaLocation()).toBe(true);
});

test('Android 9 has no such permission, and needs none', async () => {
  phone.apiLevel = 28;
  phone.launch();
  expect(await platform.permissions.hasMediaLocation()).toBe(true);
  expect(await platform.permissions.requestMediaLocation()).toBe(true);
});

test("once Android stops asking, the request opens the app's settings", async () => {
  Object.assign(phone.mediaLocation, refused);
  phone.launch();
  const { openSettings } = jest.requireActual('react-native').Linking;
  expect(await platform.permissions.requestMediaLocation()).toBe(false);
  expect(await platform.permissions.requestMediaLocation()).toBe(false);
  expect(phone.mediaLocation.dialogs).toBe(2);
  expect(openSettings).not.toHaveBeenCalled();
  expect(await platform.permissions.requestMediaLocation()).toBe(false);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a dismissed dialog does not send the user to the settings', async () => {
  phone.mediaLocation.granted = false;
  jest.spyOn(phone.mediaLocation, 'request').mockReturnValueOnce('never_ask_again');
  phone.launch();
  expect(await platform.permissions.requestMediaLocation()).toBe(false);
  expect(await platform.permissions.requestMediaLocation()).toBe(true);
  expect(jest.requireActual('react-native').Linking.openSettings).not.toHaveBeenCalled();
});

test('a fresh install asks for notifications', async () => {
  phone.notifications.granted = false;
  phone.launch();
  expect(await platform.permissions.requestNotifications()).toBe(true);
});

test('a refusal is not followed by a second question, and a later grant is seen', async () => {
  Object.assign(phone.notifications, refused);
  phone.launch();
  expect(await platform.permissions.requestNotifications()).toBe(false);
  expect(await platform.permissions.requestNotifications()).toBe(false);
  expect(phone.notifications.dialogs).toBe(1);
  phone.notifications.granted = true;
  expect(await platform.permissions.requestNotifications()).toBe(true);
});

test('with no screen to ask on, notifications are only checked', async () => {
  Object.assign(phone.notifications, refused);
  phone.launch({ inFront: false });
  expect(await platform.permissions.requestNotifications()).toBe(false);
});
