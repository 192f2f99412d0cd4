import type { ReactElement } from 'react';

import { createOutlinedLines } from '../../components/map/createOutlinedLines';
import { FittedMap } from '../../components/map/FittedMap';
import { MarkerDisc } from '../../components/map/MarkerDisc';
import { useLiveBoatMarker } from '../../components/map/useLiveBoatMarker';
import type { Coordinate } from '../../domain/navigation/geodesy';
import { useBoatHeading } from '../../hooks/useBoatHeading';
import { useServices } from '../../hooks/useServices';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { MapCircle, MapMarker, MapPolyline, MapViewProps } from '../../platform/MapView';
import { MAP_COLORS } from '../../theme/mapColors';
import { TOUCH_TARGET } from '../../theme/metrics';
import { getAnchorBounds } from './getAnchorBounds';
import { type AnchorStatus, useAnchorStatus } from './useAnchorStatus';

const CIRCLE_COLOR_BY_STATUS: Record<AnchorStatus, string> = {
  notSet: MAP_COLORS.unarmed,
  set: MAP_COLORS.unarmed,
  holding: MAP_COLORS.holding,
  noCurrentFix: MAP_COLORS.uncertain,
  possiblyOutside: MAP_COLORS.uncertain,
  dragging: MAP_COLORS.outside,
  gpsLost: MAP_COLORS.outside,
};

/** The alpha channel of the circle's fill, 15 %. */
const FILL_ALPHA_HEX = '26';

function createCircles(center: Coordinate, radiusM: number, color: string): MapCircle[] {
  return [
    {
      id: 'outline',
      center,
      radiusM,
      strokeColor: MAP_COLORS.outline,
      strokeWidth: 5,
      fillColor: color + FILL_ALPHA_HEX,
    },
    { id: 'radius', center, radiusM, strokeColor: color, strokeWidth: 3, fillColor: 'transparent' },
  ];
}

function createAnchorMarker(coordinate: Coordinate, onDragEnd: MapMarker['onDragEnd']): MapMarker {
  return {
    id: 'anchor',
    coordinate,
    width: TOUCH_TARGET.underWay,
    height: TOUCH_TARGET.underWay,
    accessibilityLabel: 'Anchor point',
    contentKey: 'anchor',
    content: <MarkerDisc icon="anchor" />,
    onDragEnd,
  };
}

function createLines(
  anchor: Coordinate,
  boat: Coordinate | null,
  swingTrack: Coordinate[],
): MapPolyline[] {
  const rode = boat ? [anchor, boat] : [];
  return [
    ...createOutlinedLines(
      [{ id: 'swing', coordinates: swingTrack, color: MAP_COLORS.swingTrack }],
      1.5,
    ),
    ...createOutlinedLines(
      [{ id: 'rode', coordinates: rode, color: MAP_COLORS.marker, isDashed: true }],
      2,
    ),
  ];
}

interface AnchorMapProps extends Pick<MapViewProps, 'padding'> {
  radiusM: number;
}

export function AnchorMap({ radiusM, padding }: AnchorMapProps): ReactElement {
  const services = useServices();
  const status = useAnchorStatus();
  const anchor = useStoreValue('anchorWatch', (watch) => watch.anchor);
  const swingTrack = useStoreValue('anchorContext', (state) => state.swingTrack);
  const boatMarker = useLiveBoatMarker(useBoatHeading());
  const boat = boatMarker?.coordinate ?? null;
  const boatMarkers = boatMarker ? [boatMarker] : [];

  const layers: Pick<MapViewProps, 'camera' | 'markers' | 'polylines' | 'circles'> = anchor
    ? {
        camera: { mode: 'fit', bounds: getAnchorBounds(anchor, radiusM, boat) },
        // The anchor is on top, so that it can be dragged from under the boat.
        markers: [
          ...boatMarkers,
          createAnchorMarker(anchor, (point) => services.anchor.setAnchorPoint(point)),
        ],
        polylines: createLines(anchor, boat, swingTrack),
        circles: createCircles(anchor, radiusM, CIRCLE_COLOR_BY_STATUS[status]),
      }
    : {
        camera: boat
          ? { mode: 'follow', center: boat, headingDeg: 0 }
          : { mode: 'free', headingDeg: 0 },
        markers: boatMarkers,
        polylines: [],
        circles: [],
      };
  return <FittedMap {...layers} padding={padding} noImageryText="The anchor alarm still works." />;
}
