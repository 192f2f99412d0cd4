import { formatCoordinate } from './formatCoordinate';

it('formats degrees and decimal minutes', () => {
  expect(formatCoordinate({ lat: 43.0875, lon: 6.15 })).toBe('43° 05.250′ N, 006° 09.000′ E');
});

it('names the southern and western hemispheres', () => {
  expect(formatCoordinate({ lat: -0.5, lon: -120.25 })).toBe('00° 30.000′ S, 120° 15.000′ W');
});

it('carries minutes that round to 60 into the degrees', () => {
  expect(formatCoordinate({ lat: 42.999999, lon: 6 })).toBe('43° 00.000′ N, 006° 00.000′ E');
});
