import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import type { RawFix } from '../../../domain/navigation/fix';

/** iOS marks an absent value with a negative number, as RawFix allows. Android marks it with 0. */
export function toRawFix({ timestamp, coords }: LocationObject): RawFix {
  const isAndroid = Platform.OS === 'android';
  const isCourseAbsent = isAndroid && coords.heading === 0 && coords.speed === 0;
  const isAccuracyAbsent = isAndroid && coords.accuracy === 0;
  return {
    // iOS timestamps have a fractional part.
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    speedMs: coords.speed,
    headingDeg: isCourseAbsent ? null : coords.heading,
    accuracyM: isAccuracyAbsent ? null : coords.accuracy,
  };
}
