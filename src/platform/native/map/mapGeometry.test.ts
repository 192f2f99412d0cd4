import { METERS_PER_DEGREE } from '../../../domain/navigation/geodesy';
import { splitAtAntimeridian, toRegion } from './mapGeometry';

describe('toRegion', () => {
  it('centers the bounds, with a margin', () => {
    expect(toRegion({ south: 10, north: 11, west: 20, east: 22 })).toEqual({
      latitude: 10.5,
      longitude: 21,
      latitudeDelta: 1.2,
      longitudeDelta: 2.4,
    });
  });

  it('normalizes the center of bounds that cross 180°', () => {
    expect(toRegion({ south: 0, north: 1, west: 179, east: 183 }).longitude).toBe(-179);
  });

  it('spans 60 m around a single point', () => {
    const region = toRegion({ south: 50, north: 50, west: -4, east: -4 });

    expect(region.latitudeDelta * METERS_PER_DEGREE).toBeCloseTo(60);
  });
});

describe('splitAtAntimeridian', () => {
  it.each([1, -1])('cuts a crossing at the interpolated latitude (direction %d)', (sign) => {
    const path = [
      { lat: 0, lon: sign * 179 },
      { lat: 4, lon: sign * -177 },
    ];

    expect(splitAtAntimeridian(path)).toEqual([
      [
        { latitude: 0, longitude: sign * 179 },
        { latitude: 1, longitude: sign * 180 },
      ],
      [
        { latitude: 1, longitude: sign * -180 },
        { latitude: 4, longitude: sign * -177 },
      ],
    ]);
  });

  it('keeps a path across 0° whole', () => {
    const path = [
      { lat: 50, lon: -1 },
      { lat: 50, lon: 1 },
    ];

    expect(splitAtAntimeridian(path)).toHaveLength(1);
  });

  it('returns no segment for a single point', () => {
    expect(splitAtAntimeridian([{ lat: 50, lon: -4 }])).toEqual([]);
  });
});
