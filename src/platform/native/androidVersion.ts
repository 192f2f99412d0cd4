import { Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

export function isAndroid12OrLater(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}
