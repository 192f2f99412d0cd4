import { Component, createElement, type ReactNode } from 'react';

type MockProps = Record<string, unknown> & { children?: ReactNode };

/** Receives the name and arguments of each camera command. */
export const recordCameraCommand = jest.fn();
export const recordMarkerRedraw = jest.fn();
/** Receives the kind and `zIndex` of each child as it is added to the native map. */
export const recordFeatureMount = jest.fn();
/** Receives the kind and `zIndex` of each child as it renders. */
export const recordFeatureRender = jest.fn();

function createFeatureClass(kind: string) {
  return class MockFeature extends Component<MockProps> {
    redraw = recordMarkerRedraw;

    override componentDidMount(): void {
      recordFeatureMount(kind, this.props.zIndex);
    }

    override render(): ReactNode {
      recordFeatureRender(kind, this.props.zIndex);
      return createElement(kind, { ...this.props, testID: kind });
    }
  };
}

class MockMapView extends Component<MockProps> {
  setCamera = (camera: object) => recordCameraCommand('setCamera', camera);
  animateCamera = (camera: object) => recordCameraCommand('animateCamera', camera);
  animateToRegion = (region: object) => recordCameraCommand('animateToRegion', region);

  override render(): ReactNode {
    return createElement('map', { ...this.props, testID: 'map' });
  }
}

export const mockReactNativeMaps = {
  __esModule: true,
  default: MockMapView,
  Marker: createFeatureClass('marker'),
  Polyline: createFeatureClass('polyline'),
  Circle: createFeatureClass('circle'),
};
