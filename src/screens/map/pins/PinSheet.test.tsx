import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, runInAct, typeText } from '../../../../test/renderApp';
import { getPins, savePin } from '../../../../test/support/storageActions';

async function renderNewPinSheet() {
  const { app, map } = await renderApp('/map');
  await runInAct(() => map.longPressMap({ lat: 43.0875, lon: -6.15 }));
  return app;
}

it('shows the position in degrees and decimal minutes', async () => {
  await renderNewPinSheet();

  expect(screen.getByText('43° 05.250′ N, 006° 09.000′ W')).toBeOnTheScreen();
});

it('saves the trimmed name, the note as typed and the icon', async () => {
  const app = await renderNewPinSheet();
  typeText('Name', '  L’Écueil 🐟 ');
  typeText('Note', 'Dries at "low" water; it\'s shallow');
  await pressControl('Hazard icon', 'radio');

  await pressControl('Save');

  expect(getPins(app)).toMatchObject([
    { name: 'L’Écueil 🐟', note: 'Dries at "low" water; it\'s shallow', icon: 'hazard' },
  ]);
});

it('refuses a name of only spaces', async () => {
  const app = await renderNewPinSheet();
  typeText('Name', '   ');

  await pressControl('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getPins(app)).toEqual([]);
});

it.each([
  ['Name', 40],
  ['Note', 200],
])('reports a %s of more than %i characters as it is typed', async (label, maximumLength) => {
  await renderNewPinSheet();

  typeText(label, 'x'.repeat(maximumLength + 1));

  expect(screen.getByText(`Use at most ${maximumLength} characters.`)).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  await renderNewPinSheet();
  typeText('Name', 'Reef');

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reef');
});

it('closes without a question when nothing was changed', async () => {
  await renderNewPinSheet();

  await pressControl('Cancel');

  expect(screen.queryByText('New pin')).toBeNull();
});

it('edits a pin that the user taps', async () => {
  const { app, map } = await renderApp('/map');
  await runInAct(() => savePin(app));
  await runInAct(() => map.getProps().markers[0].onPress());

  typeText('Name', 'North reef');
  await pressControl('Save');

  expect(getPins(app)).toMatchObject([{ name: 'North reef' }]);
});
