import { range } from 'd3-array';

import { getCruisingState, getDraggingState, getSwingingState } from './motions';
import { SCENARIOS } from './scenarios';
import { getOffshoreDistanceM } from './terrain';

const MAXIMUM_LEAD_IN_SECONDS = Math.max(
  ...Object.values(SCENARIOS).map(({ leadInSeconds }) => leadInSeconds),
);

it.each([
  ['cruising', getCruisingState],
  ['swinging', getSwingingState],
  ['dragging', getDraggingState],
])('keeps a %s boat over 30 m offshore from the lead-in to hour 1', (_name, getBoatState) => {
  const offshoreDistancesM = range(-MAXIMUM_LEAD_IN_SECONDS, 3600).map((seconds) =>
    getOffshoreDistanceM(getBoatState(seconds).point, 1),
  );

  expect(Math.min(...offshoreDistancesM)).toBeGreaterThan(30);
});
