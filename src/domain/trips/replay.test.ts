import { createTrack, createTrackPoint, TRACK_SHAPES } from '../../../test/support/trackPoints';
import { createReplayTrack, getReplayFrame } from './replay';
import type { TrackPoint } from './trip';

function getFrameAt(offsetMs: number, points: Partial<TrackPoint>[]) {
  return getReplayFrame(createReplayTrack(points.map(createTrackPoint))!, offsetMs);
}

it('has no track without points', () => {
  expect(createReplayTrack([])).toBeNull();
});

it('spans the time from the first point to the last', () => {
  expect(createReplayTrack(createTrack(10, TRACK_SHAPES.laps))?.durationMs).toBe(9000);
});

it('replays a trip of one point', () => {
  expect(getFrameAt(0, [{ lat: 10, lon: 20, rpm: 900 }])).toMatchObject({
    coordinate: { lat: 10, lon: 20 },
    point: { rpm: 900 },
  });
});

it('advances by time, not by point index', () => {
  const frame = getFrameAt(5000, [
    { timestampMs: 0, lat: 10 },
    { timestampMs: 1000, lat: 11 },
    { timestampMs: 9000, lat: 13 },
  ]);
  expect(frame.coordinate.lat).toBe(12);
});

it('shows the values of the last point that the boat passed', () => {
  const frame = getFrameAt(1999, [{ rpm: 900 }, { timestampMs: 2000, rpm: 3000 }]);
  expect(frame.point?.rpm).toBe(900);
});

it('shows no values inside a gap', () => {
  expect(getFrameAt(60_000, [{ rpm: 900 }, { timestampMs: 600_000 }]).point).toBeNull();
});

it('stays at the last point after the end', () => {
  expect(getFrameAt(5000, [{ lat: 10 }, { timestampMs: 2000, lat: 11 }]).coordinate.lat).toBe(11);
});

it('moves the short way across 180°', () => {
  const frame = getFrameAt(500, [{ lon: 179.9 }, { timestampMs: 2000, lon: -179.9 }]);
  expect(frame.coordinate.lon).toBeCloseTo(179.95);
});

it('turns the short way across north', () => {
  const frame = getFrameAt(1500, [{ headingDeg: 350 }, { timestampMs: 2000, headingDeg: 10 }]);
  expect(frame.headingDeg).toBe(5);
});

it('draws every point of a trip with 2,000 points', () => {
  expect(createReplayTrack(createTrack(2000, TRACK_SHAPES.laps))?.line).toHaveLength(2000);
});

it.each(Object.entries(TRACK_SHAPES))(
  'draws a long %s trip with at most 2,000 vertices',
  (_name, shape) => {
    expect(createReplayTrack(createTrack(10_000, shape))?.line.length).toBeLessThanOrEqual(2000);
  },
);

it('replays the points that the drawn line omits', () => {
  const points = createTrack(3000, TRACK_SHAPES.noisy);
  const track = createReplayTrack(points)!;
  expect(points.every((point) => getReplayFrame(track, point.timestampMs).point === point)).toBe(
    true,
  );
});
