import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, PixelRatio, View } from 'react-native';

import {
  mockReactNativeMaps,
  recordCameraCommand,
  recordFeatureMount,
  recordFeatureRender,
  recordMarkerRedraw,
} from '../../../../test/nativeMocks/mockReactNativeMaps';
import { describeOnPlatform } from '../../../../test/nativeMocks/phonePlatform';
import type { MapCamera, MapMarker, MapPolyline, MapViewProps } from '../../MapView';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => mockReactNativeMaps);

const POSITION = { lat: 50, lon: -4 };
const NATIVE_POSITION = { latitude: 50, longitude: -4 };
const PADDING = { top: 60, right: 0, bottom: 200, left: 0 };
const FOLLOW: MapCamera = { mode: 'follow', center: POSITION, headingDeg: 0 };
const FIT: MapCamera = { mode: 'fit', bounds: { south: 10, north: 11, west: 20, east: 22 } };
const FREE: MapCamera = { mode: 'free', headingDeg: 0 };
const BOAT: MapMarker = {
  id: 'boat',
  coordinate: POSITION,
  content: <View testID="content" />,
  contentKey: 'white',
  width: 44,
  height: 44,
  accessibilityLabel: 'Boat',
};
const TRAIL: MapPolyline = {
  id: 'trail',
  coordinates: [POSITION, { lat: 51, lon: -4 }],
  color: 'blue',
  width: 3,
};

function createMap(overrides: Partial<MapViewProps>) {
  const defaults = { camera: FOLLOW, padding: PADDING, markers: [], polylines: [], circles: [] };
  return <NativeMapView placeholderColor="black" {...defaults} {...overrides} />;
}

function emitMapEvent(eventName: string, nativeEvent: object = {}): void {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

function emitLayout(height = 800): void {
  emitMapEvent('layout', { layout: { width: 390, height } });
}

function renderReadyMap(overrides: Partial<MapViewProps> = {}): void {
  render(createMap(overrides));
  emitLayout();
  emitMapEvent('mapReady');
}

/** Clears the records first, so that they hold only the effects of this update. */
function updateMap(overrides: Partial<MapViewProps>): void {
  jest.clearAllMocks();
  screen.rerender(createMap(overrides));
}

beforeEach(() => jest.clearAllMocks());

describe('before the map is ready', () => {
  it('has a complete initial camera on the boat', () => {
    render(createMap({}));

    expect(screen.getByTestId('map').props.initialCamera).toEqual({
      center: NATIVE_POSITION,
      heading: 0,
      pitch: 0,
      zoom: 15,
      altitude: 5000,
    });
  });

  it('sends neither padding nor camera commands', () => {
    render(createMap({ camera: FIT }));

    emitLayout();

    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
    expect(recordCameraCommand).not.toHaveBeenCalled();
  });

  it('covers the map with the placeholder color', () => {
    render(createMap({}));

    expect(screen.getByTestId('map-placeholder')).toHaveStyle({ backgroundColor: 'black' });
  });
});

describe('once the map is ready', () => {
  it('removes the placeholder', () => {
    renderReadyMap();

    expect(screen.queryByTestId('map-placeholder')).toBeNull();
  });

  it('shows satellite imagery inside the padding', () => {
    renderReadyMap();

    expect(screen.getByTestId('map').props).toMatchObject({
      mapType: 'satellite',
      mapPadding: PADDING,
    });
  });

  it('reports the coordinate of a long press', () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    emitMapEvent('longPress', { coordinate: NATIVE_POSITION });

    expect(onLongPress).toHaveBeenCalledWith(POSITION);
  });

  it('reports a drag', () => {
    const onPan = jest.fn();
    renderReadyMap({ onPan });

    emitMapEvent('panDrag');

    expect(onPan).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  it('follows the boat without changing the zoom', () => {
    renderReadyMap();

    updateMap({ camera: { mode: 'follow', center: { lat: 51, lon: -5 }, headingDeg: 30 } });

    expect(recordCameraCommand.mock.calls).toEqual([
      ['animateCamera', { center: { latitude: 51, longitude: -5 }, heading: 30 }],
    ]);
  });

  it('zooms to the boat at the first fix after starting free', () => {
    renderReadyMap({ camera: FREE });

    updateMap({ camera: FOLLOW });

    expect(recordCameraCommand.mock.calls).toMatchObject([
      ['setCamera', { center: NATIVE_POSITION, zoom: 15, altitude: 5000 }],
    ]);
  });

  it("keeps the user's zoom when following resumes", () => {
    renderReadyMap();
    updateMap({ camera: FREE });

    updateMap({ camera: FOLLOW });

    expect(recordCameraCommand.mock.calls).toEqual([
      ['animateCamera', { center: NATIVE_POSITION, heading: 0 }],
    ]);
  });

  it('does not interrupt the drag that switches it to free', () => {
    renderReadyMap();

    updateMap({ camera: FREE });

    expect(recordCameraCommand).not.toHaveBeenCalled();
  });

  it('changes only the heading while free', () => {
    renderReadyMap({ camera: FREE });

    updateMap({ camera: { mode: 'free', headingDeg: 45 } });

    expect(recordCameraCommand.mock.calls).toEqual([['setCamera', { heading: 45 }]]);
  });

  it('fits the bounds', () => {
    renderReadyMap({ camera: FIT });

    expect(recordCameraCommand.mock.calls).toMatchObject([
      ['animateToRegion', { latitude: 10.5, longitude: 21 }],
    ]);
  });

  it('does not move for new objects with equal values', () => {
    renderReadyMap({ camera: FIT });

    updateMap({ camera: { ...FIT }, padding: { ...PADDING } });

    expect(recordCameraCommand).not.toHaveBeenCalled();
  });

  it('fits again when the padding changes', () => {
    renderReadyMap({ camera: FIT });

    updateMap({ camera: FIT, padding: { ...PADDING, top: 120 } });

    expect(recordCameraCommand).toHaveBeenCalledTimes(1);
  });

  it('does not move while the padding covers the whole map', () => {
    render(createMap({ camera: FIT }));

    emitLayout(PADDING.top + PADDING.bottom);
    emitMapEvent('mapReady');

    expect(recordCameraCommand).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  const HEADING_UP: MapCamera = { ...FOLLOW, headingDeg: 30 };

  function getContentTransform(): unknown {
    const [rotatedView] = screen.getByLabelText('Boat').props.children.props.style.slice(-1);
    return rotatedView.transform;
  }

  describeOnPlatform('android', () => {
    it.each([
      [true, 'Boat'],
      [false, undefined],
    ])('with TalkBack enabled=%s, has the title %s', async (isEnabled, expectedTitle) => {
      jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isEnabled);

      renderReadyMap({ markers: [BOAT] });
      await act(async () => undefined);

      expect(screen.getByTestId('marker').props.title).toBe(expectedTitle);
    });
  });

  it('reports the end of a drag', () => {
    const onDragEnd = jest.fn();
    renderReadyMap({ markers: [{ ...BOAT, onDragEnd }] });
    const marker = screen.getByTestId('marker');

    fireEvent(marker, 'dragEnd', { nativeEvent: { coordinate: NATIVE_POSITION } });

    expect(marker.props.draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith(POSITION);
  });

  it('reports a press', () => {
    const onPress = jest.fn();
    renderReadyMap({ markers: [{ ...BOAT, onPress }] });

    fireEvent.press(screen.getByTestId('marker'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('renders only the marker whose object changed', () => {
    const pin = { ...BOAT, id: 'pin' };
    renderReadyMap({ markers: [pin, BOAT] });

    updateMap({ markers: [pin, { ...BOAT, coordinate: { lat: 51, lon: -4 } }] });

    expect(recordFeatureRender.mock.calls).toEqual([['marker', 1]]);
  });

  it('does not render an upright marker when the map turns', () => {
    renderReadyMap({ markers: [BOAT] });

    updateMap({ camera: HEADING_UP, markers: [BOAT] });

    expect(recordFeatureRender).not.toHaveBeenCalled();
  });

  it('stays upright on a rotated map without a heading', () => {
    renderReadyMap({ camera: HEADING_UP, markers: [BOAT] });

    expect(screen.getByTestId('marker').props).toMatchObject({ flat: false, rotation: 0 });
    expect(getContentTransform()).toEqual([{ rotate: '0deg' }]);
  });

  describeOnPlatform('ios', () => {
    it("rotates the content by the heading relative to the map's", () => {
      renderReadyMap({ camera: HEADING_UP, markers: [{ ...BOAT, headingDeg: 100 }] });

      expect(getContentTransform()).toEqual([{ rotate: '70deg' }]);
    });
  });

  describeOnPlatform('android', () => {
    it('rotates the flat native marker, not its content', () => {
      renderReadyMap({ camera: HEADING_UP, markers: [{ ...BOAT, headingDeg: 100 }] });

      expect(screen.getByTestId('marker').props).toMatchObject({ flat: true, rotation: 100 });
      expect(getContentTransform()).toEqual([{ rotate: '0deg' }]);
    });

    it('redraws the bitmap when contentKey changes', () => {
      renderReadyMap({ markers: [BOAT] });

      updateMap({ markers: [{ ...BOAT, contentKey: 'gray' }] });

      expect(recordMarkerRedraw).toHaveBeenCalledTimes(1);
    });

    it('keeps the bitmap when only the coordinate changes', () => {
      renderReadyMap({ markers: [BOAT] });

      updateMap({ markers: [{ ...BOAT, coordinate: { lat: 51, lon: -4 } }] });

      expect(recordMarkerRedraw).not.toHaveBeenCalled();
    });
  });
});

describe('shapes', () => {
  it("keeps a line's native coordinates while its array is the same", () => {
    renderReadyMap({ polylines: [TRAIL] });
    const expectedCoordinates = screen.getByTestId('polyline').props.coordinates;

    updateMap({ polylines: [{ ...TRAIL }] });

    expect(screen.getByTestId('polyline').props.coordinates).toBe(expectedCoordinates);
  });

  it('draws a line across 180° as two lines', () => {
    const coordinates = [179, -179].map((lon) => ({ lat: -17, lon }));

    renderReadyMap({ polylines: [{ ...TRAIL, coordinates }] });

    expect(screen.getAllByTestId('polyline')).toHaveLength(2);
  });

  it('mounts only the new line when one is appended', () => {
    renderReadyMap({ markers: [BOAT], polylines: [TRAIL] });

    updateMap({ markers: [BOAT], polylines: [TRAIL, { ...TRAIL, id: 'next' }] });

    expect(recordFeatureMount.mock.calls).toEqual([['polyline', 2]]);
  });

  it('remounts all later children when one is replaced, so that none is inserted', () => {
    renderReadyMap({ markers: [BOAT], polylines: [TRAIL] });

    updateMap({ markers: [{ ...BOAT, id: 'pin' }], polylines: [TRAIL] });

    expect(recordFeatureMount.mock.calls).toEqual([
      ['marker', 0],
      ['polyline', 1],
    ]);
  });

  describeOnPlatform('android', () => {
    it("converts a circle's stroke width to pixels", () => {
      const colors = { strokeColor: 'green', fillColor: 'transparent' };

      renderReadyMap({
        circles: [{ id: 'watch', center: POSITION, radiusM: 40, strokeWidth: 2, ...colors }],
      });

      expect(screen.getByTestId('circle').props.strokeWidth).toBe(2 * PixelRatio.get());
    });
  });
});
