import { type Coordinate, getOffsetM, offsetCoordinate } from '../../src/domain/navigation/geodesy';

/** A position on the invented chart, in meters from `CHART_ORIGIN`. */
export type ChartPoint = readonly [eastM: number, northM: number];

const CHART_ORIGIN: Coordinate = { lat: -36.55, lon: 175.02 };

export function toCoordinate([eastM, northM]: ChartPoint): Coordinate {
  return offsetCoordinate(CHART_ORIGIN, eastM, northM);
}

export function toChartPoint(coordinate: Coordinate): ChartPoint {
  const { eastM, northM } = getOffsetM(CHART_ORIGIN, coordinate);
  return [eastM, northM];
}
