import type { ComponentType, ReactNode } from 'react';

import type { Coordinate, CoordinateBounds } from '../domain/navigation/geodesy';

export type MapCamera =
  /** Centers on `center`, keeping the zoom that the user chose. */
  | { mode: 'follow'; center: Coordinate; headingDeg: number }
  /** Shows all of `bounds`, north up. */
  | { mode: 'fit'; bounds: CoordinateBounds }
  /** Leaves the center and zoom to the user. */
  | { mode: 'free'; headingDeg: number };

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Drawn centered on `coordinate`, in a box of `width` × `height` points. */
  content: ReactNode;
  /** Must change whenever `content` looks different: Android caches the marker as a bitmap. */
  contentKey: string;
  width: number;
  height: number;
  /** Degrees clockwise from true north. Without it, the marker stays upright on the screen. */
  headingDeg?: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapPolyline {
  id: string;
  /** The native line is rebuilt whenever this array's identity changes. */
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

/** Within each list, later items are drawn above earlier ones. */
export interface MapViewProps {
  camera: MapCamera;
  /** The edges that panels cover, in points. The camera and the legal label stay inside them. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** Shown until imagery loads. */
  placeholderColor: string;
  markers: MapMarker[];
  polylines: MapPolyline[];
  circles: MapCircle[];
  onLongPress?: (coordinate: Coordinate) => void;
  /** Fires when the user drags the map. */
  onPan?: () => void;
}

/** A satellite map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
