import { eventually, phone, withPhone } from './harness';
import type { AppProcess } from './standins/process';
import type { Entry } from './standins/volume';

// Drives the real screens as a user would.

let testing;
let rendered;

/** The screen of the running process. */
export const screen = () => testing.screen;

function mountScreens(app: AppProcess) {
  // These libraries bring their own stand-ins for their native halves.
  jest.requireActual('react-native-gesture-handler/jestSetup');
  jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
  testing = jest.requireActual('@testing-library/react-native/pure');
  const { createElement } = jest.requireActual('react');
  const { ExpoRoot } = jest.requireActual('expo-router');
  const { getMockContext } = jest.requireActual('expo-router/build/testing-library/mock-config');
  rendered = testing.render(
    createElement(ExpoRoot, { context: getMockContext('src/app'), location: '/' })
  );
  app.onDeath = async () => (await rendered).unmount();
}

export function withApp() {
  withPhone(app => {
    jest.requireActual('@/appStore');
    if (app.inFront) mountScreens(app);
  });
  // A job changes the screen at its own pace, not within `act`.
  beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
}

const onScreen = <T>(find: () => T): Promise<T> => rendered.then(() => eventually(find));

export const see = (text: string | RegExp) => onScreen(() => screen().getAllByText(text)[0]);

const control = (name: string | RegExp, role = 'button') =>
  onScreen(() => screen().getByRole(role, { name, disabled: false }));

export const tap = async (name: string | RegExp, role = 'button') =>
  testing.userEvent.press(await control(name, role));

/** A tap on one spot of the glass, whatever lies there by then. */
export const tapAt = async (timestamp: number, name: string) =>
  testing.fireEvent.press(await control(name), {
    nativeEvent: { pageX: 50, pageY: 700, timestamp }
  });

export const hold = async (name: string | RegExp) =>
  testing.userEvent.longPress(await control(name));

export const type = async (field: string | RegExp, text: string) =>
  testing.userEvent.paste(await onScreen(() => screen().getByLabelText(field)), text);

/** The tab bar is a native view, so this goes where a tap on it would. */
export async function openTab(path: string) {
  await see(/./);
  await testing.act(() => jest.requireActual('expo-router').router.navigate(path));
}

export async function pick(button: string, entry: Entry, shownAs = entry.name) {
  phone.choose(entry);
  await tap(button);
  await see(shownAs);
}

export async function hash(folder: Entry, outputFolder: Entry) {
  await pick('Pick source folder', folder);
  await pick('Create output file', outputFolder, `${folder.name}.sha256`);
  await tap('Compute hashes');
}

/** Starts to hash a folder on the USB drive, and waits until it is reading `path`. */
export async function hashUpTo(files, path: string) {
  phone.usb.put('Shoot', files);
  const gate = phone.usb.at(`Shoot/${path}`).hold();
  phone.launch();
  await hash(phone.usb.at('Shoot'), phone.card.root);
  await eventually(() => expect(gate.reached).toBe(true));
  return gate;
}

export async function compare(left: Entry, right: Entry) {
  await openTab('/compare');
  if (!left.children) await tap('Left: Manifest', 'radio');
  await pick('Pick left side', left);
  await pick('Pick right side', right);
  await tap('Compare');
}

/** Waits for the badge that gives the open job's state or verdict. */
export const standingIs = (text: string | RegExp) =>
  onScreen(() => testing.within(screen().getByRole('status')).getByText(text));

/** What a screen reader says for each control that matches. */
export const labels = (role: string, name: RegExp) =>
  screen()
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel);
