import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is `initialSize` until layout, and its `onLayout` handler. */
export function useLayoutSize(
  initialSize: Size = { width: 0, height: 0 },
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  return [size, ({ nativeEvent: { layout } }) => setSize(layout)];
}
