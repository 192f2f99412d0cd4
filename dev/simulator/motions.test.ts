import { getCruisingState, getDraggingState, getSwingingState } from './motions';
import { createSampleTrips } from './sampleTrips';
import { type ChartPoint, getOffshoreDistanceM, toChartPoint } from './terrain';

const MINIMUM_CLEARANCE_M = 30;

function getClearanceM(points: ChartPoint[]): number {
  return Math.min(...points.map((point) => getOffshoreDistanceM(point, 1)));
}

it.each([
  ['cruising', getCruisingState],
  ['swinging', getSwingingState],
  ['dragging', getDraggingState],
])('keeps a %s boat off the land for an hour', (_name, getBoatState) => {
  const points = Array.from({ length: 4500 }, (_, index) => getBoatState(index - 900).point);
  expect(getClearanceM(points)).toBeGreaterThan(MINIMUM_CLEARANCE_M);
});

it.each(createSampleTrips(0))('keeps the sample trip $trip.id off the land', ({ points }) => {
  expect(getClearanceM(points.map(toChartPoint))).toBeGreaterThan(MINIMUM_CLEARANCE_M);
});
