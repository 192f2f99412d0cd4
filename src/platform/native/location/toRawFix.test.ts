import type { LocationObjectCoords } from 'expo-location';

import { describeOnPlatform } from '../../../../test/nativeMocks/phonePlatform';
import { toRawFix } from './toRawFix';

function convertLocation(overrides: Partial<LocationObjectCoords> = {}) {
  const coords = { latitude: 50.1, longitude: -4.2, speed: 5, heading: 90, accuracy: 4 };
  return toRawFix({
    timestamp: 1000.4,
    coords: { ...coords, altitude: 0, altitudeAccuracy: 0, ...overrides },
  });
}

it('converts a complete location, with a whole-millisecond timestamp', () => {
  expect(convertLocation()).toEqual({
    timestampMs: 1000,
    lat: 50.1,
    lon: -4.2,
    speedMs: 5,
    headingDeg: 90,
    accuracyM: 4,
  });
});

it('keeps a course of 0 while the boat moves', () => {
  expect(convertLocation({ heading: 0 }).headingDeg).toBe(0);
});

describeOnPlatform('android', () => {
  it('reports a course of 0 as absent when the speed is 0', () => {
    expect(convertLocation({ heading: 0, speed: 0 }).headingDeg).toBeNull();
  });

  it('reports an accuracy of 0 as absent', () => {
    expect(convertLocation({ accuracy: 0 }).accuracyM).toBeNull();
  });
});

describeOnPlatform('ios', () => {
  it('keeps a course of 0 when the speed is 0', () => {
    expect(convertLocation({ heading: 0, speed: 0 }).headingDeg).toBe(0);
  });
});
