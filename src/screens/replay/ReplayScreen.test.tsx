import { screen } from 'expo-router/testing-library';

import {
  launchPhoneApp,
  pressControl,
  renderApp,
  renderRoute,
  runInAct,
} from '../../../test/renderApp';
import { dragSlider } from '../../../test/sliderActions';
import { recordTrip } from '../../../test/support/tripActions';
import { getCoordinateNorthOfOrigin } from '../../../test/TestApp';

/** The boat moves north at 10 m/s, with one point a second. */
async function renderReplay(pointCount: number) {
  const app = await launchPhoneApp();
  const trip = await recordTrip(app, pointCount);
  return { app, map: await renderRoute(app, `/trips/${trip.id}`) };
}

it.each([
  ['1×', /^0:00:01 /],
  ['10×', /^0:00:10 /],
  ['60×', /^0:01:00 /],
])('advances by time at %s', async (rateLabel, expectedTime) => {
  const { app } = await renderReplay(100);
  await pressControl(rateLabel, 'radio');

  await pressControl('Play');
  await runInAct(() => app.advanceTime(1000));

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

it('stays in place while paused', async () => {
  const { app } = await renderReplay(100);
  await pressControl('Play');
  await runInAct(() => app.advanceTime(1000));

  await pressControl('Pause');
  await runInAct(() => app.advanceTime(1000));

  expect(screen.getByText(/^0:00:10 /)).toBeOnTheScreen();
});

it('starts over when Play is pressed at the end', async () => {
  const { app } = await renderReplay(5);
  await pressControl('Play');
  await runInAct(() => app.advanceTime(1000));

  await pressControl('Play');

  expect(screen.getByText(/^0:00:00 /)).toBeOnTheScreen();
});

it('moves the boat with the scrubber', async () => {
  const { map } = await renderReplay(10);

  await dragSlider('Position in the trip', [0, 4]);

  const boat = map.getProps().markers.find(({ id }) => id === 'boat');
  expect(boat.coordinate.lat).toBeCloseTo(getCoordinateNorthOfOrigin(40).lat, 7);
});

it('pauses when the scrubber is dragged', async () => {
  await renderReplay(10);
  await pressControl('Play');

  await dragSlider('Position in the trip', [0, 4]);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('labels the marker with the speed and the logged rpm', async () => {
  const app = await launchPhoneApp();
  await app.connectModule();
  await app.sendRapidFrame({ rpm: 3200 });
  const trip = await recordTrip(app, 2);

  await renderRoute(app, `/trips/${trip.id}`);

  expect(screen.getByText('19.4 kn · 3200 rpm')).toBeOnTheScreen();
});

it('opens a trip with one point, with playback disabled', async () => {
  await renderReplay(1);

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

it('shows the cause of a failed export', async () => {
  const { app } = await renderReplay(3);
  app.adapters.fileExporter.writeError = new Error('No space left on device');

  await pressControl('Export CSV');

  expect(screen.getByText(/No space left on device$/)).toBeOnTheScreen();
});

it('leads from a deleted trip to the list', async () => {
  await renderApp('/trips/deleted');

  await pressControl('See all trips');

  expect(screen).toHavePathname('/trips');
});
