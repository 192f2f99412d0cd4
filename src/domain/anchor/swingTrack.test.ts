import { createTrack, TRACK_SHAPES } from '../../../test/support/trackPoints';
import { appendSwingFix } from './swingTrack';

it('keeps one position every 5 s', () => {
  const track = createTrack(12, TRACK_SHAPES.laps).reduce(appendSwingFix, []);
  expect(track.map(({ timestampMs }) => timestampMs)).toEqual([0, 5000, 10_000]);
});

it('keeps only the last hour', () => {
  const track = createTrack(7200, TRACK_SHAPES.laps).reduce(appendSwingFix, []);
  expect(track[0].timestampMs).toBe(3_600_000);
});
