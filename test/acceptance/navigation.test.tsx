import { screen } from 'expo-router/testing-library';

import { openTab, pressControl, renderApp, runInAct, typeText } from '../renderApp';
import { getSlider } from '../sliderActions';
import { countRows } from '../support/storageActions';
import { sendRouteFixes } from '../support/tripActions';
import { ORIGIN } from '../TestApp';

describe('Speed units', () => {
  it('shows a fix of 5 m/s as 9.7 kn', async () => {
    const { app } = await renderApp('/');

    await runInAct(() => app.sendFix({ speedMs: 5 }));

    expect(screen.getByLabelText(/^Speed,/)).toHaveTextContent(/9\.7kn$/);
  });
});

describe('Pin lifecycle', () => {
  async function renderMapWithPin() {
    const { app, map } = await renderApp('/map');
    await runInAct(() => map.longPressMap(ORIGIN));
    typeText('Name', 'Reef');
    await pressControl('Save');
    return { app, map };
  }

  it('shows the pin where the map was long-pressed', async () => {
    const { map } = await renderMapWithPin();

    expect(map.getProps().markers).toMatchObject([
      { accessibilityLabel: 'Pin Reef', coordinate: ORIGIN },
    ]);
  });

  it('removes a deleted pin from the map and from storage', async () => {
    const { app, map } = await renderMapWithPin();

    await runInAct(() => map.getProps().markers[0].onPress());
    await pressControl('Delete');
    await pressControl('Delete pin');

    expect(map.getProps().markers).toEqual([]);
    expect(await countRows(app, 'pins')).toBe(0);
  });
});

async function renderReplayOfTenPoints() {
  const { app, map } = await renderApp('/map');
  await pressControl('Record trip');
  await runInAct(() => sendRouteFixes(app, 10));
  await pressControl('Stop recording');
  await openTab('Trips');
  await pressControl(/ trip$/);
  return { app, map };
}

describe('Trail round trip', () => {
  it('draws the 10 recorded points in Replay', async () => {
    const { map } = await renderReplayOfTenPoints();

    const track = map.getProps().polylines.find(({ id }) => id === 'track');
    expect(track.coordinates).toHaveLength(10);
  });

  it('spans the 9 s of the trip with the scrubber', async () => {
    await renderReplayOfTenPoints();

    expect(getSlider('Position in the trip').props).toMatchObject({
      minimumValue: 0,
      maximumValue: 9,
    });
  });
});

describe('CSV export', () => {
  it('hands the share sheet a file with the header and 10 data rows', async () => {
    const { app } = await renderReplayOfTenPoints();

    await pressControl('Export CSV');

    const [{ fileName, text }] = app.adapters.fileExporter.sharedFiles;
    const [header, ...rows] = text.trimEnd().split('\n');
    expect(fileName).toMatch(/^trip-\d{8}-\d{4}\.csv$/);
    expect(header).toBe('timestamp,lat,lon,speed_kn,heading_deg,rpm,coolant_c,voltage_v,fuel_lph');
    expect(rows).toHaveLength(10);
  });
});
