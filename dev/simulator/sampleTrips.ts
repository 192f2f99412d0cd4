import { scaleLinear } from 'd3-scale';

import { HOUR_MS } from '../../src/domain/time/elapsedTime';
import { createTrip, finishTrip, type TrackPoint, type Trip } from '../../src/domain/trips/trip';
import { CRUISE_SPEED_MS } from './motions';
import { createPassage, getBearingDeg, type Route } from './route';
import { CRUISE_RPM, estimateFuelLph } from './SimulatedEngine';
import { type ChartPoint, toCoordinate } from './chart';

const POINT_INTERVAL_SECONDS = 5;
const IDLE_SPEED_MS = 2;
const IDLE_RPM = 900;
/** The throttle opens over this distance after departure, and closes over it before arrival. */
const THROTTLE_RAMP_M = 400;

interface TripPlan {
  id: string;
  name: string;
  hoursAgo: number;
  topSpeedMs: number;
  hasEngineData: boolean;
  waypoints: ChartPoint[];
}

// prettier-ignore
const TRIP_PLANS: TripPlan[] = [
  {
    id: 'morning-run', name: 'Morning run', hoursAgo: 1.2, topSpeedMs: 12, hasEngineData: true,
    waypoints: [
      [-1250, -2500], [-1800, -1900], [-1100, -700], [-1800, 200], [-1500, 1100], [-800, 1300],
      [-900, 2300], [-100, 2600], [200, 2250],
    ],
  },
  {
    id: 'reef', name: 'Out to the reef', hoursAgo: 27.5, topSpeedMs: 10, hasEngineData: true,
    waypoints: [
      [-1250, 50], [-2000, 100], [-3300, -100], [-4300, 700], [-3800, 1700], [-2800, 1100],
      [-1700, 1100], [-1300, 300],
    ],
  },
  {
    id: 'fuel-dock', name: 'Over to the fuel dock', hoursAgo: 306, topSpeedMs: 3, hasEngineData: false,
    waypoints: [[-2000, -750], [-1700, -500], [-1850, -100], [-1400, -150], [-1200, 50]],
  },
];

const getRpmAtSpeed = scaleLinear([IDLE_SPEED_MS, CRUISE_SPEED_MS], [IDLE_RPM, CRUISE_RPM]);

function createTrackPoints(plan: TripPlan, route: Route, startedAtMs: number): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (let seconds = 0, distanceM = 0; distanceM < route.lengthM;) {
    const distanceToNearerEndM = Math.min(distanceM, route.lengthM - distanceM);
    const throttleLimit = Math.min(1, distanceToNearerEndM / THROTTLE_RAMP_M);
    const throttle = throttleLimit * (0.85 + 0.15 * Math.sin(seconds / 70));
    const speedMs = IDLE_SPEED_MS + (plan.topSpeedMs - IDLE_SPEED_MS) * throttle;
    const rpm = Math.round(getRpmAtSpeed(speedMs));
    const coolantC = 80 - 30 * Math.exp(-seconds / 90) + Math.sin(seconds / 41);
    const point = route.getPoint(distanceM);
    points.push({
      ...toCoordinate(point),
      timestampMs: startedAtMs + seconds * 1000,
      speedMs,
      headingDeg: getBearingDeg(point, route.getPoint(distanceM + 1)),
      accuracyM: 5,
      ...(plan.hasEngineData
        ? { rpm, coolantC, voltage: 14.2, fuelLph: estimateFuelLph(rpm) }
        : { rpm: null, coolantC: null, voltage: null, fuelLph: null }),
    });
    seconds += POINT_INTERVAL_SECONDS;
    distanceM += speedMs * POINT_INTERVAL_SECONDS;
  }
  return points;
}

export function createSampleTrips(nowMs: number): { trip: Trip; points: TrackPoint[] }[] {
  return TRIP_PLANS.map((plan) => {
    const startedAtMs = Math.round(nowMs - plan.hoursAgo * HOUR_MS);
    const route = createPassage(plan.waypoints);
    const points = createTrackPoints(plan, route, startedAtMs);
    const trip: Trip = {
      ...createTrip(plan.id, startedAtMs),
      name: plan.name,
      endedAtMs: startedAtMs + (points.length - 1) * POINT_INTERVAL_SECONDS * 1000,
      distanceM: route.lengthM,
      maxSpeedMs: Math.max(...points.map(({ speedMs }) => speedMs ?? 0)),
      pointCount: points.length,
    };
    return { trip: finishTrip(trip, points), points };
  });
}
