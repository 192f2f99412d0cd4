import {
  type Coordinate,
  METERS_PER_DEGREE,
  toRadians,
} from '../../../src/domain/navigation/geodesy';
import type { MapCamera, MapViewProps } from '../../../src/platform/MapView';
import { toRegion } from '../../../src/platform/native/map/mapGeometry';
import { type ChartPoint, toChartPoint } from '../../simulator/chart';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** Maps the chart to the screen: `center` is drawn at `focus`, with `headingDeg` pointing up. */
export interface Viewport {
  center: ChartPoint;
  focus: ScreenPoint;
  metersPerPixel: number;
  headingDeg: number;
}

const MINIMUM_METERS_PER_PIXEL = 0.1;
const MAXIMUM_METERS_PER_PIXEL = 100_000;

export const INITIAL_VIEWPORT: Viewport = {
  center: [-1300, 0],
  focus: { x: 0, y: 0 },
  metersPerPixel: 4,
  headingDeg: 0,
};

function clampScale(metersPerPixel: number): number {
  return Math.min(MAXIMUM_METERS_PER_PIXEL, Math.max(MINIMUM_METERS_PER_PIXEL, metersPerPixel));
}

function rotatePoint({ x, y }: ScreenPoint, clockwiseDeg: number): ScreenPoint {
  const angle = toRadians(clockwiseDeg);
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

export function projectCoordinate(viewport: Viewport, coordinate: Coordinate): ScreenPoint {
  const { center, focus, metersPerPixel, headingDeg } = viewport;
  const [eastM, northM] = toChartPoint(coordinate);
  const { x, y } = rotatePoint({ x: eastM - center[0], y: center[1] - northM }, -headingDeg);
  return { x: focus.x + x / metersPerPixel, y: focus.y + y / metersPerPixel };
}

export function unprojectPoint(viewport: Viewport, point: ScreenPoint): ChartPoint {
  const { center, focus, metersPerPixel, headingDeg } = viewport;
  const { x, y } = rotatePoint({ x: point.x - focus.x, y: point.y - focus.y }, headingDeg);
  return [center[0] + x * metersPerPixel, center[1] - y * metersPerPixel];
}

export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  const { x, y } = viewport.focus;
  return { ...viewport, center: unprojectPoint(viewport, { x: x - offset.x, y: y - offset.y }) };
}

export function zoomViewport(viewport: Viewport, scaleFactor: number): Viewport {
  return { ...viewport, metersPerPixel: clampScale(viewport.metersPerPixel * scaleFactor) };
}

export function applyCamera(
  viewport: Viewport,
  camera: MapCamera,
  size: MapSize,
  padding: MapViewProps['padding'],
): Viewport {
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const focus = { x: padding.left + width / 2, y: padding.top + height / 2 };
  switch (camera.mode) {
    case 'free':
      return { ...viewport, focus, headingDeg: camera.headingDeg };
    case 'follow':
      return {
        ...viewport,
        focus,
        center: toChartPoint(camera.center),
        headingDeg: camera.headingDeg,
      };
    case 'fit': {
      // The native map's region, so that both leave the same margin.
      const { latitude, longitude, latitudeDelta, longitudeDelta } = toRegion(camera.bounds);
      const widthM = longitudeDelta * METERS_PER_DEGREE * Math.cos(toRadians(latitude));
      const heightM = latitudeDelta * METERS_PER_DEGREE;
      return {
        focus,
        center: toChartPoint({ lat: latitude, lon: longitude }),
        metersPerPixel: clampScale(Math.max(widthM / width, heightM / height)),
        headingDeg: 0,
      };
    }
  }
}
