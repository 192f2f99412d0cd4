import { createTrack, TRACK_SHAPES } from '../../../test/support/trackPoints';
import { appendToTrail, EMPTY_TRAIL, getTrailPath } from './liveTrail';

it('holds every point of a short trip once', () => {
  const path = Array.from({ length: 250 }, (_, index) => TRACK_SHAPES.zigzag(index));
  expect(getTrailPath(path.reduce(appendToTrail, EMPTY_TRAIL))).toEqual(path);
});

it('never exceeds 2,000 vertices', () => {
  let trail = EMPTY_TRAIL;
  const vertexCounts = createTrack(6000, TRACK_SHAPES.noisy).map((point) => {
    trail = appendToTrail(trail, point);
    return trail.body.length + trail.tail.length;
  });
  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(2000);
});

it('keeps the identity of the body when a point joins the tail', () => {
  const trail = createTrack(150, TRACK_SHAPES.laps).reduce(appendToTrail, EMPTY_TRAIL);
  expect(appendToTrail(trail, TRACK_SHAPES.laps(150)).body).toBe(trail.body);
});
