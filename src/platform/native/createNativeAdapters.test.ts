import { defineTask } from 'expo-task-manager';

import { installMockBleClient } from '../../../test/nativeMocks/installMockBleClient';
import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sensors', () => ({ Pedometer: {} }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('./notifications/createNativeNotifier', () => ({ createNativeNotifier: jest.fn() }));

it('defines the location task before it returns', () => {
  createNativeAdapters();

  expect(defineTask).toHaveBeenCalledWith('telltale-location', expect.any(Function));
});

it('creates no BLE client, which would show the iOS Bluetooth prompt at launch', () => {
  const client = installMockBleClient();

  createNativeAdapters();

  expect(client.createClient).not.toHaveBeenCalled();
});
