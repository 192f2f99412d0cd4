import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { dragSlider, tapSlider } from '../../../test/sliderActions';
import { armAtOrigin, sendFixesAt } from '../../../test/support/anchorActions';
import type { TestApp } from '../../../test/TestApp';

let app: TestApp;

beforeEach(async () => {
  ({ app } = await renderApp('/anchor'));
  await runInAct(() => armAtOrigin(app));
});

function getRadiusM(): number {
  return app.services.stores.anchorWatch.getState().radiusM;
}

it('changes the radius in steps of 5 m', async () => {
  await pressControl('Increase radius');

  expect(getRadiusM()).toBe(45);
});

it('applies a screen reader’s adjustment at once', async () => {
  await runInAct(() =>
    fireEvent(screen.getByLabelText('Radius'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  );

  expect(getRadiusM()).toBe(35);
});

it('applies a dragged radius only on release', async () => {
  const appliedRadiiM = [];
  app.services.stores.anchorWatch.subscribe(({ radiusM }) => appliedRadiiM.push(radiusM));

  await dragSlider('Radius', [40, 10, 30]);

  expect(appliedRadiiM).toEqual([30]);
});

it('keeps the radius when the system cancels a drag', async () => {
  await dragSlider('Radius', [40, 10], State.CANCELLED);

  expect(getRadiusM()).toBe(40);
});

describe('while not armed', () => {
  beforeEach(() => runInAct(() => app.services.anchor.disarmAnchorWatch()));

  it.each([
    ['from the thumb’s center', [40, 82], 80],
    ['from the thumb’s edge', [55, 95], 80],
    ['from elsewhere on the track', [300, 290], 290],
    ['past the start', [40, -200], 10],
    ['past the end', [40, 900], 500],
  ])('follows a drag %s', async (_description, values, expectedRadiusM) => {
    await dragSlider('Radius', values);

    expect(getRadiusM()).toBe(expectedRadiusM);
  });

  it.each([
    [300, 300],
    [30, 40],
  ])('turns a tap at %i m into a radius of %i m', async (tappedM, expectedRadiusM) => {
    await tapSlider('Radius', tappedM);

    expect(getRadiusM()).toBe(expectedRadiusM);
  });
});

describe('widening while armed', () => {
  it.each([
    ['Cancel', 40],
    ['Widen', 420],
  ])('after "%s", leaves a radius of %i m', async (answer, expectedRadiusM) => {
    await tapSlider('Radius', 420);

    await pressControl(answer);

    expect(getRadiusM()).toBe(expectedRadiusM);
  });

  it('does not end an alarm before it is confirmed', async () => {
    await runInAct(() => sendFixesAt(app, 60, 2));

    await dragSlider('Radius', [40, 75]);
    await runInAct(() => sendFixesAt(app, 60));

    expect(app.adapters.alarmPlayer.isAlarmSounding).toBe(true);
  });

  it.each([
    ['clean', () => tapSlider('Radius', 420)],
    ['sliding', () => dragSlider('Radius', [410, 420])],
  ])('is not confirmed by the second half of a %s double tap', async (_kind, touchSlider) => {
    await touchSlider();

    fireEvent(screen.getByRole('button', { name: 'Widen' }), 'pressIn', {
      nativeEvent: { pageX: 0, pageY: 0 },
    });
    await pressControl('Widen');

    expect(getRadiusM()).toBe(40);
  });
});
