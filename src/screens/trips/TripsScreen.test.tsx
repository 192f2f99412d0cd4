import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp, runInAct, typeText } from '../../../test/renderApp';
import { countRows } from '../../../test/support/storageActions';
import { recordTrip } from '../../../test/support/tripActions';

async function renderListWithTrip() {
  const { app } = await renderApp('/trips');
  await runInAct(() => recordTrip(app, 101));
  return app;
}

function getTripRow() {
  return screen.getByHintText('Opens the replay');
}

function runRowAction(actionName: string) {
  fireEvent(getTripRow(), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('has an empty state', async () => {
  await renderApp('/trips');

  expect(screen.getByText('No trips yet — tap record on the map.')).toBeOnTheScreen();
});

it.each([
  ['kn', /0:01:400\.5NM19\.4kn max$/],
  ['kmh', /0:01:401\.0km36\.0km\/h max$/],
] as const)(
  'shows the duration, distance and maximum speed in %s',
  async (speedUnit, expectedText) => {
    const app = await renderListWithTrip();

    await runInAct(() => app.services.settings.changeSettings({ speedUnit }));

    expect(getTripRow()).toHaveTextContent(expectedText);
  },
);

it('renames a trip through the screen-reader action', async () => {
  await renderListWithTrip();

  runRowAction('rename');
  typeText('Name', ' Out to the reef ');
  await pressControl('Save');

  expect(screen.getByText('Out to the reef')).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await renderListWithTrip();

  runRowAction('rename');
  typeText('Name', '');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each([
  ['Cancel', 101],
  ['Delete trip', 0],
])('after "%s" in the delete dialog leaves %i points', async (answer, expectedPointCount) => {
  const app = await renderListWithTrip();

  runRowAction('delete');
  await pressControl(answer);

  expect(await countRows(app, 'track_points')).toBe(expectedPointCount);
});
