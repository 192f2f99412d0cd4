import { describeOnPlatform, setAndroidApiLevel } from '../../../test/nativeMocks/phonePlatform';
import { readDeviceProfile } from './readDeviceProfile';

const mockExtra = { hasGoogleMapsKey: false };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { version: '1.2.3', extra: mockExtra };
  },
}));

beforeEach(() => {
  mockExtra.hasGoogleMapsKey = false;
});

describeOnPlatform('ios', () => {
  it('describes an iPhone, whose map needs no key', () => {
    expect(readDeviceProfile()).toEqual({
      appVersion: '1.2.3',
      mapProvider: 'Apple',
      requiresForegroundService: false,
      hasExactAlarmSetting: false,
      requiresLocationForScan: false,
      requiresMotionPermission: true,
    });
  });
});

describeOnPlatform('android', () => {
  it('describes an Android 12 build with a Maps key', () => {
    setAndroidApiLevel(31);
    mockExtra.hasGoogleMapsKey = true;

    expect(readDeviceProfile()).toEqual({
      appVersion: '1.2.3',
      mapProvider: 'Google',
      requiresForegroundService: true,
      hasExactAlarmSetting: true,
      requiresLocationForScan: false,
      requiresMotionPermission: false,
    });
  });

  it('has no map provider without a Maps key', () => {
    expect(readDeviceProfile().mapProvider).toBeNull();
  });

  it('has no exact-alarm setting before Android 12', () => {
    setAndroidApiLevel(30);

    expect(readDeviceProfile().hasExactAlarmSetting).toBe(false);
  });
});
