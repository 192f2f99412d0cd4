import { type ReactElement, useId, useLayoutEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { Coordinate } from '../../src/domain/navigation/geodesy';
import type { MapView, MapViewProps } from '../../src/platform/MapView';

/** The gesture methods update React state, so a test calls them inside `act`. */
export interface FakeMap {
  MapView: MapView;
  isMounted(): boolean;
  /** The latest props of the most recently mounted map. Throws if none is mounted. */
  getProps(): MapViewProps;
  longPressMap(coordinate: Coordinate): void;
  panMap(): void;
  dragMarker(accessibilityLabel: string, coordinate: Coordinate): void;
}

/** A map that records its props and renders each marker's content under its accessibilityLabel. */
export function createFakeMap(): FakeMap {
  const propsByInstanceId = new Map<string, MapViewProps>();

  function FakeMapView(props: MapViewProps): ReactElement {
    const instanceId = useId();
    useLayoutEffect(() => {
      propsByInstanceId.set(instanceId, props);
    });
    useLayoutEffect(() => () => void propsByInstanceId.delete(instanceId), [instanceId]);
    return (
      <View testID="map">
        {props.markers.map(({ id, accessibilityLabel, onPress, content }) => (
          <Pressable key={id} accessibilityLabel={accessibilityLabel} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  function getProps(): MapViewProps {
    const props = [...propsByInstanceId.values()].at(-1);
    if (!props) throw new Error('No MapView is mounted');
    return props;
  }

  function dragMarker(accessibilityLabel: string, coordinate: Coordinate): void {
    const marker = getProps().markers.find(
      (candidate) => candidate.accessibilityLabel === accessibilityLabel,
    );
    if (!marker?.onDragEnd) {
      throw new Error(`No draggable marker: accessibilityLabel=${accessibilityLabel}`);
    }
    marker.onDragEnd(coordinate);
  }

  return {
    MapView: FakeMapView,
    isMounted: () => propsByInstanceId.size > 0,
    getProps,
    longPressMap: (coordinate) => getProps().onLongPress?.(coordinate),
    panMap: () => getProps().onPan?.(),
    dragMarker,
  };
}
