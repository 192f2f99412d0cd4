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

/** For the stray-tap filter, every point is at the window's origin. */
function getTouchPoint(label: string, value: number) {
  return {
    x: value - getSlider(label).props.minimumValue + THUMB_SIZE / 2,
    absoluteX: 0,
    absoluteY: 0,
  };
}

/** Touches the track at the first of `values`, moves through the others, and ends in `endState`. */
export async function dragSlider(
  label: string,
  values: number[],
  endState: State = State.END,
): Promise<void> {
  await layOutSlider(label);
  const positions = values.map((value) => getTouchPoint(label, value));
  const events = [
    { ...positions[0], state: State.BEGAN },
    ...positions.map((position) => ({ ...position, state: State.ACTIVE })),
    { ...positions.at(-1), state: endState },
  ];
  await runInAct(() => fireGestureHandler(getByGestureTestId(`${label} drag`), events));
}

export async function tapSlider(label: string, value: number): Promise<void> {
  await layOutSlider(label);
  const event = { state: State.ACTIVE, ...getTouchPoint(label, value) };
  await runInAct(() => fireGestureHandler(getByGestureTestId(`${label} tap`), [event]));
}
