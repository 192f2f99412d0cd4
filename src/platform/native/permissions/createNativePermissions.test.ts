import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Linking, PermissionsAndroid } from 'react-native';

import { settlePromises } from '../../../../test/fakes/settlePromises';
import { installMockBleClient } from '../../../../test/nativeMocks/installMockBleClient';
import { describeOnPlatform, setAndroidApiLevel } from '../../../../test/nativeMocks/phonePlatform';
import { createNativePermissions } from './createNativePermissions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Pedometer: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function setResponse(getPermission: () => Promise<unknown>, response: object): void {
  jest.mocked(getPermission).mockResolvedValue(response);
}

function readPermissions() {
  return createNativePermissions().readPermissions();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  setResponse(Location.getForegroundPermissionsAsync, UNDETERMINED);
  setResponse(Location.getBackgroundPermissionsAsync, UNDETERMINED);
  setResponse(Notifications.getPermissionsAsync, UNDETERMINED);
  setResponse(Pedometer.getPermissionsAsync, UNDETERMINED);
});

it.each([
  [GRANTED, 'granted'],
  [UNDETERMINED, 'requestable'],
  [DENIED_ONCE, 'requestable'],
  [BLOCKED, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  setResponse(Location.getBackgroundPermissionsAsync, response);

  expect((await readPermissions()).backgroundLocation).toBe(expectedStatus);
});

it('reports notifications that are switched off in settings as denied', async () => {
  setResponse(Notifications.getPermissionsAsync, { ...GRANTED, status: 'denied' });

  expect((await readPermissions()).notifications).toBe('denied');
});

it.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('maps %j to isLocationPrecise=%s', async (details, expectedIsPrecise) => {
  setResponse(Location.getForegroundPermissionsAsync, { ...GRANTED, ...details });

  expect((await readPermissions()).isLocationPrecise).toBe(expectedIsPrecise);
});

it('reports the phone-wide location switch', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  expect((await readPermissions()).isLocationServiceEnabled).toBe(false);
});

it.each([
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
] as const)('shows the system prompt for %s', async (name, expectedRequest) => {
  await createNativePermissions().requestPermission(name);

  expect(expectedRequest).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  it('reads Bluetooth as requestable without creating the client that shows the prompt', async () => {
    const client = installMockBleClient();

    expect((await readPermissions()).bluetooth).toBe('requestable');
    expect(client.createClient).not.toHaveBeenCalled();
  });

  it('keeps Bluetooth requestable while its prompt is unanswered', async () => {
    installMockBleClient().setAdapterState('Unknown');

    void createNativePermissions().requestPermission('bluetooth');
    await settlePromises();

    expect((await readPermissions()).bluetooth).toBe('requestable');
  });

  it.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'denied'],
  ])('after the prompt, maps the adapter state %s to %s', async (adapterState, expectedStatus) => {
    installMockBleClient().setAdapterState(adapterState);

    await createNativePermissions().requestPermission('bluetooth');

    expect((await readPermissions()).bluetooth).toBe(expectedStatus);
  });

  it('reads the motion permission through the pedometer', async () => {
    setResponse(Pedometer.getPermissionsAsync, BLOCKED);

    expect((await readPermissions()).motion).toBe('denied');
  });

  it("opens the app's settings for any page", async () => {
    await createNativePermissions().openSystemSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', () => {
  const SCAN = 'android.permission.BLUETOOTH_SCAN';
  const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

  function setGrantedPermissions(permissions: string[]): void {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (permission) => permissions.includes(permission));
  }

  beforeEach(() => {
    setAndroidApiLevel(31);
    setGrantedPermissions([]);
  });

  it.each([
    [[SCAN, CONNECT], 'granted'],
    [[SCAN], 'requestable'],
  ])('maps the grants %j to Bluetooth %s', async (permissions, expectedStatus) => {
    setGrantedPermissions(permissions);

    expect((await readPermissions()).bluetooth).toBe(expectedStatus);
  });

  it.each([
    ['denied', 'requestable'],
    ['never_ask_again', 'denied'],
  ])('after the answer %s, reports Bluetooth as %s', async (answer, expectedStatus) => {
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [SCAN]: answer, [CONNECT]: answer } as never);

    await createNativePermissions().requestPermission('bluetooth');

    expect((await readPermissions()).bluetooth).toBe(expectedStatus);
  });

  it('uses the location permission for Bluetooth before Android 12', async () => {
    setAndroidApiLevel(30);
    setResponse(Location.getForegroundPermissionsAsync, GRANTED);

    expect((await readPermissions()).bluetooth).toBe('granted');
  });

  it('needs no motion permission', async () => {
    expect((await readPermissions()).motion).toBe('granted');
  });

  it('opens the exact-alarm page with an intent', async () => {
    jest.mocked(Linking.sendIntent).mockResolvedValue();

    await createNativePermissions().openSystemSettings('exactAlarms');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it("opens the app's settings when the phone lacks the page", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

    await createNativePermissions().openSystemSettings('exactAlarms');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
