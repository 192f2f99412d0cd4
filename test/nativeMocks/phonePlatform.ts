import { Platform } from 'react-native';

/** Declares the suite only in the Jest project of `os`, so that the other reports no skipped tests. */
export function describeOnPlatform(os: 'ios' | 'android', declareTests: () => void): void {
  if (Platform.OS === os) describe(`on ${os}`, declareTests);
}

export function setAndroidApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
