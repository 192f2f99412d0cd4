import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THUMB_SIZE } from '../src/components/useSliderGesture';
import { runInAct } from './renderApp';

/** The native view inside the accessible control. */
export function getSlider(label: string) {
  return screen.getByTestId(label, { includeHiddenElements: true });
}

/** Gives the slider one point of track for each unit of its value. */
function layOutSlider(label: string): Promise<void> {
  const { minimumValue, maximumValue } = getSlider(label).props;
  const layout = { width: maximumValue - minimumValue + THUMB_SIZE, height: 44 };
  return runInAct(() =>
    fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout } }),
  );
}

/** Drags the thumb by `distance` units through `viaDistances`, and releases it. */
export async function dragSlider(
  label: string,
  distance: number,
  viaDistances: number[] = [],
): Promise<void> {
  await layOutSlider(label);
  const moves = [0, ...viaDistances, distance].map((translationX) => ({
    state: State.ACTIVE,
    translationX,
  }));
  await runInAct(() => fireGestureHandler(getByGestureTestId(`${label} drag`), moves));
}

export async function tapSlider(label: string, value: number): Promise<void> {
  await layOutSlider(label);
  const x = value - getSlider(label).props.minimumValue + THUMB_SIZE / 2;
  await runInAct(() =>
    fireGestureHandler(getByGestureTestId(`${label} tap`), [{ state: State.ACTIVE, x }]),
  );
}
