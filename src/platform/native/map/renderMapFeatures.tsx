import { Fragment, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, type LatLng, Polyline } from 'react-native-maps';

import type { Coordinate } from '../../../domain/navigation/geodesy';
import type { MapCircle, MapPolyline, MapViewProps } from '../../MapView';
import { splitAtAntimeridian, toLatLng } from './mapGeometry';
import { NativeMarker } from './NativeMarker';

const DASH_PATTERN_POINTS = [6, 6];

interface MapFeature {
  id: string;
  renderFeature(zIndex: number): ReactElement;
}

/** Keeps each native `coordinates` prop identical for as long as its source array is. */
const segmentsByPath = new WeakMap<Coordinate[], LatLng[][]>();

function getSegments(path: Coordinate[]): LatLng[][] {
  const segments = segmentsByPath.get(path) ?? splitAtAntimeridian(path);
  segmentsByPath.set(path, segments);
  return segments;
}

/** On Android the library converts a polyline's width to pixels, but no other length. */
function toNativeLength(points: number): number {
  return Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(points) : points;
}

function createCircleFeature(circle: MapCircle): MapFeature {
  return {
    id: `circle:${circle.id}`,
    renderFeature: (zIndex) => (
      <Circle
        center={toLatLng(circle.center)}
        radius={circle.radiusM}
        strokeColor={circle.strokeColor}
        strokeWidth={toNativeLength(circle.strokeWidth)}
        fillColor={circle.fillColor}
        zIndex={zIndex}
      />
    ),
  };
}

function createPolylineFeatures(polyline: MapPolyline): MapFeature[] {
  const { id, color, width, isDashed } = polyline;
  return getSegments(polyline.coordinates).map((segment, segmentIndex) => ({
    // Android cannot remove a dash pattern, so a change of `isDashed` makes a new line.
    id: `${isDashed ? 'dashedLine' : 'line'}:${id}:${segmentIndex}`,
    renderFeature: (zIndex) => (
      <Polyline
        coordinates={segment}
        strokeColor={color}
        strokeWidth={width}
        // With a round cap, Android draws dots in place of dashes.
        lineCap={isDashed ? 'butt' : 'round'}
        lineDashPattern={isDashed ? DASH_PATTERN_POINTS.map(toNativeLength) : undefined}
        zIndex={zIndex}
      />
    ),
  }));
}

function extendHash(hash: number, text: string): number {
  let extendedHash = hash;
  for (let index = 0; index < text.length; index += 1) {
    extendedHash = (Math.imul(extendedHash, 31) + text.charCodeAt(index)) | 0;
  }
  return extendedHash;
}

/**
 * Returns the children of the native map, keyed so that React only ever appends them. On Android a
 * child inserted before another overwrites it in the library's list; on iOS it is drawn on top.
 * Each key therefore includes a hash of all earlier ids, which remounts everything after a change.
 *
 * Markers come first, so that a growing trail never remounts them. Both maps draw them above shapes.
 */
export function renderMapFeatures(
  { markers, circles, polylines }: Pick<MapViewProps, 'markers' | 'circles' | 'polylines'>,
  mapHeadingDeg: number,
  isTalkBackEnabled: boolean,
): ReactElement[] {
  const features: MapFeature[] = [
    ...markers.map((marker) => ({
      id: `marker:${marker.id}`,
      renderFeature: (zIndex: number) => (
        <NativeMarker
          marker={marker}
          // An upright marker ignores the map's heading, so a turn must not re-render it.
          mapHeadingDeg={marker.headingDeg === undefined ? 0 : mapHeadingDeg}
          isTalkBackEnabled={isTalkBackEnabled}
          zIndex={zIndex}
        />
      ),
    })),
    ...circles.map(createCircleFeature),
    ...polylines.flatMap(createPolylineFeatures),
  ];

  let prefixHash = 0;
  return features.map(({ id, renderFeature }, index) => {
    prefixHash = extendHash(prefixHash, id);
    // React Native mounts siblings in `zIndex` order, so it must rise with the index.
    return <Fragment key={`${id}:${prefixHash}`}>{renderFeature(index)}</Fragment>;
  });
}
