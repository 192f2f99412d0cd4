import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createBoatMarker } from '../../components/map/createBoatMarker';
import { createOutlinedLines, TRACK_WIDTH } from '../../components/map/createOutlinedLines';
import { FittedMap } from '../../components/map/FittedMap';
import { MarkerLabel } from '../../components/map/MarkerLabel';
import type { Coordinate } from '../../domain/navigation/geodesy';
import type { ReplayFrame, ReplayTrack } from '../../domain/trips/replay';
import type { MapMarker, MapViewProps } from '../../platform/MapView';
import { MAP_COLORS } from '../../theme/mapColors';
import { RADIUS } from '../../theme/metrics';

const START_DOT_SIZE = 14;
/** With the map's own margin, keeps the boat's label on screen at the track's edges. */
const LABEL_MARGIN = { top: 32, side: 44 };

function createStartMarker(coordinate: Coordinate): MapMarker {
  return {
    id: 'start',
    coordinate,
    width: START_DOT_SIZE,
    height: START_DOT_SIZE,
    accessibilityLabel: 'Start of the trip',
    contentKey: 'start',
    content: <View style={styles.startDot} />,
  };
}

/** A marker of its own, because the label stays upright while the boat turns. */
function createLabelMarker(coordinate: Coordinate, text: string): MapMarker {
  return {
    id: 'boat-label',
    coordinate,
    width: 170,
    height: 92,
    accessibilityLabel: text,
    contentKey: text,
    content: <MarkerLabel text={text} edge="top" />,
  };
}

interface ReplayMapProps extends Pick<MapViewProps, 'padding'> {
  track: ReplayTrack;
  frame: ReplayFrame;
  markerText: string;
}

export function ReplayMap({ track, frame, markerText, padding }: ReplayMapProps): ReactElement {
  const { coordinate, headingDeg, passedVertexCount, point } = frame;
  // The long line changes only at a vertex; between vertices only the short leg is redrawn.
  const passedLine = useMemo(
    () => track.line.slice(0, passedVertexCount),
    [passedVertexCount, track],
  );
  const passedLines = [
    { id: 'passed', coordinates: passedLine },
    { id: 'current-leg', coordinates: [...passedLine.slice(-1), coordinate] },
  ].filter(({ coordinates }) => coordinates.length > 1);

  return (
    <FittedMap
      camera={{ mode: 'fit', bounds: track.bounds }}
      padding={{
        ...padding,
        top: padding.top + LABEL_MARGIN.top,
        left: padding.left + LABEL_MARGIN.side,
        right: padding.right + LABEL_MARGIN.side,
      }}
      markers={[
        createStartMarker(track.points[0]),
        createBoatMarker(coordinate, headingDeg, point !== null),
        createLabelMarker(coordinate, markerText),
      ]}
      polylines={[
        ...createOutlinedLines([
          { id: 'track', coordinates: track.line, color: MAP_COLORS.inactive },
        ]),
        ...passedLines.map((line) => ({ ...line, color: MAP_COLORS.track, width: TRACK_WIDTH })),
      ]}
      circles={[]}
      noImageryText="Replay figures and CSV export still work."
    />
  );
}

const styles = StyleSheet.create({
  startDot: {
    width: START_DOT_SIZE,
    height: START_DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.marker,
  },
});
