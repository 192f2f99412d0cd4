import { acceptFix, suppressSpeedNoise } from './fix';

const NOW_MS = 100_000;
const FIX = { lat: 43, lon: 6, timestampMs: NOW_MS, speedMs: 5, headingDeg: 90, accuracyM: 5 };
/** 111.195 m south of `FIX`, 10 s earlier. */
const PREVIOUS_FIX = { ...FIX, lat: 42.999, timestampMs: NOW_MS - 10_000 };

it.each([{ accuracyM: 50 }, { lat: 0 }, { lon: 0 }, { lon: -180 }, { speedMs: 0, headingDeg: 0 }])(
  'accepts a fix with %p unchanged',
  (values) => {
    expect(acceptFix({ ...FIX, ...values }, PREVIOUS_FIX, NOW_MS)).toEqual({ ...FIX, ...values });
  },
);

it.each([
  { accuracyM: 50.1 },
  { accuracyM: null },
  { accuracyM: -1 },
  { lat: 0, lon: 0 },
  { lat: 90.1 },
  { lon: -180.1 },
  { lat: Number.NaN },
  { lon: Number.POSITIVE_INFINITY },
  { timestampMs: PREVIOUS_FIX.timestampMs },
  { timestampMs: PREVIOUS_FIX.timestampMs - 1 },
])('rejects a fix with %p', (values) => {
  expect(acceptFix({ ...FIX, ...values }, PREVIOUS_FIX, NOW_MS)).toBeNull();
});

it.each([null, -1])('derives the speed from the previous fix when speedMs is %p', (speedMs) => {
  expect(acceptFix({ ...FIX, speedMs }, PREVIOUS_FIX, NOW_MS)?.speedMs).toBeCloseTo(11.1195, 3);
});

it('has no speed for a first fix without one', () => {
  expect(acceptFix({ ...FIX, speedMs: null }, null, NOW_MS)?.speedMs).toBeNull();
});

it('treats a negative course as absent', () => {
  expect(acceptFix({ ...FIX, headingDeg: -1 }, null, NOW_MS)?.headingDeg).toBeNull();
});

it.each([
  [0.154, 0],
  [0.155, 0.155],
])('shows %d m/s, next to 0.3 kn, as %d', (speedMs, expectedSpeedMs) => {
  expect(suppressSpeedNoise(speedMs)).toBe(expectedSpeedMs);
});
