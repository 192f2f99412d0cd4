import { formatHeading, selectHeadingDeg } from './heading';

const FIX = { lat: 43, lon: 6, timestampMs: 0, accuracyM: 5, speedMs: 0.52, headingDeg: 90 };

it('uses the GPS course above 1 kn', () => {
  expect(selectHeadingDeg(FIX, 200)).toBe(90);
});

it('uses the compass below 1 kn', () => {
  expect(selectHeadingDeg({ ...FIX, speedMs: 0.51 }, 200)).toBe(200);
});

it('uses the compass when a moving fix has no course', () => {
  expect(selectHeadingDeg({ ...FIX, headingDeg: null }, 200)).toBe(200);
});

it('has no heading below 1 kn without a compass', () => {
  expect(selectHeadingDeg({ ...FIX, speedMs: 0 }, null)).toBeNull();
});

it('shows a heading that rounds to 360° as 000°', () => {
  expect(formatHeading(359.6)).toBe('000°');
});
