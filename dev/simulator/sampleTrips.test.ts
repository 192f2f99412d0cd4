import { createSampleTrips } from './sampleTrips';
import { toChartPoint } from './chart';
import { getOffshoreDistanceM } from './terrain';

it.each(createSampleTrips(0))('keeps the trip $trip.id over 30 m offshore', ({ points }) => {
  const offshoreDistancesM = points.map((point) => getOffshoreDistanceM(toChartPoint(point), 1));

  expect(Math.min(...offshoreDistancesM)).toBeGreaterThan(30);
});
